import type { Kysely } from 'kysely';
import { addIndex, primaryKey, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('images')
    .addColumn('key', 'uuid', primaryKey)
    .addColumn('uploaderId', 'uuid', column => column.references('users.id').onDelete('set null'))
    .addColumn('state', 'text', required)
    .addColumn('holderId', 'uuid')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'images', 'uploaderId');
  await addIndex(db, 'images', 'state', 'createdAt');
}
