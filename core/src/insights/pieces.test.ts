import { describe, expect, test } from 'vitest';
import { HISTORY, lookbookOf, TODAY } from '../../test/sample-history';
import { costPerWear, mostAndLeastWorn, mostWornPieces, piecesOf, wornPieces } from './pieces';

const names = pieces => pieces.map(piece => piece.name);

describe('pieces', () => {
  const ranked = wornPieces(HISTORY, '90d', TODAY);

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

  test('the most worn are found without the Looks that the period did not see', () => {
    const counts = pieces => pieces.map(piece => [piece.key, piece.wearCount]);
    expect(counts(mostWornPieces(HISTORY, '90d', TODAY))).toEqual(counts(ranked.slice(0, 6)));
  });

  test("spellings fold into one piece, shown in the oldest Look's", () => {
    expect(piecesOf(HISTORY).get('black blazer')).toMatchObject({
      name: 'Black blazer',
      looks: [{ id: 'knit' }, { id: 'suit' }],
      cover: { id: 'suit' },
      lastWornAt: TODAY,
    });
  });

  test('the least worn leave out the most worn and what is archived', () => {
    const { most, least } = mostAndLeastWorn(ranked, 2);
    expect(names(most)).toEqual(['loafers', 'Black blazer']);
    expect(names(least)).toEqual(['heels', 'silk dress']);

    const looks = lookbookOf({
      a: { pieces: ['hat', 'cape', 'belt'], worn: [1] },
      b: { pieces: ['fur'], archived: true },
    });
    expect(mostAndLeastWorn(wornPieces(looks, 'all', TODAY), 2).least).toEqual([]);
  });

  test('cost per wear is rounded to a cent, and unknown before the first wear', () => {
    expect(costPerWear(10000, 7)).toBe(1429);
    expect(costPerWear(0, 3)).toBe(0);
    expect(costPerWear(10000, 0)).toBeNull();
  });
});
