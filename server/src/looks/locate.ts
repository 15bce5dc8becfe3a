import { utcDate } from '@lookbook/core/dates';
import { asOn } from '@lookbook/core/looks/resting';
import type { Look } from '@lookbook/core/records/look';
import { findViewer, requireViewer, type Viewer } from '../access';
import type { Account } from '../accounts/sessions';
import type { Context, Scope } from '../context';
import { transact, type Write } from '../database/transaction';
import { notFound } from '../refusal';
import { type LookbookWrite, withLookbook } from '../sync/lookbook-write';
import { deleted, findTombstone, tombstonesOf } from '../sync/tombstones';
import { findLook, ownerOfLook } from './queries';

/** A write to a lookbook by someone who may see it. */
export interface Act extends LookbookWrite {
  account: Account;
  viewer: Viewer;
}

/** The lookbook, among those that the caller may see, which holds this Look or once held it. */
async function requireOwnerId(scope: Scope, account: Account, lookId: string): Promise<string> {
  const holderId = await ownerOfLook(scope.db, lookId);
  if (holderId && (await findViewer(scope, account, holderId))) return holderId;
  for (const { ownerId } of await tombstonesOf(scope.db, 'look', lookId)) {
    if (await findViewer(scope, account, ownerId)) return ownerId;
  }
  throw notFound('Look');
}

export async function getLook(scope: Scope, account: Account, lookId: string): Promise<Look> {
  const look = await findLook(scope.db, await requireOwnerId(scope, account, lookId), lookId);
  if (!look) throw deleted('look');
  return asOn(look, utcDate(scope.now.getTime()));
}

/** The Look, or the one that it has been merged into. Nothing if it has been deleted. */
export async function followLook(lookbook: LookbookWrite, id: string): Promise<Look | undefined> {
  const look = await findLook(lookbook.db, lookbook.ownerId, id);
  const survivorId = !look && (await findTombstone(lookbook, 'look', id))?.mergedInto;
  return survivorId ? followLook(lookbook, survivorId) : look;
}

export async function requireLook(lookbook: LookbookWrite, id: string): Promise<Look> {
  const look = await followLook(lookbook, id);
  if (look) return look;
  throw (await findTombstone(lookbook, 'look', id)) ? deleted('look') : notFound('Look');
}

type Work<Result> = (act: Act) => Promise<Result>;

const act = <Result>(write: Write, account: Account, ownerId: string, work: Work<Result>) =>
  withLookbook(write, ownerId, async lookbook =>
    work({ ...lookbook, account, viewer: await requireViewer(write, account, ownerId) }),
  );

/** Without an owner it is the caller's own lookbook. */
export const actOnLookbook = <Result>(
  context: Context,
  account: Account,
  ownerId: string | null | undefined,
  work: Work<Result>,
): Promise<Result> => transact(context, write => act(write, account, ownerId ?? account.id, work));

/** Acts on the lookbook that holds the Look, or once held it. */
export const actAtLook = <Result>(
  context: Context,
  account: Account,
  lookId: string,
  work: Work<Result>,
): Promise<Result> =>
  transact(context, async write =>
    act(write, account, await requireOwnerId(write, account, lookId), work),
  );
