import { type Kysely, sql } from 'kysely';
import { addIndex, partOf, primaryKey, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('plans')
    .addColumn('ownerId', 'uuid', partOf('users.id'))
    .addColumn('position', 'integer', required)
    .addColumn('id', 'uuid', primaryKey)
    .addColumn('lookId', 'uuid', partOf('looks.id'))
    .addColumn('date', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'plans', 'lookId', 'date');
  await addIndex(db, 'plans', 'ownerId', 'position');

  await db.schema
    .alterTable('wears')
    .addColumn('note', 'text', column => column.notNull().defaultTo(''))
    .execute();

  await db.schema.alterTable('looks').addColumn('restsUntil', 'text').execute();
  // The two databases share no JSON functions, so the field goes in before the closing brace.
  await sql`
    update looks
    set record = substr(record, 1, length(record) - 1) || ',"restsUntil":null}'`.execute(db);
}
