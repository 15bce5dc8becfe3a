import { LIMITS } from '@lookbook/core/limits';
import type { Look } from '@lookbook/core/records/look';
import type { Message } from '@lookbook/core/records/thread';
import type { WearEntry } from '@lookbook/core/records/wear';
import { seesThread } from '../access';
import type { Account } from '../accounts/sessions';
import { getUser } from '../accounts/users';
import type { Scope } from '../context';
import { selectLooks, toLook } from '../looks/queries';
import { PIECE_COLUMNS } from '../pieces/queries';
import { PARTY_COLUMN, servicesOf } from '../styling/queries';
import { findProfiles } from '../stylists/profiles';
import { findQuizResponse } from '../stylists/quiz';
import { listWears } from '../wears/queries';

/**
 * Reads a page at a time, so that neither memory nor a database connection is held for long. The
 * order must be one that no edit changes, or a row could be missed or repeated.
 */
async function* paged<Row>(pageAfter: (last?: Row) => Promise<Row[]>): AsyncGenerator<Row> {
  let page: Row[] = [];
  do {
    page = await pageAfter(page.at(-1));
    yield* page;
  } while (page.length === LIMITS.page);
}

/** Oldest first, archived ones too. */
export const allLooks = ({ db }: Scope, account: Account) =>
  paged<Look>(async last => {
    let looks = selectLooks(db, account.id).orderBy('createdAt').orderBy('id').limit(LIMITS.page);
    if (last) {
      looks = looks.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('createdAt', 'id'), '>', tuple(last.createdAt, last.id)),
      );
    }
    return (await looks.execute()).map(toLook);
  });

export async function* allWears(scope: Scope, account: Account): AsyncGenerator<WearEntry> {
  let cursor: string | undefined;
  do {
    const { wears, nextCursor } = await listWears(scope, account, { limit: LIMITS.page, cursor });
    yield* wears;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

export const piecePrices = ({ db }: Scope, account: Account) =>
  db
    .selectFrom('pieces')
    .select(PIECE_COLUMNS)
    .where('ownerId', '=', account.id)
    .where('priceCents', 'is not', null)
    .orderBy('foldedName')
    .execute();

export async function visibleThreads(scope: Scope, account: Account) {
  const services = await servicesOf(scope, account);
  const threads = await scope.db
    .selectFrom('threads')
    .select(['id', 'lookId', 'clientId', 'stylistId', 'lastMessageAt'])
    .where(PARTY_COLUMN[account.role], '=', account.id)
    .orderBy('lastMessageAt')
    .execute();
  const servicesWith = (clientId: string) => services.filter(each => each.clientId === clientId);
  return threads.filter(thread =>
    seesThread(scope, account, thread, servicesWith(thread.clientId)),
  );
}

/** A client takes whole threads. A stylist takes their own words, and leaves the client's. */
export async function* allMessages(scope: Scope, account: Account): AsyncGenerator<Message> {
  for (const thread of await visibleThreads(scope, account)) {
    yield* paged<Message>(last =>
      scope.db
        .selectFrom('messages')
        .select(['id', 'threadId', 'senderId', 'text', 'imageKey', 'sentAt'])
        .where('threadId', '=', thread.id)
        .$if(account.role === 'stylist', own => own.where('senderId', '=', account.id))
        .where('sentAt', '>', last?.sentAt ?? '')
        .orderBy('sentAt')
        .limit(LIMITS.page)
        .execute(),
    );
  }
}

export async function accountRecord(scope: Scope, { id }: Account) {
  const { db } = scope;
  const [stylistProfile = null] = await findProfiles(db, [id]);
  return {
    user: await getUser(scope, id),
    platformIdentities: await db
      .selectFrom('platformIdentities')
      .select(['provider', 'subject'])
      .where('userId', '=', id)
      .execute(),
    stylistProfile,
    quizResponse: (await findQuizResponse(db, id)) ?? null,
  };
}
