import type { Row } from '../database/database';
import { fromNewerVersion, SCHEMA_VERSIONS } from '../database/migrate';
import { blobName, IMAGE_SIZES } from '../images/store';
import { type Entry, FORMAT, type Header, readEntries, readHeader } from './format';

/** What a backup holds, counted from its entries as they are written or read. */
export class Contents {
  records = 0;
  accounts = 0;
  looks = 0;
  wears = 0;
  installation?: Row;
  /** Every image that has a file here, in any size. */
  readonly imageKeys = new Set<string>();
  /** Images that a record refers to, and that lack a file. */
  readonly missingKeys: string[] = [];
  private readonly files = new Set<string>();

  add(entry: Entry): void {
    if (entry.type === 'image') {
      this.files.add(entry.name);
      this.imageKeys.add(entry.name.slice(0, entry.name.indexOf('.')));
    }
    if (entry.type !== 'rows') return;
    const { table, rows } = entry;
    this.records += rows.length;
    if (table === 'users') this.accounts += rows.length;
    if (table === 'looks' || table === 'wears') this[table] += rows.length;
    if (table === 'installation') this.installation = rows[0];
    if (table !== 'images') return;
    const keys = rows.filter(row => row.state !== 'discarded').map(row => String(row.key));
    this.missingKeys.push(...keys.filter(key => !this.holdsImage(key)));
  }

  holdsImage(key: string): boolean {
    return IMAGE_SIZES.every(size => this.files.has(blobName(key, size)));
  }
}

export interface Backup extends Header {
  path: string;
  contents: Contents;
}

/** Reads the file to its end, and refuses one that could not be restored. */
export async function inspectBackup(path: string): Promise<Backup> {
  const header = await readHeader(path);
  if (!header) throw new Error(`${path} is not a Lookbook backup, or is damaged.`);
  if (header.lookbookBackup !== FORMAT || !SCHEMA_VERSIONS.includes(header.schema)) {
    throw fromNewerVersion(path);
  }
  const contents = new Contents();
  for await (const entry of readEntries(path)) contents.add(entry);
  return { ...header, path, contents };
}
