import { addDays, windowStart } from '@lookbook/core/dates';
import { describe, expect, it } from 'vitest';
import { flatLay } from './drawing/flat-lay';
import { yearOfWears } from './history';
import { CLIENT_OUTFITS, STYLIST_OUTFITS } from './outfits';
import { pieceNamed } from './wardrobe';

describe.each(['2026-01-15', '2026-04-30', '2026-08-10', '2026-11-02'])('the year to %s', today => {
  const looks = yearOfWears('test', today);

  it('has wears on most days, each after its Look was added and before today', () => {
    expect(new Set(looks.flatMap(look => look.wornOn)).size).toBeGreaterThan(240);
    for (const { addedOn, wornOn } of looks) {
      expect(wornOn.filter(date => date < addedOn || date > addDays(today, -1))).toEqual([]);
      expect(new Set(wornOn).size).toBe(wornOn.length);
    }
  });

  it('has never-worn Looks and forgotten favourites', () => {
    const isForgotten = look =>
      look.favourite && look.wornOn.every(date => date < windowStart(today, 90));
    expect(looks.filter(look => look.wornOn.length === 0)).toHaveLength(3);
    expect(looks.filter(isForgotten).length).toBeGreaterThanOrEqual(5);
  });

  it('has a priced piece that sits unworn, and is in season all year', () => {
    const [look, ...others] = looks.filter(({ outfit }) => outfit.pieces.includes('velvet blazer'));
    expect([look.outfit.weatherTags, others]).toEqual([[], []]);
    expect(look.wornOn.filter(date => date >= windowStart(today, 90))).toEqual([]);
    expect(pieceNamed('velvet blazer').priceCents).toBeGreaterThan(0);
  });

  it('is the same every time', () => {
    expect(yearOfWears('test', today)).toEqual(looks);
  });
});

it('draws a different picture for every outfit', () => {
  const outfits = [...Object.values(CLIENT_OUTFITS).flat(), ...STYLIST_OUTFITS];
  const pictures = outfits.map(outfit => flatLay(outfit.pieces.map(pieceNamed), 0));
  expect(new Set(pictures).size).toBe(outfits.length);
});
