import type { CalendarDate } from '@lookbook/core/dates';
import {
  allTags,
  BUILT_IN_TAGS,
  type LookKind,
  type LookTags,
  type TagCategory,
} from '@lookbook/core/looks/tags';
import { t } from '#/translations';
import { formatAgo } from './dates';

// Looked up once, since every tile names all its tags.
const TAG_LABELS = new Map<string, string>(
  Object.values(BUILT_IN_TAGS)
    .flat()
    .map(tag => [tag, t(`tags.${tag}`)]),
);

/** A built-in tag's translation, or a custom tag as it was typed. */
export const tagLabel = (tag: string): string => TAG_LABELS.get(tag) ?? tag;

export const categoryLabel = (category: TagCategory): string => t(`categories.${category}`);

export const kindLabel = (kind: LookKind): string => t(`kinds.${kind}`);

/** A Look has no title, so its tags name it: "Work, Cool, Confident". */
export const lookName = (look: LookTags): string => allTags(look).map(tagLabel).join(', ');

const isWeather = (tag: string) => BUILT_IN_TAGS.weather.some(weather => weather === tag);

/** Tags as they stand before "Looks": "Cool-weather work". Alone, "cool Looks" would be praise. */
export const tagsAsWords = (tags: readonly string[]): string =>
  [
    ...tags.filter(isWeather).map(tag => t('insights.weatherWord', { tag: tagLabel(tag) })),
    ...tags.filter(tag => !isWeather(tag)).map(tagLabel),
  ]
    .map((word, at) => (at ? word.toLowerCase() : word))
    .join(' ');

export const taggedLooks = (tags: readonly string[]): string =>
  t('insights.figure.tagged', { tags: tagsAsWords(tags) });

/** Notes that were joined stand on a line each. */
export const wearNoteLine = ({ note }: { note: string }): string => note.split('\n').join('; ');

/** For a line beside its photo: its pieces, or else its tags. */
export const piecesOrTags = (look: LookTags & { pieces: readonly string[] }): string =>
  look.pieces.join(', ') || lookName(look);

/** How often a Look or a piece was worn, and when last. */
export const formatUse = (
  { wearCount: count, lastWornAt }: { wearCount: number; lastWornAt: CalendarDate | null },
  today: CalendarDate,
): string =>
  lastWornAt
    ? t('insights.wornAndWhen', { count, when: formatAgo(lastWornAt, today) })
    : t('look.neverWorn');
