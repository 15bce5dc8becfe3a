import type { CalendarDate } from '../dates';
import { allTags } from '../looks/tags';
import type { WornLook } from '../wears/worn-look';
import { type Period, RECENT } from './period';
import { type CountedLook, lovedLooks, mostWorn, mostWornFirst, notWorn } from './rankings';
import { UNWORN_GROUPS, unwornLooks, withoutNewBy } from './unworn';

export const FIGURES = [
  'mostWorn',
  'notWorn',
  'skipped',
  'rotation',
  'repeats',
  'month',
  'tagged',
  'loved',
] as const;

export type FigureName = (typeof FIGURES)[number];

/** Names a figure in plain strings, so that it fits in an address. */
export interface Figure {
  figure: FigureName;
  period?: Period;
  /** For `tagged`: built-in tags, comma-separated. A Look needs all of them. */
  tags?: string;
  /** For `month`: `YYYY-MM`. */
  month?: string;
  /** For `notWorn`: leaves out this stylist's new Looks. */
  stylistId?: string;
}

export interface LookGroup<L> {
  name: 'all' | 'worn' | 'unworn' | (typeof UNWORN_GROUPS)[number];
  looks: L[];
  /** The wears that the figure counted, for the Looks that have any. */
  counts?: ReadonlyMap<L, number>;
}

const ranked = <L>(name: LookGroup<L>['name'], counted: CountedLook<L>[], rest: L[] = []) => ({
  name,
  looks: counted.map(({ look }) => look).concat(rest),
  counts: new Map(counted.map(({ look, count }) => [look, count])),
});

/** The Looks that a figure was worked out from, in one group or a few. */
export function looksBehind<L extends WornLook>(
  looks: readonly L[],
  { figure, period = RECENT, tags = '', month = '', stylistId }: Figure,
  today: CalendarDate,
): LookGroup<L>[] {
  const worn = (among: readonly L[]) => mostWorn(among, period, today);
  const keptAnd = (test: (look: L) => boolean) =>
    looks.filter(look => !look.archived && test(look));

  switch (figure) {
    case 'mostWorn':
      return [ranked('all', worn(looks))];
    case 'notWorn': {
      const unworn = withoutNewBy(unwornLooks(looks, today), stylistId);
      return UNWORN_GROUPS.map(name => ({ name, looks: unworn[name] }));
    }
    case 'skipped':
      return [{ name: 'all', looks: unwornLooks(looks, today).skipped }];
    case 'rotation':
      return [
        ranked('worn', worn(looks.filter(look => !look.archived))),
        { name: 'unworn', looks: notWorn(looks, period, today) },
      ];
    case 'repeats':
      return [ranked('all', worn(keptAnd(look => look.wearCount > 1)))];
    case 'month': {
      const counted = looks.map(look => ({
        look,
        count: look.wears.filter(wear => wear.wornOn.startsWith(month)).length,
      }));
      return [ranked('all', counted.filter(({ count }) => count).sort(mostWornFirst))];
    }
    case 'tagged': {
      const wanted = tags.split(',');
      const tagged = keptAnd(look => wanted.every(tag => allTags(look).includes(tag)));
      return [ranked('all', worn(tagged), notWorn(tagged, period, today))];
    }
    case 'loved':
      return [{ name: 'all', looks: lovedLooks(looks) }];
  }
}
