import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('threads').addColumn('serviceId', 'uuid').execute();
  await db.schema
    .alterTable('services')
    .addColumn('note', 'text', column => column.notNull().defaultTo(''))
    .execute();
}
