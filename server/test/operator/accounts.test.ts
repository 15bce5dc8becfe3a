import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { findUserByEmail } from '../../src/accounts/users';
import { migrate } from '../../src/database/migrate';
import { hashSecret } from '../../src/secrets';
import { openStorage } from '../../src/storage';
import { caller, signUp, succeeded } from '../support/caller';
import { newInstallation } from '../support/command';
import { storedSizes } from '../support/photos';
import { pair } from '../support/services';

it('the operator invites, lists, corrects, signs out and deletes an account', async () => {
  const { run, serve } = await newInstallation();
  const server = await serve({ SIGN_UP: 'invite' });
  await expect(signUp(server)).rejects.toThrow('by invite');
  const inviteCode = (await run(['invite', '--client'])).stdout.trim();
  const client = await signUp(server, { inviteCode, displayName: 'Sample \u001b[2JClient' });
  await client.addLook();
  const listed = (await run(['accounts', 'list'])).stdout;
  expect(listed).toMatch(new RegExp(`${client.id} +${client.email} +client +1 +0.0 .* Sample`));
  expect(listed).not.toContain('\u001b');

  const email = 'right@example.com';
  const signIn = () => caller(server).post('/auth/sign-in', { email, password: client.password });
  expect((await run(['accounts', 'set-email', client.id, 'me@gmail'])).stderr).toContain(
    'not an email',
  );
  await run(['accounts', 'set-email', client.email.toUpperCase(), email]);
  await run(['accounts', 'sign-out', email]);
  expect((await client.get('/me')).status).toBe(401);
  const device = caller(server, succeeded(await signIn()).token);

  expect((await run(['accounts', 'delete', client.email])).stderr).toContain('No account has');
  expect((await run(['accounts', 'delete', email])).stdout).toContain(`Deleted ${email}`);
  expect((await device.get('/me')).body.accountDeleted).toBe(true);
  expect((await signIn()).status).toBe(401);
});

it('reports prints each with its message, until it is dismissed', async () => {
  const { run, open } = await newInstallation();
  const { client, stylist } = await pair(await open(), 'accepted');
  const message = { id: randomUUID(), text: 'Rude\nwords\u001b[2J' };
  await stylist.post(`/looks/${(await client.addLook()).id}/messages`, message);
  const id = randomUUID();
  await client.post('/reports', {
    id,
    userId: stylist.id,
    messageId: message.id,
    reason: 'Insults',
  });
  const { stdout } = await run(['reports']);
  for (const part of [id, stylist.email, client.email, 'Insults', 'Rude words'])
    expect(stdout).toContain(part);
  expect(stdout).not.toContain('\u001b');
  expect((await run(['reports', '--dismiss', id])).stdout).toBe('No reports.\n');
});

it('a restore brings back neither a deleted account nor the access that a block ended', async () => {
  const { run, open, dataDir } = await newInstallation();
  const before = await open();
  const [leaving, staying] = [await pair(before, 'accepted'), await pair(before, 'accepted')];
  const { imageKey } = await leaving.client.addLook();
  const file = join(dataDir, 'lookbook.backup');
  await run(['backup', file]);
  for (const person of [leaving.client, leaving.stylist]) succeeded(await person.delete('/me'));
  succeeded(await staying.client.put(`/blocks/${staying.stylist.id}`));
  await before.close();
  expect(await run(['restore', file, '--force'])).toMatchObject({ status: 0 });

  const after = await open();
  const signIn = ({ email, password }) => caller(after).post('/auth/sign-in', { email, password });
  for (const person of [leaving.client, leaving.stylist]) {
    expect((await signIn(person)).status).toBe(401);
    expect((await caller(after, person.token).get('/me')).body.accountDeleted).toBe(true);
  }
  expect(await storedSizes(after, imageKey)).toEqual([]);
  const stylist = caller(after, succeeded(await signIn(staying.stylist)).token);
  expect((await stylist.get(`/sync?ownerId=${staying.client.id}`)).status).toBe(404);
});

it('an upgrade signs nobody out, and tidies each address that it can', async () => {
  const lookbook = await newInstallation();
  const { db } = (await openStorage(lookbook)).database;
  await migrate(db, '08-backups');
  const stored = ['<one@example.com>', 'two@example.com.', 'two@example.com', 'me@gmail,com'];
  const time = '2020-01-01T00:00:00.000Z';
  for (const [index, email] of stored.entries()) {
    const id = randomUUID();
    await sql`insert into users values (${id}, 'client', 'Sample', ${email}, 'hash', 'metric', ${time})`.execute(
      db,
    );
    await sql`insert into lookbooks values (${id}, 0, ${time})`.execute(db);
    await sql`insert into sessions values (${hashSecret(`token${index}`)}, ${id}, ${time})`.execute(
      db,
    );
  }
  await db.destroy();

  const server = await lookbook.open();
  const devices = stored.map((_, index) => caller(server, `token${index}`));
  const answers = await Promise.all(devices.map(device => device.get('/me')));
  expect(answers.map(({ body }) => body.email)).toEqual(['one@example.com', ...stored.slice(1)]);
  expect((await devices[0].delete('/me')).status).toBe(403);
});

it('an upgrade takes unseen marks out of an address, and joins no two accounts', async () => {
  const lookbook = await newInstallation();
  const { db } = (await openStorage(lookbook)).database;
  await migrate(db, '17-piece-details');
  const stored = ['\u061cone@example.com', '\u061ctwo@example.com', 'two@example.com'];
  const user = { role: 'client', displayName: 'Sample', units: 'metric' } as const;
  const users = stored.map((email, at) => ({
    ...user,
    id: randomUUID(),
    email,
    createdAt: `${at}`,
  }));
  await db.insertInto('users').values(users).execute();
  await migrate(db);

  const found = [...stored, 'one@example.com'].map(typed => findUserByEmail(db, typed));
  const ids = (await Promise.all(found)).map(each => each?.id);
  await db.destroy();
  expect(ids).toEqual([...users, users[0]].map(({ id }) => id));
});
