import { randomUUID } from 'node:crypto';
import { generateKeyPair, UnsecuredJWT } from 'jose';
import { afterAll, afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { createInvite } from '../src/stylists/invites';
import { caller, signUp, succeeded } from './support/caller';
import { startIdentityProvider } from './support/identity-provider';
import { startTestServer } from './support/server';
import { useServer } from './support/use-server';

const provider = await startIdentityProvider();
const server = useServer({ ...provider.settings, logger: false });
afterEach(() => void (provider.state.isDown = false));
afterAll(() => provider.close());

const CLIENT = { displayName: 'Sample Client', role: 'client' };
const signIn = (proof: object, newUser?: object, at: { url: string } = server) =>
  caller(at).post('/auth/platform', { proof, newUser });

async function otherServer(options = {}) {
  const other = await startTestServer({ logger: false, ...options });
  onTestFinished(() => other.close());
  return other;
}

test('only the providers that are set up are offered or accepted', async () => {
  expect((await caller(server).get('/auth/providers')).body).toEqual({
    apple: true,
    google: { webClientId: 'web-client', iosClientId: 'ios-client' },
  });
  const bare = await otherServer();
  expect((await caller(bare).get('/auth/providers')).body).toEqual({ apple: false, google: null });
  const refused = await signIn(await provider.apple('someone'), CLIENT, bare);
  expect(refused.body.error.message).toBe('This server does not offer sign-in with Apple.');
});

describe.each(['apple', 'google'] as const)('with %s', name => {
  test('a new user picks a role once, and then just signs in', async () => {
    const proof = await provider[name](randomUUID());
    const unknown = await signIn(proof);
    expect([unknown.status, unknown.body.error.code]).toEqual([409, 'role_needed']);

    const first = succeeded(await signIn(proof, CLIENT));
    expect(first.user).toMatchObject({ ...CLIENT, email: null, hasPassword: false });
    const again = succeeded(await signIn(proof, { displayName: 'Other', role: 'stylist' }));
    expect((await caller(server, again.token).get('/me')).body).toEqual(first.user);
  });

  test.each([
    ['audience', { aud: 'another-app' }, 'could not be confirmed'],
    ['issuer', { iss: 'https://issuer.example.com' }, 'could not be confirmed'],
    ['subject', { sub: undefined }, 'could not be confirmed'],
    ['lack of an expiry', { exp: undefined }, 'could not be confirmed'],
    ['expiry', { exp: Math.floor(Date.now() / 1000) - 120 }, 'has expired'],
  ])('a token is refused for its %s', async (_what, claims, reason) => {
    const { status, body } = await signIn(await provider[name](randomUUID(), claims), CLIENT);
    expect([status, body.error.code]).toEqual([401, 'wrong_identity']);
    expect(body.error.message).toContain(reason);
  });
});

test("Apple's token must hold the hash of the device's nonce", async () => {
  const proofs = [
    { ...(await provider.apple('someone')), nonce: 'another nonce' },
    await provider.apple('someone', { nonce: 'a nonce' }),
    await provider.apple('someone', { nonce: undefined }),
  ];
  for (const proof of proofs) expect((await signIn(proof, CLIENT)).status).toBe(401);
});

test("a token is refused unless the provider's own key signed it", async () => {
  const { privateKey } = await generateKeyPair('RS256');
  const claims = { iss: 'accounts.google.com', aud: 'web-client', sub: 'someone', exp: 4e9 };
  const tokens = [
    (await provider.google('someone', {}, privateKey)).identityToken,
    (await provider.apple('someone')).identityToken,
    new UnsecuredJWT(claims).encode(),
    'not a token',
  ];
  for (const identityToken of tokens) {
    expect((await signIn({ provider: 'google', identityToken }, CLIENT)).status).toBe(401);
  }
});

test("Google's short issuer and the iOS client id are accepted", async () => {
  const proof = await provider.google(randomUUID(), {
    iss: 'accounts.google.com',
    aud: 'ios-client',
  });
  expect((await signIn(proof, CLIENT)).status).toBe(200);
});

test('accounts are never merged, by email or by subject', async () => {
  const withPassword = await signUp(server);
  const claims = { email: withPassword.email, email_verified: true };
  const subject = randomUUID();
  const google = succeeded(await signIn(await provider.google(subject, claims), CLIENT));
  const apple = succeeded(await signIn(await provider.apple(subject, claims), CLIENT));
  expect(new Set([withPassword.id, google.user.id, apple.user.id]).size).toBe(3);
});

test('a stylist needs an invite, and a wrong one leaves no account', async () => {
  const proof = await provider.google(randomUUID());
  const stylist = { displayName: 'Sample Stylist', role: 'stylist' };
  const wrong = await signIn(proof, { ...stylist, inviteCode: 'WRONG' });
  expect([wrong.status, wrong.body.error.field]).toEqual([400, 'inviteCode']);
  expect((await signIn(proof)).status).toBe(409);

  const terms = { priceCents: 100, currency: 'USD', looksPromised: 1 };
  const inviteCode = await createInvite(server.context, terms);
  expect(succeeded(await signIn(proof, { ...stylist, inviteCode })).user.role).toBe('stylist');
});

test('two first sign-ins at once make one account', async () => {
  const proof = await provider.google(randomUUID());
  const answers = await Promise.all([signIn(proof, CLIENT), signIn(proof, CLIENT)]);
  const signedIn = answers.filter(({ status }) => status === 200);
  expect(new Set(signedIn.map(({ body }) => body.user.id)).size).toBe(1);
});

test('an outage of the provider is not blamed on the token', async () => {
  const fresh = await otherServer(provider.settings);
  const proof = await provider.google(randomUUID());
  provider.state.isDown = true;
  const { status, body } = await signIn(proof, CLIENT, fresh);
  expect([status, body.error.code]).toEqual([503, 'provider_unreachable']);
  provider.state.isDown = false;
  expect((await signIn(proof, CLIENT, fresh)).status).toBe(200);
});

describe('deleting an Apple account', () => {
  async function appleAccount(changes = {}) {
    const subject = randomUUID();
    const proof = { ...(await provider.apple(subject)), ...changes };
    const { token } = succeeded(await signIn(proof, CLIENT));
    return { ...caller(server, token), subject, proof };
  }

  test("revokes Apple's token and forgets the identity", async () => {
    const account = await appleAccount();
    expect((await account.delete('/me')).status).toBe(204);
    expect(provider.state.revoked).toContain(`refresh-of-${account.subject}`);
    expect((await signIn(account.proof)).body.error.code).toBe('role_needed');
  });

  test('goes ahead while Apple is down, and the jobs revoke the token later', async () => {
    const account = await appleAccount();
    provider.state.isDown = true;
    expect((await account.delete('/me')).status).toBe(204);
    expect((await account.get('/me')).status).toBe(401);
    await server.runJobs();
    provider.state.isDown = false;
    await server.runJobs();
    await server.runJobs();
    expect(provider.state.revoked.filter(token => token.includes(account.subject))).toHaveLength(1);
  });

  test("revokes it also after a sign-up that outlasted Apple's code", async () => {
    const subject = randomUUID();
    const proof = await provider.apple(subject);
    expect((await signIn(proof)).status).toBe(409);
    provider.state.isDown = true;
    const { token } = succeeded(await signIn(proof, CLIENT));
    provider.state.isDown = false;
    await caller(server, token).delete('/me');
    expect(provider.state.revoked).toContain(`refresh-of-${subject}`);
  });

  test("needs the account's own provider again after ten minutes", async () => {
    const other = await otherServer(provider.settings);
    const subject = randomUUID();
    const { token } = succeeded(await signIn(await provider.apple(subject), CLIENT, other));
    const account = caller(other, token);
    const abandoned = randomUUID();
    await signIn(await provider.apple(abandoned), undefined, other);
    other.clock.advance({ days: 1 });
    await other.runJobs();
    expect(provider.state.revoked).toContain(`refresh-of-${abandoned}`);
    expect(provider.state.revoked).not.toContain(`refresh-of-${subject}`);

    const confirm = async proof =>
      (await account.post('/me/confirm', { proof: await proof })).status;
    const fresh = { exp: 4e9 };
    expect(await confirm(provider.apple(subject))).toBe(403);
    expect(await confirm(provider.apple('another', fresh))).toBe(403);
    expect((await account.delete('/me')).status).toBe(403);
    expect(await confirm(provider.apple(subject, fresh))).toBe(204);
    expect((await account.delete('/me')).status).toBe(204);
  });

  test("never revokes someone else's token", async () => {
    const account = await appleAccount({ authorizationCode: 'code-of-another' });
    await account.delete('/me');
    expect(provider.state.revoked).not.toContain('refresh-of-another');
  });
});
