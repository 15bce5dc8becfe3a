/** The browser's stand-in for temporary files: each address holds its bytes until released. */
const blobs = new Map<string, Blob>();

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
  URL.revokeObjectURL(url);
}
