import { randomBytes } from 'node:crypto';
import { LIMITS } from '@lookbook/core/limits';
import { allTags, hasAnyTag, type LookTags, tidyTags } from '@lookbook/core/looks/tags';
import { distinctNames, foldName, tidyName } from '@lookbook/core/text';
import { type Kysely, sql } from 'kysely';

interface Synced {
  ownerId: string;
  position: number;
}

interface PieceRow extends Synced {
  foldedName: string;
  name: string;
  priceCents: number | null;
  currency: string | null;
}

/** The columns that this step reads, as they are at this step. */
type Db = Kysely<{
  lookbooks: Synced;
  lookbookWrites: Record<string, string | number>;
  looks: Synced & { id: string; record: string; tagIndex: string; pieceIndex: string };
  pieces: PieceRow;
}>;

const ROWS_A_READ = 500;
/** For a Look's only tag, or a priced piece's name, that had nothing to be seen. */
const UNNAMED = 'unnamed';

/** A coat costs more hundredths of a rial than 32 bits hold. SQLite cannot change a column's type. */
async function widenPrices(db: Db) {
  for (const table of ['pieces', 'invites', 'stylistProfiles', 'services']) {
    const alter = () => db.schema.alterTable(table);
    await alter()
      .addColumn('wide', 'bigint', column =>
        table === 'pieces' ? column : column.notNull().defaultTo(0),
      )
      .execute();
    await sql`update ${sql.table(table)} set wide = "priceCents"`.execute(db);
    await alter().dropColumn('priceCents').execute();
    await alter().renameColumn('wide', 'priceCents').execute();
  }
}

const nameIndex = (names: readonly string[]) => `\n${names.map(foldName).join('\n')}\n`;

function byNewName(rows: readonly PieceRow[]) {
  const groups = new Map<string, PieceRow[]>();
  for (const row of rows) {
    const key = foldName(row.name) || UNNAMED;
    groups.set(key, [...(groups.get(key) ?? []), row]);
  }
  return groups;
}

function freeName(name: string, taken: Set<string>): string {
  for (let number = 2; ; number++) {
    const ending = ` (${number})`;
    const free = tidyName(
      [...name].slice(0, LIMITS.pieceNameLength - ending.length).join('') + ending,
    );
    if (!taken.has(foldName(free))) return free;
  }
}

/**
 * Pieces that now fold alike become one, with the latest price of those in use. Any other price
 * stays on a piece of its own, "Levi's (2)", for the owner to merge or clear.
 */
async function joinPieces(db: Db, ownerId: string, inUse: Set<string>, next: () => number) {
  const rows = await db.selectFrom('pieces').selectAll().where('ownerId', '=', ownerId).execute();
  const groups = byNewName(rows);
  const taken = new Set([...groups.keys(), ...[...inUse].map(foldName)]);
  const rank = (row: PieceRow) => (row.priceCents === null ? 0 : inUse.has(row.foldedName) ? 2 : 1);
  const joined: PieceRow[] = [];

  for (const [key, group] of groups) {
    if (group.length === 1 && group[0]?.foldedName === key) continue;
    const kept: PieceRow[] = [];
    for (const row of group.sort((a, b) => rank(b) - rank(a) || b.position - a.position)) {
      await db
        .deleteFrom('pieces')
        .where('ownerId', '=', ownerId)
        .where('foldedName', '=', row.foldedName)
        .execute();
      const isKept = (other: PieceRow) =>
        other.priceCents === row.priceCents && other.currency === row.currency;
      if (kept.length > 0 && (row.priceCents === null || kept.some(isKept))) continue;
      const own = tidyName(row.name) || UNNAMED;
      const name = kept.length > 0 ? freeName(own, taken) : own;
      taken.add(foldName(name));
      kept.push({ ...row, name, foldedName: foldName(name), position: next() });
    }
    joined.push(...kept);
  }
  for (const row of joined) await db.insertInto('pieces').values(row).execute();
}

/** Returns the pieces that the Looks name, as they were folded before. */
async function refoldLooks(db: Db, ownerId: string, next: () => number): Promise<Set<string>> {
  const inUse = new Set<string>();
  const own = db.selectFrom('looks').where('ownerId', '=', ownerId);
  const ids = (await own.select('id').execute()).map(({ id }) => id);
  for (let from = 0; from < ids.length; from += ROWS_A_READ) {
    const some = own.where('id', 'in', ids.slice(from, from + ROWS_A_READ));
    for (const row of await some.selectAll().execute()) {
      for (const name of row.pieceIndex.split('\n')) inUse.add(name);
      const look: LookTags & { pieces: string[] } = JSON.parse(row.record);
      const tags = tidyTags(look);
      if (!hasAnyTag(tags)) tags.customTags = [UNNAMED];
      const pieces = distinctNames(look.pieces);
      const record = JSON.stringify({ ...look, ...tags, pieces });
      const indexes = { tagIndex: nameIndex(allTags(tags)), pieceIndex: nameIndex(pieces) };
      const isNews = record !== JSON.stringify(look);
      if (!isNews && indexes.tagIndex === row.tagIndex && indexes.pieceIndex === row.pieceIndex)
        continue;
      await db
        .updateTable('looks')
        .set({ ...indexes, ...(isNews && { record, position: next() }) })
        .where('id', '=', row.id)
        .execute();
    }
  }
  return inUse;
}

/** Names fold more widely now. What that changes is one new write to its lookbook, so devices hear. */
export async function up(db: Db): Promise<void> {
  await widenPrices(db);
  const lookbooks = await db.selectFrom('lookbooks').select(['ownerId', 'position']).execute();
  for (const { ownerId, position: before } of lookbooks) {
    let position = before;
    const next = () => ++position;
    await joinPieces(db, ownerId, await refoldLooks(db, ownerId, next), next);
    if (position === before) continue;
    await db.updateTable('lookbooks').set({ position }).where('ownerId', '=', ownerId).execute();
    await db
      .insertInto('lookbookWrites')
      .values({
        ownerId,
        firstPosition: before + 1,
        lastPosition: position,
        stamp: randomBytes(6).toString('hex'),
        writtenAt: new Date().toISOString(),
      })
      .execute();
  }
}
