import type { Row, Snapshot } from '../database/database';
import { MIGRATIONS_TABLE, versionOf } from '../database/migrate';
import { TABLE_NAMES } from '../database/tables';
import { writePrivately } from '../durable-file';
import { blobName, IMAGE_SIZES } from '../images/store';
import type { BlobStore } from '../media/blob-store';
import type { Storage } from '../storage';
import { Contents } from './contents';
import { encodeBackup, type Entry, originOf } from './format';

const ROWS_AN_ENTRY = 200;

async function allRows(snapshot: Snapshot, table: string): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const row of snapshot(table)) rows.push(row);
  return rows;
}

/** The data may be of an earlier version, with other tables than today's. */
function parentsFirst(existing: string[]): string[] {
  const ordered = new Set([...TABLE_NAMES.filter(name => existing.includes(name)), ...existing]);
  return [...ordered].filter(name => name !== 'runningBackups' && name !== MIGRATIONS_TABLE);
}

async function* entriesOf(
  blobs: BlobStore,
  snapshot: Snapshot,
  tables: string[],
): AsyncGenerator<Entry> {
  // An upload's row is written before its files.
  const unfinishedUploads = new Set<unknown>();

  for await (const image of snapshot('images')) {
    if (image.state === 'discarded') continue;
    const names = IMAGE_SIZES.map(size => blobName(String(image.key), size));
    const files = await Promise.all(
      names.map(async name => ({ name, bytes: await blobs.get(name) })),
    );
    if (image.state === 'uploaded' && files.some(file => !file.bytes)) {
      unfinishedUploads.add(image.key);
      continue;
    }
    for (const { name, bytes } of files) {
      if (bytes) yield { type: 'image', name, base64: bytes.toString('base64') };
    }
  }

  for (const table of tables) {
    const rows: Row[] = [];
    for await (const row of snapshot(table)) {
      if (table === 'images' && unfinishedUploads.has(row.key)) continue;
      if (table === 'readings' && unfinishedUploads.has(row.imageKey)) continue;
      if (rows.push(row) === ROWS_AN_ENTRY) yield { type: 'rows', table, rows: rows.splice(0) };
    }
    if (rows.length > 0) yield { type: 'rows', table, rows };
  }
}

/** Writes the data as it is at one moment, in whichever version of the schema it has. */
export async function writeBackup(
  { database, blobs }: Storage,
  file: string,
  createdAt: Date,
  signal?: AbortSignal,
): Promise<Contents> {
  const tables = parentsFirst(await database.tableNames());
  const contents = new Contents();

  async function* counted(snapshot: Snapshot) {
    for await (const entry of entriesOf(blobs, snapshot, tables)) {
      signal?.throwIfAborted();
      contents.add(entry);
      yield entry;
    }
  }

  await database.readSnapshot(async snapshot => {
    const applied = await allRows(snapshot, MIGRATIONS_TABLE);
    const schema = versionOf(applied.map(row => String(row.name)));
    const origin = originOf((await allRows(snapshot, 'installation'))[0]);
    const entries = counted(snapshot);
    // Reading starts once the file is open, and must have stopped before the snapshot closes.
    async function* content() {
      yield* encodeBackup({ schema, createdAt: createdAt.toISOString(), origin }, entries);
    }
    await writePrivately(file, content()).finally(() => entries.return(undefined));
  });
  return contents;
}
