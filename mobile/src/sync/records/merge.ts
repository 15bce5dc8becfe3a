import { type Merge, mergeSchema } from '@lookbook/core/api/looks';
import { LIMITS } from '@lookbook/core/limits';
import { inMergeOrder, mergedLook } from '@lookbook/core/looks/merge';
import * as z from 'zod';
import { isChildOf } from '#/sync/engine/records';
import type { Undoable, Writer } from '#/sync/engine/writer';
import { type Write, writeType } from '#/sync/engine/writes';
import { t } from '#/translations';
import { LOOKS, subjectOf } from './look';
import { LOOKBOOK } from './lookbook';
import { lookName } from './parts';

const mergeLooksSchema = z.object({
  type: z.literal('mergeLooks'),
  /** The first survives, unless a stylist's Look is among them. */
  lookIds: z.array(z.string()).min(2),
  editId: z.string(),
  choices: mergeSchema.pick({ remove: true, notes: true, baseNotes: true }),
});

type MergeLooks = z.infer<typeof mergeLooksSchema>;

/** Looks to become one, and what stays if together they are past a limit: see `mergedLook`. */
export type WantedMerge = Pick<Merge, 'lookIds' | 'remove' | 'notes' | 'baseNotes'>;

const bodyOf = ({ lookIds: [id, ...lookIds], editId, choices }: MergeLooks) => ({
  ...choices,
  ...{ id, lookIds, editId },
});

const mergeLooks = writeType<MergeLooks>({
  schema: mergeLooksSchema,
  feed: LOOKBOOK,
  changes: write => write.lookIds.map(id => lookName(id)),
  apply(write, draft) {
    const looks = inMergeOrder(write.lookIds.flatMap(id => draft.get(LOOKS, id) ?? []));
    if (!looks || looks.length < 2) return;
    const merged = mergedLook(looks, write.choices);
    draft.put(LOOKS, merged);
    for (const { id } of looks.slice(1)) {
      for (const type of draft.types.filter(each => isChildOf(each, LOOKS))) {
        for (const child of draft.childrenOf(type, id)) {
          draft.put(type, { ...(child as object), lookId: merged.id });
        }
      }
      draft.remove(LOOKS, id);
    }
  },
  send: (write, http) => http.post(`/looks/${write.lookIds[0]}/merge`, bodyOf(write)),
  sendMany: (writes, http) => http.post('/looks/batch', { merges: writes.map(bodyOf) }),
  doneOn: ['look_deleted'],
  describe: write => ({ title: t('sync.writes.mergeLooks', { count: write.lookIds.length }) }),
});

export const MERGE_WRITES = { mergeLooks };

export const mergeEdits = (writer: Writer) => ({
  /** It shows at once, and is sent on `release`: the server cannot take a merge back. */
  mergeLooks: (merges: readonly WantedMerge[]): Promise<Undoable> =>
    writer.writeUndoably(writer.userId, () => {
      const records = writer.records(LOOKBOOK, writer.userId);
      const added = merges.flatMap(({ lookIds, ...choices }) => {
        const looks = inMergeOrder(lookIds.flatMap(id => records.get(LOOKS, id) ?? []));
        const [survivor, ...others] = looks ?? [];
        const writes: (MergeLooks & Write)[] = [];
        while (survivor && others.length > 0) {
          const ids = [survivor, ...others.splice(0, LIMITS.looksMerged)].map(look => look.id);
          const subject = subjectOf(survivor);
          writes.push({
            type: 'mergeLooks',
            lookIds: ids,
            editId: writer.newId(),
            choices,
            subject,
          });
        }
        return writes;
      });
      return { added };
    }),
});
