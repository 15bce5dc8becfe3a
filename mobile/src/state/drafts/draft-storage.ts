import { LIMITS } from '@lookbook/core/limits';
import { editDraftKey } from '#/device/storage/account-space';
import { readAll, removeAll, writeAll } from '#/device/storage/stored-format';
import type { KeyValueStorage } from '#/device/types';
import type { Draft, DraftLook } from './draft';

type StoredDraft = Omit<Draft, 'looks'> & { lookIds: string[] };

const DRAFT_PREFIX = 'draft.';
const draftKey = ({ id, type, ownerId }: Omit<Draft, 'looks'>) =>
  type === 'edit' ? editDraftKey(ownerId, id) : DRAFT_PREFIX + id;
const lookKey = (id: string) => `look.${id}`;

/** Far past any limit, yet small enough that a pasted book cannot make a row unreadable. */
const LONGEST_STORED_TEXT = 10 * LIMITS.notes;

const serialise = (record: StoredDraft | DraftLook) =>
  JSON.stringify(record, (_key, value: unknown) =>
    typeof value === 'string' ? value.slice(0, LONGEST_STORED_TEXT) : value,
  );

function parse<Row>(row: string | undefined): Row[] {
  try {
    return row ? [JSON.parse(row)] : [];
  } catch {
    // One damaged row must not take the other drafts with it.
    return [];
  }
}

/** A row for each draft and for each of its photos, so that a keystroke rewrites little. */
export class DraftStorage {
  private rows: Record<string, string> = {};

  constructor(private readonly storage: KeyValueStorage) {}

  async read(): Promise<Draft[]> {
    this.rows = await readAll(this.storage);
    return Object.keys(this.rows)
      .filter(key => key.startsWith(DRAFT_PREFIX))
      .flatMap(key => parse<StoredDraft>(this.rows[key]))
      .map(({ lookIds, ...draft }) => ({
        ...draft,
        looks: lookIds.flatMap(id => parse<DraftLook>(this.rows[lookKey(id)])),
      }))
      .filter(draft => draft.looks.length > 0 || draft.type === 'import');
  }

  async write(drafts: readonly Draft[]): Promise<void> {
    const rows: Record<string, string> = {};
    for (const { looks, ...draft } of drafts) {
      for (const look of looks) rows[lookKey(look.id)] = serialise(look);
      rows[draftKey(draft)] = serialise({ ...draft, lookIds: looks.map(({ id }) => id) });
    }
    const changed = Object.entries(rows).filter(([key, row]) => row !== this.rows[key]);
    const gone = Object.keys(this.rows).filter(key => !(key in rows));
    await writeAll(this.storage, Object.fromEntries(changed));
    await removeAll(this.storage, gone);
    this.rows = rows;
  }
}
