import { distinctNames, foldName } from '../text';

export const BUILT_IN_TAGS = {
  occasion: ['work', 'casual', 'evening', 'event', 'travel', 'sport'],
  weather: ['hot', 'warm', 'mild', 'cool', 'cold', 'rainy'],
  mood: ['confident', 'cosy', 'playful', 'polished', 'relaxed'],
} as const;

export const BUILT_IN_CATEGORIES = ['occasion', 'weather', 'mood'] as const;
export const TAG_CATEGORIES = [...BUILT_IN_CATEGORIES, 'custom'] as const;
export const LOOK_KINDS = ['selfie', 'flatlay'] as const;

export type BuiltInCategory = (typeof BUILT_IN_CATEGORIES)[number];
export type TagCategory = (typeof TAG_CATEGORIES)[number];
export type BuiltInTag<Category extends BuiltInCategory = BuiltInCategory> =
  (typeof BUILT_IN_TAGS)[Category][number];
export type LookKind = (typeof LOOK_KINDS)[number];

export interface LookTags {
  occasionTags: BuiltInTag<'occasion'>[];
  weatherTags: BuiltInTag<'weather'>[];
  moodTags: BuiltInTag<'mood'>[];
  customTags: string[];
}

const TAG_FIELD = {
  occasion: 'occasionTags',
  weather: 'weatherTags',
  mood: 'moodTags',
  custom: 'customTags',
} as const satisfies Record<TagCategory, keyof LookTags>;

export const NO_TAGS: LookTags = {
  occasionTags: [],
  weatherTags: [],
  moodTags: [],
  customTags: [],
};

const BUILT_IN_NAMES = new Set<string>(Object.values(BUILT_IN_TAGS).flat());

export const tagsIn = (look: LookTags, category: TagCategory): readonly string[] =>
  look[TAG_FIELD[category]];

export const allTags = (look: LookTags): string[] =>
  TAG_CATEGORIES.flatMap(category => tagsIn(look, category));

export const hasAnyTag = (look: LookTags): boolean => allTags(look).length > 0;

/** Files each name where it belongs: one that equals a built-in tag becomes that tag. */
export function tagsFromNames(names: readonly string[]): LookTags {
  const given = new Set(names.map(foldName));
  const isGiven = (tag: string) => given.has(tag);
  return {
    occasionTags: BUILT_IN_TAGS.occasion.filter(isGiven),
    weatherTags: BUILT_IN_TAGS.weather.filter(isGiven),
    moodTags: BUILT_IN_TAGS.mood.filter(isGiven),
    customTags: distinctNames(names).filter(name => !BUILT_IN_NAMES.has(foldName(name))),
  };
}

export const tidyTags = (tags: LookTags): LookTags => tagsFromNames(allTags(tags));
