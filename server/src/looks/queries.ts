import { allTags, BUILT_IN_TAGS } from '@lookbook/core/looks/tags';
import type { Look } from '@lookbook/core/records/look';
import { foldName } from '@lookbook/core/text';
import { sql } from 'kysely';
import { insertNew } from '../database/insert';
import type { Db, Tables } from '../database/tables';
import type { LookbookWrite } from '../sync/lookbook-write';

export const toLook = (row: { record: string }) => JSON.parse(row.record) as Look;

// A name holds no line break, so one on each side marks a whole name.
const nameIndex = (names: readonly string[]) => `\n${names.map(foldName).join('\n')}\n`;

export const weatherTagsIn = (tagIndex: string) =>
  BUILT_IN_TAGS.weather.filter(tag => tagIndex.includes(nameIndex([tag])));

export function indexHas(column: 'tagIndex' | 'pieceIndex', name: string) {
  const pattern = `%${nameIndex([name]).replace(/[!%_]/g, '!$&')}%`;
  return sql<boolean>`${sql.ref(column)} like ${pattern} escape '!'`;
}

export const toLookRow = (look: Look, position: number): Tables['looks'] => ({
  id: look.id,
  ownerId: look.ownerId,
  position,
  record: JSON.stringify(look),
  serviceId: look.serviceId,
  imageKey: look.imageKey,
  archived: look.archived ? 1 : 0,
  restsUntil: look.restsUntil,
  tagIndex: nameIndex(allTags(look)),
  pieceIndex: nameIndex(look.pieces),
  createdAt: look.createdAt,
  lastWornAt: look.lastWornAt ?? '',
});

export const selectLooks = (db: Db, ownerId: string) =>
  db.selectFrom('looks').select('record').where('ownerId', '=', ownerId);

export async function findLook(db: Db, ownerId: string, id: string): Promise<Look | undefined> {
  const row = await selectLooks(db, ownerId).where('id', '=', id).executeTakeFirst();
  return row && toLook(row);
}

export async function ownerOfLook(db: Db, id: string): Promise<string | undefined> {
  const look = await db
    .selectFrom('looks')
    .select('ownerId')
    .where('id', '=', id)
    .executeTakeFirst();
  return look?.ownerId;
}

export async function countLooks(db: Db, ownerId: string): Promise<number> {
  const { count } = await db
    .selectFrom('looks')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function insertLook(lookbook: LookbookWrite, look: Look): Promise<void> {
  await insertNew(lookbook.db, 'looks', toLookRow(look, lookbook.nextPosition()));
}

export async function saveLook(lookbook: LookbookWrite, look: Look): Promise<Look> {
  const saved = { ...look, updatedAt: lookbook.now.toISOString() };
  const { id, ...row } = toLookRow(saved, lookbook.nextPosition());
  await lookbook.db.updateTable('looks').set(row).where('id', '=', id).execute();
  return saved;
}
