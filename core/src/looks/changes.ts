import type { LookContent } from '../records/look';
import { distinctNames, foldName } from '../text';
import { tidyTags } from './tags';

const CONTENT_FIELDS = [
  'kind',
  'occasionTags',
  'weatherTags',
  'moodTags',
  'customTags',
  'pieces',
  'notes',
  'favourite',
  'archived',
] as const satisfies (keyof LookContent)[];

type ContentField = (typeof CONTENT_FIELDS)[number];

const pickFields = (source: Partial<LookContent>, fields: readonly ContentField[]) =>
  Object.fromEntries(fields.map(field => [field, source[field]])) as Partial<LookContent>;

/** What a person can edit, without the rest of the record. */
export const contentOf = (look: LookContent) => pickFields(look, CONTENT_FIELDS) as LookContent;

/** The fields of `wanted` that differ from `look`. Sending only these lets two edits merge. */
export const changedFields = (look: LookContent, wanted: Partial<LookContent>) =>
  pickFields(
    wanted,
    CONTENT_FIELDS.filter(
      field =>
        wanted[field] !== undefined &&
        JSON.stringify(wanted[field]) !== JSON.stringify(look[field]),
    ),
  );

/** The Look as it is stored after an edit. */
export function withChanges<L extends LookContent>(look: L, changes: Partial<LookContent> = {}): L {
  const edited = { ...look, ...changedFields(look, changes) };
  return { ...edited, ...tidyTags(edited), pieces: distinctNames(edited.pieces) };
}

/** A Look's pieces after a rename; renaming to a piece that it has already merges the two. */
export function withPieceRenamed(pieces: readonly string[], from: string, to: string): string[] {
  const renamed = [foldName(from), foldName(to)];
  return distinctNames(pieces.map(piece => (renamed.includes(foldName(piece)) ? to : piece)));
}
