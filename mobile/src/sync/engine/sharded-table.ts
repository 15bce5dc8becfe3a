import type { StoredType } from './records';

const NONE: readonly never[] = [];

/** Values for storage, and the matching change in memory to make once they are written. */
export interface StagedChange<Item> {
  values: Record<string, string>;
  /** The records that it removes or replaces, and those that it stores. */
  outgoing: Item[];
  incoming: Item[];
  commit(): void;
}

/** Records spread over storage values, so that a change rewrites only the shards it touches. */
export class ShardedTable<Item> {
  private readonly shards: Item[][] = [];
  // Each index is built when it is first needed, which for most is not while the app starts.
  private knownPlaces?: Map<string, { shard: number; item: Item }>;
  private knownChildren?: Map<string, Item[]>;

  constructor(
    private readonly type: StoredType<Item>,
    stored: Record<string, string>,
    ownerId: string,
  ) {
    const { rows } = type;
    for (let text; (text = stored[this.shardKey(this.shards.length)]);) {
      const parsed: never[] = JSON.parse(text);
      this.shards.push(rows ? parsed.map(row => rows.read(row, ownerId)) : parsed);
    }
  }

  all(): Item[] {
    return ([] as Item[]).concat(...this.shards);
  }

  get(key: string): Item | undefined {
    return this.places.get(key)?.item;
  }

  childrenOf(parentKey: string): readonly Item[] {
    this.knownChildren ??= this.byParent(this.all());
    return this.knownChildren.get(parentKey) ?? NONE;
  }

  /** A key that is both put and removed is removed. */
  stage(puts: readonly Item[], removedKeys: ReadonlySet<string>): StagedChange<Item> {
    const { record, rows, recordsPerShard } = this.type;
    const { keyOf } = record;
    const drafts = new Map<number, Map<string, Item>>();
    const draftOf = (index: number) => {
      const draft = drafts.get(index) ?? new Map(this.shards[index]?.map(it => [keyOf(it), it]));
      drafts.set(index, draft);
      return draft;
    };

    const incoming = new Map(puts.map(item => [keyOf(item), item]));
    for (const key of removedKeys) {
      incoming.delete(key);
      const place = this.places.get(key);
      if (place) draftOf(place.shard).delete(key);
    }
    let roomy = 0;
    const sizeOf = (index: number) => drafts.get(index)?.size ?? this.shards[index]?.length ?? 0;
    for (const [key, item] of incoming) {
      while (sizeOf(roomy) >= recordsPerShard) roomy++;
      draftOf(this.places.get(key)?.shard ?? roomy).set(key, item);
    }

    const values: Record<string, string> = {};
    for (const [index, draft] of drafts) {
      const items = [...draft.values()];
      values[this.shardKey(index)] = JSON.stringify(rows ? items.map(it => rows.write(it)) : items);
    }
    const outgoing = [...removedKeys, ...incoming.keys()].flatMap(key => this.get(key) ?? []);
    const change = { values, outgoing, incoming: [...incoming.values()] };
    const commit = () => {
      for (const key of removedKeys) this.places.delete(key);
      for (const [shard, draft] of drafts) {
        this.shards[shard] = [...draft.values()];
        for (const [key, item] of draft) this.places.set(key, { shard, item });
      }
      this.regroup(outgoing, change.incoming);
    };
    return { ...change, commit };
  }

  private regroup(outgoing: Item[], incoming: Item[]): void {
    const children = this.knownChildren;
    if (!children) return;
    const gone = new Set(outgoing);
    const added = this.byParent(incoming);
    for (const key of new Set([...this.byParent(outgoing).keys(), ...added.keys()])) {
      const kept = children.get(key)?.filter(item => !gone.has(item)) ?? [];
      children.set(key, [...kept, ...(added.get(key) ?? NONE)]);
    }
  }

  private byParent(items: Item[]): Map<string, Item[]> {
    const groups = new Map<string, Item[]>();
    for (const item of items) {
      const key = this.type.record.parent?.keyOf(item) ?? '';
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
    return groups;
  }

  private get places() {
    if (!this.knownPlaces) {
      const places = (this.knownPlaces = new Map());
      this.shards.forEach((items, shard) => {
        for (const item of items) places.set(this.type.record.keyOf(item), { shard, item });
      });
    }
    return this.knownPlaces;
  }

  private shardKey(index: number): string {
    return `${this.type.table}.${index}`;
  }
}
