import { createHmac, randomUUID } from 'node:crypto';
import { proofText } from '@lookbook/core/server-proof';
import { describe, expect, it, onTestFinished } from 'vitest';
import { hashSecret } from '../src/secrets';
import { createInvite } from '../src/stylists/invites';
import { caller, PASSWORD, signUp, succeeded } from './support/caller';
import { startTestServer } from './support/server';
import { useServer } from './support/use-server';

const server = useServer({ publicUrl: 'https://lookbook.example.com' });

async function otherServer(options) {
  const other = await startTestServer(options);
  onTestFinished(() => other.close());
  return other;
}

const trySignUp = (fields, at = server) =>
  caller(at).post('/auth/sign-up', {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    displayName: 'Sample',
    role: 'client',
    ...fields,
  });

const signIn = (email, password = PASSWORD, at = server) =>
  caller(at).post('/auth/sign-in', { email, password });

describe('a sign-in', () => {
  it('ends after 180 days without use, and its row goes', async () => {
    const [used, idle] = [await signUp(server), await signUp(server)];
    server.clock.advance({ days: 179 });
    expect((await used.get('/me')).status).toBe(200);
    server.clock.advance({ days: 1 });
    expect([(await used.get('/me')).status, (await idle.get('/me')).status]).toEqual([200, 401]);
    await server.runJobs();
    const sessions = await server.context.db.selectFrom('sessions').select('userId').execute();
    expect(sessions).toEqual([{ userId: used.id }]);
  });

  it("can be ended with its token's hash, which signs nobody in", async () => {
    const client = await signUp(server);
    const other = succeeded(await signIn(client.email));
    const tokenHash = hashSecret(client.token);
    expect((await caller(server, tokenHash).get('/me')).status).toBe(401);
    expect((await caller(server).post('/auth/revoke', { tokenHash })).status).toBe(204);
    expect((await client.get('/me')).status).toBe(401);
    expect((await caller(server, other.token).get('/me')).status).toBe(200);
  });
});

describe('asked to prove itself, the server', () => {
  const challenge = randomUUID();
  const ask = ({ token }, address) =>
    caller(server).post('/auth/proof', {
      signInId: hashSecret(token).slice(0, 16),
      challenge,
      address,
    });

  it('signs the challenge with each address of its own', async () => {
    const client = await signUp(server);
    for (const address of [server.url, 'https://lookbook.example.com']) {
      const hmac = createHmac('sha256', hashSecret(client.token)).update(
        proofText(challenge, address),
      );
      expect((await ask(client, address)).body).toEqual({ proof: hmac.digest('hex') });
    }
  });

  it('signs no other address, which is what a relay would need', async () => {
    const client = await signUp(server);
    for (const address of [
      'http://127.0.0.1:1',
      'https://other.example.com',
      `${server.url}/path`,
    ]) {
      const { status, body } = await ask(client, address);
      expect([status, body.error.message]).toEqual([409, expect.stringContaining('PUBLIC_URL')]);
    }
  });
});

describe('an email address', () => {
  it.each([
    'me@gmail,com',
    'me@gmail',
    'me@gmail..com',
    'me@example.com,you@example.com',
    'me,@example.com',
  ])('%s is refused at sign-up', async email =>
    expect((await trySignUp({ email })).body.error.field).toBe('email'),
  );

  it('is one account however it is pasted or composed', async () => {
    const email = 'ren\u00e9e@example.com';
    const spellings = [
      `${email}.`,
      `<${email}>`,
      `mailto:${email}`,
      `${email}\u200b`,
      `\u061c${email}\u200d`,
      'RENE\u0301E@example.com',
    ];
    const { user } = succeeded(await trySignUp({ email: `<mailto:${spellings[4]}>` }));
    expect(user.email).toBe(email);
    for (const spelling of spellings) {
      expect((await trySignUp({ email: spelling })).body.error.code).toBe('email_taken');
      expect(succeeded(await signIn(spelling)).user.id).toBe(user.id);
    }
  });

  it('has one count of wrong passwords for all its spellings', async () => {
    const strict = await otherServer({ rates: { failedSignInsPerMinute: 1 } });
    const { email } = await signUp(strict);
    expect((await signIn(email, 'a guess', strict)).status).toBe(401);
    expect((await signIn(`${email}\u200b`, 'a guess', strict)).status).toBe(429);
  });

  it('that an earlier version let through still signs in, and can be corrected', async () => {
    const [client, other] = [await signUp(server), await signUp(server)];
    const users = server.context.db.updateTable('users');
    await users.set({ email: 'me@gmail,com' }).where('id', '=', client.id).execute();
    await users
      .set({ email: `${other.email}.` })
      .where('id', '=', (await signUp(server)).id)
      .execute();
    expect(succeeded(await signIn('me@gmail,com')).user.id).toBe(client.id);
    expect(succeeded(await signIn(`${other.email}.`)).user.id).not.toBe(other.id);

    const change = (email, password = PASSWORD) => client.post('/me/email', { email, password });
    expect((await change('me@gmail.com', 'a guess')).body.error.field).toBe('password');
    expect((await change(other.email)).body.error.code).toBe('email_taken');
    expect((await change('Me@gmail.com')).body.email).toBe('me@gmail.com');
    expect([(await signIn('me@gmail.com')).status, (await signIn('me@gmail,com')).status]).toEqual([
      200, 401,
    ]);
  });
});

it('with sign-up by invite, a client needs a code of their own kind, which works once', async () => {
  const closed = await otherServer({ signUp: 'invite' });
  expect((await caller(closed).get('/about')).body.signUp).toBe('invite');
  const inviteCode = await createInvite(closed.context);
  const forStylist = await createInvite(closed.context, {
    priceCents: 1,
    currency: 'USD',
    looksPromised: 1,
  });
  for (const fields of [{}, { inviteCode: forStylist }, { inviteCode, role: 'stylist' }]) {
    expect((await trySignUp(fields, closed)).body.error.field).toBe('inviteCode');
  }
  expect((await trySignUp({ inviteCode }, closed)).status).toBe(201);
  expect((await trySignUp({ inviteCode }, closed)).status).toBe(400);
  expect((await trySignUp({ inviteCode: forStylist, role: 'stylist' }, closed)).status).toBe(201);
});
