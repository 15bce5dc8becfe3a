import { describe, expect, test } from 'vitest';
import { ago, lookbookOf, TODAY } from '../../test/sample-history';
import { packingList, plannedBetween, unconfirmedPlan } from '../plans/planned';
import { likeliestOn } from './likeliest';
import { daysToFill } from './missed-days';
import { searchWears } from './search';

const ids = looks => looks.map(look => look.id);

describe('the likeliest Looks', () => {
  test('are in season, then often worn, above all on that weekday', () => {
    const looks = lookbookOf({
      never: { tags: 'cold' },
      summer: { tags: 'hot', worn: [36, 43, 50, 57, 64, 71] },
      staple: { tags: 'cold', worn: [2, 3, 5, 9, 11, 13, 16] },
      otherDays: { tags: 'cold', worn: [4, 6] },
      thatWeekday: { tags: 'cold', worn: [8, 15] },
      away: { tags: 'cold', worn: [7, 10], archived: true },
    });
    expect(ids(likeliestOn(looks, ago(1)))).toEqual([
      'staple',
      'thatWeekday',
      'otherDays',
      'never',
      'summer',
    ]);
  });
});

describe('the days to fill', () => {
  const from = (first, worn) => daysToFill(lookbookOf({ a: { worn } }), ago(first), TODAY);

  test('run on to yesterday and then back, past a logged day, to the end of the gap', () => {
    expect(from(4, [2, 6, 7, 8, 20])).toEqual([4, 3, 1, 5].map(ago));
  });

  test('stop where the history begins, and after two weeks', () => {
    expect(from(1, [3])).toEqual([1, 2].map(ago));
    expect(from(1, [90])).toHaveLength(14);
  });

  test('are one for today, a day to come or a logged day', () => {
    for (const day of [0, -2, 5]) expect(from(day, [5, 9])).toEqual([ago(day)]);
  });
});

test("a search finds wears by their notes and their Look's words together", () => {
  const looks = lookbookOf({
    suit: { worn: [1, 2, 3], pieces: ['Navy blazer'] },
    other: { worn: [4] },
  });
  for (const look of looks) look.wears.at(-1).note = 'Board méeting';
  const days = query =>
    searchWears(looks, query).flatMap(look => look.wears.map(wear => wear.wornOn));
  expect(days('meeting')).toEqual([4, 3].map(ago));
  expect(days('BOARD blazer')).toEqual([ago(3)]);
  expect(days('blazer')).toHaveLength(3);
});

describe('plans', () => {
  const looks = lookbookOf({
    a: { pieces: ['Jeans', 'Tee'], worn: [1] },
    b: { pieces: ['jeans', 'Shirt'] },
    bare: {},
  });
  const planner = (...plans) => ({
    lookById: new Map(looks.map(look => [look.id, look])),
    plans: plans.map(([lookId, days]) => ({ lookId, date: ago(days) })),
  });

  test('are asked about once their day is over, unless logged or long past', () => {
    expect(unconfirmedPlan(planner(['b', 2], ['a', 1], ['bare', 0]), TODAY).look.id).toBe('b');
    expect(unconfirmedPlan(planner(['b', 8]), TODAY)).toBeUndefined();
  });

  test('pack each piece once, and a Look that names none whole', () => {
    const trip = planner(['a', -1], ['b', -2], ['bare', -3], ['a', -4]);
    const items = packingList(plannedBetween(trip, ago(-1), ago(-3)));
    expect(items.map(({ piece, look, days }) => [piece ?? look.id, days.length])).toEqual([
      ['Jeans', 2],
      ['Tee', 1],
      ['Shirt', 1],
      ['bare', 1],
    ]);
  });
});
