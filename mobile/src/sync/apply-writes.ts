import type { User } from '@lookbook/core/api/accounts';
import { withChanges, withPieceRenamed } from '@lookbook/core/looks/changes';
import { renamedPiece } from '@lookbook/core/looks/prices';
import type { Piece } from '@lookbook/core/records/piece';
import { foldName } from '@lookbook/core/text';
import { wearHistory } from '@lookbook/core/wears/worn-look';
import type { LookView, PhotoRef, WearView } from './lookbook-view';
import type { SavedLook } from './table-layouts';
import { lookIdOf, type QueuedWrite } from './writes';

export type Author = Pick<User, 'id' | 'displayName'>;

export interface LookSources {
  saved: SavedLook | undefined;
  wears: readonly WearView[];
  writes: readonly QueuedWrite[];
}

/** A parked write has no effect, except that a refused new Look stays in view as a draft. */
const takesEffect = ({ type, problem }: QueuedWrite) =>
  !problem || (type === 'addLook' && problem.kind !== 'recovered');

const unsentLook = (write: QueuedWrite<'addLook'>, author: Author): SavedLook => ({
  ...write.content,
  id: write.lookId,
  ownerId: write.ownerId,
  authorId: author.id,
  authorName: author.id === write.ownerId ? null : author.displayName,
  serviceId: null,
  imageKey: '',
  createdAt: write.createdAt,
  updatedAt: write.createdAt,
});

/** A Look's wears once its waiting writes are done. Two entries may still share a day. */
export function wearsAfter(saved: readonly WearView[], writes: readonly QueuedWrite[]) {
  let wears = saved;
  for (const write of writes.filter(takesEffect)) {
    if (write.type === 'removeWear') wears = wears.filter(wear => wear.id !== write.wearId);
    if (write.type === 'addWear') {
      const { wearId: id, lookId, ownerId, wornOn, createdAt } = write;
      wears = [...wears, { id, lookId, ownerId, wornOn, createdAt, pending: true }];
    }
  }
  return wears;
}

/** One Look as it will be once its waiting writes are done, or null if it will not exist. */
export function lookAfter({ saved, wears, writes }: LookSources, author: Author): LookView | null {
  let look = saved;
  let photo: PhotoRef | undefined;
  let syncState: LookView['syncState'] = 'saved';
  for (const write of writes) {
    if (lookIdOf(write) && syncState !== 'parked' && write.problem?.kind !== 'recovered') {
      syncState = write.problem ? 'parked' : 'pending';
    }
    if (!takesEffect(write)) continue;
    if (write.type === 'deleteLook') return null;
    if (write.type === 'addLook' && !look) {
      look = unsentLook(write, author);
      photo = { file: write.photo.file };
    } else if (write.type === 'editLook' && look) {
      look = withChanges(look, write.changes);
      if (write.photo) photo = { file: write.photo.file };
    } else if (write.type === 'editPiece' && look && write.changes.name) {
      look = { ...look, pieces: withPieceRenamed(look.pieces, write.name, write.changes.name) };
    }
  }
  if (!look) return null;

  const history = wearHistory(writes.length ? wearsAfter(wears, writes) : wears);
  // Spelt out because a spread is several times slower, and this runs for every Look at start-up.
  return {
    id: look.id,
    ownerId: look.ownerId,
    authorId: look.authorId,
    authorName: look.authorName,
    serviceId: look.serviceId,
    kind: look.kind,
    occasionTags: look.occasionTags,
    weatherTags: look.weatherTags,
    moodTags: look.moodTags,
    customTags: look.customTags,
    pieces: look.pieces,
    notes: look.notes,
    favourite: look.favourite,
    archived: look.archived,
    createdAt: look.createdAt,
    updatedAt: look.updatedAt,
    wears: history.wears,
    wearCount: history.wearCount,
    lastWornAt: history.lastWornAt,
    photo: photo ?? { ownerId: look.ownerId, imageKey: look.imageKey },
    syncState,
  };
}

export function pricesAfter(saved: readonly Piece[], writes: readonly QueuedWrite<'editPiece'>[]) {
  const prices = new Map(saved.map(piece => [foldName(piece.name), piece]));
  for (const { name, changes } of writes.filter(takesEffect)) {
    const newName = changes.name ?? name;
    const [from, to] = [foldName(name), foldName(newName)];
    const piece = { ...renamedPiece(newName, prices.get(from), prices.get(to)), ...changes };
    prices.delete(from);
    prices.delete(to);
    if (piece.priceCents !== null) prices.set(to, piece);
  }
  return prices;
}
