import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareNames, foldForSearch, foldName, tidyName } from './text';

test.each([
  ["Levi's", 'Levi’s'],
  ["Levi's", 'LEVI´S'],
  ['İpek', 'ipek'],
  ['IŞIK', 'ışık'],
  ['Straße', 'STRASSE'],
  ['ΦΟΡΕΜΑΣ', 'φορεμας'],
  ['ＺＡＲＡ　coat', 'zara coat'],
  ['t‑shirt', 'T-shirt'],
  ['bla\u200bzer\u200e', 'blazer'],
  ['کیف', 'كيف'],
  ['❤️', '❤'],
])('%s and %s are one name, and search finds either by the other', (one, other) => {
  expect(foldName(one)).toBe(foldName(other));
  expect(foldForSearch(one)).toBe(foldForSearch(other));
});

test('accents tell names apart, but not searches', () => {
  expect(foldName('váy')).not.toBe(foldName('vay'));
  expect(foldForSearch('Váy أَبْيَض ٥٠١')).toBe('vay ابيض 501');
});

test('a name keeps the joiners that shape it, and is empty if nothing shows', () => {
  for (const name of ['👩‍💼 work', 'کفش‌ها']) expect(tidyName(name)).toBe(name);
  for (const name of ['\u200b', ' \u200d\u200c ', '\u2060\ufeff']) expect(tidyName(name)).toBe('');
});

test('a folded or tidied name folds to the same', () => {
  const awkward = fc.constantFrom(...'İıẞß´`’ aA\u0307\u0301\u200b\u200c\u200d\ufe0f\u0640ΣＡ㎒');
  fc.assert(
    fc.property(fc.string({ unit: awkward }), name => {
      expect(foldName(tidyName(name))).toBe(foldName(name));
      expect(foldName(foldName(name))).toBe(foldName(name));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('A to Z ignores accents and case', () => {
  expect(['zip', 'écharpe', 'Fedora', 'dress'].sort(compareNames).join()).toBe(
    'dress,écharpe,Fedora,zip',
  );
});
