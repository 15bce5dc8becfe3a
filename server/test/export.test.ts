import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { streamZip } from '../src/export/zip-writer';
import { copyLook } from './support/bulk';
import { type Person, signUp, succeeded } from './support/caller';
import { pair, takeQuiz, takeStep } from './support/services';
import { unzip } from './support/unzip';
import { useServer } from './support/use-server';

const server = useServer({ logger: false });

async function exportOf(person: Person) {
  const answer = await person.get('/me/export');
  expect(answer.headers.get('content-type')).toBe('application/zip');
  const files = await unzip(succeeded(answer));
  return {
    files,
    missingPhotos: answer.headers.get('lookbook-missing-photos'),
    photos: Object.keys(files)
      .filter(path => path.startsWith('photos/'))
      .sort(),
    json: (name: string) => JSON.parse(String(files[`${name}.json`])),
    everything: Buffer.concat(Object.values(files)).toString(),
  };
}

const photosOf = (...records: { imageKey: string }[]) =>
  records.map(({ imageKey }) => `photos/${imageKey}.jpg`).sort();

const say = async (person: Person, lookId: string, text: string) =>
  succeeded(
    await person.post(`/looks/${lookId}/messages`, {
      id: randomUUID(),
      text,
      imageKey: await person.newImageKey(),
    }),
  );

test("a client's archive holds their records and photos, and no secret", async () => {
  const { client, stylist, service, addStylistLook } = await pair(server, 'in_progress');
  await takeQuiz(client);
  const own = await client.addLook({ notes: 'Crème 👗', pieces: ['Blazer'], archived: true });
  const styled = await addStylistLook();
  await client.logWear(own.id, '2026-01-05');
  const { body: wear } = await client.patch(`/looks/${own.id}/wears/2026-01-05`, { note: 'Gala' });
  const plan = { id: randomUUID(), lookId: own.id, date: '2099-01-01' };
  await client.post('/plans', plan);
  await client.patch('/pieces/blazer', { priceCents: 9900, currency: 'EUR' });
  const picture = { imageKey: await client.newImageKey() };
  await client.patch('/pieces/scarf', { standalone: true, picture });
  const messages = [await say(client, own.id, 'Too much?'), await say(stylist, own.id, 'No')];
  const stranger = await (await signUp(server)).addLook();

  const { files, photos, json, everything } = await exportOf(client);
  expect(json('account').user).toEqual((await client.get('/me')).body);
  expect(json('account').quizResponse.vector).toHaveLength(10);
  expect(json('looks')).toMatchObject([{ id: own.id, notes: 'Crème 👗', wearCount: 1 }, styled]);
  expect(json('wears')).toEqual([{ ...wear, note: 'Gala' }]);
  expect(json('plans')).toMatchObject([plan]);
  expect(json('piece-prices')).toEqual([{ name: 'Blazer', priceCents: 9900, currency: 'EUR' }]);
  expect(json('pieces')).toMatchObject([{ name: 'Blazer' }, { name: 'scarf', ...picture }]);
  expect(json('services')).toMatchObject([{ id: service.id }]);
  expect(json('threads')).toMatchObject([{ lookId: own.id }]);
  expect(json('messages')).toEqual(messages);
  expect(photos).toEqual(photosOf(own, styled, picture, ...messages));
  expect(files[photosOf(own)[0]!]).toEqual((await client.get(`/images/${own.imageKey}`)).body);
  expect(String(files['wears.csv'])).toContain(`"${own.id}","2026-01-05"`);
  for (const secret of [stranger.id, client.token, '$argon2', stylist.email]) {
    expect(everything).not.toContain(secret);
  }
});

test("a stylist's archive holds their own words, for as long as they may read them", async () => {
  const { client, stylist, service, addStylistLook } = await pair(server, 'in_progress');
  const look = await addStylistLook();
  await say(client, look.id, 'A private remark');
  const advice = await say(stylist, look.id, 'Try a belt');

  const open = await exportOf(stylist);
  expect(open.json('account').stylistProfile).toMatchObject({ available: true, specialties: [] });
  expect([open.json('looks'), open.json('messages')]).toEqual([[], [advice]]);
  expect(open.photos).toEqual(photosOf(advice));
  expect(open.everything).not.toContain('A private remark');

  await takeStep(client, service.id, 'close');
  server.clock.advance({ days: 31 });
  const ended = await exportOf(stylist);
  expect([ended.json('threads'), ended.json('messages'), ended.photos]).toEqual([[], [], []]);
});

test('text stays text in a spreadsheet, and unchanged in the JSON', async () => {
  const client = await signUp(server);
  const notes = ['=1+1', '+1', '-2 sizes', '@home', '\t=1', 'a;=1', 'say "hi",\nthen go'];
  for (const each of notes) await client.addLook({ notes: each, customTags: ['=A1'] });

  const { files, json } = await exportOf(client);
  const csv = String(files['looks.csv']);
  expect(csv.startsWith('\uFEFF"id","photo"')).toBe(true);
  const cells = [
    "'=1+1",
    "'+1",
    "'-2 sizes",
    "'@home",
    "'\t=1",
    'a;=1',
    'say ""hi"",\nthen go',
    "'=A1",
  ];
  for (const cell of cells) expect(csv).toContain(`,"${cell}",`);
  expect(
    json('looks')
      .map((look: { notes: string }) => look.notes)
      .sort(),
  ).toEqual(notes.sort());
});

test('a lookbook of several pages has each Look once, also when all share a time', async () => {
  const client = await signUp(server);
  await copyLook(server, await client.addLook(), 2000);
  const { files, json } = await exportOf(client);
  expect(new Set(json('looks').map((look: { id: string }) => look.id)).size).toBe(2001);
  expect(String(files['looks.csv']).trim().split('\r\n')).toHaveLength(2002);
});

test('photos that storage has lost are named in the answer, the archive and the log', async () => {
  const client = await signUp(server);
  const [kept, lost] = [await client.addLook(), await client.addLook()];
  const whole = await exportOf(client);
  expect([whole.missingPhotos, whole.files['missing-photos.txt']]).toEqual(['0', undefined]);

  await server.context.blobs.remove(`${lost.imageKey}.jpg`);
  const logging = vi.spyOn(server.context.log, 'error');
  onTestFinished(() => logging.mockRestore());
  const { files, photos, missingPhotos } = await exportOf(client);
  expect([missingPhotos, photos]).toEqual(['1', photosOf(kept)]);
  expect(String(files['missing-photos.txt']).match(/photos\/.*/g)).toEqual(photosOf(lost));
  expect(String(logging.mock.calls)).toContain(`missing from storage: 1, such as ${lost.imageKey}`);
});

test("a piece's lost photo is counted, also after a piece that has none", async () => {
  const client = await signUp(server);
  const imageKey = await client.newImageKey();
  succeeded(await client.patch('/pieces/belt', { standalone: true }));
  succeeded(await client.patch('/pieces/coat', { standalone: true, picture: { imageKey } }));
  await server.context.blobs.remove(`${imageKey}.jpg`);
  vi.spyOn(server.context.log, 'error').mockImplementation(() => {});
  expect((await exportOf(client)).missingPhotos).toBe('1');
});

test('a photo that cannot be read breaks the download, so that it never looks whole', async () => {
  const client = await signUp(server);
  await client.addLook();
  const reading = vi.spyOn(server.context.blobs, 'get').mockRejectedValue(new Error('Disk fault'));
  onTestFinished(() => reading.mockRestore());
  await expect(client.get('/me/export')).rejects.toThrow();
});

test('an archive is made no faster than it is read, and stops when its reader leaves', async () => {
  let added = 0;
  let filling: Promise<void> | undefined;
  const archive = streamZip(new Date(), zip => {
    const fill = async () => {
      for (; added < 100; added++) await zip.addStored(`${added}.jpg`, Buffer.alloc(500_000));
    };
    return (filling = fill());
  });
  await once(archive, 'readable');
  await pause(100);
  expect(added).toBeLessThan(10);
  archive.destroy();
  await expect(filling).rejects.toThrow('aborted');
});
