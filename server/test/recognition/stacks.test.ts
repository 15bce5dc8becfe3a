import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findLinks } from '../../src/recognition/matching/links';
import { AT, CELL_BYTES, CELLS } from '../../src/recognition/matching/signature';
import { stackLooks } from '../../src/recognition/matching/stacks';

const plainSignature = (redness: number) => {
  const cells = new Uint8Array(CELLS * CELL_BYTES).fill(100);
  for (let at = 0; at < cells.length; at += CELL_BYTES)
    cells.fill(redness, at + AT.redness, at + AT.yellowness);
  return { hasPerson: true, cells };
};

const photo = (id: string, fields = {}) => ({
  key: `photo of ${id}`,
  lookId: id,
  byStylist: false,
  signature: plainSignature(128),
  ...fields,
});

/** From distances such as `{ab: 10}`, between Looks named by letters. */
function stacked(distances: Record<string, number>) {
  const links = Object.entries(distances)
    .map(([[a, b], distance]) => ({ a, b, distance, hasPerson: true }))
    .sort((x, y) => x.distance - y.distance);
  const stacks = stackLooks(
    [...'abcdef'].map(id => photo(id)),
    links,
    [],
  );
  return stacks.map(stack => `${stack.lookIds.toSorted().join('')}?${stack.maybeLookIds.join('')}`);
}

it.each([
  ['a pair with nothing else near', { ab: 35 }, ['ab?']],
  ['the same pair among others nearly as close', { ab: 35, bc: 45 }, ['a?bc']],
  ['two shots of one day with a third of another', { ab: 6, bc: 30 }, ['abc?']],
  ['a close pair and a doubtful third', { ab: 20, bc: 50 }, ['ab?c']],
  ['two outfits that are alike', { ab: 20, cd: 22, bc: 40 }, ['ab?', 'cd?']],
  ['outfits that are far apart', { ab: 70 }, []],
])('stacks %s', (_name, distances, expected) => {
  expect(stacked(distances)).toEqual(expected);
});

it('finds every twin in a long chain of shades, and does not tick the chain', async () => {
  const photos = Array.from({ length: 120 }, (_, index) =>
    photo(String(index), { signature: plainSignature((index % 60) * 4) }),
  );
  const stacks = stackLooks(photos, await findLinks(photos), []);
  const outfits = stacks.map(({ lookIds }) => lookIds.map(id => Number(id) % 60));
  expect(outfits.sort(([a], [b]) => a - b)).toEqual(Array.from({ length: 60 }, (_, n) => [n, n]));
});

it("shows no Look twice, no refused pair and no two of a stylist's in a stack", async () => {
  const looks = fc.array(
    fc.record({ redness: fc.integer({ min: 80, max: 160 }), byStylist: fc.boolean() }),
    { maxLength: 12 },
  );
  const refusals = fc.array(fc.tuple(fc.nat(11), fc.nat(11)).filter(([a, b]) => a !== b));
  const property = fc.asyncProperty(looks, refusals, async (drawn, refused) => {
    const photos = drawn.map(({ redness, byStylist }, index) =>
      photo(String(index), { byStylist, signature: plainSignature(redness) }),
    );
    const pairs = refused.map(([a, b]) => ({
      imageKey: `photo of ${a}`,
      otherKey: `photo of ${b}`,
    }));
    const shown = stackLooks(photos, await findLinks(photos), pairs).map(stack =>
      [...stack.lookIds, ...stack.maybeLookIds].map(Number),
    );
    expect(new Set(shown.flat()).size).toBe(shown.flat().length);
    for (const stack of shown) {
      expect(stack.filter(index => drawn[index].byStylist).length).toBeLessThan(2);
      expect(refused.filter(pair => pair.every(index => stack.includes(index)))).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 1 });
});
