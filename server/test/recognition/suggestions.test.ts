import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { CLIENT_OUTFITS } from '../../../demo/outfits';
import { photoOf } from '../../../demo/photos';
import { createReadingJob } from '../../src/recognition/job';
import { personMask } from '../../src/recognition/queries';
import { signUp, succeeded } from '../support/caller';
import { storedSizes } from '../support/photos';
import { addLookWith, drawSelfie } from '../support/recognition';
import { pair } from '../support/services';
import { unzip } from '../support/unzip';
import { useServer } from '../support/use-server';

const RED_ON_NAVY = { top: '#b3312c', trousers: '#22304f' };
const RED_ON_SAND = { top: '#b3312c', trousers: '#cdb88e' };
const GREEN_ON_NAVY = { top: '#3f7d4e', trousers: '#22304f' };
const WHITE_ON_BLACK = { top: '#f2f0ea', trousers: '#1c1c1e' };

const server = useServer();
let job;
beforeAll(() => void (job = createReadingJob(server.context)));
afterAll(() => job.stop());

/** Asks, lets the reader work, and asks again. */
async function answered(ask) {
  await ask();
  await job.readDue();
  const answer = await ask();
  expect(answer.status).toBe(200);
  return answer.body;
}

const wear = async (person, clothes, take = 0, fields = {}) =>
  addLookWith(person, await drawSelfie(clothes, take), fields);
const uploaded = async (person, photo) => succeeded(await person.upload(await photo)).imageKey;
const similar = (person, key) => answered(() => person.get(`/images/${key}/similar`));
const lookIdsOf = ({ looks }) => looks.map(look => look.lookId);

async function groupsOf(person) {
  const { groups } = await answered(() => person.get('/duplicates'));
  return groups.map(group => group.lookIds.toSorted());
}

describe('a lookbook of four outfits', () => {
  let client, stylist, redNavy, redSand, greenNavy, whiteBlack, flatLay;

  beforeAll(async () => {
    ({ client, stylist } = await pair(server, 'in_progress'));
    redNavy = await wear(client, RED_ON_NAVY);
    redSand = await wear(client, RED_ON_SAND, 1);
    greenNavy = await wear(client, GREEN_ON_NAVY, 2);
    whiteBlack = await wear(client, WHITE_ON_BLACK, 3);
    flatLay = await addLookWith(client, await photoOf(CLIENT_OUTFITS.staple[0]));
  });

  it('finds the Look of a new selfie, though another was taken in its room and light', async () => {
    const answer = await similar(client, await uploaded(client, drawSelfie(RED_ON_NAVY, 1)));
    expect(answer.hasPerson).toBe(true);
    expect(answer.looks[0]).toMatchObject({ lookId: redNavy.id, imageKey: redNavy.imageKey });
    expect(answer.looks[0].score).toBeGreaterThan(answer.looks[1].score);
    expect(lookIdsOf(answer)).toHaveLength(4);
  });

  it("leaves a photo's own Look out, and every Look of someone else", async () => {
    expect(lookIdsOf(await similar(client, redNavy.imageKey))).not.toContain(redNavy.id);
    for (const other of [stylist, await signUp(server)]) {
      const key = await uploaded(other, drawSelfie(RED_ON_NAVY));
      expect(await similar(other, key)).toEqual({ looks: [], hasPerson: true, waiting: 0 });
    }
  });

  it('suggests for a flat-lay only what is close', async () => {
    const dimmer = sharp(await photoOf(CLIENT_OUTFITS.staple[0]))
      .linear(0.9)
      .resize(600)
      .toBuffer();
    const again = await similar(client, await uploaded(client, dimmer));
    expect([again.hasPerson, lookIdsOf(again)]).toEqual([false, [flatLay.id]]);
    const another = await similar(client, await uploaded(client, photoOf(CLIENT_OUTFITS.loved[0])));
    expect(another.looks).toEqual([]);
  });

  it('stacks no Looks that share only a top or only trousers', async () => {
    expect(await groupsOf(client)).toEqual([]);
  });

  it('ranks Looks by one part of the body, for the stylist too', async () => {
    const alike = async part => {
      const query = { ownerId: client.id, part, imageKeys: [redNavy.imageKey] };
      return lookIdsOf(await answered(() => stylist.post('/looks/alike', query)));
    };
    expect((await alike('torso')).slice(0, 2)).toEqual([redNavy.id, redSand.id]);
    expect((await alike('legs')).slice(0, 2)).toEqual([redNavy.id, greenNavy.id]);
    expect(await alike('feet')).not.toContain(flatLay.id);
  });

  it('gives the regions in which each garment was drawn', async () => {
    const imageKeys = [redNavy.imageKey, flatLay.imageKey];
    const { photos } = await answered(() => client.post('/images/regions', { imageKeys }));
    const [worn, laid] = imageKeys.map(key => photos.find(photo => photo.imageKey === key));
    const middleOf = ({ y, height }) => 800 * (y + height / 2);
    const { torso, legs, feet, body } = worn.regions;
    for (const [region, drawnAt] of [
      [torso, 290],
      [legs, 550],
      [feet, 730],
      [body, 405],
    ]) {
      expect(Math.abs(middleOf(region) - drawnAt)).toBeLessThan(40);
    }
    expect(body.width).toBeLessThan(0.5);
    expect(laid).toMatchObject({ hasPerson: false, regions: { torso: null, body: null } });
  });

  it("tells nothing of another lookbook's photo", async () => {
    const stranger = await signUp(server);
    const imageKeys = [whiteBlack.imageKey];
    await wear(stranger, WHITE_ON_BLACK);
    expect((await answered(() => stranger.post('/images/regions', { imageKeys }))).photos).toEqual(
      [],
    );
    const alike = await answered(() => stranger.post('/looks/alike', { part: 'body', imageKeys }));
    expect(alike.looks).toEqual([]);
  });

  it('keeps a mask that is white on the person and black on the room', async () => {
    await groupsOf(client);
    const mask = await personMask(server.context.db, redNavy.imageKey);
    const grey = await sharp(mask).resize(600, 800).extractChannel(0).raw().toBuffer();
    expect(grey[300 * 600 + 255]).toBeGreaterThan(230);
    expect(grey[300 * 600 + 520]).toBeLessThan(25);
    expect(await personMask(server.context.db, flatLay.imageKey)).toBeNull();
  });
});

it('stacks the takes of one outfit, and remembers "Not the same" through a merge', async () => {
  const client = await signUp(server);
  const takes = [];
  for (const take of [0, 1, 2]) takes.push(await wear(client, GREEN_ON_NAVY, take));
  await wear(client, RED_ON_SAND);
  const [first, second, third] = takes;
  expect(await groupsOf(client)).toEqual([takes.map(look => look.id).sort()]);

  const pairs = [[third.imageKey, second.imageKey]];
  const refuse = async () => succeeded(await client.post('/duplicates/not-the-same', { pairs }));
  await Promise.all([refuse(), refuse()]);
  const files = await unzip((await client.get('/me/export')).body);
  const [imageKey, otherKey] = pairs[0].toSorted();
  expect(JSON.parse(String(files['not-the-same.json']))).toEqual([{ imageKey, otherKey }]);
  succeeded(await client.post(`/looks/${first.id}/merge`, { lookIds: [second.id] }));
  expect(await answered(() => client.get('/duplicates'))).toEqual({
    groups: [],
    stacks: [],
    waiting: 0,
  });
});

it('never stacks two Looks by a stylist', async () => {
  const { client, stylist } = await pair(server, 'in_progress');
  for (const take of [0, 0])
    await wear(stylist, RED_ON_NAVY, take, { ownerId: client.id, notes: 'Belt it.' });
  expect(await groupsOf(client)).toEqual([]);
  const own = await wear(client, RED_ON_NAVY, 1);
  expect(await groupsOf(client)).toEqual([
    expect.toSatisfy(ids => ids.length === 2 && ids.includes(own.id)),
  ]);
});

it('erases what was read with a discarded upload, a deleted Look and a deleted account', async () => {
  const client = await signUp(server);
  const looks = [
    await wear(client, RED_ON_NAVY),
    await wear(client, RED_ON_SAND),
    await wear(client, GREEN_ON_NAVY),
  ];
  const [a, b, c] = looks.map(look => look.imageKey);
  const draft = await uploaded(client, drawSelfie(RED_ON_NAVY));
  await similar(client, draft);
  await client.post('/duplicates/not-the-same', {
    pairs: [
      [a, b],
      [b, c],
    ],
  });
  const kept = async () => {
    const count = async table =>
      (
        await server.context.db
          .selectFrom(table)
          .selectAll()
          .where('imageKey', 'in', [a, b, c, draft])
          .execute()
      ).length;
    return [await count('readings'), await count('differentOutfits')];
  };
  expect(await kept()).toEqual([4, 2]);

  succeeded(await client.delete(`/images/${draft}`));
  expect(await storedSizes(server, draft)).toEqual([]);
  expect(await kept()).toEqual([3, 2]);
  succeeded(await client.delete(`/looks/${looks[0].id}`));
  expect(await kept()).toEqual([2, 1]);
  succeeded(await client.delete('/me'));
  await server.runJobs();
  expect(await kept()).toEqual([0, 0]);
});
