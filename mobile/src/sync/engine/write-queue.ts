import { readAll, removeAll, writeAll } from '#/device/storage/stored-format';
import { logError } from '#/device/system/log';
import type { KeyValueStorage } from '#/device/types';
import type { Model, Queued } from './writes';

const byPosition = (a: Queued, b: Queued) => a.position - b.position;

function readEntry(text: string, model: Model): Queued[] {
  try {
    return model.readWrites(JSON.parse(text));
  } catch (error) {
    logError(error, 'queue.read');
    return [];
  }
}

/**
 * The writes that the server has not confirmed. Each has a key of its own, so saving one can
 * never overwrite another, and memory changes only after storage has.
 */
export class WriteQueue {
  writes: readonly Queued[] = [];
  /** The writes whose upload has failed although a later one got through. */
  readonly stalledIds = new Set<string>();
  private readonly byId = new Map<string, Queued>();

  private constructor(
    private readonly storage: KeyValueStorage,
    /** Entries that are not valid writes. They stay in storage as they are. */
    readonly unreadableCount: number,
  ) {}

  static async open(storage: KeyValueStorage, model: Model): Promise<WriteQueue> {
    const entries = Object.values(await readAll(storage)).map(text => readEntry(text, model));
    const queue = new WriteQueue(storage, entries.filter(writes => writes.length === 0).length);
    queue.remember(entries.flat());
    // An entry that has become several is stored so, as each of them leaves by itself.
    await queue.put(entries.filter(writes => writes.length > 1).flat());
    return queue;
  }

  get firstPosition(): number {
    return this.writes[0]?.position ?? 0;
  }

  get nextPosition(): number {
    return (this.writes[this.writes.length - 1]?.position ?? 0) + 1;
  }

  find(id: string): Queued | undefined {
    return this.byId.get(id);
  }

  /** Adds writes, or replaces those with the same id. */
  async put(writes: readonly Queued[]): Promise<void> {
    if (writes.length === 0) return;
    await writeAll(
      this.storage,
      Object.fromEntries(writes.map(write => [write.id, JSON.stringify(write)])),
    );
    this.remember(writes);
  }

  async remove(writes: readonly Queued[]): Promise<void> {
    if (writes.length === 0) return;
    const ids = writes.map(write => write.id);
    await removeAll(this.storage, ids);
    for (const id of ids) this.byId.delete(id);
    this.writes = this.writes.filter(write => this.byId.has(write.id));
  }

  private remember(writes: readonly Queued[]): void {
    for (const write of writes) this.byId.set(write.id, write);
    this.writes = [...this.byId.values()].sort(byPosition);
  }
}
