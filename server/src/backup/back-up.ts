import { randomUUID } from 'node:crypto';
import { access, constants, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Context } from '../context';
import type { Row, Snapshot } from '../database/database';
import { TABLE_NAMES } from '../database/tables';
import { writeDurably } from '../durable-file';
import { blobName, IMAGE_SIZES } from '../images/store';
import { encodeBackup, type Entry, readHeader } from './format';
import { asRunningBackup } from './running';

const ROWS_AN_ENTRY = 200;

export interface BackupReport {
  records: number;
  images: number;
  /** Images that a record refers to and the store has lost. */
  missingKeys: string[];
}

async function* entriesOf(
  { blobs }: Context,
  snapshot: Snapshot,
  report: BackupReport,
  signal?: AbortSignal,
): AsyncGenerator<Entry> {
  // An upload's row is written before its files.
  const unfinishedUploads = new Set<unknown>();

  for await (const image of snapshot('images')) {
    signal?.throwIfAborted();
    if (image.state === 'discarded') continue;
    const key = String(image.key);
    const names = IMAGE_SIZES.map(size => blobName(key, size));
    const files = await Promise.all(
      names.map(async name => ({ name, bytes: await blobs.get(name) })),
    );
    if (files.every(file => file.bytes)) report.images += 1;
    else if (image.state === 'uploaded') unfinishedUploads.add(key);
    else report.missingKeys.push(key);
    for (const { name, bytes } of unfinishedUploads.has(key) ? [] : files) {
      if (bytes) yield { type: 'image', name, base64: bytes.toString('base64') };
    }
  }

  for (const table of TABLE_NAMES.filter(name => name !== 'runningBackups')) {
    const rows: Row[] = [];
    for await (const row of snapshot(table)) {
      signal?.throwIfAborted();
      if (table === 'images' && unfinishedUploads.has(row.key)) continue;
      report.records += 1;
      if (rows.push(row) === ROWS_AN_ENTRY) yield { type: 'rows', table, rows: rows.splice(0) };
    }
    if (rows.length > 0) yield { type: 'rows', table, rows };
  }
}

async function requireReplaceable(path: string): Promise<void> {
  await access(dirname(path), constants.W_OK);
  const existing = await stat(path).catch(() => null);
  if (!existing || (existing.isFile() && (existing.size === 0 || (await readHeader(path))))) return;
  throw new Error(`${path} exists and is not a Lookbook backup. Name another file.`);
}

/** Writes the data as it is at one moment, while servers carry on. */
export async function backUp(context: Context, path: string, signal?: AbortSignal) {
  await requireReplaceable(path);
  const report: BackupReport = { records: 0, images: 0, missingKeys: [] };
  await asRunningBackup(context, () =>
    context.database.readSnapshot(async snapshot => {
      const entries = entriesOf(context, snapshot, report, signal);
      // Reading starts once the file is open, and must have stopped before the snapshot closes.
      async function* content() {
        yield* encodeBackup(entries, context.now());
      }
      await writeDurably(path, `${path}.${randomUUID()}.part`, content()).finally(() =>
        entries.return(undefined),
      );
    }),
  );
  return report;
}
