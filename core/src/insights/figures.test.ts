import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ago, HISTORY, lookbookOf, TODAY } from '../../test/sample-history';
import { Diary, latestDiary } from './diary';
import { findGaps } from './gaps';
import { FIGURES, looksBehind } from './looks-behind';
import { addMonths, weeksOf } from './months';
import { PERIODS } from './period';
import { mostWorn, notWorn } from './rankings';
import { looksPerMonth, rotation } from './rotation';
import { largestDifference, realStyle } from './style';
import { unwornLooks, withoutNewBy } from './unworn';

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

test('the unworn are skipped, out of season or new, and the loved are skipped first', () => {
  const createdAt = days => `${ago(days)}T12:00:00.000Z`;
  const looks = lookbookOf({
    coat: { tags: 'cold', worn: days(5) },
    plain: {},
    parka: { tags: 'cold', worn: [90], favourite: true },
    sundress: { tags: 'hot', worn: [150] },
    bought: { tags: 'hot', createdAt: createdAt(29) },
    styled: { authorId: 'stylist', createdAt: createdAt(2) },
    waited: { createdAt: createdAt(30) },
    imported: { worn: [400], createdAt: createdAt(1) },
  });
  const unworn = unwornLooks(looks, TODAY);
  expect(ids(unworn.skipped)).toBe('parka plain waited imported');
  expect(ids(unworn.outOfSeason)).toBe('sundress');
  expect(ids(unworn.new)).toBe('bought styled');
  expect(ids(withoutNewBy(unworn, 'stylist').new)).toBe('bought');
});

describe('rotation', () => {
  test('90 days', () => {
    // Gaps: suit 10 19 1 30 40, knit 4, denim 8. Sorted, the fourth is 10.
    expect(rotation(HISTORY, '90d', TODAY)).toEqual({
      lookCount: 7,
      wornLookCount: 4,
      shareWorn: 4 / 7,
      usualGapDays: 10,
    });
  });

  test('an even number of gaps takes the middle of the two', () => {
    // 1 4 8 10 19 in 30 days; all time adds 30 40 275.
    expect(rotation(HISTORY, '30d', TODAY).usualGapDays).toBe(8);
    expect(rotation(HISTORY, 'all', TODAY).usualGapDays).toBe(15);
  });

  test('two repeats claim no usual gap, and no Looks claim no share', () => {
    expect(rotation(lookbookOf({ a: { worn: [1, 2, 3] } }), 'all', TODAY).usualGapDays).toBeNull();
    expect(rotation([], 'all', TODAY).shareWorn).toBe(0);
  });

  test('each whole month counts the different Looks worn in it', () => {
    const months = looksPerMonth(HISTORY, '90d', TODAY);
    expect(months.map(({ count }) => count)).toEqual([0, 0, 1, 2, 2, 4]);
    expect(months[0].month).toBe('2026-01');
    expect(looksPerMonth(HISTORY, '1y', TODAY)).toHaveLength(12);
    expect(looksPerMonth(HISTORY, 'all', TODAY)[0]).toMatchObject({ month: '2025-06', count: 1 });
    expect(looksPerMonth(lookbookOf({ a: { worn: [9000] } }), 'all', TODAY)).toHaveLength(60);
  });
});

describe('real style', () => {
  const style = realStyle(HISTORY, '90d', TODAY);

  test('sets the share of 10 wears beside the share of 7 Looks', () => {
    expect(style.shares.occasion.map(row => [row.tag, row.wearShare, row.lookShare])).toEqual([
      ['work', 7 / 10, 2 / 7],
      ['casual', 3 / 10, 2 / 7],
      ['evening', 0, 3 / 7],
    ]);
    expect(style.shares.mood.map(row => [row.tag, row.wearCount, row.lookCount])).toEqual([
      ['polished', 5, 1],
      ['cosy', 2, 1],
    ]);
  });

  test('the largest difference may go either way', () => {
    expect(style.standout?.tag).toBe('evening');
    expect(largestDifference(style.shares.occasion.slice(0, 2))?.tag).toBe('work');
  });

  test('the headline never comes from the weather', () => {
    const winter = lookbookOf({
      a: { tags: 'work cool', worn: days(10) },
      b: { tags: 'work hot' },
    });
    expect(realStyle(winter, 'all', TODAY)).toMatchObject({ enough: true, standout: null });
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
  test('work in the cold has seven wears of the two Looks that are left', () => {
    expect(findGaps(HISTORY, '90d', TODAY)).toEqual([
      { occasion: 'work', weather: 'cold', wearCount: 7, lookCount: 2 },
    ]);
    expect(findGaps(HISTORY, '30d', TODAY)).toEqual([]);
  });

  test('the hardest worn come first, and six Looks are never few', () => {
    const stocked = days(6).map(id => [id, { tags: 'casual mild', worn: days(15, id * 15) }]);
    const looks = lookbookOf({
      ...Object.fromEntries(stocked),
      a: { tags: 'work cold', worn: days(5) },
      b: { tags: 'sport hot', worn: days(9) },
      c: { tags: 'event warm', worn: days(3) },
    });
    expect(findGaps(looks, '90d', TODAY).map(gap => gap.occasion)).toEqual(['sport', 'work']);
  });
});

test('the diary lists wears newest first, and the later logged first within a day', () => {
  const latest = new Diary(HISTORY).slice(0, 4);
  expect(latest.map(({ wear }) => wear.id)).toEqual(['suit-0', 'retired-5', 'knit-10', 'suit-10']);
  expect(new Diary(HISTORY).slice(0, 3)).toEqual(latest.slice(0, 3));
  expect(new Diary(HISTORY).slice(0, 100)).toHaveLength(16);
});

test('any stretch of the diary is that stretch of all its entries, and its months follow them', () => {
  const diary = new Diary(HISTORY);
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
  const whole = new Diary(HISTORY);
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
    [{ figure: 'notWorn' }, ['skipped: ', 'outOfSeason: spare gown', 'new: fresh']],
    [{ figure: 'rotation' }, ['worn: suit knit denim edge', 'unworn: spare fresh gown']],
    [{ figure: 'repeats' }, ['all: suit knit denim']],
    [{ figure: 'month', month: '2026-05' }, ['all: suit retired']],
    [{ figure: 'tagged', tags: 'casual,warm' }, ['all: edge']],
    [{ figure: 'tagged', tags: 'warm', period: '1y' }, ['all: edge gown spare']],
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
