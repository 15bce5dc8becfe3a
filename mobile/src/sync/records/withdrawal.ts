import * as z from 'zod';
import { type Queued, writeType } from '#/sync/engine/writes';
import { LOOKBOOK } from './lookbook';

const withdrawEditSchema = z.object({
  type: z.literal('withdrawEdit'),
  withdrawnId: z.string(),
  /** What the edit would alter, so that later writes to the same wait for this one. */
  names: z.array(z.string()),
});

type WithdrawEdit = z.infer<typeof withdrawEditSchema>;

export const withdrawEdit = writeType<WithdrawEdit>({
  schema: withdrawEditSchema,
  feed: LOOKBOOK,
  isMinor: true,
  changes: write => write.names,
  apply() {},
  send: ({ withdrawnId, ownerId }, http) =>
    http.delete(`/edits/${withdrawnId}`, { params: { ownerId } }),
  refused: () => [],
  describe: () => ({ title: '' }),
});

/**
 * An earlier attempt at a refused edit may still be on its way, and would undo whatever the user
 * does next. So its id is withdrawn, and what is left of the edit goes on under a new one.
 */
export function withWithdrawal(
  write: Queued & { editId?: string },
  kept: Queued[],
  { newId, names }: { newId: () => string; names: string[] },
): Queued[] {
  const { id, editId, position, ownerId } = write;
  if (!editId) return kept;
  const withdrawal: WithdrawEdit = { type: 'withdrawEdit', withdrawnId: editId, names };
  return [
    ...kept.map(each => (each.id === id ? { ...each, editId: newId() } : each)),
    { ...withdrawal, id: newId(), position, ownerId },
  ];
}
