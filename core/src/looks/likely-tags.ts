import { addDays, type CalendarDate } from '../dates';
import type { WornLook } from '../wears/worn-look';
import { NO_FILTER } from './filter';
import { countChoices } from './filter-counts';
import { BUILT_IN_CATEGORIES, BUILT_IN_TAGS, type BuiltInCategory } from './tags';

const LATELY_DAYS = 30;

export interface TagChoice {
  category: BuiltInCategory;
  tag: string;
}

/**
 * Every built-in tag, category by category. Those of the Looks worn lately come first, which
 * follows the season in either hemisphere, and then those that most Looks have.
 */
export function likeliestTags(looks: readonly WornLook[], today: CalendarDate): TagChoice[] {
  const since = addDays(today, -LATELY_DAYS);
  const wornLately = looks.filter(look => (look.lastWornAt ?? '') >= since);
  const tallies = [wornLately, looks].map(some => countChoices(some, NO_FILTER).countWith);
  return BUILT_IN_CATEGORIES.flatMap(category =>
    [...BUILT_IN_TAGS[category]]
      .sort((a, b) => tallies.reduce((by, n) => by || n(category, b) - n(category, a), 0))
      .map(tag => ({ category, tag })),
  );
}
