import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { arrangeLooks } from './arrange';
import { choicesOf, FACETS, YES } from './facets';
import { activeParts, filterLooks, NO_FILTER, withoutPart } from './filter';
import { countChoices } from './filter-counts';
import { likeliestTags } from './likely-tags';
import { compareLooks, LOOK_ORDERS } from './order';
import { allTags, BUILT_IN_TAGS, tagsFromNames } from './tags';

const withChoices = look => ({ ...look, choices: choicesOf(look) });
const look = (id, tags = [], fields = {}) =>
  withChoices({
    id,
    ownerId: 'client',
    authorId: 'client',
    kind: 'selfie',
    ...tagsFromNames(tags),
    pieces: [],
    notes: '',
    favourite: false,
    archived: false,
    createdAt: '2026-01-01T00:00:00.000Z',
    lastWornAt: null,
    wearCount: 0,
    ...fields,
  });
const ids = looks => looks.map(({ id }) => id).join('');
const shown = (looks, filter) => ids(filterLooks(looks, { ...NO_FILTER, ...filter }));
const SEEDED = { seed: 3, numRuns: 200 };

describe('filterLooks', () => {
  const looks = [
    look('a', ['work', 'confident', 'Paris']),
    look('b', ['work', 'cosy'], { favourite: true }),
    look('c', ['casual', 'confident', 'PARIS'], { kind: 'flatlay', authorId: 'stylist' }),
    look('d', ['work', 'confident'], { archived: true }),
  ];

  test.each([
    [{}, 'abc'],
    [{ occasion: ['work'], mood: ['confident'] }, 'a'],
    [{ occasion: ['work', 'casual'], mood: ['confident'] }, 'ac'],
    [{ custom: ['paris'] }, 'ac'],
    [{ favourite: [YES] }, 'b'],
    [{ kind: ['flatlay'] }, 'c'],
    [{ byStylist: [YES] }, 'c'],
    [{ archived: true }, 'd'],
  ])('%j leaves %s', (filter, expected) => expect(shown(looks, filter)).toBe(expected));

  test('with no match it names the filter whose removal brings most back', () => {
    const filter = { ...NO_FILTER, occasion: ['casual'], mood: ['playful'] };
    expect(countChoices(looks, filter).bestToDrop).toEqual({ part: 'mood', count: 1 });
    expect(countChoices(looks, { ...filter, weather: ['hot'] }).bestToDrop).toBeNull();
  });

  const CHOICES = {
    ...BUILT_IN_TAGS,
    custom: ['paris', 'rome'],
    kind: ['selfie', 'flatlay'],
    favourite: [YES],
    byStylist: [YES],
  };
  const anyLooks = fc
    .array(
      fc.record({
        tags: fc.subarray([...Object.values(BUILT_IN_TAGS).flat(), 'Paris', 'Rome']),
        kind: fc.constantFrom(...CHOICES.kind),
        authorId: fc.constantFrom('client', 'stylist'),
        notes: fc.constantFrom('', 'Linen'),
        favourite: fc.boolean(),
        archived: fc.boolean(),
      }),
      { maxLength: 40, size: 'max' },
    )
    .map(plans => plans.map(({ tags, ...fields }, index) => look(`${index},`, tags, fields)));
  const anyFilter = fc.record({
    ...Object.fromEntries(
      FACETS.map(facet => [facet, fc.oneof(fc.constant([]), fc.subarray([...CHOICES[facet]]))]),
    ),
    search: fc.constantFrom('', 'linen'),
    archived: fc.boolean(),
  });
  const plainly = (all, filter) =>
    all.filter(item => {
      const has = [...allTags(item), item.kind].map(value => value.toLowerCase());
      const on = { favourite: item.favourite, byStylist: item.authorId === 'stylist' };
      const passes = facet =>
        !filter[facet].length || (on[facet] ?? filter[facet].some(choice => has.includes(choice)));
      return (
        FACETS.every(passes) && item.archived === filter.archived && (!filter.search || item.notes)
      );
    });

  test('every count is of the Looks that have the choice, among those that the other facets leave', () => {
    fc.assert(
      fc.property(anyLooks, anyFilter, (all, filter) => {
        const matches = filterLooks(all, filter);
        const result = countChoices(all, filter);
        expect(ids(matches)).toBe(ids(plainly(all, filter)));
        expect(result.archivedCount).toBe(plainly(all, { ...filter, archived: true }).length);
        for (const facet of FACETS) {
          for (const choice of CHOICES[facet]) {
            const on = { ...filter, [facet]: [choice] };
            expect(result.countWith(facet, choice)).toBe(plainly(all, on).length);
          }
        }
        const without = activeParts(filter).map(
          part => plainly(all, withoutPart(filter, part)).length,
        );
        expect(result.bestToDrop?.count ?? 0).toBe(matches.length ? 0 : Math.max(0, ...without));
      }),
      SEEDED,
    );
  });
});

test('the tags of what was worn lately come first, then the commonest', () => {
  const looks = [
    look('a', ['hot', 'casual']),
    look('b', ['hot', 'casual'], { lastWornAt: '2026-07-01' }),
    look('c', ['cold'], { lastWornAt: '2027-01-05' }),
  ];
  const tags = likeliestTags(looks, '2027-01-10').map(({ tag }) => tag);
  expect([tags[0], tags[6], tags[7]]).toEqual(['casual', 'cold', 'hot']);
});

describe('search', () => {
  const looks = [
    look('a', ['work', 'Café'], { notes: 'Roll the sleeves. Mum’s belt (50% silk)' }),
    look('b', ['casual'], {
      pieces: ['Crêpe BLOUSE', 'weiße Hose', 'tailored raincoat', 'القميص الأبيض', '黑色Zara外套'],
      notes: 'Søndag in İzmir, 着物 👗',
    }),
  ];

  test.each([
    ['SLEEVES', 'a'],
    ['cafe', 'a'],
    ['cafe\u0301', 'a'],
    ['wörk', 'a'],
    ["mum's", 'a'],
    ['(50%', 'a'],
    ['  blouse   crepe ', 'b'],
    ['weisse', 'b'],
    ['sondag izmir', 'b'],
    ['着物', 'b'],
    ['👗', 'b'],
    ['work, sleeves', 'a'],
    ['work；sleeves', 'a'],
    ['mums', 'a'],
    ['"belt"', 'a'],
    ['slee', 'a'],
    ['red', ''],
    ['coat', 'b'],
    ['ابيض', 'b'],
    ['zara', 'b'],
    ['blouse sleeves', ''],
    ['.*', ''],
    ['   ', 'ab'],
  ])('%j finds %j', (search, expected) => expect(shown(looks, { search })).toBe(expected));
});

describe('arrangeLooks', () => {
  const before = [
    look('a', [], { createdAt: '2026-02-01T00:00:00.000Z' }),
    look('b', [], {
      lastWornAt: '2026-03-01',
      wearCount: 3,
      createdAt: '2026-01-15T00:00:00.000Z',
    }),
    look('c', [], {
      lastWornAt: '2026-03-05',
      wearCount: 1,
      createdAt: '2026-02-20T00:00:00.000Z',
    }),
    look('d', [], { lastWornAt: '2026-03-09', wearCount: 1 }),
  ];

  test('offers three orders', () => {
    const orders = LOOK_ORDERS.map(order => ids(arrangeLooks(before, order, new Map())));
    expect(orders).toEqual(['abcd', 'acdb', 'cabd']);
  });

  test('held Looks keep their places after a wear, and show it', () => {
    fc.assert(
      fc.property(fc.subarray(before), fc.constantFrom(...LOOK_ORDERS), (worn, order) => {
        const after = before
          .map(item =>
            worn.includes(item)
              ? { ...item, lastWornAt: '2026-04-01', wearCount: item.wearCount + 1 }
              : item,
          )
          .sort(compareLooks.leastRecentlyWorn);
        const arranged = arrangeLooks(after, order, new Map(worn.map(item => [item.id, item])));
        expect(ids(arranged)).toBe(ids(arrangeLooks(before, order, new Map())));
        expect(arranged.filter(item => item.lastWornAt === '2026-04-01')).toHaveLength(worn.length);
      }),
      SEEDED,
    );
  });
});
