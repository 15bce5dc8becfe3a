import type { CalendarDate } from '@lookbook/core/dates';
import { arrangeLooks } from '@lookbook/core/looks/arrange';
import type { Facet } from '@lookbook/core/looks/facets';
import { activeParts, filterLooks, type LookFilter, NO_FILTER } from '@lookbook/core/looks/filter';
import { countChoices, type FilterCounts } from '@lookbook/core/looks/filter-counts';
import type { LookOrder } from '@lookbook/core/looks/order';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { keepForReload, takeKept } from '#/device/system/reload';
import { onSignInEnd } from '#/state/session/lifetime';
import { today, useToday } from '#/state/session/today';
import { type LookbookView, type LookView, useLookbookAfterPaint } from './lookbook';
import { useIsArriving } from './sync-status';

interface Browsing {
  filter: LookFilter;
  order: LookOrder;
  /** The day whose forecast chose the weather tags, unless the user has changed them since. */
  weatherOf?: CalendarDate;
  /** Counts the times that held Looks were let go. */
  releases: number;
}

const UNTOUCHED: Browsing = { filter: NO_FILTER, order: 'leastRecentlyWorn', releases: 0 };
// A reload may bring a release whose filter has other parts.
const KEPT_AS = `browsing.${Object.keys(NO_FILTER).join()}`;
const useBrowsing = create<Record<string, Browsing>>(() => takeKept(KEPT_AS) ?? {});
keepForReload(KEPT_AS, useBrowsing.getState);
const browsingOf = (ownerId: string, state = useBrowsing.getState()) => state[ownerId] ?? UNTOUCHED;

/** Looks as they were before a wear from their tile. Holding moves nothing, so it renders nothing. */
const held = new Map<string, LookView>();

export function holdInPlace(look: LookView) {
  if (!held.has(look.id)) held.set(look.id, look);
}

/** Every change also lets held Looks move to their true places. */
function update(ownerId: string, changes: Partial<Browsing>) {
  const before = browsingOf(ownerId);
  const releases = before.releases + (held.size > 0 ? 1 : 0);
  held.clear();
  const keepsWeather = (changes.filter ?? before.filter).weather === before.filter.weather;
  const weatherOf = keepsWeather ? before.weatherOf : undefined;
  useBrowsing.setState({ [ownerId]: { ...before, weatherOf, ...changes, releases } });
}

export function releaseHeld(ownerId: string) {
  if (held.size > 0) update(ownerId, {});
}

export const changeFilter = (ownerId: string, change: (filter: LookFilter) => LookFilter) =>
  update(ownerId, { filter: change(browsingOf(ownerId).filter) });

/** These tags last until midnight. */
export const chooseTodaysWeather = (ownerId: string, weather: readonly string[]) =>
  update(ownerId, { filter: { ...browsingOf(ownerId).filter, weather }, weatherOf: today() });

export const clearFilter = (ownerId: string) => update(ownerId, { filter: NO_FILTER });

export const changeOrder = (ownerId: string, order: LookOrder) => update(ownerId, { order });

/** Null while it is not needed, so that a tap on a chip does not render the caller. */
export const useFilter = (ownerId: string, needed: boolean) =>
  useBrowsing(state => (needed ? browsingOf(ownerId, state).filter : null));

export const useIsChosen = (ownerId: string, facet: Facet, choice: string): boolean =>
  useBrowsing(state => browsingOf(ownerId, state).filter[facet].includes(choice));

export const useSearchText = (ownerId: string): string =>
  useBrowsing(state => browsingOf(ownerId, state).filter.search);

export interface FilteredLooks {
  ownerId: string;
  looks: readonly LookView[];
  /** Whatever the filter. */
  all: readonly LookView[];
  status: LookbookView['status'];
  filter: LookFilter;
  order: LookOrder;
  hasLooks: boolean;
  /** Worked out at the first call, which the tiles do not wait for. */
  counts: () => FilterCounts;
}

const NONE: readonly LookView[] = [];

function fromLookbook(all: readonly LookView[], filter: LookFilter) {
  const looks = filterLooks(all, filter);
  let known: FilterCounts | undefined;
  const counts = () => (known ??= countChoices(all, filter));
  return { looks, hasLooks: all.length > 0, counts };
}

/** A lookbook as its grid shows it, with the counts for the chips. */
export function useFilteredLooks(ownerId: string): FilteredLooks {
  const { looks, status } = useLookbookAfterPaint(ownerId);
  const { filter, order, releases, weatherOf } = useBrowsing(state => browsingOf(ownerId, state));
  const isWeatherOld = useToday() !== weatherOf && weatherOf !== undefined;
  useEffect(() => {
    if (isWeatherOld) changeFilter(ownerId, now => ({ ...now, weather: [] }));
  }, [ownerId, isWeatherOld]);
  // The order is wrong until every wear is here.
  const all = useIsArriving(status) ? NONE : looks;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `releases` stands for `held`
  const arranged = useMemo(() => arrangeLooks(all, order, held), [all, order, releases]);
  return useMemo(
    () => ({ ownerId, status, filter, order, all, ...fromLookbook(arranged, filter) }),
    [ownerId, status, all, arranged, filter, order],
  );
}

/** How many Looks that are new since `before` the filter keeps out of the grid. */
export function hiddenArrivals(before: LookbookView, { ownerId, looks }: LookbookView): number {
  const { filter } = browsingOf(ownerId);
  if (activeParts(filter).length === 0) return 0;
  const known = new Set(before.looks.map(look => look.id));
  const added = looks.filter(look => !look.archived && !known.has(look.id));
  return added.length - filterLooks(added, filter).length;
}

/** The grid's Looks at this moment. */
export function shownLooks({ ownerId, looks }: LookbookView): LookView[] {
  const { filter, order } = browsingOf(ownerId);
  return filterLooks(arrangeLooks(looks, order, held), filter);
}

onSignInEnd(() => {
  held.clear();
  useBrowsing.setState({}, true);
});
