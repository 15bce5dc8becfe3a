import { asStorageError, readAll, writeAll } from '#/device/storage/stored-format';
import { logError } from '#/device/system/log';
import type { KeyValueStorage } from '#/device/types';
import { type Feed, isChildOf, type Records, type StoredType, type Touched } from './records';
import { ShardedTable } from './sharded-table';

const PROGRESS_KEY = 'progress';

export interface SyncProgress {
  cursor: string;
  epoch: string;
  /** The copy has caught up with the server at least once. */
  complete: boolean;
  /** The last page that was saved has another after it. */
  hasMore?: boolean;
  /** The types that the cursor stands for, each with the version that its records have. */
  versions: Record<string, number>;
}

export type RecordChanges = ReadonlyMap<
  StoredType,
  { puts: readonly unknown[]; removedKeys: readonly string[] }
>;

/** The server's state of one owner's feed, as far as this device has heard. */
export class SavedCopy implements Records {
  progress: SyncProgress | null;
  /** Grows whenever a record comes to name an image. */
  imagesGained = 0;
  private readonly tables: Map<StoredType, ShardedTable<unknown>>;
  private knownImageUses?: Map<string, number>;

  constructor(
    readonly feed: Feed,
    readonly ownerId: string,
    stored: Record<string, string> = {},
  ) {
    const progress = JSON.parse(stored[PROGRESS_KEY] ?? 'null');
    this.progress = progress && { versions: feed.unstatedVersions, ...progress };
    this.tables = new Map(feed.types.map(type => [type, new ShardedTable(type, stored, ownerId)]));
  }

  static async open(storage: KeyValueStorage, feed: Feed, ownerId: string): Promise<SavedCopy> {
    const stored = await readAll(storage);
    try {
      return new SavedCopy(feed, ownerId, stored);
    } catch (error) {
      logError(error, 'savedCopy.read');
      // The server has all of a damaged copy, so it is fetched again.
      await storage.clear().catch(asStorageError);
      return new SavedCopy(feed, ownerId);
    }
  }

  /** The cursor stands for the type's records, in today's version. */
  isCurrent({ record }: StoredType): boolean {
    return this.progress?.versions[record.name] === record.version;
  }

  get isPartial(): boolean {
    return Boolean(this.progress?.hasMore) || !this.feed.types.every(type => this.isCurrent(type));
  }

  get<Item>(type: StoredType<Item>, key: string): Item | undefined {
    return this.table(type).get(key);
  }

  all<Item>(type: StoredType<Item>): readonly Item[] {
    return this.table(type).all();
  }

  childrenOf<Item>(type: StoredType<Item>, parentKey: string): readonly Item[] {
    return this.table(type).childrenOf(parentKey);
  }

  namesImage(imageKey: string): boolean {
    return Boolean(this.imageUses.get(imageKey));
  }

  /** Works a change out without making it. */
  stage(changes: RecordChanges) {
    const removed = new Map<StoredType, Set<string>>();
    const imageChanges = new Map<string, number>();
    const staged = this.feed.types.map(type => {
      const { puts = [], removedKeys = [] } = changes.get(type) ?? {};
      const parents = [...removed].find(([parent]) => isChildOf(type, parent))?.[1];
      removed.set(type, new Set([...removedKeys, ...this.orphans(type, puts, parents)]));
      const change = this.table(type).stage(puts, removed.get(type) ?? new Set());
      countImages(imageChanges, type, change.incoming, 1);
      countImages(imageChanges, type, change.outgoing, -1);
      return { type, ...change };
    });

    const commit = (touched?: Touched) => {
      const uses = this.knownImageUses;
      for (const [key, change] of imageChanges) {
        uses?.set(key, (uses.get(key) ?? 0) + change);
        if (change > 0) this.imagesGained++;
      }
      for (const { type, incoming, outgoing, ...change } of staged) {
        change.commit();
        for (const item of [...incoming, ...outgoing]) touched?.add(type, item);
      }
    };
    return {
      /** The images that no record names afterwards. */
      lostImages: [...imageChanges]
        .filter(([key, change]) => change < 0 && (this.imageUses.get(key) ?? 0) + change <= 0)
        .map(([key]) => key),
      commit,
      /** The records and the cursor are saved together, so the cursor never runs ahead of them. */
      save: async (storage: KeyValueStorage, progress: SyncProgress | null, touched?: Touched) => {
        await writeAll(storage, {
          ...Object.assign({}, ...staged.map(change => change.values)),
          [PROGRESS_KEY]: JSON.stringify(progress),
        });
        commit(touched);
        this.progress = progress;
      },
    };
  }

  /** The keys of the records whose parent goes, unless the same change gives them another. */
  private orphans(type: StoredType, puts: readonly unknown[], goneParents?: Set<string>) {
    const { keyOf, parent } = type.record;
    if (!parent || !goneParents?.size) return [];
    const saved = [...goneParents].flatMap(key => this.childrenOf(type, key));
    const latest = new Map([...saved, ...puts].map(item => [keyOf(item), item]));
    return [...latest]
      .filter(([, item]) => goneParents.has(parent.keyOf(item)))
      .map(([key]) => key);
  }

  private get imageUses(): Map<string, number> {
    if (!this.knownImageUses) {
      const uses = (this.knownImageUses = new Map());
      for (const type of this.feed.types) countImages(uses, type, this.all(type), 1);
    }
    return this.knownImageUses;
  }

  private table<Item>(type: StoredType<Item>): ShardedTable<Item> {
    return this.tables.get(type) as ShardedTable<Item>;
  }
}

function countImages(
  uses: Map<string, number>,
  type: StoredType,
  items: readonly unknown[],
  step: number,
) {
  if (!type.imageOf) return;
  for (const item of items) {
    const key = type.imageOf(item);
    if (key) uses.set(key, (uses.get(key) ?? 0) + step);
  }
}
