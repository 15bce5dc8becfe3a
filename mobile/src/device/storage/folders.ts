import BlobUtil from 'react-native-blob-util';
import { newId } from '#/device/system/ids';
import type { DownloadRequest, PhotoFolder } from '#/device/types';
import { downloadFile } from './download-file';
import { assertDownloaded, PHOTO_TIMEOUT_MS } from './downloads';
import { toFilePath, toFileUri } from './file-uris';

const { fs } = BlobUtil;

async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

async function ensureDirectory(path: string): Promise<void> {
  await fs.mkdir(path).catch(async (error: unknown) => {
    // `mkdir` also rejects when the directory is there already.
    if (!(await fs.isDir(path))) throw error;
  });
}

async function downloadTo(path: string, request: DownloadRequest): Promise<void> {
  const { status, contentType } = await downloadFile(path, request, PHOTO_TIMEOUT_MS);
  assertDownloaded('image/', status, contentType);
}

export function openFolder(folderName: string): PhotoFolder {
  // iOS moves the app's container on update, so paths are built afresh and never stored.
  const directory = `${fs.dirs.DocumentDir}/photos/${folderName}`;
  const pathOf = (name: string) => `${directory}/${name}`;

  /** Fills a file in the cache, where the OS sweeps what a crash leaves, then moves it in. */
  async function write(name: string, fill: (path: string) => Promise<unknown>): Promise<void> {
    const partial = `${fs.dirs.CacheDir}/${newId()}.part`;
    try {
      await fill(partial);
      await ensureDirectory(directory);
      // iOS refuses to move onto an existing file.
      await removePath(pathOf(name));
      await fs.mv(partial, pathOf(name));
    } catch (error) {
      await removePath(partial);
      throw error;
    }
  }

  async function uri(name: string): Promise<string | null> {
    return (await fs.exists(pathOf(name))) ? toFileUri(pathOf(name)) : null;
  }

  return {
    list: async () => ((await fs.exists(directory)) ? fs.ls(directory) : []),
    has: name => fs.exists(pathOf(name)),
    keep: (name, sourceUri) => write(name, path => fs.cp(toFilePath(sourceUri), path)),
    async take(name, pickedUri) {
      await ensureDirectory(directory);
      await fs.mv(toFilePath(pickedUri), pathOf(name));
    },
    download: (name, request) => write(name, path => downloadTo(path, request)),
    uri,
    async uploadForm(name) {
      const fileUri = await uri(name);
      if (!fileUri) return null;
      const form = new FormData();
      // React Native's FormData takes a description of a file where the browser's takes a Blob.
      form.append('file', { uri: fileUri, name: 'photo.jpg', type: 'image/jpeg' } as never);
      return form;
    },
    remove: name => removePath(pathOf(name)),
    clear: () => removePath(directory),
  };
}
