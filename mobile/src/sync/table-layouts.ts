import type { Look } from '@lookbook/core/records/look';
import type { Piece } from '@lookbook/core/records/piece';
import type { WearEntry } from '@lookbook/core/records/wear';
import { foldName } from '@lookbook/core/text';
import type { TableLayout } from './sharded-table';

// Rows are arrays, which halves what is parsed at every start. Their order is the stored format:
// a change needs a new format version and a migration.

/** The device counts wears itself, so it does not keep the server's tally. */
export type SavedLook = Omit<Look, 'wearCount' | 'lastWornAt'>;

const lookRow = (look: SavedLook) =>
  [
    look.id,
    look.imageKey,
    look.kind,
    look.occasionTags,
    look.weatherTags,
    look.moodTags,
    look.customTags,
    look.pieces,
    look.notes,
    look.favourite,
    look.archived,
    look.createdAt,
    look.updatedAt,
    look.authorId === look.ownerId ? null : look.authorId,
    look.authorName,
    look.serviceId,
  ] as const;

export const LOOKS: TableLayout<SavedLook, ReturnType<typeof lookRow>> = {
  name: 'looks',
  recordsPerShard: 28,
  keyOf: look => look.id,
  toRow: lookRow,
  fromRow: (row, ownerId) => ({
    id: row[0],
    ownerId,
    imageKey: row[1],
    kind: row[2],
    occasionTags: row[3],
    weatherTags: row[4],
    moodTags: row[5],
    customTags: row[6],
    pieces: row[7],
    notes: row[8],
    favourite: row[9],
    archived: row[10],
    createdAt: row[11],
    updatedAt: row[12],
    authorId: row[13] ?? ownerId,
    authorName: row[14],
    serviceId: row[15],
  }),
};

export const WEARS: TableLayout<WearEntry, readonly [string, string, string, string]> = {
  name: 'wears',
  recordsPerShard: 1000,
  keyOf: wear => wear.id,
  toRow: wear => [wear.id, wear.lookId, wear.wornOn, wear.createdAt],
  fromRow: (row, ownerId) => ({
    id: row[0],
    ownerId,
    lookId: row[1],
    wornOn: row[2],
    createdAt: row[3],
  }),
};

export const PRICES: TableLayout<Piece, Piece> = {
  name: 'prices',
  recordsPerShard: 1000,
  keyOf: piece => foldName(piece.name),
  toRow: piece => piece,
  fromRow: piece => piece,
};
