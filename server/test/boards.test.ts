import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { signUp, signUpStylist, succeeded } from './support/caller';
import { canvas, drawPhoto } from './support/photos';
import { addLookWith } from './support/recognition';
import { book } from './support/services';
import { useServer } from './support/use-server';

const server = useServer();
const WHOLE = { x: 0, y: 0, width: 1, height: 1 };
const [SAND, RED, BLUE] = [
  [238, 230, 223],
  [255, 0, 0],
  [0, 0, 255],
];
const near = colour => colour.map(value => expect.closeTo(value, -1.2));

/** Red on the left and blue on the right, 200 by 300. */
const twoColours = async () =>
  canvas(200, 300, 'red')
    .composite([{ input: await drawPhoto(100, 300, 'blue'), left: 100, top: 0 }])
    .jpeg()
    .toBuffer();

async function clientWithPhoto() {
  const client = await signUp(server);
  const look = await addLookWith(client, await twoColours());
  const item = { imageKey: look.imageKey, crop: WHOLE, place: { x: 0.2, y: 0.2, width: 0.6 } };
  return { client, look, item };
}

async function draw(person, body) {
  const answer = await person.post('/boards', body);
  expect(answer.status).toBe(201);
  const { imageKey } = answer.body;
  const { data, info } = await sharp(succeeded(await person.get(`/images/${imageKey}`)))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (x, y) => {
    const start = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
    return [...data.subarray(start, start + 3)];
  };
  return { imageKey, at, ratio: info.width / info.height };
}

/** As the reader would leave it: a person down the middle, and a speck in a corner. */
async function giveMask(imageKey) {
  const shapes = '<rect x="50" width="100" height="300"/><rect y="20" width="30" height="40"/>';
  const svg = `<svg width="200" height="300"><g fill="white">${shapes}</g></svg>`;
  const mask = (await sharp(Buffer.from(svg)).flatten().webp().toBuffer()).toString('base64');
  const reading = { imageKey, state: 'person', mask, priority: 0, attempts: 1, dueAt: '' };
  await server.context.db.insertInto('readings').values(reading).execute();
}

describe('a board', () => {
  it('has each crop in its place on sand, the later on top', async () => {
    const { client, item } = await clientWithPhoto();
    const half = (x, place) => ({ ...item, crop: { x, y: 0, width: 0.5, height: 0.5 }, place });
    const items = [
      half(0, { x: 0.1, y: 0.1, width: 0.4 }),
      half(0.5, { x: 0.4, y: 0.4, width: 0.4 }),
    ];
    const { at, ratio } = await draw(client, { items });
    expect(ratio).toBeCloseTo(2 / 3);
    expect([at(0.2, 0.2), at(0.45, 0.45), at(0.7, 0.75), at(0.8, 0.2), at(0.6, 0.88)]).toEqual(
      [RED, BLUE, BLUE, SAND, SAND].map(near),
    );
  });

  it('leaves out the room and specks, unless asked to keep the background', async () => {
    const { client, item } = await clientWithPhoto();
    await giveMask(item.imageKey);
    const spots = ({ at }) => [at(0.42, 0.5), at(0.58, 0.5), at(0.25, 0.5), at(0.24, 0.28)];
    expect(spots(await draw(client, { items: [item] }))).toEqual([RED, BLUE, SAND, SAND].map(near));
    expect(spots(await draw(client, { items: [{ ...item, keepBackground: true }] }))).toEqual(
      [RED, BLUE, RED, RED].map(near),
    );

    const preview = async crop =>
      succeeded(await client.post('/boards/preview', { ...item, crop, width: 0.2 }));
    expect(await preview(WHOLE)).toMatchObject({
      isCutOut: true,
      uri: expect.stringMatching(/^data:image\/webp/),
    });
    expect(await preview({ x: 0.8, y: 0, width: 0.2, height: 1 })).toMatchObject({
      isCutOut: false,
    });
  });

  it('draws slivers, and cuts off what hangs below it', async () => {
    const { client, item } = await clientWithPhoto();
    const sliver = (width, height, place) => ({
      ...item,
      crop: { ...WHOLE, width, height },
      place,
    });
    const items = [
      sliver(0.01, 1, { x: 0, y: 0, width: 1 }),
      sliver(1, 0.01, { x: 0.98, y: 0.9999, width: 0.02 }),
    ];
    expect((await draw(client, { items })).at(0.5, 0.98)).toEqual(near(RED));
  });

  it("becomes a stylist's Look that outlasts its source", async () => {
    const { client, look, item } = await clientWithPhoto();
    const stylist = await signUpStylist(server);
    await book(client, stylist, 'in_progress');
    const { imageKey } = await draw(stylist, { ownerId: client.id, items: [item] });
    expect((await client.get(`/images/${imageKey}`)).status).toBe(404);
    await stylist.addLook({ ownerId: client.id, imageKey, notes: 'Tuck it in.' });
    await client.delete(`/looks/${look.id}`);
    expect((await client.get(`/images/${imageKey}?size=thumb`)).status).toBe(200);
    expect((await stylist.post('/boards', { ownerId: client.id, items: [item] })).status).toBe(404);
  });

  it("never takes one client's clothes to another", async () => {
    const [one, other] = [await clientWithPhoto(), await clientWithPhoto()];
    const stylist = await signUpStylist(server);
    for (const { client } of [one, other]) await book(client, stylist, 'in_progress');
    const body = { ownerId: one.client.id, items: [one.item, other.item] };
    expect((await stylist.post('/boards', body)).status).toBe(404);
    expect((await one.client.post('/boards', { items: [other.item] })).status).toBe(404);
  });

  it('counts among the uploads that wait', async () => {
    const { client, item } = await clientWithPhoto();
    const createdAt = new Date().toISOString();
    const upload = { uploaderId: client.id, state: 'uploaded', createdAt, bytes: 1 };
    const waiting = Array.from({ length: 200 }, () => ({ ...upload, key: randomUUID() }));
    await server.context.db.insertInto('images').values(waiting).execute();
    const { body } = await client.post('/boards', { items: [item] });
    expect(body.error.code).toBe('too_many_uploads');
  });

  it('names what is wrong with a box', async () => {
    const { client, item } = await clientWithPhoto();
    const refusal = async (...items) =>
      (await client.post('/boards', { items })).body.error.message;
    expect(await refusal()).toMatch(/needs an item/);
    expect(await refusal(...Array(9).fill(item))).toMatch(/at most 8/);
    expect(await refusal({ ...item, crop: { ...WHOLE, x: 0.5 } })).toMatch(/part of the photo/);
    expect(await refusal({ ...item, crop: { ...WHOLE, height: 0 } })).toMatch(/too small/);
    expect(await refusal({ ...item, place: { x: 0.6, y: 0, width: 0.6 } })).toMatch(/on the board/);
    expect(await refusal({ ...item, place: { x: 0, y: 0, width: 0 } })).toMatch(/too narrow/);
  });
});
