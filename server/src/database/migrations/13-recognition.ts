import { type Kysely, sql } from 'kysely';
import { addIndex, partOf, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('readings')
    .addColumn('imageKey', 'uuid', column => partOf('images.key')(column).primaryKey())
    .addColumn('state', 'text', column => column.notNull().defaultTo('waiting'))
    .addColumn('priority', 'integer', required)
    .addColumn('attempts', 'integer', column => column.notNull().defaultTo(0))
    .addColumn('dueAt', 'text')
    .addColumn('signature', 'text')
    .addColumn('regions', 'text')
    .addColumn('mask', 'text')
    .execute();
  await db.schema
    .createIndex('readings_queue')
    .on('readings')
    .columns(['priority', 'dueAt'])
    .where(sql.ref('dueAt'), 'is not', null)
    .execute();
  await addIndex(db, 'images', 'holderId', 'state', 'key');

  await db.schema
    .createTable('differentOutfits')
    .addColumn('ownerId', 'uuid', partOf('users.id'))
    .addColumn('imageKey', 'uuid', partOf('images.key'))
    .addColumn('otherKey', 'uuid', partOf('images.key'))
    .addPrimaryKeyConstraint('differentOutfits_key', ['imageKey', 'otherKey'])
    .execute();
  await addIndex(db, 'differentOutfits', 'otherKey');
  await addIndex(db, 'differentOutfits', 'ownerId');
}
