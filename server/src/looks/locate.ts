import type { Look } from '@lookbook/core/records/look';
import { findViewer, requireViewer, type Viewer } from '../access';
import type { Account } from '../accounts/sessions';
import type { Context, Scope } from '../context';
import { transact } from '../database/transaction';
import { notFound } from '../refusal';
import { type LookbookWrite, withLookbook } from '../sync/lookbook-write';
import { deleted, lookbooksThatDeleted } from '../sync/tombstones';
import { findLook, ownerOfLook } from './queries';

/** The lookbook, among those that the caller may see, which holds this Look or once held it. */
async function findOwnerId(scope: Scope, account: Account, lookId: string) {
  const holderId = await ownerOfLook(scope.db, lookId);
  if (holderId && (await findViewer(scope, account, holderId))) return holderId;
  for (const ownerId of await lookbooksThatDeleted(scope.db, 'look', lookId)) {
    if (await findViewer(scope, account, ownerId)) return ownerId;
  }
  return undefined;
}

export async function getLook(scope: Scope, account: Account, lookId: string): Promise<Look> {
  const ownerId = await findOwnerId(scope, account, lookId);
  if (!ownerId) throw notFound('Look');
  const look = await findLook(scope.db, ownerId, lookId);
  if (!look) throw deleted('look');
  return look;
}

/** Opens a write on the Look's lookbook. The Look is absent if it has been deleted. */
export const writeAtLook = <Result>(
  context: Context,
  account: Account,
  { id, ownerId: namedOwnerId }: { id: string; ownerId?: string },
  work: (lookbook: LookbookWrite, viewer: Viewer, look: Look | undefined) => Promise<Result>,
): Promise<Result> =>
  transact(context, async write => {
    const ownerId = namedOwnerId ?? (await findOwnerId(write, account, id));
    if (!ownerId) throw notFound('Look');
    return withLookbook(write, ownerId, async lookbook => {
      const viewer = await requireViewer(write, account, ownerId);
      return work(lookbook, viewer, await findLook(write.db, ownerId, id));
    });
  });
