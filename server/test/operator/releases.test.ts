// Each folder in releases/ holds what that release made of `fillEveryTable`: a backup and a data
// folder. Add one with each release, and never change one.
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { sqliteFile } from '../../src/database/sqlite';
import { caller, succeeded } from '../support/caller';
import { newInstallation } from '../support/command';
import { AWKWARD_NOTES, FORECAST } from '../support/contents';

const RELEASES = join(import.meta.dirname, 'releases');

describe.each(readdirSync(RELEASES))('what release %s wrote', release => {
  const kept = name => join(RELEASES, release, name);

  async function expectWhole(server) {
    const credentials = JSON.parse(readFileSync(kept('client.json'), 'utf8'));
    const { token } = succeeded(await caller(server).post('/auth/sign-in', credentials));
    const read = async path => succeeded(await caller(server, token).get(path));
    const { looks, wears, pieces, photos, threads, messages, cursor } = await read('/sync');
    expect(photos).toMatchObject([{ lookId: looks[0].id, imageKey: looks[0].imageKey }]);
    expect(messages).toMatchObject([{ threadId: threads[0].id, text: '007' }]);
    await caller(server, token).logWear(looks[0].id, '2024-03-01');
    expect(await read(`/sync?cursor=${cursor}`)).toMatchObject({
      reset: false,
      wears: [{}],
      photos: [],
    });
    expect(looks).toMatchObject([{ notes: AWKWARD_NOTES, pieces: ['scarf'], wearCount: 1 }]);
    expect(wears).toMatchObject([{ wornOn: '2024-02-29' }]);
    expect(pieces).toMatchObject([{ priceCents: 2_000_000_000, currency: 'EUR' }]);
    expect((await read('/services')).services).toMatchObject([{ status: 'in_progress' }]);
    expect((await read('/threads')).threads).toMatchObject([{ lastMessage: { text: '007' } }]);
    const forecast = await read(`/forecast?lat=51.5&lon=-0.1&date=${FORECAST.date}`);
    expect(forecast.tempMax).toBe(FORECAST.tempMax);
    for (const size of ['full', 'thumb']) {
      const photo = await read(`/images/${looks[0].imageKey}?size=${size}`);
      expect(await sharp(photo).metadata()).toMatchObject({ width: 60, height: 80 });
    }
  }

  it('opens as a backup', async () => {
    const lookbook = await newInstallation();
    expect((await lookbook.run(['restore', kept('lookbook.backup')])).status).toBe(0);
    await expectWhole(await lookbook.open());
  });

  async function dataFolder() {
    const lookbook = await newInstallation({ atScale: false });
    const { dataDir } = lookbook;
    cpSync(kept('images'), join(dataDir, 'images'), { recursive: true });
    writeFileSync(sqliteFile(dataDir), gunzipSync(readFileSync(kept('lookbook.sqlite.gz'))));
    return lookbook;
  }

  it('opens as a data folder', async () => {
    await expectWhole(await (await dataFolder()).open());
  });

  it('is backed up as it is, over its own backup, and comes back', async () => {
    const { dataDir, run, open } = await dataFolder();
    const file = join(dataDir, 'lookbook.backup');
    const schemaOf = path => /"schema":"[^"]+"/.exec(gunzipSync(readFileSync(path)).toString())[0];
    cpSync(kept('lookbook.backup'), file);
    expect(await run(['backup', file])).toMatchObject({ status: 0, stderr: '' });
    expect(schemaOf(file)).toBe(schemaOf(kept('lookbook.backup')));
    expect(await run(['restore', file, '--force'])).toMatchObject({ status: 0, stderr: '' });
    await expectWhole(await open());
  });
});
