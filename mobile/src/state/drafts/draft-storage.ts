import { LIMITS } from '@lookbook/core/limits';
import * as z from 'zod';
import { draftKey } from '#/device/storage/account-space';
import { readAll, removeAll, writeAll } from '#/device/storage/stored-format';
import { logError } from '#/device/system/log';
import type { KeyValueStorage } from '#/device/types';
import { type Draft, type DraftPhoto, draftPhotoSchema, outlivesAccess, parseDraft } from './draft';

/** A store's values by key, parsed but not validated. */
export type Rows = Record<string, unknown>;

const keyOf = (draft: Draft) =>
  draftKey(draft.kind, draft.id, outlivesAccess(draft) ? undefined : draft.ownerId);
const photoKey = (id: string) => `photo.${id}`;

const photoListSchema = z.object({ photoIds: z.array(z.string()) });

/** Far past any limit, yet small enough that a pasted book cannot make a row unreadable. */
const LONGEST_STORED_TEXT = 10 * LIMITS.notes;

const serialise = (row: object) =>
  JSON.stringify(row, (_key, value: unknown) =>
    typeof value === 'string' ? value.slice(0, LONGEST_STORED_TEXT) : value,
  );

export function parseRows(texts: Record<string, string | null>): Rows {
  const parsed = Object.entries(texts).map(([key, text]) => {
    try {
      return [key, JSON.parse(text ?? '')];
    } catch (error) {
      // One damaged row must not take the other drafts with it.
      logError(error, 'drafts.read');
      return [key, undefined];
    }
  });
  return Object.fromEntries(parsed);
}

export const draftsIn = (rows: Rows): Draft[] =>
  Object.values(rows).flatMap(row => {
    const photos = photoListSchema
      .safeParse(row)
      .data?.photoIds.flatMap(id => draftPhotoSchema.safeParse(rows[photoKey(id)]).data ?? []);
    return (photos && parseDraft(row, photos)) ?? [];
  });

/** A row for each draft and for each of its photos, so that a change rewrites little. */
export class DraftStorage {
  private texts: Record<string, string> = {};
  private readonly photoTexts = new WeakMap<DraftPhoto, string>();

  constructor(private readonly storage: KeyValueStorage) {}

  async read(): Promise<Rows> {
    this.texts = await readAll(this.storage);
    return parseRows(this.texts);
  }

  async write(drafts: readonly Draft[]): Promise<void> {
    const texts: Record<string, string> = {};
    for (const draft of drafts) {
      const { photos, ...head } = draft;
      for (const photo of photos) texts[photoKey(photo.id)] = this.textOf(photo);
      texts[keyOf(draft)] = serialise({ ...head, photoIds: photos.map(({ id }) => id) });
    }
    const changed = Object.entries(texts).filter(([key, text]) => text !== this.texts[key]);
    const gone = Object.keys(this.texts).filter(key => !(key in texts));
    await writeAll(this.storage, Object.fromEntries(changed));
    await removeAll(this.storage, gone);
    this.texts = texts;
  }

  private textOf(photo: DraftPhoto): string {
    const text = this.photoTexts.get(photo) ?? serialise(photo);
    this.photoTexts.set(photo, text);
    return text;
  }
}
