import {
  allTags,
  BUILT_IN_TAGS,
  type BuiltInTag,
  type LookKind,
  type LookTags,
  type TagCategory,
} from '@lookbook/core/looks/tags';
import { t } from '../translations';

const BUILT_IN = new Set<string>(Object.values(BUILT_IN_TAGS).flat());
const isBuiltIn = (tag: string): tag is BuiltInTag => BUILT_IN.has(tag);

/** A built-in tag's translation, or a custom tag as it was typed. */
export const tagLabel = (tag: string): string => (isBuiltIn(tag) ? t(`tags.${tag}`) : tag);

export const categoryLabel = (category: TagCategory): string => t(`categories.${category}`);

export const kindLabel = (kind: LookKind): string => t(`kinds.${kind}`);

/** A Look has no title, so its tags name it: "Work, Cool, Confident". */
export const lookName = (look: LookTags): string => allTags(look).map(tagLabel).join(', ');
