import { shallow } from 'zustand/shallow';
import { type Draft, isChildOf, type StoredType, type Touched } from './records';
import type { SavedCopy } from './saved-copy';

interface Layer<Item> {
  /** Undefined where the record is removed. */
  items: Map<string, Item | undefined>;
  children: Map<string, readonly Item[]>;
}

/** The saved copy with the waiting writes' effects on top. */
export class Overlay implements Draft {
  /** Told of each change from when it is set. */
  touched?: Touched;
  private readonly layers = new Map<StoredType, Layer<unknown>>();

  constructor(private readonly saved: SavedCopy) {}

  get types(): readonly StoredType[] {
    return this.saved.feed.types;
  }

  get<Item>(type: StoredType<Item>, key: string): Item | undefined {
    const { items } = this.layer(type);
    return items.has(key) ? items.get(key) : this.saved.get(type, key);
  }

  all<Item>(type: StoredType<Item>): readonly Item[] {
    const { items } = this.layer(type);
    const saved = this.saved.all(type);
    if (items.size === 0) return saved;
    const changed = [...items.values()].filter(item => item !== undefined);
    return [...saved.filter(item => !items.has(type.record.keyOf(item))), ...changed];
  }

  childrenOf<Item>(type: StoredType<Item>, parentKey: string): readonly Item[] {
    return this.layer(type).children.get(parentKey) ?? this.saved.childrenOf(type, parentKey);
  }

  put<Item>(type: StoredType<Item>, item: Item): void {
    this.replace(type, type.record.keyOf(item), item);
  }

  remove(type: StoredType, key: string): void {
    this.replace(type, key, undefined);
    for (const childType of this.types.filter(each => isChildOf(each, type))) {
      for (const child of this.childrenOf(childType, key)) {
        this.remove(childType, childType.record.keyOf(child));
      }
    }
  }

  /** Notes the records in which an earlier overlay differs from this one. */
  compare(earlier: Overlay, touched: Touched): void {
    for (const type of this.types) {
      const keys = [earlier, this].flatMap(overlay => [...overlay.layer(type).items.keys()]);
      for (const key of new Set(keys)) {
        const versions = [earlier.get(type, key), this.get(type, key)];
        if (shallow(versions[0], versions[1])) continue;
        for (const item of versions) if (item) touched.add(type, item);
      }
    }
  }

  private replace<Item>(type: StoredType<Item>, key: string, item: Item | undefined): void {
    const { items, children } = this.layer(type);
    const { parent, keyOf } = type.record;
    const before = this.get(type, key);
    items.set(key, item);
    for (const version of [before, item]) {
      if (!version) continue;
      this.touched?.add(type, version);
      const parentKey = parent?.keyOf(version);
      if (parentKey === undefined) continue;
      const others = this.childrenOf(type, parentKey).filter(each => keyOf(each) !== key);
      children.set(parentKey, version === item ? [...others, version] : others);
    }
  }

  private layer<Item>(type: StoredType<Item>): Layer<Item> {
    let layer = this.layers.get(type);
    if (!layer) this.layers.set(type, (layer = { items: new Map(), children: new Map() }));
    return layer as Layer<Item>;
  }
}
