import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

// The space makes sure that paths and file addresses are not mixed up.
const root = mkdtempSync(path.join(process.env.LOOKBOOK_TEST_FOLDER, 'app container-'));

/** The app's container on the phone, as real folders. */
export const disk = {
  documents: path.join(root, 'Documents'),
  cache: path.join(root, 'Caches'),
  /** While set, every write fails as on a full phone. */
  full: false,

  assertRoom() {
    if (disk.full) throw new Error('No space left on device');
  },
  writeTemporary(bytes, extension, prefix = '') {
    disk.assertRoom();
    const file = path.join(disk.cache, prefix + randomUUID() + extension);
    writeFileSync(file, bytes);
    return pathToFileURL(file).href;
  },
  temporaryFiles: () => readdirSync(disk.cache),
  /** What the OS may do to the picker's and the editor's files at any time. */
  purge() {
    rmSync(disk.cache, { recursive: true, force: true });
    mkdirSync(disk.cache);
  },
  reset() {
    disk.full = false;
    disk.purge();
    rmSync(disk.documents, { recursive: true, force: true });
    mkdirSync(disk.documents);
  },
};
