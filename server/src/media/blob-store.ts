/** Where image bytes live. Names are made by the server and are safe in a path or a URL. */
export interface BlobStore {
  /** Resolves once the bytes would survive a power cut. No reader ever sees a part of them. */
  put(name: string, bytes: Buffer): Promise<void>;
  get(name: string): Promise<Buffer | null>;
  has(name: string): Promise<boolean>;
  /** Removing what is not there succeeds. */
  remove(name: string): Promise<void>;
}
