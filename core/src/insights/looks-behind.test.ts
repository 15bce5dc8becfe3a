import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ago, lookbookOf, TODAY } from '../../test/sample-history';
import { inOrder, listPieces } from '../pieces/browse';
import { FEW_LOOKS, findGaps } from './gaps';
import { looksBehind } from './looks-behind';
import { PERIODS } from './period';
import { mostWornPieces } from './pieces';
import { notWorn } from './rankings';
import { looksPerMonth, rotation } from './rotation';
import { realStyle } from './style';
import { countUnworn, unwornLooks, withoutNewBy } from './unworn';

const anyLook = fc.record({
  tags: fc.subarray(['work', 'casual', 'hot', 'cold', 'rainy', 'cosy']).map(tags => tags.join(' ')),
  pieces: fc.subarray(['coat', 'jeans', 'tee', 'tote']),
  worn: fc.uniqueArray(fc.oneof(fc.integer({ min: -1, max: 100 }), fc.nat(500)), { maxLength: 8 }),
  archived: fc.constantFrom(false, false, true),
  favourite: fc.boolean(),
  authorId: fc.constantFrom('owner', 'stylist'),
  createdAt: fc.nat(60).map(days => `${ago(days)}T12:00:00.000Z`),
});
const anyLookbook = fc
  .array(anyLook, { maxLength: 25, size: 'max' })
  .map(plans => lookbookOf({ ...plans }));

test('every figure equals the list that it opens', () => {
  fc.assert(
    fc.property(anyLookbook, fc.constantFrom(...PERIODS), (looks, period) => {
      const opened = figure => looksBehind(looks, { period, ...figure }, TODAY);
      const sizes = figure => opened(figure).map(group => group.looks.length);
      const tally = tags => {
        const [{ looks: listed, counts }] = opened({ figure: 'tagged', tags: tags.join() });
        const wearCount = [...counts.values()].reduce((sum, count) => sum + count, 0);
        return { lookCount: listed.length, wearCount };
      };

      const { lookCount, wornLookCount } = rotation(looks, period, TODAY);
      expect(sizes({ figure: 'rotation' })).toEqual([wornLookCount, lookCount - wornLookCount]);
      for (const { month, count } of looksPerMonth(looks, period, TODAY)) {
        expect(sizes({ figure: 'month', month })).toEqual([count]);
      }
      for (const share of Object.values(realStyle(looks, period, TODAY).shares).flat()) {
        expect(share).toMatchObject(tally([share.tag]));
      }
      for (const gap of findGaps(looks, period, TODAY)) {
        expect(gap).toMatchObject(tally([gap.occasion, gap.weather]));
        expect(gap.lookCount).toBeLessThanOrEqual(FEW_LOOKS);
      }

      const unworn = unwornLooks(looks, TODAY);
      const listed = figure => opened(figure).flatMap(group => group.looks);
      expect(new Set(listed({ figure: 'notWorn' }))).toEqual(new Set(notWorn(looks, '90d', TODAY)));
      expect(listed({ figure: 'notWorn' })).toHaveLength(countUnworn(unworn));
      expect(listed({ figure: 'skipped' })).toEqual(unworn.skipped);
      expect(listed({ figure: 'notWorn', stylistId: 'stylist' })).toHaveLength(
        countUnworn(withoutNewBy(unworn, 'stylist')),
      );

      const worn = inOrder(listPieces(looks, new Map(), period, TODAY), 'mostWorn')
        .filter(piece => piece.wearCount)
        .map(({ shelf: _shelf, ...piece }) => piece);
      expect(mostWornPieces(looks, period, TODAY, 2)).toEqual(worn.slice(0, 2));
    }),
    { seed: 1, numRuns: 150 },
  );
});
