import { LIMITS } from '@lookbook/core/limits';
import { WEAR, type WearEntry } from '@lookbook/core/records/wear';
import { joinWearNotes } from '@lookbook/core/wears/notes';
import { wearsSeenBy } from '../access';
import type { Account } from '../accounts/sessions';
import type { Scope } from '../context';
import { type SyncedType, within } from '../sync/synced-type';
import { listWears } from './list';
import { addEchoes, deleteWear, insertWear, saveNote, selectWears } from './queries';

export async function* allWears(scope: Scope, account: Account): AsyncGenerator<WearEntry> {
  let cursor: string | undefined;
  do {
    const { wears, nextCursor } = await listWears(scope, account, { limit: LIMITS.page, cursor });
    yield* wears;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

export const SYNCED_WEARS: SyncedType<WearEntry> = {
  record: WEAR,
  table: 'wears',
  async read(span) {
    const changed = selectWears(span.db).where(within(span, 'wears'));
    const noted = selectWears(span.db).where(within(span, 'wears', 'loggedPosition'));
    const logged = changed.where('loggedPosition', 'is', null).unionAll(noted);
    return wearsSeenBy(span.viewer, await (span.viewer.isOwner ? changed : logged).execute());
  },

  /** One a day: a second for that day stays as an echo of the first. */
  async merge(lookbook, from, into) {
    const wearsOf = (lookId: string) =>
      selectWears(lookbook.db).where('lookId', '=', lookId).execute();
    if (from.wearCount === 0) return;
    const standing = new Map((await wearsOf(into.id)).map(wear => [wear.wornOn, wear]));
    for (const wear of await wearsOf(from.id)) {
      const echoes = await deleteWear(lookbook, wear.id);
      const first = standing.get(wear.wornOn);
      if (first) await saveNote(lookbook, first, joinWearNotes(first.note, wear.note));
      else await insertWear(lookbook, { ...wear, lookId: into.id });
      await addEchoes(lookbook, (first ?? wear).id, first ? [wear.id, ...echoes] : echoes);
    }
  },

  exported: { file: 'wears.json', records: allWears },
};
