import { describe, expect, test } from 'vitest';
import { ago, HISTORY, lookbookOf, TODAY } from '../../test/sample-history';
import { ownedAlike } from './owned-alike';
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

describe('before you buy', () => {
  test('finds the same, the similar, their Looks and their use', () => {
    const found = ownedAlike(HISTORY, 'black blazer');
    expect(names(found.same)).toEqual(['Black blazer']);
    expect(names(found.similar)).toEqual(['navy blazer']);
    expect(found.looks.map(look => look.id)).toEqual(['knit', 'suit', 'edge']);
    expect(found).toMatchObject({ wearCount: 7, lastWornAt: TODAY });
  });

  test('with only similar pieces, the use is theirs', () => {
    expect(ownedAlike(HISTORY, 'red dress')).toMatchObject({ wearCount: 2, lastWornAt: ago(90) });
  });

  const wardrobe = lookbookOf({
    a: { pieces: ['black jeans', 'grey T-shirt', 'dress shirt', 'Crêpe dress', '黒いジャケット'] },
    b: { pieces: ['raincoat', 'topcoat', 'silk top', 'tailored trousers', 'white trainers'] },
    c: { notes: 'Best with the Camel  scarf (wool).', tags: 'work tailored' },
  });

  test.each([
    ['Gray tees', ['grey T-shirt'], []],
    ['a pair of black jeans', ['black jeans'], []],
    ['jeans in blue', [], ['black jeans']],
    ['black blazer', [], []],
    ['crepe dresses', ['Crêpe dress'], []],
    ['red dress', [], ['Crêpe dress']],
    ['shirt', ['dress shirt'], []],
    ['coat', ['raincoat', 'topcoat'], []],
    ['top', ['silk top'], []],
    ['white sneakers', ['white trainers'], []],
    ['black je', ['black jeans'], []],
    ['white train', ['white trainers'], []],
    ['ジャケット', ['黒いジャケット'], []],
    ['red', [], []],
    ['.*', [], []],
    ['  ', [], []],
  ])('"%s"', (query, same, similar) => {
    const found = ownedAlike(wardrobe, query);
    expect([names(found.same), names(found.similar)]).toEqual([same, similar]);
  });

  test('notes count for Looks that name no pieces', () => {
    const looksFor = query => ownedAlike(wardrobe, query).looks.map(look => look.id);
    expect(looksFor('camel scarf')).toEqual(['c']);
    expect(looksFor('scarf (wool')).toEqual(['c']);
    expect(looksFor('red')).toEqual([]);
  });
});
