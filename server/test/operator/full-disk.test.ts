import files from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { backUp } from '../../src/backup/back-up';
import { filled, restored, signIn } from '../support/backups';
import { signUp } from '../support/caller';
import { newInstallation } from '../support/command';
import { contentsOf, signedOut } from '../support/contents';
import { drawPhoto } from '../support/photos';

/** `vi.mock` would miss the server's modules where an earlier test file has loaded them. */
function leaveFree(megabytes) {
  const disk = { bsize: 2 ** 20, blocks: 10_000, bavail: megabytes };
  const statfs = vi.spyOn(files, 'statfs').mockResolvedValue(disk as never);
  syncBuiltinESMExports();
  onTestFinished(() => {
    statfs.mockRestore();
    syncBuiltinESMExports();
  });
}

async function serverWithLog() {
  const log = [];
  const logger = { level: 'warn', stream: { write: line => void log.push(line) } };
  const server = await (await newInstallation({ atScale: false })).open({ logger });
  const client = await signUp(server);
  return { server, client, look: await client.addLook(), log };
}

it('a nearly full disk refuses photos, while wears, sign-ins and deletions go on', async () => {
  const { server, client, look, log } = await serverWithLog();
  leaveFree(200);

  const { status, body } = await client.upload(await drawPhoto());
  expect([status, body.error.code]).toEqual([507, 'disk_full']);
  expect(log.join()).toContain('too full for more photos');
  await client.logWear(look.id, '2024-02-29');
  expect((await signIn(server, client)).status).toBe(200);
  expect((await client.delete(`/looks/${look.id}`)).status).toBe(204);
});

it('a write that finds the disk full names that, in its answer and in the log', async () => {
  const { server, client, look, log } = await serverWithLog();
  await sql`pragma max_page_count = 1`.execute(server.context.db);
  const edit = { notes: '👗'.repeat(2000) };

  const { status, body } = await client.patch(`/looks/${look.id}`, edit);
  expect([status, body.error.code]).toEqual([507, 'disk_full']);
  expect(log.join()).toContain('disk is full');
  expect(log.join()).not.toContain('cannot rollback');
  await sql`pragma max_page_count = 100000`.execute(server.context.db);
  expect((await client.patch(`/looks/${look.id}`, edit)).status).toBe(200);
});

it('a database that takes no writes is still backed up', async () => {
  const { server, file } = await filled({ atScale: false });
  await sql`pragma query_only = on`.execute(server.context.db);
  await backUp(server.context, file);
  expect(await contentsOf(await restored(file))).toEqual(signedOut(await contentsOf(server)));
});
