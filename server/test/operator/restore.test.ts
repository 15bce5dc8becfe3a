import { existsSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { issueResetCode } from '../../src/accounts/passwords';
import { backUp } from '../../src/backup/back-up';
import { sqliteFile } from '../../src/database/sqlite';
import { createInvite } from '../../src/stylists/invites';
import { failure, filled, signIn } from '../support/backups';
import { caller, PASSWORD, signUp, succeeded } from '../support/caller';
import { newInstallation } from '../support/command';
import { contentsOf, signedOut } from '../support/contents';
import { storedSizes } from '../support/photos';

const NEW_PASSWORD = 'a later password';
const changePassword = async person =>
  succeeded(
    await person.post('/me/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD }),
  );

describe('a restore', () => {
  async function backupAndOtherData() {
    const source = await filled();
    await backUp(source.server.context, source.file);
    const target = await newInstallation();
    const server = await target.open();
    const oldLook = await (await signUp(server)).addLook();
    return { source, target, server, oldLook };
  }

  it('replaces data only when asked, and only while no server uses it', async () => {
    const { source, target, server, oldLook } = await backupAndOtherData();
    const restore = (...flags) => target.run(['restore', source.file, ...flags]);
    expect(await restore('--force')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('in use'),
    });
    await server.close();
    expect(await restore()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('--force'),
    });
    expect((await restore('--force')).status).toBe(0);
    const reopened = await target.open();
    expect(await contentsOf(reopened)).toEqual(signedOut(await contentsOf(source.server)));
    expect(await storedSizes(reopened, oldLook.imageKey)).toEqual([]);
  });

  it('of a bad file names the cause and changes nothing', async () => {
    const { source, target, server } = await backupAndOtherData();
    const before = await contentsOf(server);
    await server.close();
    const good = await readFile(source.file);
    const edited = (from, to) => gzipSync(gunzipSync(good).toString().replace(from, to));
    const flipped = good.map((byte, at) => (at === good.length - 200 ? ~byte : byte));
    for (const [bytes, cause] of [
      ['', 'not a Lookbook backup'],
      [gzipSync('{}\n'), 'not a Lookbook backup'],
      [good.subarray(0, -4), 'damaged'],
      [flipped, 'damaged'],
      [edited('{"type":"end"}\n', ''), 'damaged'],
      [edited(/"name":"/, '"name":"../'), 'damaged'],
      [edited(/"schema":"/, '"schema":"9'), 'newer version'],
      [edited('"lookbookBackup":1', '"lookbookBackup":2'), 'newer version'],
      // This one fails only after the images and most rows are in.
      [edited('"table":"messages"', '"table":"letters"'), 'letters'],
    ]) {
      await writeFile(source.file, bytes);
      const stderr = expect.stringContaining(cause as string);
      expect(await target.run(['restore', source.file, '--force'])).toMatchObject({
        status: 1,
        stderr,
      });
    }
    const reopened = await target.open();
    expect(await contentsOf(reopened)).toEqual(before);
    expect(await storedSizes(reopened, source.look.imageKey)).toEqual([]);
    expect((await readdir(target.dataDir)).join()).not.toContain('before-restore');
  });

  it('that fails erases no image that was in the store before', async () => {
    const { installation, server, file, look } = await filled({ atScale: false });
    await backUp(server.context, file);
    await server.close();
    await rm(sqliteFile(installation.dataDir));
    const text = gunzipSync(await readFile(file)).toString();
    await writeFile(file, gzipSync(text.replace('"table":"messages"', '"table":"letters"')));
    expect(await installation.run(['restore', file])).toMatchObject(failure('letters'));
    const reopened = await installation.open();
    await reopened.runJobs();
    expect(await storedSizes(reopened, look.imageKey)).toHaveLength(2);
  });

  it("tells the backup's date and counts, and first saves what it replaces", async () => {
    const { source, target, server } = await backupAndOtherData();
    const before = await contentsOf(server);
    await server.close();
    const { stdout } = await target.run(['restore', source.file, '--force']);
    expect(stdout).toMatch(/made at \d{4}-\d\d-\d\d.*Accounts: 3. Looks: 1. Wears: 1./);

    const [, saved] = /saved .* as (\S+)\. /.exec(stdout);
    const saveTo = join(source.folder, 'replaced');
    expect((await target.run(['restore', saved, '--force', '--save-to', saveTo])).status).toBe(0);
    const reopened = await target.open();
    // Deletions outlast every restore, so those that the first backup brought are still known.
    const deletions = {
      deletedAccounts: [expect.any(String)],
      deletedSignIns: [expect.any(String)],
    };
    expect(await contentsOf(reopened)).toEqual({ ...signedOut(before), ...deletions });

    await reopened.runJobs();
    expect(existsSync(saved)).toBe(true);
    reopened.clock.advance({ days: 29.1 });
    await reopened.runJobs();
    expect([existsSync(saved), existsSync(saveTo)]).toEqual([false, true]);
  });

  it('changes nothing if what it replaces cannot be saved', async () => {
    const { source, target, server } = await backupAndOtherData();
    const before = await contentsOf(server);
    await server.close();
    const restore = saveTo => target.run(['restore', source.file, '--force', '--save-to', saveTo]);
    expect(await restore(join(source.folder, 'nowhere/saved'))).toMatchObject(failure('no such'));
    expect(await restore(source.file)).toMatchObject(failure('exists already'));
    expect(await contentsOf(await target.open())).toEqual(before);
  });

  it('brings back no sign-in, old password, reset code or used invite', async () => {
    const { installation, server, file, client, stylist } = await filled();
    const terms = { priceCents: 100, currency: 'USD', looksPromised: 1 };
    const [used, unused] = [
      await createInvite(server.context, terms),
      await createInvite(server.context, terms),
    ];
    const code = await issueResetCode(server.context, client.email);
    await backUp(server.context, file);
    await changePassword(client);
    await signUp(server, { role: 'stylist', inviteCode: used });
    await server.close();

    expect((await installation.run(['restore', file, '--force'])).status).toBe(0);
    const reopened = await installation.open();
    for (const { token } of [client, stylist]) {
      expect((await caller(reopened, token).get('/me')).status).toBe(401);
    }
    expect((await signIn(reopened, client)).status).toBe(401);
    expect((await signIn(reopened, client, NEW_PASSWORD)).status).toBe(200);
    const reset = { email: client.email, code, newPassword: PASSWORD };
    expect((await caller(reopened).post('/auth/reset-password', reset)).status).toBe(400);
    await expect(signUp(reopened, { role: 'stylist', inviteCode: used })).rejects.toThrow('invite');
    await signUp(reopened, { role: 'stylist', inviteCode: unused });
  });

  it('over data that is older than the backup keeps its later accounts and passwords', async () => {
    const { server, folder, file, client } = await filled();
    const earlier = join(folder, 'earlier.gz');
    await backUp(server.context, earlier);
    await changePassword(client);
    const newcomer = await signUp(server);
    await backUp(server.context, file);

    const target = await newInstallation();
    for (const each of [earlier, file]) await target.run(['restore', each, '--force']);
    const reopened = await target.open();
    expect((await signIn(reopened, client, NEW_PASSWORD)).status).toBe(200);
    expect((await signIn(reopened, newcomer)).status).toBe(200);
  });
});
