import type { Regions } from '@lookbook/core/api/recognition';
import { RECOGNITION_LIMITS } from '@lookbook/core/limits';
import { useEffect } from 'react';
import { backoffDelay, pause } from '#/api/backoff';
import { ApiError } from '#/api/errors';
import { fetchRegions } from '#/api/recognition';
import { logError } from '#/device/system/log';
import { imageKeysOf } from '#/state/lookbook/photos';
import { lookbookNow } from '#/state/lookbook/replica-state';
import { useIsOffline } from '#/state/lookbook/sync-status';
import { createForSignIn, perSignIn, signInSignal } from '#/state/session/lifetime';
import { readNote, writeNote } from '#/state/styling/client-notes';

/** Where the parts of the body are in a lookbook's photos, by image key. */
export type KnownRegions = Readonly<Record<string, Regions>>;

const NONE: KnownRegions = {};
/** Enough for every piece of a large wardrobe, and small enough to store as one value. */
const REMEMBERED = 1500;
const TRIES = 8;

const useStore = createForSignIn<Record<string, KnownRegions | undefined>>(() => ({}));

interface Asker {
  /** Each photo is asked about once, unless the call fails. */
  asked: Set<string>;
  next: string[];
  recalled: Promise<void>;
}

const askers = perSignIn(() => new Map<string, Asker>());

function learn(ownerId: string, found: KnownRegions): KnownRegions {
  const all = Object.entries({ ...useStore.getState()[ownerId], ...found });
  const known = Object.fromEntries(all.slice(-REMEMBERED));
  useStore.setState({ [ownerId]: known });
  return known;
}

function askerFor(ownerId: string): Asker {
  const signal = signInSignal();
  const recall = async () => {
    const saved = await readNote(ownerId, 'regions');
    if (saved && !signal.aborted) remember(ownerId, learn(ownerId, saved));
  };
  const asker = askers().get(ownerId) ?? { asked: new Set(), next: [], recalled: recall() };
  askers().set(ownerId, asker);
  return asker;
}

/** Leaves out the photos that have gone since. */
function remember(ownerId: string, known: KnownRegions): void {
  const looks = lookbookNow(ownerId)?.looks ?? [];
  const covers = new Set(imageKeysOf(looks));
  const kept = Object.entries(known).filter(([imageKey]) => covers.has(imageKey));
  writeNote(ownerId, 'regions', Object.fromEntries(kept));
}

async function ask(ownerId: string, wanted: string[], signal: AbortSignal): Promise<void> {
  let imageKeys = wanted;
  for (let tries = 1; !signal.aborted; tries++) {
    const { photos, waiting } = await fetchRegions({ ownerId, imageKeys });
    if (signal.aborted) return;
    const found = Object.fromEntries(photos.map(photo => [photo.imageKey, photo.regions]));
    if (photos.length > 0) remember(ownerId, learn(ownerId, found));
    imageKeys = imageKeys.filter(imageKey => !found[imageKey]);
    if (!waiting || !imageKeys.length) return;
    if (tries === TRIES) return imageKeys.forEach(key => askerFor(ownerId).asked.delete(key));
    await pause(backoffDelay(tries), signal);
  }
}

/** The pictures that appear together are asked about in one call. */
async function wantRegions(ownerId: string, imageKeys: readonly string[]): Promise<void> {
  const [asker, signal] = [askerFor(ownerId), signInSignal()];
  const fresh = imageKeys.filter(key => !asker.asked.has(key) && asker.asked.add(key));
  asker.next.push(...fresh);
  await asker.recalled;
  const known = useStore.getState()[ownerId] ?? NONE;
  const unknown = asker.next.splice(0).filter(key => !known[key]);
  for (let at = 0; at < unknown.length; at += RECOGNITION_LIMITS.photos) {
    const batch = unknown.slice(at, at + RECOGNITION_LIMITS.photos);
    ask(ownerId, batch, signal).catch((error: unknown) => {
      logError(error, 'pieces.regions');
      if (!(error instanceof ApiError && error.isFinal))
        batch.forEach(key => asker.asked.delete(key));
    });
  }
}

/** What is known of this lookbook's photos. These are looked up if they are not among them. */
export function useRegions(ownerId: string, imageKeys: readonly string[]): KnownRegions {
  const offline = useIsOffline();
  const wanted = imageKeys.join();
  useEffect(() => {
    if (wanted) void wantRegions(ownerId, wanted.split(','));
  }, [ownerId, wanted, offline]);
  return useStore(state => state[ownerId] ?? NONE);
}
