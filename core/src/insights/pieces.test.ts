import { describe, expect, test } from 'vitest';
import { ago, HISTORY, lookbookOf, TODAY } from '../../test/sample-history';
import { inOrder, listPieces } from '../pieces/browse';
import { costPerWear, mostWornPieces, piecesOf } from './pieces';
import { spending } from './spending';
import { unwornLooks } from './unworn';
import { wornElsewhere } from './worn-elsewhere';

describe('pieces', () => {
  const ranked = inOrder(listPieces(HISTORY, new Map(), '90d', TODAY), 'mostWorn').map(
    ({ shelf: _shelf, ...piece }) => piece,
  );

  test('two Looks that share a piece on one day wear it once', () => {
    // The blazer: the suit's five days and the knit's two, of which day 10 is the same day.
    expect(ranked.map(piece => `${piece.name} ${piece.wearCount}`)).toEqual([
      'loafers 7',
      'Black blazer 6',
      'old coat 3',
      'grey jumper 2',
      'jeans 2',
      'navy blazer 1',
      'silk dress 0',
      'heels 0',
    ]);
  });

  test('the most worn are the head of that list, without the unworn', () => {
    expect(mostWornPieces(HISTORY, '90d', TODAY, 2)).toEqual(ranked.slice(0, 2));
    expect(mostWornPieces(HISTORY, '90d', TODAY, 9)).toEqual(ranked.slice(0, 6));
  });

  test("spellings fold into one piece, shown in the oldest Look's", () => {
    expect(piecesOf(HISTORY).get('black blazer')).toMatchObject({
      name: 'Black blazer',
      looks: [{ id: 'knit' }, { id: 'suit' }],
      lastWornAt: TODAY,
    });
  });

  test('cost per wear is rounded to a cent, and unknown before the first wear', () => {
    expect(costPerWear(10000, 7)).toBe(1429);
    expect(costPerWear(0, 3)).toBe(0);
    expect(costPerWear(10000, 0)).toBeNull();
  });
});

test('money sits unworn only in pieces that are in season and worn in no Look, by currency', () => {
  const looks = lookbookOf({
    daily: { tags: 'cold', pieces: ['coat', 'jeans'], worn: [1, 2, 3, 4, 5] },
    skipped: { tags: 'cold', pieces: ['jeans', 'boots', 'cape', 'hat'], worn: [100] },
    never: { pieces: ['gown', 'cape'] },
    summer: { tags: 'hot', pieces: ['sundress'] },
    gone: { pieces: ['fur'], worn: [200], archived: true },
  });
  const dollars = { coat: 300, jeans: 60, boots: 200, gown: 500, sundress: 90, fur: 900, lost: 5 };
  const prices = new Map([
    ['cape', { priceCents: 70000, currency: 'EUR' }],
    ...Object.entries(dollars).map(([key, each]) => [
      key,
      { priceCents: each * 100, currency: 'USD' },
    ]),
  ]);
  const money = spending(looks, prices, unwornLooks(looks, TODAY).skipped, TODAY);
  expect(money.idle.map(({ piece }) => piece.name)).toEqual(['gown', 'boots', 'cape']);
  expect(money).toMatchObject({
    idleTotals: [
      { currency: 'USD', priceCents: 70000 },
      { currency: 'EUR', priceCents: 70000 },
    ],
    best: { piece: { name: 'jeans' }, priceCents: 1000 },
    worst: { piece: { name: 'boots' }, priceCents: 20000 },
  });
});

test('a Look is told of the garment that another wore since, but not of shoes or a bag', () => {
  const looks = lookbookOf({
    old: { pieces: ['white shirt', 'Black trousers', 'loafers', 'tote'], worn: [300] },
    yesterday: { pieces: ['loafers', 'tote', 'red dress'], worn: [1] },
    before: { pieces: ['black trousers'], worn: [2] },
    earlier: { pieces: ['white shirt', 'red dress'], worn: [9] },
  });
  const toldOn = (today, records = new Map()) =>
    looks.map(look => wornElsewhere(look, looks, records, today));
  expect(toldOn(TODAY)).toEqual([
    { name: 'Black trousers', wornOn: ago(2) },
    { name: 'red dress', wornOn: ago(1) },
    undefined,
    undefined,
  ]);
  const corrected = new Map([['tote', { category: 'top' }]]);
  expect(toldOn(TODAY, corrected)[0]).toEqual({ name: 'tote', wornOn: ago(1) });
  expect(toldOn(ago(-29)).filter(Boolean)).toEqual([]);
});
