import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { deleteAccount } from '../src/accounts/deletion';
import { issueResetCode } from '../src/accounts/passwords';
import { sqliteFile } from '../src/database/sqlite';
import { copyLook } from './support/bulk';
import { caller, signUp, succeeded } from './support/caller';
import { storedSizes } from './support/photos';
import { pair, takeQuiz } from './support/services';
import { AT_SCALE } from './support/storage';
import { useServer } from './support/use-server';

const server = useServer();

async function everyRow(): Promise<string> {
  const { db } = server.context;
  const tables = await db.introspection.getTables();
  const own = tables.filter(({ schema }) => schema === undefined || schema === 'public');
  const read = ({ name }) => sql`select * from ${sql.table(name)}`.execute(db);
  return JSON.stringify(await Promise.all(own.map(read)));
}

async function sendPhoto(person, lookId, text) {
  const message = { id: randomUUID(), text, imageKey: await person.newImageKey() };
  return succeeded(await person.post(`/looks/${lookId}/messages`, message));
}

describe('deleting an account', () => {
  it("ends a client's sign-in and images at once, and leaves no row or file", async () => {
    const { client, stylist, addStylistLook } = await pair(server, 'in_progress');
    const looks = [await client.addLook({ pieces: ['scarf'] }), await addStylistLook()];
    const messages = [
      await sendPhoto(client, looks[0].id, 'Private words'),
      await sendPhoto(stylist, looks[0].id, 'Private words'),
    ];
    const keys = [...[...looks, ...messages].map(it => it.imageKey), await client.newImageKey()];
    await client.logWear(looks[0].id, '2020-01-01');
    await client.delete(`/wears/${randomUUID()}`);
    await client.patch('/pieces/scarf', { priceCents: 100 });
    await takeQuiz(client);
    succeeded(
      await stylist.post('/reports', { id: randomUUID(), userId: client.id, reason: 'Late' }),
    );
    await issueResetCode(server.context, client.email);
    expect(await everyRow()).toContain('Private words');

    expect((await client.delete('/me')).status).toBe(204);
    const { email, password } = client;
    expect((await client.get('/me')).status).toBe(401);
    expect((await caller(server).post('/auth/sign-in', { email, password })).status).toBe(401);
    for (const key of keys) expect((await stylist.get(`/images/${key}`)).status).toBe(404);
    expect((await stylist.get('/clients')).body.clients).toEqual([]);

    await Promise.all([server.runJobs(), server.runJobs()]);
    const rows = await everyRow();
    for (const trace of [client.id, email, 'Private words', 'scarf', looks[0].id, ...keys]) {
      expect(rows).not.toContain(trace);
    }
    for (const key of keys) expect(await storedSizes(server, key)).toEqual([]);
    expect((await signUp(server, { email })).id).not.toBe(client.id);
  });

  it.skipIf(AT_SCALE)("leaves none of its words in the database's files", async () => {
    const client = await signUp(server);
    const look = await client.addLook({ notes: 'Words to be forgotten' });
    await server.runJobs();
    await client.logWear(look.id, '2020-01-01');
    succeeded(await client.delete('/me'));
    await server.runJobs();
    for (const ending of ['', '-wal']) {
      const bytes = await readFile(sqliteFile(server.dataDir) + ending);
      expect([client.email, look.notes].filter(words => bytes.includes(words))).toEqual([]);
    }
  });

  it("closes a stylist's services, and the client keeps the Looks", async () => {
    const { client, stylist, addStylistLook } = await pair(server, 'in_progress');
    const photoKey = await stylist.newImageKey();
    await stylist.patch('/me', { displayName: 'Departing Stylist' });
    await stylist.patch('/me/profile', { photoKey });
    const look = await addStylistLook();
    const own = await sendPhoto(client, look.id, 'Mine');
    const theirs = await sendPhoto(stylist, look.id, 'Theirs');

    await stylist.delete('/me');
    await server.runJobs();
    expect((await client.get('/me')).body.linkedStylistId).toBeNull();
    expect((await client.get('/services')).body.services).toMatchObject([
      { status: 'closed', stylist: null },
    ]);
    expect((await client.get('/threads')).body.threads).toMatchObject([
      { partnerName: null, readOnly: true, unread: false },
    ]);
    expect((await client.get(`/threads/${own.threadId}/messages`)).body.messages).toEqual([own]);
    expect((await client.get(`/images/${look.imageKey}`)).status).toBe(200);
    for (const key of [photoKey, theirs.imageKey]) {
      expect(await storedSizes(server, key)).toEqual([]);
    }
    expect(await everyRow()).not.toContain('Departing Stylist');
  });

  it('needs a sign-in or the password within ten minutes', async () => {
    const client = await signUp(server);
    const { email, password } = client;
    const { token } = succeeded(await caller(server).post('/auth/sign-in', { email, password }));
    const otherDevice = caller(server, token);
    server.clock.advance({ ms: 10 * 60_000 + 1 });
    const refusal = async device => (await device.delete('/me')).body.error.code;
    expect(await refusal(client)).toBe('confirmation_needed');
    expect((await client.post('/me/confirm', { password: 'a guess' })).status).toBe(403);
    expect(await refusal(client)).toBe('confirmation_needed');

    expect((await client.post('/me/confirm', { password })).status).toBe(204);
    expect(await refusal(otherDevice)).toBe('confirmation_needed');
    expect((await client.delete('/me')).status).toBe(204);
    expect(await otherDevice.get('/me')).toMatchObject({
      status: 401,
      body: { accountDeleted: true },
    });
    expect((await caller(server, 'unknown').get('/me')).body.accountDeleted).toBeUndefined();
  });

  const looksOf = ({ id }) =>
    server.context.db.selectFrom('looks').select('id').where('ownerId', '=', id).execute();

  it('lets others be served while a large lookbook is erased, and hides it from the start', async () => {
    const { client, stylist } = await pair(server, 'accepted');
    await copyLook(server, await client.addLook(), 4000);
    let isDone = false;
    const deletion = client.delete('/me').finally(() => (isDone = true));
    const answersMeanwhile = [];
    while (!isDone) {
      const left = (await looksOf(client)).length;
      const { status } = await stylist.get(`/sync?ownerId=${client.id}&limit=1`);
      if (left > 0 && left < 4000) answersMeanwhile.push(status);
    }
    expect(new Set(answersMeanwhile)).toEqual(new Set([404]));
    expect((await deletion).status).toBe(204);
    expect(await looksOf(client)).toEqual([]);
  });

  it('is finished by the next job if it breaks off', async () => {
    const client = await signUp(server);
    const look = await client.addLook();
    const faults = [];
    const database = { ...server.context.database, rowId: 'no_such_column' };
    await deleteAccount(
      { ...server.context, database, log: { error: fault => faults.push(fault) } },
      client.user,
    );
    expect([faults.length, (await looksOf(client)).length]).toEqual([1, 1]);
    expect((await signUp(server, { email: client.email })).id).not.toBe(client.id);

    await server.runJobs();
    expect(await everyRow()).not.toContain(client.id);
    expect(await storedSizes(server, look.imageKey)).toEqual([]);
  });
});
