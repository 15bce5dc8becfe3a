import type { SyncPage } from '@lookbook/core/api/sync';
import type { Piece } from '@lookbook/core/records/piece';
import type { WearEntry } from '@lookbook/core/records/wear';
import { asStorageError, readAll, writeAll } from '#/device/storage/stored-format';
import type { KeyValueStorage } from '#/device/types';
import { ShardedTable } from './sharded-table';
import { LOOKS, PRICES, type SavedLook, WEARS } from './table-layouts';

const PROGRESS_KEY = 'progress';

export interface SyncProgress {
  cursor: string;
  epoch: string;
  /** The copy has caught up with the server at least once. */
  complete: boolean;
}

export type RecordChanges = Partial<
  Pick<SyncPage, 'looks' | 'wears' | 'pieces' | 'deletedLookIds' | 'deletedWearIds'>
>;

/** The server's state of one lookbook, as far as this device has heard. */
export class SavedCopy {
  progress: SyncProgress | null;
  /** A Look's list is replaced when it changes and never altered, so views can compare them. */
  readonly wearsByLook = new Map<string, WearEntry[]>();
  private touchedLookIds = new Set<string>();
  private readonly lookTable;
  private readonly wearTable;
  private readonly priceTable;

  private constructor(
    private readonly storage: KeyValueStorage,
    stored: Record<string, string>,
    readonly ownerId: string,
  ) {
    this.progress = JSON.parse(stored[PROGRESS_KEY] ?? 'null');
    this.lookTable = new ShardedTable(LOOKS, stored, ownerId);
    this.wearTable = new ShardedTable(WEARS, stored, ownerId);
    this.priceTable = new ShardedTable(PRICES, stored, ownerId);
    for (const wear of this.wearTable.all()) {
      const wears = this.wearsByLook.get(wear.lookId);
      if (wears) wears.push(wear);
      else this.wearsByLook.set(wear.lookId, [wear]);
    }
  }

  static async open(storage: KeyValueStorage, ownerId: string): Promise<SavedCopy> {
    const stored = await readAll(storage);
    try {
      return new SavedCopy(storage, stored, ownerId);
    } catch {
      // The server has all of a damaged copy, so it is fetched again.
      await storage.clear().catch(asStorageError);
      return new SavedCopy(storage, {}, ownerId);
    }
  }

  get looks(): SavedLook[] {
    return this.lookTable.all();
  }

  get wears(): WearEntry[] {
    return this.wearTable.all();
  }

  get prices(): Piece[] {
    return this.priceTable.all();
  }

  look(id: string): SavedLook | undefined {
    return this.lookTable.get(id);
  }

  /** The Looks whose record or wears have changed since the last call. */
  takeTouchedLookIds(): Set<string> {
    const ids = this.touchedLookIds;
    this.touchedLookIds = new Set();
    return ids;
  }

  /** The records and the cursor are saved together, so the cursor never runs ahead of them. */
  async apply(changes: RecordChanges, progress = this.progress): Promise<void> {
    const { looks = [], wears = [], pieces = [], deletedLookIds = [] } = changes;
    const removedWears = [
      ...(changes.deletedWearIds ?? []).flatMap(id => this.wearTable.get(id) ?? []),
      ...deletedLookIds.flatMap(id => this.wearsByLook.get(id) ?? []),
    ];
    const removedWearIds = new Set(removedWears.map(WEARS.keyOf));
    const clearedPrices = pieces.filter(piece => piece.priceCents === null);
    const staged = [
      this.lookTable.stage(looks, deletedLookIds),
      this.wearTable.stage(wears, [...removedWearIds]),
      this.priceTable.stage(pieces, clearedPrices.map(PRICES.keyOf)),
    ];
    await writeAll(this.storage, {
      ...Object.assign({}, ...staged.map(change => change.values)),
      [PROGRESS_KEY]: JSON.stringify(progress),
    });

    for (const change of staged) change.commit();
    this.progress = progress;
    for (const id of [...looks.map(LOOKS.keyOf), ...deletedLookIds]) this.touchedLookIds.add(id);
    for (const wear of [...wears, ...removedWears]) {
      this.touchedLookIds.add(wear.lookId);
      const others = this.wearsByLook.get(wear.lookId)?.filter(({ id }) => id !== wear.id) ?? [];
      this.wearsByLook.set(wear.lookId, removedWearIds.has(wear.id) ? others : [...others, wear]);
    }
  }
}
