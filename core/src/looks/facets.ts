import type { Look } from '../records/look';
import { type Authored, isByStylist } from '../stylists/access';
import { BUILT_IN_TAGS, LOOK_KINDS, type LookTags, TAG_CATEGORIES } from './tags';

/** What Looks are chosen by. Choices combine as OR within a facet and AND across facets. */
export const FACETS = [...TAG_CATEGORIES, 'kind', 'favourite', 'byStylist'] as const;
export type Facet = (typeof FACETS)[number];

/** The only choice of the `favourite` and `byStylist` facets. */
export const YES = 'yes';

/** Every facet but custom tags has a fixed list of choices, and together they fit in 31 bits. */
export type FixedFacet = Exclude<Facet, 'custom'>;

const CHOICES: Record<FixedFacet, readonly string[]> = {
  ...BUILT_IN_TAGS,
  kind: LOOK_KINDS,
  favourite: [YES],
  byStylist: [YES],
};

export const FIXED_FACETS = Object.keys(CHOICES) as FixedFacet[];

let placesTaken = 0;
const FIRST_PLACE = Object.fromEntries(
  FIXED_FACETS.map(facet => {
    const first = placesTaken;
    placesTaken += CHOICES[facet].length;
    return [facet, first];
  }),
) as Record<FixedFacet, number>;

/** Which bit stands for this choice. */
export const placeOf = (facet: FixedFacet, choice: string): number =>
  FIRST_PLACE[facet] + CHOICES[facet].indexOf(choice);

/** These choices, or all that the facet has, as bits. */
export function bitsOf(facet: FixedFacet, choices = CHOICES[facet]): number {
  let bits = 0;
  for (const choice of choices) bits |= 1 << placeOf(facet, choice);
  return bits;
}

/** No two facets share a choice's name but `yes`, which is not looked up here. */
const BIT_OF: Record<string, number> = Object.fromEntries(
  FIXED_FACETS.flatMap(facet => CHOICES[facet].map(choice => [choice, bitsOf(facet, [choice])])),
);
const [LOVED, BY_STYLIST] = [bitsOf('favourite'), bitsOf('byStylist')];

/** Built-in tags of any category, as bits. */
export function bitsOfTags(tags: readonly string[]): number {
  let bits = 0;
  for (let at = 0; at < tags.length; at++) bits |= BIT_OF[tags[at]!]!;
  return bits;
}

type Chosen = LookTags & Authored & Pick<Look, 'kind' | 'favourite'>;

/** The choices of the fixed facets that a Look answers to, as bits. */
export const choicesOf = (look: Chosen): number =>
  bitsOfTags(look.occasionTags) |
  bitsOfTags(look.weatherTags) |
  bitsOfTags(look.moodTags) |
  BIT_OF[look.kind]! |
  (look.favourite ? LOVED : 0) |
  (isByStylist(look) ? BY_STYLIST : 0);
