import type { CalendarDate } from '@lookbook/core/dates';
import { choicesOf } from '@lookbook/core/looks/facets';
import { compareLooks, mergeInOrder, removeInOrder } from '@lookbook/core/looks/order';
import { asOn } from '@lookbook/core/looks/resting';
import type { Piece } from '@lookbook/core/records/piece';
import type { Plan } from '@lookbook/core/records/plan';
import { foldName } from '@lookbook/core/text';
import { wearHistory, type WornLook } from '@lookbook/core/wears/worn-look';
import { shallow } from 'zustand/shallow';
import type { PhotoRef, StoredPhoto } from './engine/photo-store';
import type { Records, ViewSources } from './engine/records';
import type { Queued } from './engine/writes';
import { LOOKS, photoAt, type SavedLook } from './records/look';
import { photosOf } from './records/photo';
import { PIECES } from './records/piece';
import { PLANS, plansIn } from './records/plan';
import { WEARS, type WearView } from './records/wear';

export type { PhotoRef, StoredPhoto, WearView };

export interface PhotoView {
  id: string;
  imageKey: string;
  photo: PhotoRef;
  takenOn: CalendarDate | null;
  fingerprint: string | null;
}

type SyncState = 'saved' | 'pending' | 'parked';

export interface LookView extends WornLook<WearView> {
  /** The cover. */
  photo: PhotoRef;
  /** The cover, and then the others, the latest first. */
  photos: readonly PhotoView[];
  syncState: SyncState;
}

/** What screens show: the saved copy with the waiting writes applied on top. */
export interface LookbookView {
  ownerId: string;
  /** `loading` until the first sync is whole; `ended` once a stylist's access is gone. */
  status: 'loading' | 'ready' | 'ended';
  /** Part of a sync is still to come, such as the photos that tell where a merged Look went. */
  isPartial?: boolean;
  /** Archived ones too, least recently worn first. An unchanged Look keeps its identity. */
  looks: readonly LookView[];
  /** Changed in place, as a copy for each wear would be felt. Watch `looks` to learn of a change. */
  lookById: ReadonlyMap<string, LookView>;
  /** By folded name. */
  prices: ReadonlyMap<string, Piece>;
  /** What has been said about pieces, by folded name. `wardrobeOf` gives the pieces themselves. */
  pieces: ReadonlyMap<string, Piece>;
  /** Earliest day first, and only in the user's own lookbook. */
  plans: readonly Plan[];
  /** The latest view, with the Looks whose rest is over on that day no longer archived. */
  on?(day: CalendarDate): LookbookView;
}

export const emptyView = (ownerId: string, status: LookbookView['status']): LookbookView => ({
  ownerId,
  status,
  looks: [],
  lookById: new Map(),
  prices: new Map(),
  pieces: new Map(),
  plans: [],
});

export const storedPhotosOf = (shown: readonly { photo: PhotoRef }[]): StoredPhoto[] =>
  shown.map(each => each.photo).filter(photo => 'imageKey' in photo);

/** The Look's photo of that day, or else its cover. */
export const photoOn = (look: LookView, day: CalendarDate): PhotoRef =>
  look.photos.find(({ takenOn }) => takenOn === day)?.photo ?? look.photo;

/** The records of its photos have not all arrived, so it may have others, and dates, unseen. */
export const awaitsPhotos = ({ photos }: LookView): boolean =>
  photos.some(({ id, imageKey }) => id === imageKey);

function viewOf(look: SavedLook, records: Records, syncState: SyncState = 'saved'): LookView {
  const { ownerId } = look;
  const history = wearHistory(records.childrenOf(WEARS, look.id));
  const cover = photoAt(ownerId, look.imageKey);
  const photos = photosOf(look, records).map(({ id, imageKey, takenOn, fingerprint }, index) => ({
    id,
    imageKey,
    photo: index === 0 ? cover : photoAt(ownerId, imageKey),
    takenOn,
    fingerprint,
  }));
  // Spelt out because a spread is several times slower, and this runs for every Look at start-up.
  return {
    id: look.id,
    ownerId,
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
    restsUntil: look.restsUntil,
    createdAt: look.createdAt,
    updatedAt: look.updatedAt,
    wears: history.wears,
    wornDays: history.wornDays,
    wearCount: history.wearCount,
    lastWornAt: history.lastWornAt,
    choices: choicesOf(look),
    photo: cover,
    photos,
    syncState,
  };
}

/** The Look that a write is about, if it is about one. */
export const lookIdOf = (write: Queued): string | undefined =>
  'lookId' in write ? String(write.lookId) : undefined;

function syncStatesIn(writes: readonly Queued[]): Map<string, SyncState> {
  const states = new Map<string, SyncState>();
  for (const write of writes) {
    const id = lookIdOf(write);
    if (!id || write.problem?.kind === 'recovered' || states.get(id) === 'parked') continue;
    states.set(id, write.problem ? 'parked' : 'pending');
  }
  return states;
}

function piecesIn(records: Records): Pick<LookbookView, 'pieces' | 'prices'> {
  const pieces = new Map(records.all(PIECES).map(piece => [foldName(piece.name), piece]));
  const prices = new Map<string, Piece>();
  for (const [key, { name, priceCents, currency }] of pieces) {
    if (priceCents !== null) prices.set(key, { name, priceCents, currency });
  }
  return { pieces, prices };
}

/** Keeps one lookbook's view current, and works out again only the Looks that changed. */
export function watchLookbook(ownerId: string): (sources: ViewSources) => LookbookView {
  const lookById = new Map<string, LookView>();
  let view: LookbookView = { ...emptyView(ownerId, 'loading'), lookById, on };
  let states = new Map<string, SyncState>();
  let latest: Records;
  let today: CalendarDate = '';

  function looksWith(current: readonly SavedLook[], staleIds: readonly string[]) {
    const outdated = staleIds.flatMap(id => lookById.get(id) ?? []);
    if (outdated.length + current.length === 0) return view.looks;
    const changed = current.map(look => viewOf(asOn(look, today), latest, states.get(look.id)));
    for (const { id } of outdated) lookById.delete(id);
    for (const look of changed) lookById.set(look.id, look);
    const order = compareLooks.leastRecentlyWorn;
    return mergeInOrder(removeInOrder(view.looks, outdated, order), changed, order);
  }

  function show(parts: Partial<LookbookView>): LookbookView {
    const next = { ...view, ...parts };
    if (!shallow(view, next)) view = next;
    return view;
  }

  function on(day: CalendarDate): LookbookView {
    if (day === today) return view;
    today = day;
    const rested = latest.all(LOOKS).filter(look => look.restsUntil);
    return show({
      looks: looksWith(
        rested,
        rested.map(look => look.id),
      ),
    });
  }

  return ({ records, touched, writes, isWhole, isPartial }) => {
    const before = states;
    states = syncStatesIn(writes);
    latest = records;
    const restated = [...before.keys(), ...states.keys()].filter(
      id => before.get(id) !== states.get(id),
    );
    const staleIds = touched ? [...new Set([...touched.of(LOOKS.record), ...restated])] : [];
    const current = touched
      ? staleIds.flatMap(id => records.get(LOOKS, id) ?? [])
      : records.all(LOOKS);
    return show({
      looks: looksWith(current, staleIds),
      ...(touched?.of(PIECES.record).size !== 0 && piecesIn(records)),
      plans: touched?.of(PLANS.record).size === 0 ? view.plans : plansIn(records),
      status: isWhole ? 'ready' : 'loading',
      isPartial,
    });
  };
}
