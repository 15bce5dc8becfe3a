import { type PieceChanges, pieceChangesSchema } from '@lookbook/core/api/pieces';
import {
  changedPieces,
  currentName,
  nameGiven,
  plainPiece,
  withPieceRenamed,
} from '@lookbook/core/looks/renames';
import { foldName } from '@lookbook/core/text';
import * as z from 'zod';
import type { Writer } from '#/sync/engine/writer';
import { writeType } from '#/sync/engine/writes';
import { t } from '#/translations';
import { LOOKS } from './look';
import { LOOKBOOK } from './lookbook';
import { pieceNames } from './parts';
import { PIECES, piecesIn, renamedAway } from './piece';

const editPieceSchema = z.object({
  type: z.literal('editPiece'),
  name: z.string(),
  editId: z.string(),
  changes: pieceChangesSchema,
});

export type EditPiece = z.infer<typeof editPieceSchema>;

const editPiece = writeType<EditPiece>({
  schema: editPieceSchema,
  feed: LOOKBOOK,
  changes: ({ name, changes }) => pieceNames([name, changes.name ?? name]),
  apply(write, draft) {
    const find = piecesIn(draft);
    const recordOf = (name: string) => find(foldName(name)) ?? plainPiece(name);
    const source = recordOf(currentName(write.name, find));
    const name = nameGiven(write.changes, find);
    let isMerge = false;
    if (name !== undefined) {
      const [from, to] = [foldName(source.name), foldName(name)];
      for (const look of draft.all(LOOKS)) {
        const keys = look.pieces.map(foldName);
        isMerge ||= keys.includes(to);
        if (!keys.includes(from) && !keys.includes(to)) continue;
        draft.put(LOOKS, { ...look, pieces: withPieceRenamed(look.pieces, source.name, name) });
      }
    }
    const merged = name !== undefined && isMerge ? recordOf(name) : undefined;
    const { piece, left } = changedPieces(source, { ...write.changes, name }, find, merged);
    for (const record of [piece, ...left]) draft.put(PIECES, record);
  },
  send: ({ name, changes, editId }, http) =>
    http.patch('/pieces', { ...changes, editId }, { params: { name } }),
  describe: ({ name, changes: { name: newName } }) => ({
    title: newName
      ? t('sync.writes.renamePiece', { name, newName })
      : t('sync.writes.pricePiece', { name }),
  }),
});

export const PIECE_WRITES = { editPiece };

export const pieceEdits = (writer: Writer) => ({
  /** A new `name` renames the piece in every Look, or merges it into the piece of that name. */
  async editPiece(name: string, wanted: PieceChanges): Promise<void> {
    await writer.write(writer.userId, () => {
      const records = writer.records(LOOKBOOK, writer.userId);
      const changes = wanted.name
        ? { ...wanted, newPieces: renamedAway([wanted.name], records) }
        : wanted;
      const write: EditPiece = { type: 'editPiece', name, changes, editId: writer.newId() };
      return { added: [write] };
    });
  },
});
