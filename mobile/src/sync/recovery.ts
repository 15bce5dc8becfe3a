import { changedFields, contentOf } from '@lookbook/core/looks/changes';
import type { Look } from '@lookbook/core/records/look';
import type { WearEntry } from '@lookbook/core/records/wear';
import { foldName } from '@lookbook/core/text';
import { asStorageError } from '#/device/storage/stored-format';
import type { LocalState } from './local-state';
import type { RecordChanges, SavedCopy } from './saved-copy';
import type { SavedLook } from './table-layouts';
import { editWrites, lookIdOf, photoOf, type Problem, type Write } from './writes';

export type FullCopy = Required<RecordChanges>;
type Offer = Write & { problem?: Problem };

const problem: Problem = { kind: 'recovered' };
const dayOf = (wear: WearEntry) => `${wear.lookId} ${wear.wornOn}`;

/**
 * The server has gone back to an older copy. What only this device still has is parked at the head
 * of the queue as the writes that would restore it, for the user to send or discard.
 */
export async function offerWhatTheServerLost(
  local: LocalState,
  copy: SavedCopy,
  server: FullCopy,
  newId: () => string,
): Promise<void> {
  const { queue, photos, space, user } = local;
  const isOwner = copy.ownerId === user.id;
  // If the app was killed after this step, the offers from this very copy are there already.
  const idPrefix = `recovered.${copy.progress?.cursor}.`;
  if (queue.writes.some(write => write.id.startsWith(idPrefix))) return;

  const serverLooks = new Map(server.looks.map(look => [look.id, look]));
  const serverDays = new Set(server.wears.map(dayOf));
  const removedWears = new Set(server.deletedWearIds);
  const settledLooks = new Set<string | undefined>(server.deletedLookIds);
  for (const write of queue.writes) {
    if (write.type === 'removeWear') removedWears.add(write.wearId);
    if (write.type === 'deleteLook' || write.type === 'addLook') settledLooks.add(write.lookId);
  }

  const offers = copy.looks
    .filter(look => !settledLooks.has(look.id) && (isOwner || look.authorId === user.id))
    .flatMap((look): Offer[] => {
      const serverLook = serverLooks.get(look.id);
      const wears = (isOwner ? (copy.wearsByLook.get(look.id) ?? []) : [])
        .filter(wear => !serverDays.has(dayOf(wear)) && !removedWears.has(wear.id))
        // The wears of a lost Look wait behind it, and follow when it is restored.
        .map(wear => ({ ...restoreWear(wear), problem: serverLook && problem }));
      const writes = serverLook
        ? restoreEdits(look, serverLook, newId)
        : [restoreLook(look, newId)];
      return [...writes.map(write => ({ ...write, problem })), ...wears];
    });

  const serverPrices = new Map(server.pieces.map(piece => [foldName(piece.name), piece]));
  for (const { name, priceCents, currency } of copy.prices) {
    if (serverPrices.get(foldName(name))?.priceCents === priceCents) continue;
    offers.push({
      type: 'editPiece',
      name,
      editId: newId(),
      changes: { priceCents, currency },
      problem,
    });
  }

  for (const offer of offers) {
    const [photo, look] = [photoOf(offer), copy.look(lookIdOf(offer) ?? '')];
    const uri = photo && look && (await photos.savedUri(look));
    if (uri) await space.photoFolders.outbox.keep(photo.file, uri).catch(asStorageError);
  }
  const first = queue.firstPosition - offers.length;
  await queue.put(
    offers.map((offer, index) => ({
      ...offer,
      id: idPrefix + index,
      position: first + index,
      ownerId: copy.ownerId,
    })),
  );
}

const restoreLook = (look: SavedLook, newId: () => string): Write => ({
  type: 'addLook',
  lookId: look.id,
  content: contentOf(look),
  createdAt: look.createdAt,
  photo: { file: `${newId()}.jpg` },
});

const restoreWear = ({ id, lookId, wornOn, createdAt }: WearEntry): Write => ({
  type: 'addWear',
  wearId: id,
  lookId,
  wornOn,
  createdAt,
});

function restoreEdits(look: SavedLook, serverLook: Look, newId: () => string): Write[] {
  // Both times are the server's own. They only choose what to offer, and the user decides.
  if (look.updatedAt <= serverLook.updatedAt) return [];
  const photo = look.imageKey === serverLook.imageKey ? undefined : { file: `${newId()}.jpg` };
  const changes = changedFields(serverLook, look);
  return editWrites({ lookId: look.id, changes, baseNotes: serverLook.notes, photo }, newId);
}
