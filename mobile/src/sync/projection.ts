import { compareLooks } from '@lookbook/core/looks/order';
import { lookAfter, pricesAfter, type Author, type LookSources } from './apply-writes';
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
  private known = new Map<string, LookSources & { look: LookView | null }>();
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
    const known: typeof this.known = new Map();
    const lookById = new Map<string, LookView>();
    const changed: LookView[] = [];

    const visit = (id: string, saved?: SavedLook) => {
      const wears = this.copy.wearsByLook.get(id) ?? NONE;
      const own = writesByLook.get(id);
      const writes = own ? [...own, ...renames].sort((a, b) => a.position - b.position) : renames;
      let entry = this.known.get(id);
      if (
        !entry ||
        entry.saved !== saved ||
        entry.wears !== wears ||
        !sameItems(entry.writes, writes)
      ) {
        entry = { saved, wears, writes, look: null };
        entry.look = lookAfter(entry, this.author);
        if (entry.look) changed.push(entry.look);
      }
      known.set(id, entry);
      if (entry.look) lookById.set(id, entry.look);
    };
    for (const saved of this.copy.looks) visit(saved.id, saved);
    for (const id of writesByLook.keys()) if (!known.has(id)) visit(id);
    this.known = known;

    if (!changed.length && lookById.size === this.view.looks.length) return null;
    const unchanged = this.view.looks.filter(look => lookById.get(look.id) === look);
    return { lookById, looks: unchanged.concat(changed).sort(compareLooks.leastRecentlyWorn) };
  }
}
