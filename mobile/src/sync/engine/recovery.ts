import { asStorageError } from '#/device/storage/stored-format';
import type { LocalState } from './local-state';
import type { Loss, Records } from './records';
import type { SavedCopy } from './saved-copy';
import type { Queued, Write } from './writes';

interface Comparison {
  saved: SavedCopy;
  server: Records;
  deleted: ReadonlySet<string>;
  lostAfter: string;
  newId(): string;
}

/**
 * What only `source` still has is parked at the head of the queue as the writes that would restore
 * it, for the user to send or discard. The source is this account, or one that the server has lost.
 */
export async function offerWhatWasLost(
  local: LocalState,
  source: Pick<LocalState, 'user' | 'queue' | 'photos'>,
  { saved, deleted, ...comparison }: Comparison,
): Promise<void> {
  const { queue, space } = local;
  // If the app was killed after this step, the offers from this very copy are there already.
  const idPrefix = `recovered.${saved.feed.storageKey(saved.ownerId)}.${saved.progress?.cursor}.`;
  if (queue.writes.some(write => write.id.startsWith(idPrefix))) return;

  const { writes } = source.queue;
  const byType = new Map<string, Queued[]>();
  const loss: Loss = {
    ...comparison,
    saved,
    ownerId: saved.ownerId,
    userId: source.user.id,
    isDeleted: id => deleted.has(id),
    waiting<W extends Write>(type: string) {
      if (!byType.has(type))
        byType.set(
          type,
          writes.filter(write => write.type === type),
        );
      return byType.get(type) as Queued<W>[];
    },
  };
  const offers = saved.feed.types.flatMap(type =>
    saved.all(type).flatMap(item => type.recover?.(item, loss) ?? []),
  );

  for (const { write, imageKey } of offers) {
    const uri = imageKey && (await source.photos.savedUri({ ownerId: saved.ownerId, imageKey }));
    if (uri && write.photo) {
      await space.photoFolders.outbox.keep(write.photo.file, uri).catch(asStorageError);
    }
  }
  const ownerId = saved.ownerId === source.user.id ? local.user.id : saved.ownerId;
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
