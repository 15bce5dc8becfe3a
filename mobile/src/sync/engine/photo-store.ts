import type { ImageSize } from '@lookbook/core/api/images';
import pLimit from 'p-limit';
import QuickLRU from 'quick-lru';
import { imagePath } from '#/api/images';
import type { PhotoFolders } from '#/device/storage/account-space';
import { logAs } from '#/device/system/log';
import type { DownloadRequest, PhotoFolder } from '#/device/types';

/** An image on the server. It leaves the device when access to its owner ends. */
export interface StoredPhoto {
  ownerId: string;
  imageKey: string;
}

/** Anything that can be shown: on the server, waiting in the outbox, or just picked. */
export type PhotoRef = StoredPhoto | { file: string } | { uri: string };

const RECENT_FILES = 200;
const KNOWN_THUMBNAILS = 150;
const PARALLEL_PREFETCHES = 3;
const PARALLEL_REMOVALS = 32;

const fileName = ({ ownerId, imageKey }: StoredPhoto) => `${ownerId}.${imageKey}.jpg`;
const belongsTo = (ownerId: string, name: string) => name.startsWith(`${ownerId}.`);

/** Photos as files on the device. Each is downloaded once, when it is first needed. */
export class PhotoStore {
  private readonly downloads = new Map<string, Promise<void>>();
  private readonly prefetching = new Map<string, symbol>();
  private readonly forgotten = new Set<string>();
  private readonly thumbnailUris = new QuickLRU<string, string>({ maxSize: KNOWN_THUMBNAILS });
  private recentNames?: Promise<QuickLRU<string, true>>;
  private closed = false;

  constructor(
    private readonly folders: PhotoFolders,
    private readonly request: (path: string) => DownloadRequest,
  ) {}

  /** An address to show: that size if it can be had, or else whatever the device has. */
  async uri(photo: PhotoRef, size: ImageSize): Promise<string | null> {
    if ('uri' in photo) return photo.uri;
    if ('file' in photo) return this.folders.outbox.uri(photo.file);
    const name = fileName(photo);
    const find = () =>
      size === 'thumb' ? this.findThumbnail(name) : this.folders.recent.uri(name);
    const saved = await find();
    // Offline a download fails, and whatever the device has is shown.
    if (!saved) await this.download(photo, size).catch(() => {});
    const uri = saved ?? (await find());
    if (uri && size === 'full') await this.markRecent(name);
    return uri ?? this.savedUri(photo);
  }

  /** The address of a thumbnail that was found lately, without waiting for the device. */
  knownThumbnail(photo: PhotoRef): string | undefined {
    return 'imageKey' in photo ? this.thumbnailUris.get(fileName(photo)) : undefined;
  }

  /** The addresses of those thumbnails that are on the device, which are then known. */
  async findThumbnails(photos: readonly StoredPhoto[]): Promise<string[]> {
    const find = (photo: StoredPhoto) =>
      this.findThumbnail(fileName(photo)).catch(logAs('photos.find'));
    return (await Promise.all(photos.map(find))).flatMap(uri => uri ?? []);
  }

  /** The best copy that is on the device already. */
  async savedUri(photo: StoredPhoto): Promise<string | null> {
    const name = fileName(photo);
    return (await this.folders.recent.uri(name)) ?? this.folders.thumbnails.uri(name);
  }

  /** Keeps an uploaded photo under its key, so that it need not be downloaded again. */
  async keepUploaded(file: string, photo: StoredPhoto): Promise<void> {
    const uri = await this.folders.outbox.uri(file);
    if (!uri || this.forgotten.has(photo.ownerId)) return;
    await this.folders.recent.keep(fileName(photo), uri);
    await this.markRecent(fileName(photo));
    // If this fails, the thumbnail is fetched when it is shown.
    this.download(photo, 'thumb').catch(() => {});
  }

  /**
   * Downloads the missing thumbnails of a lookbook, in order, until a later call takes over.
   * Resolves with false if a download failed.
   */
  async prefetch(ownerId: string, photos: readonly StoredPhoto[]): Promise<boolean> {
    const run = Symbol();
    this.prefetching.set(ownerId, run);
    const saved = new Set(await this.folders.thumbnails.list());
    const missing = photos.filter(photo => !saved.has(fileName(photo))).reverse();
    const work = async () => {
      for (let photo; this.prefetching.get(ownerId) === run && (photo = missing.pop());) {
        // One failure ends one worker: a single bad image stops nothing, and being offline does.
        await this.download(photo, 'thumb');
      }
    };
    const ends = await Promise.allSettled(Array.from({ length: PARALLEL_PREFETCHES }, work));
    return ends.every(end => end.status === 'fulfilled');
  }

  async remove(photos: readonly StoredPhoto[]): Promise<void> {
    const limit = pLimit(PARALLEL_REMOVALS);
    await Promise.all(photos.map(photo => limit(() => this.removeFile(fileName(photo)))));
  }

  /** Removes every photo of that owner, also those whose download is still under way. */
  async forget(ownerId: string): Promise<void> {
    this.forgotten.add(ownerId);
    this.prefetching.delete(ownerId);
    const names = [
      ...(await this.folders.thumbnails.list()),
      ...(await this.folders.recent.list()),
    ];
    for (const name of names) if (belongsTo(ownerId, name)) await this.removeFile(name);
  }

  admit(ownerId: string): void {
    this.forgotten.delete(ownerId);
  }

  close(): void {
    this.closed = true;
    this.prefetching.clear();
  }

  private download(photo: StoredPhoto, size: ImageSize): Promise<void> {
    const path = imagePath(photo.imageKey, size);
    const name = fileName(photo);
    const start = async () => {
      try {
        const folder = this.folderFor(size);
        // It may have arrived since the caller looked.
        if (await folder.has(name)) return;
        await folder.download(name, this.request(path));
        if (this.closed || this.forgotten.has(photo.ownerId)) await this.removeFile(name);
      } finally {
        this.downloads.delete(path);
      }
    };
    const download = this.downloads.get(path) ?? Promise.resolve().then(start);
    this.downloads.set(path, download);
    return download;
  }

  private async findThumbnail(name: string): Promise<string | null> {
    const uri = await this.folders.thumbnails.uri(name);
    if (uri) this.thumbnailUris.set(name, uri);
    else this.thumbnailUris.delete(name);
    return uri;
  }

  private async markRecent(name: string): Promise<void> {
    const { recent } = this.folders;
    this.recentNames ??= recent.list().then(names => {
      const onEviction = (oldest: string) =>
        void recent.remove(oldest).catch(logAs('photos.evict'));
      // The cache holds between its size and twice that.
      const cache = new QuickLRU<string, true>({ maxSize: RECENT_FILES / 2, onEviction });
      for (const each of names) cache.set(each, true);
      return cache;
    });
    const names = await this.recentNames;
    if (!names.get(name)) names.set(name, true);
  }

  private async removeFile(name: string): Promise<void> {
    await Promise.all([this.folders.thumbnails.remove(name), this.folders.recent.remove(name)]);
    this.thumbnailUris.delete(name);
  }

  private folderFor(size: ImageSize): PhotoFolder {
    return size === 'thumb' ? this.folders.thumbnails : this.folders.recent;
  }
}
