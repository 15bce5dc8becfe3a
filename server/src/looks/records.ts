import { utcDate } from '@lookbook/core/dates';
import { LIMITS } from '@lookbook/core/limits';
import { asOn } from '@lookbook/core/looks/resting';
import { LOOK, type Look } from '@lookbook/core/records/look';
import type { Account } from '../accounts/sessions';
import type { Scope } from '../context';
import { paged } from '../cursor';
import { type SyncedType, within } from '../sync/synced-type';
import { selectLooks, toLook } from './queries';

/** Oldest first, archived ones too. */
export const allLooks = ({ db, now }: Scope, account: Account) =>
  paged<Look>(async last => {
    let looks = selectLooks(db, account.id).orderBy('createdAt').orderBy('id').limit(LIMITS.page);
    if (last) {
      looks = looks.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('createdAt', 'id'), '>', tuple(last.createdAt, last.id)),
      );
    }
    return (await looks.execute()).map(row => asOn(toLook(row), utcDate(now.getTime())));
  });

export const SYNCED_LOOKS: SyncedType<Look> = {
  record: LOOK,
  table: 'looks',
  async read(span) {
    const rows = span.db.selectFrom('looks').where(within(span, 'looks')).select('record');
    return (await rows.execute()).map(toLook);
  },
  exported: { file: 'looks.json', records: allLooks },
};
