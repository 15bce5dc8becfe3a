import { MISSING_PHOTOS_HEADER } from '@lookbook/core/photos';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { logAs } from '#/device/system/log';
import type { ArchiveOutcome, DownloadRequest } from '#/device/types';
import { downloadFile } from './download-file';
import { assertDownloaded, type SavedArchive, ZIP_TYPE } from './downloads';
import { toFileUri } from './file-uris';

/** The largest lookbook is several gigabytes. */
const TIMEOUT_MS = 2 * 3_600_000;

async function share(path: string): Promise<ArchiveOutcome> {
  const { action } = await Share.share({ url: toFileUri(path) });
  return action === Share.sharedAction ? 'shared' : 'cancelled';
}

async function copyToDownloads(path: string, name: string): Promise<ArchiveOutcome> {
  const file = { name, parentFolder: '', mimeType: ZIP_TYPE };
  await BlobUtil.MediaCollection.copyToMediaStore(file, 'Download', path);
  return 'downloaded';
}

/** Also those that a killed app left behind. */
export async function discardArchives(): Promise<void> {
  const { dirs, ls, unlink } = BlobUtil.fs;
  const archives = (await ls(dirs.CacheDir)).filter(name => name.endsWith('.zip'));
  await Promise.all(archives.map(name => unlink(`${dirs.CacheDir}/${name}`)));
}

/**
 * Streams a ZIP to a file, then hands it over: the share sheet on iOS, Downloads on Android.
 * Once `signal` aborts, nothing is handed over.
 */
export async function saveArchive(
  name: string,
  request: DownloadRequest,
  signal: AbortSignal,
): Promise<SavedArchive> {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${name}`;
  try {
    const { status, contentType, header } = await downloadFile(path, request, TIMEOUT_MS, signal);
    assertDownloaded(ZIP_TYPE, status, contentType);
    const missingPhotos = Number(header(MISSING_PHOTOS_HEADER) ?? 0);
    if (signal.aborted) return { outcome: 'cancelled', missingPhotos };
    const outcome = await (Platform.OS === 'ios' ? share(path) : copyToDownloads(path, name));
    return { outcome, missingPhotos };
  } finally {
    await discardArchives().catch(logAs('export.tidy'));
  }
}
