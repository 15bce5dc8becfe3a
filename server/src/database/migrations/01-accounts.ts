import { type Kysely, sql } from 'kysely';
import { addIndex, partOf, primaryKey, required } from '../columns';
import { newEpoch } from '../epoch';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.createTable('installation').addColumn('epoch', 'text', primaryKey).execute();
  await sql`insert into installation (epoch) values (${newEpoch()})`.execute(db);

  await db.schema
    .createTable('users')
    .addColumn('id', 'uuid', primaryKey)
    .addColumn('role', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('email', 'text', column => column.unique())
    .addColumn('passwordHash', 'text')
    .addColumn('units', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primaryKey)
    .addColumn('userId', 'uuid', partOf('users.id'))
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'sessions', 'userId');

  await db.schema
    .createTable('resetCodes')
    .addColumn('userId', 'uuid', column => partOf('users.id')(column).primaryKey())
    .addColumn('codeHash', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
}
