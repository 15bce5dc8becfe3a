import { expect, test } from 'vitest';
import { guessCategory } from './describe';
import { SHELVES } from './table';

test.each([
  ['top', 'dress shirt, Gray T-shirts, ivory cable knit, oat roll neck, shirt short sleeve'],
  ['bottom', 'boot cut jeans, jeans boot cut, linen shorts, check mini skirt, wide leg trouser'],
  ['dress', 'olive shirt dress, gingham sundress, jumper dress, dress with belt, jumpsuit'],
  ['outerwear', 'belted coat, jean jacket, rain coat, blazer with gold buttons, shirt jacket'],
  ['shoes', 'dress shoes, red ballet flats, sock boots, high-tops, boots block heel'],
  ['bag', 'tan tote, belt bag, straw basket, bag for shoes, chain bag'],
  ['accessory', 'gold hoops, flat cap, top hat, scarves, sun glasses, watch'],
  [null, 'Zara, navy suit, coat hanger, 白色衬衫, short, '],
])('guesses %s', (category, names) => {
  for (const name of names.split(', '))
    expect([name, guessCategory(name)]).toEqual([name, category]);
});

test('no name in the table is hidden by another', () => {
  for (const { category, kinds } of SHELVES) {
    for (const name of kinds.flatMap(kind => kind.split(/ \| |[:,] |\//))) {
      expect([name, guessCategory(name)]).toEqual([name, category]);
    }
  }
});
