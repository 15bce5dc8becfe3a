import { expect, it } from 'vitest';
import { wardrobeOf } from '../pieces/wardrobe';
import { wearHistory } from '../wears/worn-look';
import { unwornInSeason } from './pieces';

const look = (pieces, weatherTags, days = [], archived = false) => ({
  ...{ pieces, weatherTags, archived, createdAt: '2025-01-01' },
  ...wearHistory(days.map(wornOn => ({ wornOn }))),
});

it('offers what suits the weather and lies unworn, the longest first', () => {
  const lately = ['09', '08', '07', '06', '05'].map(day => `2026-01-${day}`);
  const looks = [
    look(['coat', 'jeans'], ['cold'], lately),
    look(['scarf', 'jeans'], ['cold'], ['2025-03-01']),
    look(['gloves'], ['cold']),
    look(['shorts'], ['hot']),
    look(['old hat'], ['cold'], [], true),
  ];
  const unworn = unwornInSeason(wardrobeOf(looks, new Map()), looks, '2026-01-10');
  expect(unworn.map(piece => piece.name)).toEqual(['gloves', 'scarf']);
});
