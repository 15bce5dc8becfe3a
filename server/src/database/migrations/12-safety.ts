import type { Kysely } from 'kysely';
import { addIndex, partOf, primaryKey, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('reports')
    .addColumn('id', 'uuid', primaryKey)
    .addColumn('reporterId', 'uuid', partOf('users.id'))
    .addColumn('userId', 'uuid', partOf('users.id'))
    .addColumn('messageId', 'uuid')
    .addColumn('reason', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'reports', 'reporterId');
  await addIndex(db, 'reports', 'userId');

  await db.schema
    .createTable('blocks')
    .addColumn('blockerId', 'uuid', partOf('users.id'))
    .addColumn('userId', 'uuid', partOf('users.id'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('blocks_key', ['blockerId', 'userId'])
    .execute();
  await addIndex(db, 'blocks', 'userId');

  await db.schema.alterTable('services').addColumn('revokedAt', 'text').execute();
}
