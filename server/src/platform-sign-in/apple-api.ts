import { createPrivateKey } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import * as z from 'zod';
import type { Context } from '../context';
import { APPLE_ORIGIN } from './settings';

const TIMEOUT_MS = 5000;
const CLIENT_SECRET_SECONDS = 300;

const tokenAnswerSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** The calls that need the operator's Apple key, or nothing where there is none. */
export function appleApi({ now, policy: { apple } }: Context) {
  if (!apple?.key) return undefined;
  const { clientId, key, origin = APPLE_ORIGIN } = apple;

  function clientSecret(): Promise<string> {
    const issuedAt = Math.floor(now().getTime() / 1000);
    return new SignJWT({ iss: key.teamId, sub: clientId, aud: APPLE_ORIGIN })
      .setProtectedHeader({ alg: 'ES256', kid: key.keyId })
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + CLIENT_SECRET_SECONDS)
      .sign(createPrivateKey(key.privateKeyPem));
  }

  async function post(path: string, fields: Record<string, string>): Promise<string> {
    const credentials = { client_id: clientId, client_secret: await clientSecret() };
    const answer = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await answer.text();
    if (!answer.ok) throw new Error(`Apple answered ${path} with ${answer.status}: ${text}`);
    return text;
  }

  return {
    /** A code works once, within five minutes. Resolves with the refresh token. */
    async trade(subject: string, code: string): Promise<string> {
      const answer = await post('/auth/token', { code, grant_type: 'authorization_code' });
      const tokens = tokenAnswerSchema.parse(JSON.parse(answer));
      if (decodeJwt(tokens.id_token).sub === subject) return tokens.refresh_token;
      throw new Error('An Apple authorization code belonged to someone else.');
    },
    revoke: (token: string) => post('/auth/revoke', { token, token_type_hint: 'refresh_token' }),
  };
}
