import { expect, test } from 'vitest';
import { lookbookOf, TODAY } from '../../test/sample-history';
import { pieceOf } from '../insights/pieces';
import { inOrder, listPieces, piecesMatching } from './browse';
import { cropAround, grownTo, looksShowing, regionFor } from './picture';

const looks = lookbookOf({
  office: { pieces: ['shirt', 'blazer', 'jeans'], worn: [1, 2, 3, 100] },
  summer: { pieces: ['shirt', 'sandals', 'the Birkin'], worn: [5] },
});
const priced = (priceCents, currency = 'USD') => ({ priceCents, currency });
const records = new Map(
  Object.entries({
    blazer: priced(20000),
    shirt: priced(5000),
    sandals: priced(100, 'EUR'),
    'the birkin': { category: 'bag' },
    raincoat: { ...priced(3000), standalone: true },
    'given away': priced(1),
  }).map(([name, record]) => [name, { name, ...record }]),
);
const listed = listPieces(looks, records, '90d', TODAY);
const keys = pieces => pieces.map(piece => piece.key).join();

test('cost per wear is of all time, and orders pieces within a currency', () => {
  expect(listed.find(piece => piece.key === 'blazer')).toMatchObject({
    wearCount: 3,
    price: { perWear: 5000 },
  });
  expect(keys(inOrder(listed, 'lowestCost'))).toBe(
    'shirt,blazer,raincoat,sandals,jeans,the birkin',
  );
  expect(keys(inOrder(listed, 'highestCost'))).toBe(
    'raincoat,blazer,shirt,sandals,jeans,the birkin',
  );
});

test('a category holds guessed and chosen pieces, and search narrows it', () => {
  expect(keys(piecesMatching(listed, '', 'bag'))).toBe('the birkin');
  expect(keys(piecesMatching(listed, '', 'outerwear'))).toBe('blazer,raincoat');
  expect(keys(piecesMatching(listed, 'coat', 'outerwear'))).toBe('raincoat');
});

test('a shirt is pictured where no blazer covers it', () => {
  const ids = looksShowing(pieceOf(looks, 'shirt'), records, 2).map(look => look.id);
  expect(ids).toEqual(['summer', 'office']);
});

test('a dress runs from the torso to the legs, and a bag has no place on the body', () => {
  const torso = { x: 0.25, y: 0.25, width: 0.5, height: 0.25 };
  const legs = { x: 0.375, y: 0.5, width: 0.25, height: 0.375 };
  const regions = { torso, legs, feet: null, body: null };
  expect(regionFor('dress', regions)).toEqual({ ...torso, height: 0.625 });
  expect(['bottom', 'shoes', 'bag'].map(each => regionFor(each, regions))).toEqual([
    legs,
    null,
    null,
  ]);
});

test("a part grows to its frame's shape, and a tap in a corner stays inside the photo", () => {
  const legs = { x: 0, y: 0.5, width: 0.125, height: 0.5 };
  expect(grownTo(legs, 0.5, 0.75)).toEqual({ ...legs, width: 0.75 });
  const { x, y, width, height } = cropAround({ x: 1, y: 0 }, 'top', 2);
  expect([x + width, y, (2 * width) / height]).toEqual([1, 0, expect.closeTo(0.75)]);
});
