import type { Kysely } from 'kysely';
import { addIndex, partOf, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('platformIdentities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'uuid', partOf('users.id'))
    .addColumn('refreshToken', 'text')
    .addPrimaryKeyConstraint('platformIdentities_one_a_subject', ['provider', 'subject'])
    .execute();
  await addIndex(db, 'platformIdentities', 'userId');
}
