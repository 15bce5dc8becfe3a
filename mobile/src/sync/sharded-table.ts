export interface TableLayout<Item, Row> {
  name: string;
  /** Few enough that a shard of the largest possible records stays under 500 KB. */
  recordsPerShard: number;
  keyOf(item: Item): string;
  toRow(item: Item): Row;
  fromRow(row: Row, ownerId: string): Item;
}

/** Values for storage, and the matching change in memory to make once they are written. */
export interface StagedChange {
  values: Record<string, string>;
  commit(): void;
}

/** Records spread over storage values, so that a change rewrites only the shards it touches. */
export class ShardedTable<Item, Row> {
  private readonly shards: Item[][] = [];
  private knownPlaces?: Map<string, number>;

  constructor(
    private readonly layout: TableLayout<Item, Row>,
    stored: Record<string, string>,
    ownerId: string,
  ) {
    for (let text; (text = stored[this.shardKey(this.shards.length)]);) {
      this.shards.push((JSON.parse(text) as Row[]).map(row => layout.fromRow(row, ownerId)));
    }
  }

  all(): Item[] {
    return ([] as Item[]).concat(...this.shards);
  }

  get(key: string): Item | undefined {
    return this.shards[this.places.get(key) ?? -1]?.find(item => this.layout.keyOf(item) === key);
  }

  /** A key that is both put and removed is removed. */
  stage(puts: readonly Item[], removedKeys: readonly string[]): StagedChange {
    const { keyOf, toRow, recordsPerShard } = this.layout;
    const { places } = this;
    const drafts = new Map<number, Map<string, Item>>();
    const draftOf = (index: number) => {
      const draft = drafts.get(index) ?? new Map(this.shards[index]?.map(it => [keyOf(it), it]));
      drafts.set(index, draft);
      return draft;
    };

    const removed = new Set(removedKeys);
    for (const key of removed) {
      const place = places.get(key);
      if (place !== undefined) draftOf(place).delete(key);
    }
    let roomy = 0;
    for (const [key, item] of new Map(puts.map(item => [keyOf(item), item]))) {
      if (removed.has(key)) continue;
      while ((drafts.get(roomy)?.size ?? this.shards[roomy]?.length ?? 0) >= recordsPerShard)
        roomy++;
      draftOf(places.get(key) ?? roomy).set(key, item);
    }

    const values: Record<string, string> = {};
    for (const [index, draft] of drafts) {
      values[this.shardKey(index)] = JSON.stringify([...draft.values()].map(toRow));
    }
    const commit = () => {
      for (const key of removed) places.delete(key);
      for (const [index, draft] of drafts) {
        this.shards[index] = [...draft.values()];
        for (const key of draft.keys()) places.set(key, index);
      }
    };
    return { values, commit };
  }

  // Only changes need this index, so it is not built while the app starts.
  private get places(): Map<string, number> {
    if (!this.knownPlaces) {
      const places = new Map<string, number>();
      this.shards.forEach((shard, index) => {
        for (const item of shard) places.set(this.layout.keyOf(item), index);
      });
      this.knownPlaces = places;
    }
    return this.knownPlaces;
  }

  private shardKey(index: number): string {
    return `${this.layout.name}.${index}`;
  }
}
