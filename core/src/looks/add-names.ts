import type { LookContent } from '../records/look';
import { distinctNames } from '../text';
import { allTags, tagsFromNames } from './tags';

/** A Look's tags and pieces with more added. Those that it has already keep their spelling. */
export const withNamesAdded = (look: LookContent, tags: string[], pieces: string[]) => ({
  ...tagsFromNames([...allTags(look), ...tags]),
  pieces: distinctNames([...look.pieces, ...pieces]),
});
