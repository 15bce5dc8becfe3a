import { withoutUnseen } from './text';

const PUNCTUATION = /[\s"<>(),:;\\[\]]/;
const NAME_AT_DOTTED_DOMAIN = /^[^@]{1,64}@[^@.]+(\.[^@.]+)+$/;

/** The one spelling under which an address is stored, however it was typed or pasted. */
export const tidyEmail = (typed: string): string =>
  withoutUnseen(typed)
    .toLowerCase()
    .normalize('NFC')
    .trim()
    .replace(/^<(.*)>\.?$/, '$1')
    .replace(/^mailto:([^?]*).*$/, '$1')
    .replace(/\.$/, '')
    .trim();

export const looksLikeEmail = (address: string): boolean =>
  NAME_AT_DOTTED_DOMAIN.test(address) && !PUNCTUATION.test(address);
