import { asStorageError } from '#/device/storage/stored-format';
import type { LocalState } from './local-state';
import type { Loss, Records } from './records';
import type { SavedCopy } from './saved-copy';

interface Comparison {
  saved: SavedCopy;
  server: Records;
  deleted: ReadonlySet<string>;
  lostAfter: string | null;
  newId(): string;
}

/**
 * The server has gone back to an older copy. What only this device still has is parked at the head
 * of the queue as the writes that would restore it, for the user to send or discard.
 */
export async function offerWhatWasLost(
  local: LocalState,
  { saved, deleted, ...comparison }: Comparison,
): Promise<void> {
  const { queue, space, photos, user } = local;
  const { ownerId } = saved;
  // If the app was killed after this step, the offers from this very copy are there already.
  const idPrefix = `recovered.${saved.feed.storageKey(ownerId)}.${saved.progress?.cursor}.`;
  if (queue.writes.some(write => write.id.startsWith(idPrefix))) return;

  const waiting = new Map<string, Set<unknown>>();
  const loss: Loss = {
    ...comparison,
    saved,
    ownerId,
    userId: user.id,
    isDeleted: id => deleted.has(id),
    isWaiting(type, field, value) {
      const name = `${type} ${field}`;
      const ofType = () => queue.writes.filter(write => write.type === type);
      const values = waiting.get(name) ?? new Set(ofType().map(write => Reflect.get(write, field)));
      waiting.set(name, values);
      return values.has(value);
    },
  };
  const offers = saved.feed.types.flatMap(type =>
    saved.all(type).flatMap(item => type.recover?.(item, loss) ?? []),
  );

  for (const { write, imageKey } of offers) {
    const uri = imageKey && (await photos.savedUri({ ownerId, imageKey }));
    if (uri && write.photo) {
      await space.photoFolders.outbox.keep(write.photo.file, uri).catch(asStorageError);
    }
  }
  const first = queue.firstPosition - offers.length;
  await queue.put(
    offers.map(({ write, follows }, index) => ({
      ...write,
      ...(!follows && { problem: { kind: 'recovered' } }),
      id: idPrefix + index,
      position: first + index,
      ownerId,
    })),
  );
}
