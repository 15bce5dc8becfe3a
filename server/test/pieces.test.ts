import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { type Person, signUp, succeeded } from './support/caller';
import { pair } from './support/services';
import { useServer } from './support/use-server';

const server = useServer();
let client: Person;
beforeEach(async () => void (client = await signUp(server)));

const change = (name, changes) => client.patch(`/pieces/${encodeURIComponent(name)}`, changes);
const piecesOf = async look => (await client.get(`/looks/${look.id}`)).body.pieces;
const price = priceCents => ({ priceCents, currency: priceCents === null ? null : 'USD' });

describe('a piece', () => {
  it('takes and loses a price under its own spelling', async () => {
    await client.addLook({ pieces: ['Black blazer'] });
    const priced = await change('black  BLAZER', price(12_900));
    expect(priced.body).toEqual({ name: 'Black blazer', ...price(12_900) });
    const cleared = await change('black blazer', { priceCents: null });
    expect(cleared.body).toEqual({ name: 'Black blazer', ...price(null) });
    expect((await change('black', price(1))).status).toBe(404);
  });

  it('is renamed in every Look, and its price moves with it', async () => {
    const looks = [
      await client.addLook({ pieces: ['jeans', 'Tee'] }),
      await client.addLook({ pieces: ['tee'], archived: true }),
    ];
    await change('tee', price(900));
    await change('tee', { name: 'White T-shirt' });
    expect(await piecesOf(looks[0])).toEqual(['jeans', 'White T-shirt']);
    expect(await piecesOf(looks[1])).toEqual(['White T-shirt']);
    const { pieces } = (await client.get('/sync')).body;
    expect(pieces.map(piece => [piece.name.toLowerCase(), piece.priceCents]).sort()).toEqual([
      ['tee', null],
      ['white t-shirt', 900],
    ]);
  });

  it('keeps its price when only its case changes', async () => {
    const look = await client.addLook({ pieces: ['tee'] });
    await change('tee', price(900));
    await change('tee', { name: 'Tee' });
    expect(await piecesOf(look)).toEqual(['Tee']);
    expect((await client.get('/sync')).body.pieces).toEqual([{ name: 'Tee', ...price(900) }]);
  });

  it('merges into another, which keeps its own price', async () => {
    const look = await client.addLook({ pieces: ['tee', 'shirt'] });
    await change('tee', price(900));
    await change('shirt', price(4000));
    expect((await change('tee', { name: 'Shirt' })).body).toEqual({
      name: 'Shirt',
      ...price(4000),
    });
    expect(await piecesOf(look)).toEqual(['Shirt']);
  });

  it('is not renamed again by a late retry', async () => {
    await client.addLook({ pieces: ['tee'] });
    const rename = { name: 'top', editId: randomUUID() };
    await change('tee', rename);
    const later = await client.addLook({ pieces: ['tee'] });
    expect(await change('tee', rename)).toMatchObject({ status: 200, body: { name: 'top' } });
    expect(await piecesOf(later)).toEqual(['tee']);
  });

  it.each(['3/4 coat', '100% silk?', 'a#b&c=d+e;f', '%2F', '👗'.repeat(40)])(
    'may be named %s',
    async name => {
      await client.addLook({ pieces: [name] });
      expect((await change(name, price(1))).body).toEqual({ name, ...price(1) });
    },
  );

  it('may be named in the query, where dots can travel', async () => {
    await client.addLook({ pieces: ['..'] });
    expect((await client.patch('/pieces?name=..', price(1))).body.name).toBe('..');
  });
});

describe('a picture, a category and a piece in no Look', () => {
  const crop = { x: 0.1, y: 0.2, width: 0.5, height: 0.4 };
  const remove = name => client.delete(`/pieces?name=${name}`);
  const imageStatus = async (key, person = client) => (await person.get(`/images/${key}`)).status;
  async function photographed(name) {
    const imageKey = await client.newImageKey();
    succeeded(await change(name, { standalone: true, picture: { imageKey } }));
    return imageKey;
  }

  it('follow a rename, and go back to the guess on null', async () => {
    const look = await client.addLook({ pieces: ['tee'] });
    await change('tee', { category: 'dress', picture: { photoId: look.id, crop } });
    const renamed = { name: 'tunic', ...price(null) };
    const details = { category: 'dress', photoId: look.id, crop };
    expect((await change('tee', { name: 'tunic' })).body).toEqual({ ...renamed, ...details });
    expect((await change('tee', { category: null, picture: null })).body).toEqual(renamed);
  });

  it('refuses a crop that leaves the photo, and a photo that is not a new upload of theirs', async () => {
    const look = await client.addLook({ pieces: ['tee'] });
    const outside = await change('tee', {
      picture: { photoId: look.id, crop: { ...crop, x: 0.6 } },
    });
    expect(outside.body.error.message).toContain('A crop is a part of the photo');
    for (const imageKey of [look.imageKey, await (await signUp(server)).newImageKey()]) {
      expect((await change('tee', { picture: { imageKey } })).body.error.code).toBe(
        'image_missing',
      );
    }
  });

  it('keeps its own photo through a crop and a merge, and erases the one it replaces', async () => {
    const [first, second] = [await photographed('scarf'), await photographed('scarf')];
    const look = await client.addLook({ pieces: ['shawl'] });
    await change('shawl', { picture: { photoId: look.id, crop } });
    await change('scarf', { picture: { crop } });
    const { body } = await change('scarf', { name: 'shawl' });
    expect(body).toEqual({
      name: 'shawl',
      ...price(null),
      imageKey: second,
      crop,
      standalone: true,
    });
    expect([await imageStatus(first), await imageStatus(second)]).toEqual([404, 200]);
  });

  it('is deleted with its price and photo, unless a Look names it', async () => {
    const imageKey = await photographed('scarf');
    await change('scarf', price(900));
    const look = await client.addLook({ pieces: ['Scarf'] });
    expect((await remove('scarf')).body.error.code).toBe('piece_in_use');
    await client.delete(`/looks/${look.id}`);
    expect((await remove('scarf')).status).toBe(204);
    expect((await client.get('/sync')).body.pieces).toEqual([{ name: 'scarf', ...price(null) }]);
    expect(await imageStatus(imageKey)).toBe(404);
  });

  it('has its photo erased with the account', async () => {
    const imageKey = await photographed('scarf');
    succeeded(await client.delete('/me'));
    const images = server.context.db.selectFrom('images').select('key').where('key', '=', imageKey);
    expect(await images.where('state', '!=', 'discarded').execute()).toEqual([]);
  });

  it('is seen by the stylist, who learns nothing of prices', async () => {
    const pairing = await pair(server, 'in_progress');
    client = pairing.client;
    let cursor = '';
    const news = async () => {
      const { body } = await pairing.stylist.get(`/sync?ownerId=${client.id}${cursor}`);
      cursor = `&cursor=${body.cursor}`;
      return body.pieces;
    };
    await client.addLook({ pieces: ['tee'] });
    await change('tee', price(900));
    const imageKey = await photographed('scarf');
    await change('scarf', price(100));
    expect(await news()).toEqual([{ name: 'scarf', ...price(null), imageKey, standalone: true }]);
    expect(await imageStatus(imageKey, pairing.stylist)).toBe(200);
    expect(await imageStatus(imageKey, await signUp(server))).toBe(404);
    await change('scarf', price(200));
    expect(await news()).toEqual([]);
    await remove('scarf');
    expect(await news()).toEqual([{ name: 'scarf', ...price(null) }]);
  });
});
