import type { User } from '@lookbook/core/api/accounts';
import type { Queued, Write } from './writes';

export type Author = Pick<User, 'id' | 'displayName'>;

/** How the device keeps a type of record. */
export interface StoredType<Item = unknown> {
  /** As the server pages it: one of core's record types. */
  record: {
    name: string;
    version: number;
    kind?: string;
    keyOf(item: Item): string;
    parent?: { type: { name: string }; keyOf(item: Item): string };
  };
  /** Its name in storage. */
  table: string;
  /** Few enough that a shard of the largest possible records stays under 500 KB. */
  recordsPerShard: number;
  /** Without them a record is stored as it is. */
  rows?: { write(item: Item): unknown; read(row: never, ownerId: string): Item };
  /** A first sync fetches it only once the other types are whole. */
  isDeferred?: boolean;
  /** The image stays on the device while a record names it. */
  imageOf?(item: Item): string | null;
  /** The writes that would give the server back what it has lost of this record. */
  recover?(item: Item, loss: Loss): Offer[];
}

/** One owner's records of one feed. A list is replaced when it changes, and never altered. */
export interface Records {
  get<Item>(type: StoredType<Item>, key: string): Item | undefined;
  all<Item>(type: StoredType<Item>): readonly Item[];
  childrenOf<Item>(type: StoredType<Item>, parentKey: string): readonly Item[];
}

/** The records as a waiting write finds them, for it to change. */
export interface Draft extends Records {
  readonly types: readonly StoredType[];
  put<Item>(type: StoredType<Item>, item: Item): void;
  /** Its children go with it. */
  remove(type: StoredType, key: string): void;
}

/** A server that has gone back to an older copy, beside what this device had saved. */
export interface Loss {
  ownerId: string;
  userId: string;
  saved: Records;
  server: Records;
  /** Whether the server knows that the record with this id was deleted. */
  isDeleted(id: string): boolean;
  /** Changes up to this time are still on the server. Null if all are: what differs is newer there. */
  lostAfter: string | null;
  /** Whether the queue has a write of that type with this value in that field. */
  isWaiting(type: string, field: string, value: string): boolean;
  newId(): string;
}

export interface Offer<W extends Write = Write> {
  write: W;
  /** The image whose best copy on the device becomes the write's photo. */
  imageKey?: string;
  /** It needs no answer of its own: it waits behind another offer, and follows that. */
  follows?: boolean;
}

/** Which records have changed, themselves or in their children, by their type's name. */
export class Touched {
  private readonly keys = new Map<string, Set<string>>();

  add<Item>({ record }: StoredType<Item>, item: Item): void {
    this.of(record).add(record.keyOf(item));
    if (record.parent) this.of(record.parent.type).add(record.parent.keyOf(item));
  }

  of({ name }: { name: string }): Set<string> {
    const keys = this.keys.get(name) ?? new Set();
    this.keys.set(name, keys);
    return keys;
  }
}

export interface ViewSources {
  records: Records;
  /** Since the last update. It is absent at the first. */
  touched?: Touched;
  /** This owner's, in this feed. */
  writes: readonly Queued[];
  /** The copy has caught up with the server at least once. */
  isWhole: boolean;
  /** Pages or types are still to come, so a record that is missing may yet arrive. */
  isPartial: boolean;
}

/** Record types that are fetched under one cursor and shown as one view. */
export interface Feed<View = unknown> {
  name: string;
  /** Parents come before their children. */
  types: readonly StoredType[];
  /** What a copy holds that was saved before copies said so. */
  unstatedVersions?: Record<string, number>;
  storageKey(ownerId: string): string;
  /** Makes what keeps one owner's view current. It returns the same view until that changes. */
  watch(ownerId: string): (sources: ViewSources) => View;
  /** What shows once access to that owner has ended. */
  ended(ownerId: string): View;
}

export const isChildOf = (child: StoredType, parent: StoredType): boolean =>
  child.record.parent?.type.name === parent.record.name;
