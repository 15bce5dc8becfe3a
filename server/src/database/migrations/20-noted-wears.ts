import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('wears').addColumn('loggedPosition', 'integer').execute();
  await db.schema
    .createIndex('wears_ownerId_loggedPosition')
    .on('wears')
    .columns(['ownerId', 'loggedPosition'])
    .where(sql.ref('loggedPosition'), 'is not', null)
    .execute();
}
