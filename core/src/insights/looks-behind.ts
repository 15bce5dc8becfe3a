import type { CalendarDate } from '../dates';
import { allTags } from '../looks/tags';
import type { WornLook } from '../wears/worn-look';
import { type Period, RECENT } from './period';
import {
  bestLooks,
  forgottenFavourites,
  lovedButUnworn,
  lovedLooks,
  mostWorn,
  mostWornFirst,
  notWorn,
} from './rankings';

export const FIGURES = [
  'mostWorn',
  'notWorn',
  'rotation',
  'repeats',
  'month',
  'tagged',
  'best',
  'loved',
  'lovedUnworn',
  'forgotten',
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
}

export interface LookGroup<L> {
  name: 'all' | 'worn' | 'unworn' | 'neverWorn' | 'wornBefore';
  looks: L[];
  /** The wears that the figure counted, where it ranks by them. */
  counts?: ReadonlyMap<L, number>;
}

/** The Looks that a figure was worked out from, in one group or two. */
export function looksBehind<L extends WornLook>(
  looks: readonly L[],
  { figure, period = RECENT, tags = '', month = '' }: Figure,
  today: CalendarDate,
): LookGroup<L>[] {
  const ranked = (name: LookGroup<L>['name'], counted: { look: L; count: number }[]) => ({
    name,
    looks: counted.map(({ look }) => look),
    counts: new Map(counted.map(({ look, count }) => [look, count])),
  });
  const wornAndUnworn = (among: readonly L[]): LookGroup<L>[] => [
    ranked('worn', mostWorn(among, period, today)),
    { name: 'unworn', looks: notWorn(among, period, today) },
  ];

  switch (figure) {
    case 'mostWorn':
      return [ranked('all', mostWorn(looks, period, today))];
    case 'notWorn': {
      const unworn = notWorn(looks, period, today);
      return [
        { name: 'neverWorn', looks: unworn.filter(look => !look.lastWornAt) },
        { name: 'wornBefore', looks: unworn.filter(look => look.lastWornAt) },
      ];
    }
    case 'rotation':
      return wornAndUnworn(looks.filter(look => !look.archived));
    case 'repeats': {
      const repeated = looks.filter(look => look.wearCount > 1);
      return [ranked('all', mostWorn(repeated, period, today))];
    }
    case 'month': {
      const counted = looks.map(look => ({
        look,
        count: look.wears.filter(wear => wear.wornOn.startsWith(month)).length,
      }));
      return [ranked('all', counted.filter(({ count }) => count).sort(mostWornFirst))];
    }
    case 'tagged': {
      const wanted = tags.split(',');
      return wornAndUnworn(looks.filter(look => wanted.every(tag => allTags(look).includes(tag))));
    }
    case 'best':
      return [ranked('all', bestLooks(looks, period, today))];
    case 'loved':
      return [{ name: 'all', looks: lovedLooks(looks) }];
    case 'lovedUnworn':
      return [{ name: 'all', looks: lovedButUnworn(looks, today) }];
    case 'forgotten':
      return [{ name: 'all', looks: forgottenFavourites(looks, today) }];
  }
}
