import { createHash } from 'node:crypto';
import { constants, existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { disk } from './disk';
import { network } from './network';

/** Where the platforms differ, this takes the stricter of the two. */
const fs = {
  dirs: { DocumentDir: disk.documents, CacheDir: disk.cache },
  exists: async path => existsSync(path),
  isDir: async path => existsSync(path) && statSync(path).isDirectory(),
  ls: path => readdir(path),
  unlink: path => rm(path, { recursive: true }),
  async mkdir(path) {
    if (existsSync(path)) throw new Error(`Folder '${path}' already exists`);
    await mkdir(path, { recursive: true });
  },
  async cp(from, to) {
    disk.assertRoom();
    await copyFile(from, to, constants.COPYFILE_EXCL);
  },
  readFile: (path, encoding) => readFile(path, encoding),
  async writeFile(path, text, encoding) {
    disk.assertRoom();
    await writeFile(path, text, encoding);
  },
  hash: async (path, algorithm) =>
    createHash(algorithm)
      .update(await readFile(path))
      .digest('hex'),
  async slice(from, to, start, end) {
    disk.assertRoom();
    await writeFile(to, (await readFile(from)).subarray(start, end));
  },
  async mv(from, to) {
    if (existsSync(to)) throw new Error(`An item named '${to}' already exists`);
    await rename(from, to);
  },
};

/** Saves the body and resolves whatever the status, and never times out. */
function config({ path }) {
  async function download(method, url, headers, signal) {
    const answer = await network.fetch(url, { method, headers, signal });
    const bytes = Buffer.from(await answer.arrayBuffer());
    disk.assertRoom();
    await writeFile(path, bytes);
    // The library leaves the case of a header's name to the server and the system.
    const all = Object.fromEntries(
      [...answer.headers].map(([name, value]) => [name.toUpperCase(), value]),
    );
    return { path: () => path, info: () => ({ status: answer.status, headers: all }) };
  }
  return {
    fetch(method, url, headers) {
      const abort = new AbortController();
      const task = download(method, url, headers, abort.signal);
      return Object.assign(task, { cancel: () => abort.abort() });
    },
  };
}

export default {
  fs,
  config,
  MediaCollection: { copyToMediaStore: jest.fn(async () => 'content://media/downloads/1') },
};
