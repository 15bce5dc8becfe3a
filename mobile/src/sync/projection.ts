import { compareLooks, mergeInOrder, removeInOrder } from '@lookbook/core/looks/order';
import { type Author, lookAfter, pricesAfter } from './apply-writes';
import { emptyView, type LookbookView, type LookView } from './lookbook-view';
import type { SavedCopy } from './saved-copy';
import type { SavedLook } from './table-layouts';
import type { QueuedWrite } from './writes';

const NONE: readonly never[] = [];

const sameItems = <Item>(a: readonly Item[], b: readonly Item[]) =>
  a === b || (a.length === b.length && a.every((item, index) => item === b[index]));

/** Keeps one lookbook's view current, and works out again only the Looks that changed. */
export class Projection {
  view: LookbookView;
  /** The writes that the view includes. */
  private applied?: { writesByLook: Map<string, QueuedWrite[]>; renames: QueuedWrite[] };
  private readonly lookById = new Map<string, LookView>();
  private priceSources: readonly unknown[] = NONE;

  constructor(
    readonly copy: SavedCopy,
    private readonly author: Author,
  ) {
    this.view = emptyView(copy.ownerId, 'loading');
  }

  update(queue: readonly QueuedWrite[]): LookbookView {
    const { copy, view: previous } = this;
    const pieceEdits: QueuedWrite<'editPiece'>[] = [];
    const writesByLook = new Map<string, QueuedWrite[]>();
    for (const write of queue) {
      if (write.ownerId !== copy.ownerId) continue;
      if (write.type === 'editPiece') pieceEdits.push(write);
      else writesByLook.set(write.lookId, [...(writesByLook.get(write.lookId) ?? NONE), write]);
    }

    const looks = this.updateLooks(
      writesByLook,
      pieceEdits.filter(edit => edit.changes.name),
    );
    const priceSources = [...copy.prices, ...pieceEdits];
    const prices = sameItems(priceSources, this.priceSources)
      ? previous.prices
      : pricesAfter(copy.prices, pieceEdits);
    this.priceSources = priceSources;
    const status = copy.progress?.complete ? 'ready' : 'loading';

    if (looks || prices !== previous.prices || status !== previous.status) {
      this.view = { ...previous, ...looks, prices, status };
    }
    return this.view;
  }

  /** Null when no Look changed. */
  private updateLooks(writesByLook: Map<string, QueuedWrite[]>, renames: QueuedWrite[]) {
    const { copy, applied, view, lookById } = this;
    const stale = copy.takeTouchedLookIds();
    const everyLook = !applied || !sameItems(applied.renames, renames);
    for (const id of [...writesByLook.keys(), ...(applied?.writesByLook.keys() ?? NONE)]) {
      const [before = NONE, now = NONE] = [applied?.writesByLook.get(id), writesByLook.get(id)];
      if (everyLook || !sameItems(before, now)) stale.add(id);
    }
    this.applied = { writesByLook, renames };
    if (!everyLook && stale.size === 0) return null;

    if (everyLook) lookById.clear();
    const outdated = [...stale].flatMap(id => lookById.get(id) ?? NONE);
    const changed: LookView[] = [];
    const workOut = (id: string, saved: SavedLook | undefined) => {
      const wears = copy.wearsByLook.get(id) ?? NONE;
      const own = writesByLook.get(id);
      const writes = own ? [...own, ...renames].sort((a, b) => a.position - b.position) : renames;
      const look = lookAfter({ saved, wears, writes }, this.author);
      if (!look) return void lookById.delete(id);
      lookById.set(id, look);
      changed.push(look);
    };
    if (everyLook) {
      for (const saved of copy.looks) {
        stale.delete(saved.id);
        workOut(saved.id, saved);
      }
    }
    for (const id of stale) workOut(id, everyLook ? undefined : copy.look(id));

    const order = compareLooks.leastRecentlyWorn;
    const unchanged = everyLook ? NONE : removeInOrder(view.looks, outdated, order);
    return { lookById, looks: mergeInOrder(unchanged, changed, order) };
  }
}
