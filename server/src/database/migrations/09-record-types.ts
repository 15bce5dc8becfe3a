import { randomBytes } from 'node:crypto';
import { type Kysely, sql } from 'kysely';
import { addIndex, partOf, primaryKey, required } from '../columns';

/** Puts a table's rows after all that their lookbook has, as one write, so that devices hear. */
async function givePositions(db: Kysely<unknown>, name: string) {
  const table = sql.table(name);
  await sql`
    update ${table} set "position" = placed.place
    from (
      select item.id, book."position" + row_number() over (
        partition by item."ownerId" order by item."position", item.id
      ) as place
      from ${table} item join lookbooks book on book."ownerId" = item."ownerId"
    ) placed
    where placed.id = ${table}.id`.execute(db);
  await sql`
    insert into "lookbookWrites" ("ownerId", "firstPosition", "lastPosition", stamp, "writtenAt")
    select "ownerId", min("position"), max("position"),
      ${sql.lit(randomBytes(6).toString('hex'))}, ${sql.lit(new Date().toISOString())}
    from ${table} group by "ownerId"`.execute(db);
  await sql`
    update lookbooks set "position" = latest.place
    from (select "ownerId", max("position") as place from ${table} group by "ownerId") latest
    where latest."ownerId" = lookbooks."ownerId"`.execute(db);
  await addIndex(db, name, 'ownerId', 'position');
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('photos')
    .addColumn('ownerId', 'uuid', partOf('users.id'))
    .addColumn('position', 'integer', required)
    .addColumn('id', 'uuid', primaryKey)
    .addColumn('lookId', 'uuid', partOf('looks.id'))
    .addColumn('imageKey', 'uuid', required)
    .addColumn('takenOn', 'text')
    .addColumn('fingerprint', 'text')
    .execute();
  await addIndex(db, 'photos', 'lookId');
  await sql`
    insert into photos ("ownerId", "position", id, "lookId", "imageKey")
    select "ownerId", "position", id, id, "imageKey" from looks`.execute(db);

  await db.schema
    .createTable('wearEchoes')
    .addColumn('id', 'uuid', primaryKey)
    .addColumn('wearId', 'uuid', partOf('wears.id'))
    .execute();
  await addIndex(db, 'wearEchoes', 'wearId');

  await db.schema.alterTable('pieces').addColumn('renamedTo', 'text').execute();
  await db.schema.alterTable('tombstones').addColumn('mergedInto', 'uuid').execute();
  await db.schema.alterTable('tombstones').addColumn('stylistId', 'uuid').execute();

  for (const table of ['threads', 'messages']) {
    await db.schema.alterTable(table).addColumn('ownerId', 'uuid').execute();
    await db.schema
      .alterTable(table)
      .addColumn('position', 'integer', column => column.notNull().defaultTo(0))
      .execute();
  }
  await sql`update threads set "ownerId" = "clientId"`.execute(db);
  await sql`
    update messages set "ownerId" = threads."clientId"
    from threads where threads.id = messages."threadId"`.execute(db);

  for (const table of ['photos', 'threads', 'messages']) await givePositions(db, table);
}
