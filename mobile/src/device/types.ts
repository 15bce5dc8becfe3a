/** A named key-value store. One call is one transaction. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
}

/** Where an archive went. `cancelled`: the user closed the share sheet. */
export type ArchiveOutcome = 'downloaded' | 'shared' | 'cancelled';

/** A private folder of photos that the OS does not purge. A file appears whole or not at all. */
export interface PhotoFolder {
  list(): Promise<string[]>;
  has(name: string): Promise<boolean>;
  /** Copies in the photo at `sourceUri`: a prepared photo, or any folder's `uri`. */
  keep(name: string, sourceUri: string): Promise<void>;
  /** Like `keep`, but moves a picked photo in where the platform can, which needs no room. */
  take(name: string, pickedUri: string): Promise<void>;
  /** Rejects, and keeps nothing, unless the answer is a 200 with an image. */
  download(name: string, request: DownloadRequest): Promise<void>;
  /** An address that `Image` can show, or null when there is no such file. */
  uri(name: string): Promise<string | null>;
  /** The file as the `file` field of an upload, or null when there is no such file. */
  uploadForm(name: string): Promise<FormData | null>;
  /** Succeeds also when there is no such file. */
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

/** The parts of the device that syncing needs. Names are letters, digits, dots and dashes. */
export interface SyncDevice {
  openStorage(name: string): KeyValueStorage;
  openFolder(name: string): PhotoFolder;
  newId(): string;
  now(): Date;
}

export type PhotoSource = 'selfie' | 'flatlay' | 'library';

export interface PickRequest {
  source: PhotoSource;
  /** The most photos to take from the library. A camera gives one. */
  limit: number;
}

/** A temporary file of any format and size. Show and keep only what `preparePhoto` makes of it. */
export interface PickedPhoto {
  uri: string;
  name: string;
  /** In pixels, where the picker tells. */
  size?: PhotoSize;
}

export interface PhotoSize {
  width: number;
  height: number;
}

/** Clockwise quarter turns, and then the rectangle to keep, in pixels of the turned photo. */
export interface PhotoCut extends PhotoSize {
  turns: number;
  x: number;
  y: number;
}

/** A temporary JPEG that is fit to upload. */
export interface PreparedPhoto {
  uri: string;
}

export type PickOutcome =
  /** `leftOut` counts the photos picked beyond the limit. */
  | { status: 'picked'; photos: [PickedPhoto, ...PickedPhoto[]]; leftOut: number }
  /** iOS reports a denied camera as a cancelled capture, so `mayBeDenied` calls for a hint. */
  | { status: 'cancelled'; mayBeDenied: boolean }
  | { status: 'denied' }
  | { status: 'unavailable' }
  | { status: 'failed'; message: string };

export interface EncodedPhoto extends PreparedPhoto {
  bytes: number;
}
