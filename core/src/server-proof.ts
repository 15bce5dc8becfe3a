/**
 * How a server at a new address shows that it is the one which issued a token, before it is sent
 * that token. Both sides know the token's SHA-256, in hex: its start names the sign-in, and the
 * whole is the key of an HMAC-SHA-256 over `proofText`.
 */

export const SIGN_IN_ID_LENGTH = 16;

/** A server signs only addresses of its own, so one that relays the question gains nothing. */
export const proofText = (challenge: string, address: string): string =>
  `lookbook server proof\n${challenge}\n${address}`;
