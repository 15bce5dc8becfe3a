import { heldBlob, releaseBlob } from '#/device/storage/blob-urls.web';

export async function photoExists({ uri }: { uri: string }): Promise<boolean> {
  return heldBlob(uri) !== undefined;
}

export function releasePhoto({ uri }: { uri: string }): void {
  releaseBlob(uri);
}

/** A browser's picker copies nothing. */
export async function sweepPickerFiles(_sparedUris: readonly string[]): Promise<void> {}
