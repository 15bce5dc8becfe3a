import { addDays } from '../src/dates';
import { compareLooks } from '../src/looks/order';
import { tagsFromNames } from '../src/looks/tags';
import { type WornLook, wornLook } from '../src/wears/worn-look';

export const TODAY = '2026-06-30';
export const ago = (days: number) => addDays(TODAY, -days);

interface Plan extends Partial<WornLook> {
  tags?: string;
  /** How many days ago each wear was. */
  worn?: number[];
}

/** Looks for tests, named by their ids and kept in the lookbook's order. */
export const lookbookOf = (plans: Record<string, Plan>): WornLook[] =>
  Object.entries(plans)
    .map(([id, { tags = 'work', worn = [], ...fields }], position): WornLook => {
      const createdAt = `${ago(800 - position)}T12:00:00.000Z`;
      const wears = worn.map(days => ({
        id: `${id}-${days}`,
        lookId: id,
        ownerId: 'owner',
        wornOn: ago(days),
        note: '',
        createdAt,
      }));
      const look = {
        ...{ id, ownerId: 'owner', authorId: 'owner', authorName: null, serviceId: null },
        ...{
          kind: 'flatlay',
          notes: '',
          pieces: [],
          favourite: false,
          archived: false,
          restsUntil: null,
        },
        ...{ createdAt, updatedAt: createdAt },
        ...tagsFromNames(tags.split(' ')),
        ...fields,
      } as const;
      return wornLook(look, wears);
    })
    .sort(compareLooks.leastRecentlyWorn);

/**
 * Small enough to work out on paper. Day 89 is 2 April and day 90 is 1 April.
 *
 *     wears in      30 days  90 days  a year  all
 *     suit             3        5        6      6
 *     knit             2        2        2      2
 *     denim            2        2        2      2
 *     edge             0        1        1      1
 *     gown             0        0        1      2
 *     retired          1        3        3      3    archived
 *     spare, fresh     0        0        0      0
 *     total            8       13       15     16    of 7 Looks in the lookbook
 */
export const HISTORY = lookbookOf({
  suit: {
    tags: 'work cold polished',
    pieces: ['Black blazer', 'loafers'],
    worn: [0, 10, 29, 30, 60, 100],
  },
  knit: { tags: 'work cold cosy', pieces: ['black  Blazer', 'grey jumper'], worn: [10, 14] },
  denim: { tags: 'casual mild', pieces: ['jeans', 'loafers'], worn: [12, 20], favourite: true },
  edge: { tags: 'casual warm', pieces: ['navy blazer'], worn: [89] },
  gown: { tags: 'evening warm', pieces: ['silk dress'], worn: [90, 365], favourite: true },
  retired: { tags: 'work cold', pieces: ['old coat'], worn: [5, 40, 50], archived: true },
  spare: { tags: 'evening warm', pieces: ['heels'], favourite: true },
  fresh: { tags: 'evening hot', favourite: true, createdAt: `${ago(3)}T12:00:00.000Z` },
});
