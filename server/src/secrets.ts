import { createHash, randomBytes, randomInt } from 'node:crypto';

// No 0, 1, I, L or O: a code is read aloud and typed by hand.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const hashSecret = (secret: string): string =>
  createHash('sha256').update(secret).digest('hex');

export const newToken = (): string => randomBytes(32).toString('base64url');

const codeGroup = () =>
  Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const newCode = (): string => Array.from({ length: 3 }, codeGroup).join('-');

/** Case, spaces and dashes do not matter in a typed code. */
export const hashCode = (code: string): string =>
  hashSecret(code.toUpperCase().replace(/[\s\p{Pd}]/gu, ''));
