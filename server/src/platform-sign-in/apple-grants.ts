import { createPrivateKey } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import * as z from 'zod';
import type { Context } from '../context';
import { APPLE_ORIGIN, type AppleSettings } from './settings';

const TIMEOUT_MS = 5000;
const CLIENT_SECRET_SECONDS = 300;

const tokenAnswerSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** Apple asks that deleting an account also ends what the person granted to the app. */
export interface AppleGrants {
  /** Trades the code of a sign-in for the token that `revokeFor` needs, and stores it. */
  keep(subject: string, authorizationCode: string): Promise<void>;
  revokeFor(userId: string): Promise<void>;
}

export function appleGrants(
  { db, now }: Context,
  settings?: AppleSettings,
): AppleGrants | undefined {
  if (!settings?.key) return undefined;
  const { clientId, key, origin = APPLE_ORIGIN } = settings;
  const privateKey = createPrivateKey(key.privateKeyPem);

  function clientSecret(): Promise<string> {
    const issuedAt = Math.floor(now().getTime() / 1000);
    return new SignJWT({ iss: key.teamId, sub: clientId, aud: APPLE_ORIGIN })
      .setProtectedHeader({ alg: 'ES256', kid: key.keyId })
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + CLIENT_SECRET_SECONDS)
      .sign(privateKey);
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
    async keep(subject, code) {
      const answer = await post('/auth/token', { code, grant_type: 'authorization_code' });
      const tokens = tokenAnswerSchema.parse(JSON.parse(answer));
      if (decodeJwt(tokens.id_token).sub !== subject) {
        throw new Error('An Apple authorization code belonged to someone else.');
      }
      await db
        .updateTable('platformIdentities')
        .set({ refreshToken: tokens.refresh_token })
        .where(({ and }) => and({ provider: 'apple', subject }))
        .execute();
    },
    async revokeFor(userId) {
      const identity = await db
        .selectFrom('platformIdentities')
        .select('refreshToken')
        .where(({ and }) => and({ provider: 'apple', userId }))
        .executeTakeFirst();
      if (!identity?.refreshToken) return;
      await post('/auth/revoke', {
        token: identity.refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
