import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareLooks, mergeInOrder, removeInOrder } from './order';

const look = (id, added, lastWornAt, wearCount) => ({
  id,
  createdAt: `2026-01-0${added}T08:00:00.000Z`,
  lastWornAt,
  wearCount,
});

const LOOKS = [
  look('recent', 1, '2026-02-10', 1),
  look('tie-b', 3, '2026-02-01', 2),
  look('never-new', 6, null, 0),
  look('tie-a', 3, '2026-02-01', 2),
  look('tie-older', 2, '2026-02-01', 5),
  look('never-old', 5, null, 0),
];

test.each([
  ['leastRecentlyWorn', ['never-old', 'never-new', 'tie-older', 'tie-a', 'tie-b', 'recent']],
  ['fewestWears', ['never-old', 'never-new', 'recent', 'tie-a', 'tie-b', 'tie-older']],
  ['newest', ['never-new', 'never-old', 'tie-b', 'tie-a', 'tie-older', 'recent']],
])('the order %s', (order, ids) => {
  expect([...LOOKS].sort(compareLooks[order]).map(({ id }) => id)).toEqual(ids);
});

test('merging into an ordered list equals sorting the whole', () => {
  const ascending = (a, b) => a - b;
  const numbers = fc.array(fc.nat(20));
  fc.assert(
    fc.property(numbers, numbers, (first, added) => {
      const whole = [...first, ...added].sort(ascending);
      expect(mergeInOrder([...first].sort(ascending), added, ascending)).toEqual(whole);
    }),
    { seed: 1 },
  );
});

test('removing from an ordered list leaves what a filter would', () => {
  const ascending = (a, b) => a - b;
  const listAndPart = fc
    .uniqueArray(fc.integer())
    .chain(all => fc.tuple(fc.constant(all.sort(ascending)), fc.shuffledSubarray(all)));
  fc.assert(
    fc.property(listAndPart, ([all, part]) => {
      expect(removeInOrder(all, part, ascending)).toEqual(all.filter(item => !part.includes(item)));
    }),
    { seed: 1 },
  );
});
