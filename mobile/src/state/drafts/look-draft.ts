import type { CalendarDate } from '@lookbook/core/dates';
import { enteredNames, nameEntry, namesAmong } from '@lookbook/core/looks/names';
import { type Draft, type DraftPhoto, holdsWork, isUnusable, sourceOf } from './draft';
import { adjust, adjustedFields, changesIn, type LookFields, type LookForm } from './fields';

const KINDS = ['new', 'edit', 'import'] as const;

/** One new Look, an edit, or an import. It has exactly one photo unless it is an import. */
export type LookDraft = Draft<(typeof KINDS)[number]>;

export const isLookDraft = (draft: Draft): draft is LookDraft =>
  KINDS.some(kind => kind === draft.kind);

/** What a lookbook offers to continue. */
export const isOffered = (draft: Draft): draft is LookDraft | Draft<'board'> =>
  (draft.kind === 'board' || isLookDraft(draft)) && holdsWork(draft);

/** An edit has its Look's id. */
export const newLookDraft = (
  { userId, ...about }: Pick<LookDraft, 'id' | 'kind' | 'ownerId'> & { userId: string },
  fields: LookFields,
  photos: readonly DraftPhoto[],
  kindIsChosen = false,
): LookDraft => ({
  ...about,
  lookId: about.kind === 'edit' ? about.id : undefined,
  startedAt: Date.now(),
  value: { start: fields, fields, own: {}, kindIsChosen, logsDays: about.ownerId === userId },
  photos,
});

export const fieldsOf = ({ fields, own }: LookForm, photo: DraftPhoto): LookFields =>
  adjustedFields(fields, own[photo.id] ?? {});

const kindOf = ({ fields, own }: LookForm, { id }: DraftPhoto) => own[id]?.kind ?? fields.kind;

/** The day on which the photo shows its outfit being worn, if it does. */
export const selfieDay = (form: LookForm, photo: DraftPhoto): CalendarDate | undefined =>
  kindOf(form, photo) === 'selfie' ? sourceOf(photo).takenOn : undefined;

/** The day that saving logs for that photo. What the user set for it comes first, even "none". */
export function wearOf(form: LookForm, photo: DraftPhoto): CalendarDate | undefined {
  const given = form.own[photo.id]?.wornOn;
  if (given !== undefined) return given ?? undefined;
  return form.fields.wornOn ?? (form.logsDays ? selfieDay(form, photo) : undefined);
}

/** A selfie that would be logged, had its file told its day. */
export function lacksDay(form: LookForm, photo: DraftPhoto): boolean {
  const isRead = !photo.picked || photo.picked.next === 'convert';
  const wantsDay = !!form.logsDays && kindOf(form, photo) === 'selfie' && !isUnusable(photo);
  return isRead && wantsDay && !sourceOf(photo).takenOn && !wearOf(form, photo);
}

/** The tags that all of those photos have, and the kind of the first. */
export function commonFields(form: LookForm, photos: readonly DraftPhoto[]) {
  const [first = form.fields, ...others] = photos.map(photo => fieldsOf(form, photo));
  const names = others.reduce(
    (kept, { tags }) => namesAmong(kept, enteredNames(tags)),
    enteredNames(first.tags),
  );
  return { kind: first.kind, tags: nameEntry(names) };
}

/** The form after the user has changed some fields of those photos alone. */
export function withAdjusted(
  form: LookForm,
  photos: readonly DraftPhoto[],
  change: (fields: LookFields) => Partial<LookFields>,
): LookForm {
  const own = { ...form.own };
  for (const photo of photos) {
    own[photo.id] = adjust(form.fields, own[photo.id] ?? {}, change(fieldsOf(form, photo)));
  }
  return { ...form, own };
}

/**
 * Takes, for each photo that was asked about, whether it shows a person. More than half decide,
 * since a jacket that lies flat can pass for one.
 */
export function withSuggestedKind(
  form: LookForm,
  hasPerson: (boolean | null | undefined)[],
): LookForm {
  const mostSay = (answer: boolean) =>
    hasPerson.filter(each => each === answer).length > hasPerson.length / 2;
  const kind = mostSay(true) ? 'selfie' : mostSay(false) ? 'flatlay' : undefined;
  if (!kind || form.kindIsChosen || form.saving) return form;
  return { ...form, start: { ...form.start, kind }, fields: { ...form.fields, kind } };
}

/** The form with every photo following the batch's notes again. */
export function withSharedNotes(form: LookForm): LookForm {
  const own = Object.entries(form.own).map(([id, { notes: _notes, ...rest }]) => [id, rest]);
  return { ...form, own: Object.fromEntries(own) };
}

/** An edit left for later, laid over what the Look has become since. */
export function caughtUp(form: LookForm, now: LookFields): LookForm {
  const { start, fields } = form;
  const { kind, notes } = changesIn(form);
  const own = adjust(
    start,
    {},
    { tags: fields.tags, pieces: fields.pieces, ...(kind && { kind }) },
  );
  const merged = adjustedFields(now, own);
  if (notes === undefined) return { ...form, start: now, fields: merged };
  // Typed notes keep the text that they started from, so that a clash is still noticed.
  return {
    ...form,
    start: { ...now, notes: start.notes },
    fields: { ...merged, notes: fields.notes },
  };
}
