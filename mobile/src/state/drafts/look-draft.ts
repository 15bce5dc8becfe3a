import type { Draft, DraftPhoto } from './draft';
import { adjust, adjustedFields, changesIn, type LookFields, type LookForm } from './fields';

const KINDS = ['new', 'edit', 'import'] as const;

/** One new Look, an edit, or an import. It has exactly one photo unless it is an import. */
export type LookDraft = Draft<(typeof KINDS)[number]>;

export const isLookDraft = (draft: Draft): draft is LookDraft =>
  KINDS.some(kind => kind === draft.kind);

/** An edit has its Look's id. */
export const newLookDraft = (
  about: Pick<LookDraft, 'id' | 'kind' | 'ownerId'>,
  fields: LookFields,
  photos: readonly DraftPhoto[],
): LookDraft => ({
  ...about,
  lookId: about.kind === 'edit' ? about.id : undefined,
  startedAt: Date.now(),
  value: { start: fields, fields, own: {} },
  photos,
});

export const fieldsOf = ({ fields, own }: LookForm, photo: DraftPhoto): LookFields =>
  adjustedFields(fields, own[photo.id] ?? {});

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
