import { changedFields } from '@lookbook/core/looks/changes';
import type { PhotoProblem } from '#/device/photos/photo-error';
import { newId } from '#/device/system/ids';
import type { PickedPhoto } from '#/device/types';
import {
  adjust,
  adjustedFields,
  type Adjustments,
  contentOfFields,
  type LookFields,
} from './fields';

export type DraftPhotoProblem = PhotoProblem | 'storage' | 'interrupted';

export interface DraftLook {
  /** The Look's id from the start, so that saving twice after a crash adds nothing. */
  id: string;
  own: Adjustments;
  /** The prepared photo in the drafts folder. It stays until a replacement is ready. */
  file?: string;
  /** A photo that waits to be prepared. */
  picked?: PickedPhoto;
  /** The name of the last file that was picked. */
  name?: string;
  /** Why the last photo could not be used. */
  problem?: DraftPhotoProblem;
  /** The camera is open. Found at start-up, it means that the system ended the app meanwhile. */
  atCamera?: boolean;
}

/** Work that has been begun and not saved: one new Look, an edit, or an import. */
export interface Draft {
  /** For an edit, the Look's id. */
  id: string;
  type: 'new' | 'edit' | 'import';
  ownerId: string;
  startedAt: number;
  /** The fields as the user found them. */
  start: LookFields;
  fields: LookFields;
  /** In the order picked. There is exactly one unless this is an import. */
  looks: readonly DraftLook[];
}

export const draftLook = (picked?: PickedPhoto): DraftLook => ({
  id: newId(),
  own: {},
  picked,
  name: picked?.name,
});

export function newDraft(
  about: Pick<Draft, 'id' | 'type' | 'ownerId'>,
  fields: LookFields,
  looks: readonly DraftLook[],
): Draft {
  return { ...about, startedAt: Date.now(), start: fields, fields, looks };
}

export const fieldsOf = (draft: Draft, look: DraftLook): LookFields =>
  adjustedFields(draft.fields, look.own);

/** What the user has changed, and nothing else, so that edits from elsewhere survive. */
export const changesIn = ({ start, fields }: Draft) =>
  changedFields(contentOfFields(start), contentOfFields(fields));

/** An edit left for later, laid over what the Look has become since. */
export function caughtUp(draft: Draft, now: LookFields): Pick<Draft, 'start' | 'fields'> {
  const { start, fields } = draft;
  const { kind, notes } = changesIn(draft);
  const own = adjust(
    start,
    {},
    { tags: fields.tags, pieces: fields.pieces, ...(kind && { kind }) },
  );
  const merged = adjustedFields(now, own);
  if (notes === undefined) return { start: now, fields: merged };
  // Typed notes keep the text that they started from, so that a clash is still noticed.
  return { start: { ...now, notes: start.notes }, fields: { ...merged, notes: fields.notes } };
}

const LOST_TO_A_KILL = new Set<DraftLook['problem']>(['interrupted', 'missing']);

/** Whether dropping the draft would lose anything, or hide that something was lost. */
export const holdsWork = (draft: Draft): boolean =>
  draft.looks.some(look => look.file || look.picked || LOST_TO_A_KILL.has(look.problem)) ||
  Object.keys(changesIn(draft)).length > 0;

export const isUnusable = (look: DraftLook): boolean => !look.file && !look.picked;
