/** The browser's stand-in for temporary files: each address holds its bytes until released. */
const blobs = new Map<string, Blob>();

/** An image or a download that has just been handed an address may not have asked for it yet. */
const LINGER_MS = 60_000;

export function holdBlob(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  blobs.set(url, blob);
  return url;
}

export function heldBlob(url: string): Blob | undefined {
  return blobs.get(url);
}

export function releaseBlob(url: string): void {
  blobs.delete(url);
  setTimeout(() => URL.revokeObjectURL(url), LINGER_MS);
}
