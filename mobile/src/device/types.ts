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

/** A private folder of photos that the OS does not purge. A file appears whole or not at all. */
export interface PhotoFolder {
  list(): Promise<string[]>;
  has(name: string): Promise<boolean>;
  /** Copies in the photo at `sourceUri`: a prepared photo, or any folder's `uri`. */
  keep(name: string, sourceUri: string): Promise<void>;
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
