import { type PieceChanges, pieceChangesSchema } from '@lookbook/core/api/pieces';
import { meantName, nameGiven, plainPiece, withPieceRenamed } from '@lookbook/core/looks/renames';
import { changedPieces, deletedPiece } from '@lookbook/core/pieces/changes';
import { foldName } from '@lookbook/core/text';
import * as z from 'zod';
import type { Records } from '#/sync/engine/records';
import type { Writer } from '#/sync/engine/writer';
import { writeType } from '#/sync/engine/writes';
import { t } from '#/translations';
import { LOOKS, stagedKey } from './look';
import { LOOKBOOK } from './lookbook';
import { pieceNames, stagedPhotoSchema } from './parts';
import { PIECES, piecesIn, renamedAway } from './piece';

const aboutPiece = <Type extends string>(type: Type) =>
  z.object({ type: z.literal(type), name: z.string(), editId: z.string() });

const editPieceSchema = aboutPiece('editPiece').extend({
  changes: pieceChangesSchema,
  photo: stagedPhotoSchema.optional(),
});
const deletePieceSchema = aboutPiece('deletePiece');

export type EditPiece = z.infer<typeof editPieceSchema>;
type DeletePiece = z.infer<typeof deletePieceSchema>;

const withPhoto = (changes: PieceChanges, imageKey?: string): PieceChanges =>
  imageKey ? { ...changes, picture: { ...changes.picture, imageKey } } : changes;

const isInALook = (records: Records, key: string) =>
  records.all(LOOKS).some(look => look.pieces.some(name => foldName(name) === key));

function titleOf({ name, changes, photo }: EditPiece): string {
  if (changes.name) return t('pieces.writes.rename', { name, newName: changes.name });
  if (changes.standalone) return t('pieces.writes.add', { name });
  if (photo || 'picture' in changes) return t('pieces.writes.picture', { name });
  return t('category' in changes ? 'pieces.writes.category' : 'pieces.writes.price', { name });
}

const editPiece = writeType<EditPiece>({
  schema: editPieceSchema,
  feed: LOOKBOOK,
  changes: ({ name, changes }) => pieceNames([name, changes.name ?? name]),
  apply(write, draft) {
    const find = piecesIn(draft);
    const recordOf = (name: string) => find(foldName(name)) ?? plainPiece(name);
    const meant = meantName(write.name, write.changes.newPieces ?? [], find);
    const stored = recordOf(meant);
    const isNew = write.changes.standalone && !stored.standalone;
    const source = isNew ? { ...stored, name: meant } : stored;
    const name = nameGiven(write.changes, find);
    const target = name === undefined ? undefined : recordOf(name);
    let merged = write.changes.merge || target?.standalone ? target : undefined;
    if (name !== undefined) {
      const [from, to] = [foldName(source.name), foldName(name)];
      for (const look of draft.all(LOOKS)) {
        const keys = look.pieces.map(foldName);
        if (keys.includes(to)) merged = target;
        if (!keys.includes(from) && !keys.includes(to)) continue;
        draft.put(LOOKS, { ...look, pieces: withPieceRenamed(look.pieces, source.name, name) });
      }
    }
    const changes = withPhoto({ ...write.changes, name }, write.photo && stagedKey(write.photo));
    const { piece, left } = changedPieces(source, changes, find, merged);
    for (const record of [piece, ...left]) draft.put(PIECES, record);
  },
  send: ({ name, changes, editId, photo }, http) =>
    http.patch('/pieces', { ...withPhoto(changes, photo?.imageKey), editId }, { params: { name } }),
  describe: write => ({ title: titleOf(write) }),
});

const deletePiece = writeType<DeletePiece>({
  schema: deletePieceSchema,
  feed: LOOKBOOK,
  changes: ({ name }) => pieceNames([name]),
  apply({ name }, draft) {
    const key = foldName(name);
    const piece = draft.get(PIECES, key);
    if (piece && !isInALook(draft, key)) draft.put(PIECES, deletedPiece(piece));
  },
  send: ({ name, editId }, http) => http.delete('/pieces', { params: { name, editId } }),
  describe: ({ name }) => ({ title: t('pieces.writes.delete', { name }) }),
});

export const PIECE_WRITES = { editPiece, deletePiece };

export const pieceEdits = (writer: Writer) => ({
  /**
   * A new `name` renames the piece in every Look, or merges it into the piece of that name.
   * `standalone` adds it, and a prepared photo becomes its picture.
   */
  async editPiece(name: string, wanted: PieceChanges, photoUri?: string): Promise<void> {
    const staged = photoUri ? { photo: await writer.stagePhoto(photoUri) } : {};
    await writer.write(writer.userId, () => {
      const records = writer.records(LOOKBOOK, writer.userId);
      const given = wanted.name ?? (wanted.standalone && name);
      const changes = { ...wanted };
      if (given) changes.newPieces = renamedAway([given], records);
      if (wanted.name && isInALook(records, foldName(wanted.name))) changes.merge = true;
      const editId = writer.newId();
      const write: EditPiece = { type: 'editPiece', name, changes, editId, ...staged };
      return { added: [write] };
    });
  },

  /** This and the next are sent on `release`: the server erases a piece's own photo at once. */
  resetPicture: (name: string) =>
    writer.writeUndoably(writer.userId, () => {
      const changes = { picture: null };
      const write: EditPiece = { type: 'editPiece', name, changes, editId: writer.newId() };
      return { added: [write] };
    }),

  /** For a piece that is in no Look. */
  deletePiece: (name: string) =>
    writer.writeUndoably(writer.userId, () => {
      const write: DeletePiece = { type: 'deletePiece', name, editId: writer.newId() };
      return { added: [write] };
    }),
});
