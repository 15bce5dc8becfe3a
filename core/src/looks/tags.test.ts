import { expect, test } from 'vitest';
import { withPieceRenamed } from './renames';
import { hasAnyTag, NO_TAGS, tagsFromNames } from './tags';

test('custom tags are trimmed, compared without case in NFC, and keep their first spelling', () => {
  const { customTags } = tagsFromNames(['  Cafe\u0301  date ', 'CAFÉ DATE', ' ', 'cafe date']);
  expect(customTags).toEqual(['Café date', 'cafe date']);
});

test('a custom tag that equals a built-in one becomes that tag', () => {
  expect(tagsFromNames([' Rainy', 'WORK'])).toEqual({
    ...NO_TAGS,
    occasionTags: ['work'],
    weatherTags: ['rainy'],
  });
});

test('a custom tag counts as the one tag that a Look needs', () => {
  expect([hasAnyTag(NO_TAGS), hasAnyTag(tagsFromNames(['Paris']))]).toEqual([false, true]);
});

test('renaming a piece to one that the Look has merges the two', () => {
  expect(withPieceRenamed(['blazer', 'Jeans', 'black blazer'], 'BLAZER', 'Black blazer')).toEqual([
    'Black blazer',
    'Jeans',
  ]);
});
