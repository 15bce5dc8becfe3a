import Fastify from 'fastify';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { hashSecret } from '../../src/secrets';

const APPLE = { iss: 'https://appleid.apple.com', aud: 'app.example.lookbook' };
const GOOGLE = { iss: 'https://accounts.google.com', aud: 'web-client' };
const APPLE_KEY = { teamId: 'TEAM', keyId: 'KEY' };

/**
 * Stands in for Apple and Google, with keys of its own. It was written from their documents, so it
 * shows how we handle each answer, and not that the real ones answer so.
 */
export async function startIdentityProvider() {
  const signing = await generateKeyPair('RS256');
  const appKey = await generateKeyPair('ES256', { extractable: true });
  const state = { isDown: false, revoked: [] as string[] };

  const sign = (claims: object, key = signing.privateKey) =>
    new SignJWT({ exp: Math.floor(Date.now() / 1000) + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'current' })
      .sign(key);

  const proofs = {
    apple: async (sub: string, claims = {}, nonce = 'a nonce') => ({
      provider: 'apple',
      identityToken: await sign({ ...APPLE, sub, nonce: hashSecret(nonce), ...claims }),
      nonce,
      authorizationCode: `code-of-${sub}`,
    }),
    google: async (sub: string, claims = {}, key?: typeof signing.privateKey) => ({
      provider: 'google',
      identityToken: await sign({ ...GOOGLE, sub, ...claims }, key),
    }),
  };

  /** The form of a call that only the app's own key may make. */
  async function authorised(body: unknown) {
    const form = Object.fromEntries(new URLSearchParams(body as string));
    const expected = { issuer: APPLE_KEY.teamId, subject: APPLE.aud, audience: APPLE.iss };
    const { protectedHeader } = await jwtVerify(form.client_secret!, appKey.publicKey, expected);
    if (form.client_id !== APPLE.aud || protectedHeader.kid !== APPLE_KEY.keyId) {
      throw new Error('invalid_client');
    }
    return form;
  }

  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));
  app.addHook('onRequest', async (_request, reply) => state.isDown && reply.code(503).send());
  app.get('/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(signing.publicKey)), kid: 'current', alg: 'RS256', use: 'sig' }],
  }));
  app.post('/auth/token', async ({ body }) => {
    const { code = '', grant_type } = await authorised(body);
    if (grant_type !== 'authorization_code') throw new Error('unsupported_grant_type');
    const sub = code.replace('code-of-', '');
    return { refresh_token: `refresh-of-${sub}`, id_token: await sign({ ...APPLE, sub }) };
  });
  app.post('/auth/revoke', async ({ body }) => {
    state.revoked.push((await authorised(body)).token!);
    return '';
  });
  // For a test in another process, which plays the phone's sign-in sheet.
  app.post<{
    Body: { provider: keyof typeof proofs; sub: string; claims?: object; nonce?: string };
  }>('/proofs', ({ body: { provider, sub, claims, nonce } }) =>
    provider === 'apple' ? proofs.apple(sub, claims, nonce) : proofs.google(sub, claims),
  );
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const privateKeyPem = await exportPKCS8(appKey.privateKey);

  return {
    origin,
    state,
    /** For the server's options. */
    settings: {
      apple: { clientId: APPLE.aud, origin, key: { ...APPLE_KEY, privateKeyPem } },
      google: {
        webClientId: GOOGLE.aud,
        iosClientId: 'ios-client',
        keysUrl: `${origin}/auth/keys`,
      },
    },
    ...proofs,
    close: () => app.close(),
  };
}
