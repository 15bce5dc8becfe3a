/** In percent, tried in order until a photo is within `LIMITS.photoBytes`. */
export const JPEG_QUALITIES = [85, 70, 50, 30];

/** With an export: how many of its photos the server has lost. */
export const MISSING_PHOTOS_HEADER = 'lookbook-missing-photos';

/** Takes a file's first twelve bytes, one character each. */
export const isHeic = (signature: string): boolean =>
  /^ftyp(hei[cxms]|hev[cx]|mif1|msf1)/.test(signature.slice(4));
