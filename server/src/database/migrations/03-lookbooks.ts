import type { Kysely } from 'kysely';
import { addIndex, partOf, primaryKey, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const syncedTable = (name: string) =>
    db.schema
      .createTable(name)
      .addColumn('ownerId', 'uuid', partOf('users.id'))
      .addColumn('position', 'integer', required);

  await syncedTable('lookbooks')
    .addColumn('changedAt', 'text', required)
    .addPrimaryKeyConstraint('lookbooks_key', ['ownerId'])
    .execute();

  await db.schema
    .createTable('lookbookWrites')
    .addColumn('ownerId', 'uuid', partOf('users.id'))
    .addColumn('firstPosition', 'integer', required)
    .addColumn('lastPosition', 'integer', required)
    .addColumn('stamp', 'text', required)
    .addColumn('editId', 'uuid')
    .addColumn('writtenAt', 'text', required)
    .addPrimaryKeyConstraint('lookbookWrites_key', ['ownerId', 'lastPosition'])
    .execute();
  await addIndex(db, 'lookbookWrites', 'ownerId', 'editId');
  await addIndex(db, 'lookbookWrites', 'writtenAt');

  await syncedTable('looks')
    .addColumn('id', 'uuid', primaryKey)
    .addColumn('serviceId', 'uuid')
    .addColumn('imageKey', 'uuid', required)
    .addColumn('archived', 'integer', required)
    .addColumn('tagIndex', 'text', required)
    .addColumn('pieceIndex', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('lastWornAt', 'text', required)
    .addColumn('record', 'text', required)
    .execute();
  await addIndex(db, 'looks', 'ownerId', 'lastWornAt', 'createdAt', 'id');
  await addIndex(db, 'looks', 'serviceId');

  await syncedTable('wears')
    .addColumn('id', 'uuid', primaryKey)
    .addColumn('lookId', 'uuid', partOf('looks.id'))
    .addColumn('wornOn', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('wears_once_a_day', ['lookId', 'wornOn'])
    .execute();
  await addIndex(db, 'wears', 'ownerId', 'wornOn', 'createdAt', 'id');

  await syncedTable('pieces')
    .addColumn('foldedName', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('priceCents', 'integer')
    .addColumn('currency', 'text')
    .addPrimaryKeyConstraint('pieces_key', ['ownerId', 'foldedName'])
    .execute();

  await syncedTable('tombstones')
    .addColumn('kind', 'text', required)
    .addColumn('id', 'uuid', required)
    .addPrimaryKeyConstraint('tombstones_key', ['id', 'kind', 'ownerId'])
    .execute();

  for (const table of ['looks', 'wears', 'pieces', 'tombstones']) {
    await addIndex(db, table, 'ownerId', 'position');
  }
}
