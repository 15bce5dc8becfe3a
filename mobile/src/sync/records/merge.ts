import { type Merge, mergeSchema } from '@lookbook/core/api/looks';
import { LIMITS, RECOGNITION_LIMITS } from '@lookbook/core/limits';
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

const keepApartSchema = z.object({
  type: z.literal('keepApart'),
  pairs: z.array(z.tuple([z.string(), z.string()])),
});

type KeepApart = z.infer<typeof keepApartSchema>;

/** The images of two Looks that the user has called different outfits. */
export type PhotoPair = KeepApart['pairs'][number];

const keepApart = writeType<KeepApart>({
  schema: keepApartSchema,
  feed: LOOKBOOK,
  changes: () => [],
  apply() {},
  send: ({ pairs }, http) => http.post('/duplicates/not-the-same', { pairs }),
  describe: () => ({ title: t('merging.keepApart') }),
});

function keepApartWrites(pairs: readonly PhotoPair[]): KeepApart[] {
  const most = RECOGNITION_LIMITS.pairs;
  return Array.from({ length: Math.ceil(pairs.length / most) }, (_, part) => ({
    type: 'keepApart',
    pairs: pairs.slice(part * most, (part + 1) * most),
  }));
}

export const MERGE_WRITES = { mergeLooks, keepApart };

export const mergeEdits = (writer: Writer) => ({
  /** It shows at once, and is sent on `release`: the server cannot take a merge back. */
  mergeLooks: (
    merges: readonly WantedMerge[],
    different: readonly PhotoPair[] = [],
  ): Promise<Undoable> =>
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
      return { added: [...added, ...keepApartWrites(different)] };
    }),
});
