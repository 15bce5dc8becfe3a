import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { issueResetCode } from '../src/accounts/passwords';
import { createInvite } from '../src/stylists/invites';
import { caller, PASSWORD, signUp } from './support/caller';
import { useServer } from './support/use-server';

const server = useServer();
const visitor = caller(server);
const signIn = (email, password) => visitor.post('/auth/sign-in', { email, password });
const trySignUp = (fields = {}) =>
  visitor.post('/auth/sign-up', {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    displayName: 'Sample Client',
    role: 'client',
    ...fields,
  });

describe('signing up and in', () => {
  it('ignores the case of an email address and the spaces around it', async () => {
    const { status, body } = await trySignUp({ email: ' Mixed@Example.com ' });
    expect(status).toBe(201);
    expect(body.user).toMatchObject({ email: 'mixed@example.com', units: 'metric' });
    expect((await signIn('MIXED@example.COM', PASSWORD)).body.user).toEqual(body.user);
  });

  it('gives an address one account, also under simultaneous sign-ups', async () => {
    const answers = await Promise.all([1, 2, 3].map(() => trySignUp({ email: 'one@example.com' })));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it.each([
    [{ password: 'short' }, 'password', 'A password needs at least 8 characters.'],
    [{ password: 'x'.repeat(257) }, 'password', 'A password can have at most 256 characters.'],
    [{ displayName: '  ' }, 'displayName', 'Your name cannot be empty.'],
    [{ role: 'operator' }, 'role', '"role" must be client or stylist.'],
    [{ role: 'stylist' }, 'inviteCode', 'Stylists need an invite code.'],
  ])('names the field and the cause of a refusal %#', async (fields, field, message) => {
    const body = { error: { code: 'invalid', field, message } };
    expect(await trySignUp(fields)).toMatchObject({ status: 400, body });
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const wrong = await signIn((await signUp(server)).email, 'not the password');
    expect(wrong.status).toBe(401);
    expect((await signIn('nobody@example.com', PASSWORD)).body).toEqual(wrong.body);
  });

  it('takes an accent however the keyboard composed it', async () => {
    const { email } = await signUp(server, { password: 'caf\u00e9 au lait' });
    expect((await signIn(email, 'cafe\u0301 au lait')).status).toBe(200);
  });

  it('stores neither the password nor the token', async () => {
    const { token } = await signUp(server);
    const { db } = server.context;
    const rows = await db.selectFrom(['users', 'sessions']).selectAll().execute();
    expect(rows[0].passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('ends only this session on sign-out', async () => {
    const client = await signUp(server);
    const otherDevice = caller(server, (await signIn(client.email, PASSWORD)).body.token);
    const { epoch } = (await client.get('/sync')).body;
    expect((await client.post('/auth/sign-out')).status).toBe(204);
    expect(await client.get('/me')).toMatchObject({ status: 401, body: { epoch } });
    expect((await otherDevice.get('/me')).status).toBe(200);
  });

  it('changes the name and the units separately', async () => {
    const client = await signUp(server);
    await client.patch('/me', { units: 'us' });
    await client.patch('/me', { displayName: 'Renamed', role: 'stylist' });
    const changed = { ...client.user, units: 'us', displayName: 'Renamed' };
    expect((await client.get('/me')).body).toEqual(changed);
  });
});

describe('an invite', () => {
  const invite = () =>
    createInvite(server.context, { priceCents: 9900, currency: 'EUR', looksPromised: 3 });

  it('works once, however it is typed', async () => {
    const inviteCode = (await invite()).toLowerCase().replaceAll('-', ' ');
    const answers = await Promise.all([1, 2].map(() => trySignUp({ role: 'stylist', inviteCode })));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 400]);
  });

  it('is not used up by a sign-up that fails', async () => {
    const stylist = { role: 'stylist', inviteCode: await invite() };
    const { email } = await signUp(server);
    expect((await trySignUp({ ...stylist, email })).status).toBe(409);
    expect((await trySignUp(stylist)).status).toBe(201);
  });

  it('expires after 14 days, and leaves no account behind', async () => {
    const stylist = { role: 'stylist', inviteCode: await invite(), email: 'late@example.com' };
    server.clock.advance({ days: 14 });
    expect((await trySignUp(stylist)).body.error.field).toBe('inviteCode');
    expect((await signIn(stylist.email, PASSWORD)).status).toBe(401);
  });
});

describe('a new password', () => {
  const newPassword = 'another long password';
  const reset = (email, code) => visitor.post('/auth/reset-password', { email, code, newPassword });

  it('needs the current one, and replaces every session', async () => {
    const client = await signUp(server);
    const change = currentPassword => client.post('/me/password', { currentPassword, newPassword });
    expect((await change('a guess')).status).toBe(403);
    const { token } = (await change(PASSWORD)).body;
    expect((await client.get('/me')).status).toBe(401);
    expect((await caller(server, token).get('/me')).status).toBe(200);
    expect((await signIn(client.email, PASSWORD)).status).toBe(401);
    expect((await signIn(client.email, newPassword)).status).toBe(200);
  });

  it("can be set once with the operator's code, for that account alone", async () => {
    const [client, other] = [await signUp(server), await signUp(server)];
    const code = await issueResetCode(server.context, client.email);
    expect((await reset(other.email, code)).status).toBe(400);
    expect((await reset(client.email, code)).body.user.id).toBe(client.id);
    expect((await client.get('/me')).status).toBe(401);
    expect((await reset(client.email, code)).status).toBe(400);
  });

  it('cannot be set with a code that is a day old', async () => {
    const { email } = await signUp(server);
    const code = await issueResetCode(server.context, email);
    server.clock.advance({ days: 1 });
    expect((await reset(email, code)).body.error.field).toBe('code');
  });
});
