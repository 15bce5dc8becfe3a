import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { type Person, signUp } from './support/caller';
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
