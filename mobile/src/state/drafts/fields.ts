import { dateField } from '@lookbook/core/api/fields';
import { changedFields } from '@lookbook/core/looks/changes';
import {
  enteredNames,
  type NameEntry,
  nameEntry,
  namesWithout,
  splitNames,
} from '@lookbook/core/looks/names';
import { allTags, LOOK_KINDS, type LookKind, tagsFromNames } from '@lookbook/core/looks/tags';
import type { LookContent } from '@lookbook/core/records/look';
import { distinctNames } from '@lookbook/core/text';
import * as z from 'zod';
import type { LookbookView, LookView } from '#/state/lookbook/lookbook';

const namesSchema = z.array(z.string()).readonly();
const entrySchema = z.object({ names: namesSchema, typed: z.string() });
const nameChangesSchema = z.object({ added: entrySchema, removed: namesSchema });

/** A Look as the form holds it, which may be past any limit. */
const fieldsSchema = z.object({
  kind: z.enum(LOOK_KINDS),
  tags: entrySchema,
  pieces: entrySchema,
  notes: z.string(),
  wornOn: dateField.nullable(),
});

/** Where one photo of an import departs from what was set for all. The rest follows the batch. */
const adjustmentsSchema = fieldsSchema
  .extend({ tags: nameChangesSchema, pieces: nameChangesSchema })
  .partial();

export const lookFormSchema = z.object({
  /** The fields as the user found them. */
  start: fieldsSchema,
  fields: fieldsSchema,
  /** By photo. */
  own: z.record(z.string(), adjustmentsSchema),
  /** By the user or by the camera that they opened, so it is not suggested. */
  kindIsChosen: z.boolean().optional(),
  /** Dated selfies are logged as worn on their days. */
  logsDays: z.boolean().optional(),
  /** How many photos were left out because the lookbook has them. */
  repeats: z.number().optional(),
  /** The import has been saved, and this many of its Looks have been queued. */
  saving: z.object({ added: z.number() }).optional(),
  /** It holds what a saved import could not add. */
  isRemainder: z.boolean().optional(),
});

type NameChanges = z.infer<typeof nameChangesSchema>;
export type LookFields = z.infer<typeof fieldsSchema>;
export type Adjustments = z.infer<typeof adjustmentsSchema>;
export type LookForm = z.infer<typeof lookFormSchema>;

export const blankFields = (kind: LookKind, tags: readonly string[] = []): LookFields => ({
  kind,
  tags: nameEntry(tags),
  pieces: nameEntry(),
  notes: '',
  wornOn: null,
});

export const fieldsOfLook = (look: LookContent): LookFields => ({
  ...blankFields(look.kind, allTags(look)),
  pieces: nameEntry(look.pieces),
  notes: look.notes,
});

export const contentOfFields = ({ kind, tags, pieces, notes }: LookFields): LookContent => ({
  kind,
  ...tagsFromNames(enteredNames(tags)),
  pieces: enteredNames(pieces),
  notes,
  favourite: false,
  archived: false,
  restsUntil: null,
});

/** What the user has changed, and nothing else, so that edits from elsewhere survive. */
export const changesIn = ({ start, fields }: LookForm) =>
  changedFields(contentOfFields(start), contentOfFields(fields));

export const isChanged = (form: LookForm): boolean => Object.keys(changesIn(form)).length > 0;

function changedNames(shared: NameEntry, changes?: NameChanges): NameEntry {
  if (!changes) return nameEntry(enteredNames(shared));
  const { added, removed } = changes;
  const kept = namesWithout(enteredNames(shared), [...removed, ...added.names]);
  return { names: [...kept, ...added.names], typed: added.typed };
}

/** A name given to this photo, or taken from it, stays so whatever the batch has for now. */
function nameChanges(shared: NameEntry, wanted: NameEntry, earlier?: NameChanges): NameChanges {
  const inherited = namesWithout(enteredNames(shared), earlier?.added.names ?? []);
  return {
    added: { ...wanted, names: namesWithout(wanted.names, inherited) },
    removed: namesWithout(
      distinctNames([...(earlier?.removed ?? []), ...enteredNames(shared)]),
      wanted.names,
    ),
  };
}

export const adjustedFields = (shared: LookFields, own: Adjustments): LookFields => ({
  ...shared,
  ...own,
  tags: changedNames(shared.tags, own.tags),
  pieces: changedNames(shared.pieces, own.pieces),
});

/** The adjustments after the user has changed some of one photo's fields. */
export function adjust(
  shared: LookFields,
  own: Adjustments,
  { tags, pieces, ...changes }: Partial<LookFields>,
): Adjustments {
  const adjusted = {
    ...own,
    ...changes,
    ...(tags && { tags: nameChanges(shared.tags, tags, own.tags) }),
    ...(pieces && { pieces: nameChanges(shared.pieces, pieces, own.pieces) }),
  };
  // Typing a note and deleting it again turns down nothing that the batch may be given later.
  if (changes.notes === '' && shared.notes === '') delete adjusted.notes;
  return adjusted;
}

/** Until it has been read, a library photo is taken to be of the kind that the same person added last. */
export function startingFields(
  lookbook: LookbookView,
  authorId: string,
  tags = '',
  kind?: LookKind,
): LookFields {
  const theirs = lookbook.looks.filter(look => look.authorId === authorId);
  const newest = theirs.reduce<LookView | undefined>(
    (latest, look) => (latest && latest.createdAt > look.createdAt ? latest : look),
    undefined,
  );
  const usual = authorId === lookbook.ownerId ? 'selfie' : 'flatlay';
  return blankFields(kind ?? newest?.kind ?? usual, distinctNames(splitNames(tags)));
}
