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

export type PhotoProblem = (typeof PHOTO_PROBLEMS)[number];

export class PhotoError extends Error {
  constructor(
    readonly problem: PhotoProblem,
    cause?: unknown,
  ) {
    super(`The photo cannot be used: ${problem}`, { cause });
    this.name = 'PhotoError';
  }
}
