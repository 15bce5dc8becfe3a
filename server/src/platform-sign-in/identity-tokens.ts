import type { IdentityProof, Provider } from '@lookbook/core/api/platform-sign-in';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { Context } from '../context';
import { invalid, Refusal } from '../refusal';
import { hashSecret } from '../secrets';
import { APPLE_ORIGIN, GOOGLE_KEYS_URL, type PlatformSignInOptions } from './settings';

const NAMES: Record<Provider, string> = { apple: 'Apple', google: 'Google' };
const CLOCK_TOLERANCE_SECONDS = 30;

/** Resolves with the provider's id for the person, or refuses. */
export type VerifyIdentity = (proof: IdentityProof) => Promise<string>;

/** Fetched when first needed, then cached. An outage must not read as a bad token. */
function keysOf(provider: Provider, url: string, log: Context['log']): JWTVerifyGetKey {
  const findKey = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    findKey(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      if (error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      log.error(error);
      const message = `${NAMES[provider]} could not be reached. Try again in a moment.`;
      throw new Refusal(503, 'provider_unreachable', message);
    });
}

export function identityVerifier(
  { now, log }: Context,
  { apple, google }: PlatformSignInOptions,
): VerifyIdentity {
  const expectations = {
    apple: apple && {
      keys: keysOf('apple', `${apple.origin ?? APPLE_ORIGIN}/auth/keys`, log),
      issuer: APPLE_ORIGIN,
      audience: apple.clientId,
    },
    google: google && {
      keys: keysOf('google', google.keysUrl ?? GOOGLE_KEYS_URL, log),
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: [google.webClientId, google.iosClientId ?? []].flat(),
    },
  };

  return async proof => {
    const name = NAMES[proof.provider];
    const expected = expectations[proof.provider];
    if (!expected) throw invalid(`This server does not offer sign-in with ${name}.`);
    const refused = (reason: string) =>
      new Refusal(401, 'wrong_identity', `That ${name} sign-in ${reason}. Try again.`);

    const { keys, ...claims } = expected;
    const { payload } = await jwtVerify(proof.identityToken, keys, {
      ...claims,
      algorithms: ['RS256'],
      requiredClaims: ['exp'],
      currentDate: now(),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw refused(error instanceof errors.JWTExpired ? 'has expired' : 'could not be confirmed');
    });
    // Google's phone library cannot send a nonce.
    const nonceHolds = proof.provider === 'google' || payload.nonce === hashSecret(proof.nonce);
    if (!nonceHolds || !payload.sub) throw refused('could not be confirmed');
    return payload.sub;
  };
}
