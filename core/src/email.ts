/** Soft hyphens, zero-width characters and direction marks, which come along with pasted text. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const PUNCTUATION = /[\s"<>(),:;\\[\]]/;
const NAME_AT_DOTTED_DOMAIN = /^[^@]{1,64}@[^@.]+(\.[^@.]+)+$/;

/** The one spelling under which an address is stored, however it was typed or pasted. */
export const tidyEmail = (typed: string): string =>
  typed
    .replace(INVISIBLE, '')
    .toLowerCase()
    .normalize('NFC')
    .trim()
    .replace(/^<(.*)>\.?$/, '$1')
    .replace(/^mailto:([^?]*).*$/, '$1')
    .replace(/\.$/, '')
    .trim();

export const looksLikeEmail = (address: string): boolean =>
  NAME_AT_DOTTED_DOMAIN.test(address) && !PUNCTUATION.test(address);
