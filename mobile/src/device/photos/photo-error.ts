import { logError } from '#/device/system/log';

export const PHOTO_PROBLEMS = [
  /** Not a picture, or a damaged one. */
  'unreadable',
  /** More than `LIMITS.uploadPixels`, or too detailed for `LIMITS.photoBytes` at any quality. */
  'tooLarge',
  /** The picked file went away before it was read. */
  'missing',
  /** A HEIC photo in a browser that could not fetch the decoder. */
  'needsConnection',
] as const;

type PhotoProblem = (typeof PHOTO_PROBLEMS)[number];

export class PhotoError extends Error {
  constructor(
    readonly problem: PhotoProblem,
    cause?: unknown,
  ) {
    super(`The photo cannot be used: ${problem}`, { cause });
    this.name = 'PhotoError';
  }
}

/** Why a photo could not be kept. A failure that is no `PhotoError` comes from the storage. */
export function problemBehind(error: unknown): PhotoProblem | 'storage' {
  if (error instanceof PhotoError) return error.problem;
  logError(error, 'photo.keep');
  return 'storage';
}
