import type { Merge } from '@lookbook/core/api/looks';
import { inMergeOrder, mergedLook } from '@lookbook/core/looks/merge';
import type { Look } from '@lookbook/core/records/look';
import { requireWearer } from '../access';
import { conflict, notFound } from '../refusal';
import { deleted, findTombstone, leaveTombstones } from '../sync/tombstones';
import { SYNCED_TYPES } from '../sync/types';
import { recountWears } from '../wears/queries';
import { type Act, followLook } from './locate';
import { requireComplete } from './rules';

/** Each of those that still stand, once. */
async function standingLooks(act: Act, ids: readonly string[]): Promise<Look[]> {
  const looks = new Map<string, Look>();
  for (const id of ids) {
    const look = await followLook(act, id);
    if (look) looks.set(look.id, look);
    else if (!(await findTombstone(act, 'look', id))) throw notFound('Look');
  }
  return [...looks.values()];
}

/** Resolves with the survivor. Looks that were deleted meanwhile are left out. */
export async function mergeLooks(act: Act, id: string, merge: Merge): Promise<Look> {
  requireWearer(act.account, act.viewer);
  const standing = await standingLooks(act, [id, ...merge.lookIds]);
  const [first] = standing;
  if (!first) throw deleted('look');
  if ((await act.isRepeat(merge.editId)) || standing.length === 1) return first;

  const looks = inMergeOrder(standing);
  if (!looks) throw conflict('two_stylist_looks', "Two of a stylist's Looks cannot be merged.");
  const merged = mergedLook(looks, merge);
  requireComplete(act, merged);
  for (const look of looks.slice(1)) {
    for (const type of SYNCED_TYPES) await type.merge?.(act, look, merged);
    await act.db.deleteFrom('looks').where('id', '=', look.id).execute();
    await leaveTombstones(act, 'look', [look.id], { mergedInto: merged.id });
  }
  return recountWears(act, merged);
}
