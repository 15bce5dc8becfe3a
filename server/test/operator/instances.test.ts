import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { caller, signUp, succeeded } from '../support/caller';
import { newInstallation } from '../support/command';
import { storedSizes } from '../support/photos';
import { pair } from '../support/services';
import { openSocket } from '../support/socket';
import { administer, AT_SCALE } from '../support/storage';

const PATIENTLY = { timeout: 30_000 };

/** The second is a process of its own. They share the database and the bucket, and no folder. */
async function twoInstances() {
  const lookbook = await newInstallation();
  const elsewhere = await newInstallation({ atScale: false });
  return { lookbook, here: await lookbook.open(), there: await elsewhere.serve(lookbook.env) };
}

describe.runIf(AT_SCALE)('two instances', () => {
  it('count simultaneous wears of one Look exactly, one a day', async () => {
    const { here, there } = await twoInstances();
    const client = await signUp(here);
    const { id: lookId } = await client.addLook();
    const days = Array.from(
      { length: 28 },
      (_, day) => `2024-02-${String(day + 1).padStart(2, '0')}`,
    );
    const answers = await Promise.all(
      days.flatMap(wornOn =>
        [client, caller(there, client.token)].map(api =>
          api.post('/wears', { id: randomUUID(), lookId, wornOn }),
        ),
      ),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual(
      [201, 409].flatMap(status => days.map(() => status)),
    );
    expect((await client.get(`/looks/${lookId}`)).body).toMatchObject({
      wearCount: 28,
      lastWornAt: '2024-02-28',
    });
  });

  it('pass on nudges, photos, messages and a sign-out, each once', async () => {
    const { here, there } = await twoInstances();
    const { client, stylist } = await pair(here, 'accepted');
    const [near, far] = [
      await openSocket(here, client.token),
      await openSocket(there, stylist.token),
    ];
    const look = await client.addLook();
    expect(await far.next('lookbook_changed')).toMatchObject({ ownerId: client.id });
    expect((await caller(there, stylist.token).get(`/images/${look.imageKey}`)).status).toBe(200);

    const { threadId } = succeeded(
      await client.post(`/looks/${look.id}/messages`, { id: randomUUID(), text: 'Hello' }),
    );
    await far.next('threads_changed');
    for (const socket of [near, far]) {
      socket.send({ type: 'join_thread', threadId });
      await socket.next('thread_joined');
      await socket.drain();
    }
    const text = '👗'.repeat(4000);
    far.send({ type: 'send_message', lookId: look.id, message: { id: randomUUID(), text } });
    for (const socket of [near, far]) {
      expect((await socket.next('message_received')).message.text).toBe(text);
      expect((await socket.drain()).map(event => event.type)).not.toContain('message_received');
    }
    await stylist.post('/auth/sign-out');
    expect(await far.closed).toBe(4401);
  });

  it('pass on an event for more people than one notification holds', async () => {
    const { here, there } = await twoInstances();
    const client = await signUp(here);
    const socket = await openSocket(there, client.token);
    const userIds = [...Array.from({ length: 500 }, () => randomUUID()), client.id];
    await here.context.events.publish({
      type: 'nudge',
      userIds,
      nudge: { type: 'services_changed' },
    });
    expect(await socket.next('services_changed')).toBeDefined();
  });

  it('outlive a database outage, and then make devices catch up', async () => {
    const { lookbook, here, there } = await twoInstances();
    vi.spyOn(here.context.log, 'error').mockImplementation(() => {});
    const client = await signUp(here);
    const before = await openSocket(there, client.token);
    await administer(`alter database ${lookbook.name} allow_connections false`);
    await administer(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${lookbook.name}'`,
    );
    expect((await caller(there, client.token).get('/me')).status).toBe(500);
    await administer(`alter database ${lookbook.name} allow_connections true`);

    expect(await before.closed).toBe(1012);
    const after = await openSocket(there, client.token);
    await vi.waitFor(() => client.addLook(), PATIENTLY);
    expect(await after.next('lookbook_changed')).toMatchObject({ ownerId: client.id });
  });

  it('run the same jobs at once', async () => {
    const lookbook = await newInstallation();
    const servers = [await lookbook.open(), await lookbook.open()];
    const { client } = await pair(servers[0], 'requested');
    const keys = await Promise.all([1, 2, 3, 4].map(client.newImageKey));
    for (const { clock } of servers) clock.advance({ days: 8 });
    await Promise.all(servers.map(server => server.runJobs()));
    const services = await servers[0].context.db.selectFrom('services').select('status').execute();
    expect(services).toEqual([{ status: 'declined' }]);
    for (const key of keys) expect(await storedSizes(servers[1], key)).toEqual([]);
  });

  it('do not start on a wrong bucket or key', async () => {
    const { run, env } = await newInstallation();
    for (const wrong of [
      { S3_URL: env.S3_URL.replace('/lookbook/', '/missing/') },
      { S3_SECRET_ACCESS_KEY: 'wrong' },
    ]) {
      expect((await run(['serve', '--port', '0'], wrong)).stderr).toMatch(
        /S3_URL refused a GET: 40[34] \w+\n$/,
      );
    }
  });
});
