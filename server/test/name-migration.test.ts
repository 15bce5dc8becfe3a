import { expect, test } from 'vitest';
import { up } from '../src/database/migrations/14-names-and-prices';
import { signUp } from './support/caller';
import { useServer } from './support/use-server';

const server = useServer();

/** As the first release folded and stored names. */
const oldFold = name => name.toLowerCase();
const oldIndex = names => `\n${names.map(oldFold).join('\n')}\n`;

async function addOldLook(client, pieces, customTags = ['old']) {
  const added = await client.addLook();
  const tags = { occasionTags: [], weatherTags: [], moodTags: [], customTags };
  const record = JSON.stringify({ ...added, ...tags, pieces });
  await server.context.db
    .updateTable('looks')
    .set({ record, tagIndex: oldIndex(customTags), pieceIndex: oldIndex(pieces) })
    .where('id', '=', added.id)
    .execute();
  return added.id;
}

async function addOldPrices(client, prices) {
  const rows = Object.entries(prices).map(([name, priceCents], position) => ({
    ...{ ownerId: client.id, position, name, foldedName: oldFold(name) },
    ...{ priceCents, currency: priceCents && 'USD' },
  }));
  await server.context.db.insertInto('pieces').values(rows).execute();
}

test('names that now fold alike become one, no price is lost, and devices hear', async () => {
  const [client, bystander] = [await signUp(server), await signUp(server)];
  const both = await addOldLook(client, ["Levi's", 'Levi’s', '\u200b'], ['\u200b']);
  const silk = await addOldLook(client, ['İpek', 'ＺＡＲＡ'], ['ｗｏｒｋ', 'Mum’s']);
  const plain = await addOldLook(client, ['ipek'], ['İzmir']);
  await addOldPrices(client, {
    "Levi's": 8000,
    'Levi’s': 9500,
    İpek: 4000,
    ipek: null,
    ＺＡＲＡ: 100,
    zara: 200,
  });
  await bystander.addLook({ pieces: ['Coat'] });
  const [before, quiet] = await Promise.all([client, bystander].map(each => each.get('/sync')));

  await up(server.context.db);

  const news = (await client.get(`/sync?cursor=${before.body.cursor}`)).body;
  expect(news.looks).toHaveLength(2);
  expect(news.looks.find(({ id }) => id === both)).toMatchObject({
    pieces: ["Levi's"],
    customTags: ['unnamed'],
  });
  expect(news.looks.find(({ id }) => id === silk)).toMatchObject({
    occasionTags: ['work'],
    customTags: ['Mum’s'],
  });
  expect(Object.fromEntries(news.pieces.map(piece => [piece.name, piece.priceCents]))).toEqual({
    'Levi’s': 9500,
    "Levi's (2)": 8000,
    İpek: 4000,
    ＺＡＲＡ: 100,
    'zara (2)': 200,
  });
  expect((await bystander.get(`/sync?cursor=${quiet.body.cursor}`)).body.looks).toEqual([]);

  expect((await client.patch('/pieces/IPEK', { name: 'silk' })).body.priceCents).toBe(4000);
  for (const id of [silk, plain])
    expect((await client.get(`/looks/${id}`)).body.pieces).toContain('silk');
});

test('a price of 25,000,000 rials is kept', async () => {
  const client = await signUp(server);
  await client.addLook({ pieces: ['coat'] });
  const price = { priceCents: 2_500_000_000, currency: 'IRR' };
  await client.patch('/pieces/coat', price);
  expect((await client.get('/sync')).body.pieces).toMatchObject([price]);
});
