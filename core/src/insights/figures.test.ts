import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ago, HISTORY, lookbookOf, TODAY } from '../../test/sample-history';
import { diaryOf, latestDiary } from './diary';
import { findGaps } from './gaps';
import { FIGURES, looksBehind } from './looks-behind';
import { addMonths, weeksOf } from './months';
import { PERIODS } from './period';
import { bestLooks, forgottenFavourites, lovedButUnworn, mostWorn, notWorn } from './rankings';
import { rotation, wearsPerMonth } from './rotation';
import { largestDifference, realStyle } from './style';

const ids = looks => looks.map(look => look.id).join(' ');
const counts = counted => counted.map(({ look, count }) => `${look.id} ${count}`).join(', ');
const days = (count: number, from = 0) => Array.from({ length: count }, (_, day) => from + day);

describe('most worn', () => {
  test('counts day 89 but not day 90, keeps archived Looks, and ties go to the later worn', () => {
    expect(counts(mostWorn(HISTORY, '90d', TODAY))).toBe(
      'suit 5, retired 3, knit 2, denim 2, edge 1',
    );
  });

  test('30 days end with day 29, and a year with day 364', () => {
    expect(counts(mostWorn(HISTORY, '30d', TODAY))).toBe('suit 3, knit 2, denim 2, retired 1');
    expect(counts(mostWorn(HISTORY, '1y', TODAY))).toContain('gown 1');
    expect(counts(mostWorn(HISTORY, 'all', TODAY))).toContain('gown 2');
  });

  test('a wear dated tomorrow, as after a flight west, still counts', () => {
    expect(counts(mostWorn(lookbookOf({ a: { worn: [-1] } }), '30d', TODAY))).toBe('a 1');
  });

  test('a limit gives the head of the whole list, in whatever order the Looks come', () => {
    const histories = fc.array(fc.uniqueArray(fc.nat(120), { maxLength: 4 }), { maxLength: 30 });
    fc.assert(
      fc.property(histories, fc.integer({ min: 1, max: 6 }), (all, limit) => {
        const looks = lookbookOf(Object.fromEntries(all.map((worn, id) => [id, { worn }])));
        const head = mostWorn(looks, '90d', TODAY).slice(0, limit);
        expect(mostWorn(looks, '90d', TODAY, limit)).toEqual(head);
        expect(mostWorn([...looks].reverse(), '90d', TODAY, limit)).toEqual(head);
      }),
      { seed: 1 },
    );
  });
});

test('not worn has day 90 and the never worn, but not day 89 or the archive', () => {
  expect(ids(notWorn(HISTORY, '90d', TODAY))).toBe('spare fresh gown');
  expect(ids(notWorn(HISTORY, '90d', ago(-1)))).toBe('spare fresh gown edge');
  expect(notWorn(lookbookOf({ a: { archived: true } }), '90d', TODAY)).toEqual([]);
});

test('best Looks are repeated or loved, not archived, and love settles a tie', () => {
  expect(counts(bestLooks(HISTORY, '90d', TODAY))).toBe('suit 5, denim 2, knit 2');
  expect(counts(bestLooks(HISTORY, '1y', TODAY))).toBe('suit 6, denim 2, knit 2, gown 1');
});

test('a favourite added three days ago is unworn but not forgotten', () => {
  expect(ids(lovedButUnworn(HISTORY, TODAY))).toBe('spare fresh gown');
  expect(ids(forgottenFavourites(HISTORY, TODAY))).toBe('spare gown');
});

describe('rotation', () => {
  test('90 days', () => {
    // Gaps: suit 10 19 1 30 40, knit 4, denim 8, retired 35 10. Sorted, the fifth is 10.
    expect(rotation(HISTORY, '90d', TODAY)).toEqual({
      lookCount: 7,
      wornLookCount: 4,
      shareWorn: 4 / 7,
      wearCount: 13,
      usualGapDays: 10,
    });
  });

  test('an even number of gaps takes the middle of the two', () => {
    // 1 4 8 10 19 35 in 30 days; all time adds 10 30 40 275.
    expect(rotation(HISTORY, '30d', TODAY)).toMatchObject({ wearCount: 8, usualGapDays: 9 });
    expect(rotation(HISTORY, 'all', TODAY)).toMatchObject({ wearCount: 16, usualGapDays: 15 });
  });

  test('two repeats claim no usual gap, and no Looks claim no share', () => {
    expect(rotation(lookbookOf({ a: { worn: [1, 2, 3] } }), 'all', TODAY).usualGapDays).toBeNull();
    expect(rotation([], 'all', TODAY).shareWorn).toBe(0);
  });

  test('wears per month are whole months, with the period marked', () => {
    expect(wearsPerMonth(HISTORY, '90d', TODAY)).toEqual([
      { month: '2026-01', count: 0, inPeriod: false },
      { month: '2026-02', count: 0, inPeriod: false },
      { month: '2026-03', count: 1, inPeriod: false },
      { month: '2026-04', count: 2, inPeriod: true },
      { month: '2026-05', count: 4, inPeriod: true },
      { month: '2026-06', count: 8, inPeriod: true },
    ]);
    expect(wearsPerMonth(HISTORY, '1y', TODAY)).toHaveLength(12);
    expect(wearsPerMonth(HISTORY, 'all', TODAY)[0]).toMatchObject({ month: '2025-06', count: 1 });
    expect(wearsPerMonth(lookbookOf({ a: { worn: [9000] } }), 'all', TODAY)).toHaveLength(60);
  });
});

describe('real style', () => {
  const style = realStyle(HISTORY, '90d', TODAY);

  test('sets the share of 13 wears beside the share of 7 Looks', () => {
    expect(style.shares.occasion.map(row => [row.tag, row.wearShare, row.lookShare])).toEqual([
      ['work', 10 / 13, 2 / 7],
      ['casual', 3 / 13, 2 / 7],
      ['evening', 0, 3 / 7],
    ]);
    expect(style.shares.mood.map(row => [row.tag, row.wearCount, row.lookCount])).toEqual([
      ['polished', 5, 1],
      ['cosy', 2, 1],
    ]);
  });

  test('the largest difference may go either way', () => {
    expect(style.standout?.tag).toBe('work');
    expect(largestDifference(style.shares.occasion.slice(1))?.tag).toBe('evening');
  });

  test('claims nothing from nine wears, or from shares that agree', () => {
    const lopsided = count => lookbookOf({ a: { worn: days(count) }, b: { tags: 'sport' } });
    expect(realStyle(lopsided(9), 'all', TODAY)).toMatchObject({ enough: false, standout: null });
    expect(realStyle(lopsided(10), 'all', TODAY).standout?.tag).toBe('work');
    const even = lookbookOf({ a: { worn: days(6) }, b: { tags: 'sport', worn: days(6) } });
    expect(realStyle(even, 'all', TODAY)).toMatchObject({ enough: true, standout: null });
  });
});

describe('gaps', () => {
  test('work in the cold has ten wears and two Looks left', () => {
    expect(findGaps(HISTORY, '90d', TODAY).gaps).toEqual([
      { occasion: 'work', weather: 'cold', wearCount: 10, lookCount: 2 },
    ]);
    expect(findGaps(HISTORY, '30d', TODAY)).toMatchObject({ enough: false, gaps: [] });
  });

  test('a pair with no Look left comes first, and a well-stocked pair is no gap', () => {
    const stocked = days(6).map(id => [id, { tags: 'casual mild', worn: days(5, id * 5) }]);
    const looks = lookbookOf({
      ...Object.fromEntries(stocked),
      a: { tags: 'work cold rainy', worn: days(9) },
      b: { tags: 'sport hot', worn: days(4), archived: true },
      c: { tags: 'event warm', worn: days(3) },
    });
    expect(findGaps(looks, '90d', TODAY).gaps.map(gap => `${gap.occasion} ${gap.weather}`)).toEqual(
      ['sport hot', 'work cold', 'work rainy'],
    );
  });
});

test('the diary lists wears newest first, and the later logged first within a day', () => {
  const latest = diaryOf(HISTORY).slice(0, 4);
  expect(latest.map(({ wear }) => wear.id)).toEqual(['suit-0', 'retired-5', 'knit-10', 'suit-10']);
  expect(diaryOf(HISTORY).slice(0, 3)).toEqual(latest.slice(0, 3));
  expect(diaryOf(HISTORY).slice(0, 100)).toHaveLength(16);
});

test('any stretch of the diary is that stretch of all its entries, and its months follow them', () => {
  const diary = diaryOf(HISTORY);
  const all = diary.slice(0, Infinity);
  for (let from = 0; from <= all.length; from++) {
    for (let to = from; to <= all.length + 1; to++) {
      expect(diary.slice(from, to)).toEqual(all.slice(from, to));
    }
  }
  expect([...diary.wearsByMonth].flatMap(([month, count]) => Array(count).fill(month))).toEqual(
    all.map(({ wear }) => wear.wornOn.slice(0, 7)),
  );
});

test('the latest diary has the same first wears and month counts as the whole one', () => {
  const whole = diaryOf(HISTORY);
  for (const count of days(20, 1)) {
    const latest = latestDiary(HISTORY, count);
    expect(latest.slice(0, count)).toEqual(whole.slice(0, count));
    for (const [month, wears] of latest.wearsByMonth) {
      expect(wears).toBe(whole.wearsByMonth.get(month));
    }
  }
  expect([...latestDiary(HISTORY, 2).wearsByMonth.keys()]).toEqual(['2026-06']);
});

test('a month is laid out in whole weeks from either first weekday', () => {
  expect(weeksOf('2026-02', 0).map(week => week[0].slice(8))).toEqual(['01', '08', '15', '22']);
  expect(weeksOf('2026-02', 1)[0][0]).toBe('2026-01-26');
  expect(weeksOf('2024-02', 1).flat()).toContain('2024-02-29');
  expect(addMonths('2026-01', -13)).toBe('2024-12');
});

describe('the Looks behind a figure', () => {
  const behind = figure =>
    looksBehind(HISTORY, figure, TODAY).map(({ name, looks }) => `${name}: ${ids(looks)}`);

  test.each([
    [{ figure: 'notWorn' }, ['neverWorn: spare fresh', 'wornBefore: gown']],
    [{ figure: 'rotation' }, ['worn: suit knit denim edge', 'unworn: spare fresh gown']],
    [{ figure: 'repeats' }, ['all: suit retired knit denim']],
    [{ figure: 'month', month: '2026-05' }, ['all: suit retired']],
    [{ figure: 'tagged', tags: 'casual,warm' }, ['worn: edge', 'unworn: ']],
    [{ figure: 'tagged', tags: 'warm', period: '1y' }, ['worn: edge gown', 'unworn: spare']],
    [{ figure: 'loved' }, ['all: spare fresh gown denim']],
  ])('%o', (figure, groups) => expect(behind(figure)).toEqual(groups));

  test('an empty lookbook has none', () => {
    for (const figure of FIGURES) {
      for (const period of PERIODS) {
        expect(looksBehind([], { figure, period }, TODAY).flatMap(each => each.looks)).toEqual([]);
      }
    }
  });
});
