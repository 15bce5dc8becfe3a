import { describe, expect, test } from 'vitest';
import { addDays } from '../dates';
import { realStyle } from '../insights/style';
import { tagsFromNames } from '../looks/tags';
import { wornLook } from '../wears/worn-look';
import { outcomesFor } from './outcomes';
import { compareSaidAndWorn } from './said-and-worn';
import { changesSince, visitTo } from './visits';

const TODAY = '2027-03-31';
const dateOf = time => time.slice(0, 10);
const ago = days => addDays(TODAY, -days);
const noon = days => new Date(`${ago(days)}T12:00:00`).toISOString();
const ids = looks => looks.map(each => each.id);

/** `added`, `worn` and `logged` count days ago. A wear is logged on its day unless told. */
const look = (id, { added = 100, worn = [], logged = worn, tags = [], ...fields } = {}) =>
  wornLook(
    {
      id,
      ownerId: 'client',
      authorId: 'client',
      favourite: false,
      archived: false,
      createdAt: noon(added),
      ...tagsFromNames(tags),
      ...fields,
    },
    worn.map((day, at) => ({ wornOn: ago(day), createdAt: noon(logged[at]) })),
  );

describe('how a stylist’s Looks fared', () => {
  const mine = (id, fields) => look(id, { authorId: 'me', ...fields });
  const fared = outcomesFor(
    'me',
    [
      look('their own', { worn: [1] }),
      look('another stylist’s', { authorId: 'other' }),
      mine('staple', { added: 30, worn: [2, 9, 28], favourite: true }),
      mine('slow', { added: 29, worn: [20] }),
      mine('admired', { added: 28, favourite: true }),
      mine('day 14', { added: 14 }),
      mine('day 13', { added: 13 }),
      mine('put away', { added: 1, archived: true }),
    ],
    TODAY,
    dateOf,
  );

  test('each has a verdict and the days to its first wear, newest first', () => {
    expect(fared.all.map(each => [each.look.id, each.verdict, each.daysToFirstWear])).toEqual([
      ['put away', 'ignored', null],
      ['day 13', 'fresh', null],
      ['day 14', 'ignored', null],
      ['admired', 'adopted', null],
      ['slow', 'adopted', 9],
      ['staple', 'adopted', 2],
    ]);
  });

  test('the totals count only this stylist’s Looks', () => {
    const [worn, loved, ignored] = [fared.worn, fared.loved, fared.ignored].map(outcomes =>
      outcomes.map(each => each.look.id),
    );
    expect(worn).toEqual(['slow', 'staple']);
    expect(loved).toEqual(['admired', 'staple']);
    expect(ignored).toEqual(['put away', 'day 14']);
  });

  test('a Look for other weather is not ignored', () => {
    const winter = look('coat', { tags: ['cold'], worn: [1, 2, 3, 4, 5] });
    const { all } = outcomesFor('me', [winter, mine('sundress', { tags: ['hot'] })], TODAY, dateOf);
    expect(all[0].verdict).toBe('outOfSeason');
  });

  test.each([
    [[1, 9], null],
    [[1, 30, 2], 2],
    [[1, 2, 5, 30], 4],
    [[-3, -2, 4], 0],
  ])('first wears after %j days make the usual wait %s', (waits, usual) => {
    const looks = waits.map(wait => mine(`${wait}`, { added: 50, worn: [50 - wait] }));
    expect(outcomesFor('me', looks, TODAY, dateOf).usualDaysToFirstWear).toBe(usual);
  });
});

describe('what changed since a visit', () => {
  const then = [look('a', { worn: [10], favourite: true }), look('b'), look('c')];
  const visit = visitTo(then, new Date(noon(7)));

  test('nothing, when nothing did', () => {
    expect(changesSince(visit, then)).toEqual({ wearCount: 0, worn: [], added: [], loved: [] });
  });

  test('wears logged since, whatever their date, and the client’s new Looks and loves', () => {
    const changes = changesSince(visit, [
      look('c', { favourite: true }),
      look('new', { added: 3 }),
      look('the stylist’s', { added: 3, authorId: 'me' }),
      look('b', { worn: [40], logged: [2] }),
      look('a', { worn: [1, 2, 10], favourite: true }),
    ]);
    expect(changes.wearCount).toBe(3);
    expect(ids(changes.worn)).toEqual(['a', 'b']);
    expect(ids(changes.added)).toEqual(['new']);
    expect(ids(changes.loved)).toEqual(['c']);
  });

  test('a wear that had not reached the device at the visit is still news', () => {
    expect(changesSince(visit, [look('b', { worn: [8] })]).wearCount).toBe(1);
  });
});

describe('what a client says beside what they wear', () => {
  const times = count => Array.from({ length: count }, (_, day) => day);
  const compare = (answers, looks) => compareSaidAndWorn(answers, realStyle(looks, '90d', TODAY));
  const looks = [
    look('office', { tags: ['work'], worn: times(12) }),
    look('weekend', { tags: ['casual'], worn: times(7) }),
    look('dinner', { tags: ['evening'], worn: times(1) }),
  ];

  test('names what they rarely wear and what they left out', () => {
    const result = compare({ occasions: ['work', 'evening'], moods: ['confident'] }, looks);
    expect(result.overstated).toEqual({ tag: 'evening', percent: 5 });
    expect(result.unmentioned).toEqual({ tag: 'casual', percent: 35 });
    expect(result.said).toEqual(['work', 'evening', 'confident']);
    expect(result.worn).toEqual([
      { tag: 'work', percent: 60 },
      { tag: 'casual', percent: 35 },
    ]);
  });

  test('a tag that no Look has is worn least of all', () => {
    const { overstated } = compare({ occasions: ['evening', 'sport'] }, looks);
    expect(overstated).toEqual({ tag: 'sport', percent: 0 });
  });

  test.each([
    ['answers that agree', { occasions: ['work', 'casual'] }, looks],
    ['no answers', null, looks],
    ['too few wears', { occasions: ['sport'] }, looks.slice(1)],
  ])('claims no difference with %s', (_, answers, worn) => {
    expect(compare(answers, worn)).toMatchObject({ overstated: null, unmentioned: null });
  });
});
