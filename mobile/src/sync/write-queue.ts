import { readAll, removeAll, writeAll } from '#/device/storage/stored-format';
import type { KeyValueStorage } from '#/device/types';
import type { QueuedWrite } from './writes';

const byPosition = (a: QueuedWrite, b: QueuedWrite) => a.position - b.position;

/**
 * The writes that the server has not confirmed. Each has a key of its own, so saving one can
 * never overwrite another, and memory changes only after storage has.
 */
export class WriteQueue {
  private constructor(
    private readonly storage: KeyValueStorage,
    public writes: readonly QueuedWrite[],
    /** Entries that could not be parsed. They stay in storage as they are. */
    readonly unreadableCount: number,
  ) {}

  static async open(storage: KeyValueStorage): Promise<WriteQueue> {
    const stored = Object.values(await readAll(storage));
    const writes = stored.flatMap(text => {
      try {
        return [JSON.parse(text) as QueuedWrite];
      } catch {
        return [];
      }
    });
    return new WriteQueue(storage, writes.sort(byPosition), stored.length - writes.length);
  }

  get firstPosition(): number {
    return this.writes[0]?.position ?? 0;
  }

  get nextPosition(): number {
    return (this.writes[this.writes.length - 1]?.position ?? 0) + 1;
  }

  find(id: string): QueuedWrite | undefined {
    return this.writes.find(write => write.id === id);
  }

  /** Adds writes, or replaces those with the same id. */
  async put(writes: readonly QueuedWrite[]): Promise<void> {
    await writeAll(
      this.storage,
      Object.fromEntries(writes.map(write => [write.id, JSON.stringify(write)])),
    );
    this.writes = [...this.without(writes), ...writes].sort(byPosition);
  }

  async remove(writes: readonly QueuedWrite[]): Promise<void> {
    await removeAll(
      this.storage,
      writes.map(write => write.id),
    );
    this.writes = this.without(writes);
  }

  private without(writes: readonly QueuedWrite[]): QueuedWrite[] {
    const ids = new Set(writes.map(write => write.id));
    return this.writes.filter(write => !ids.has(write.id));
  }
}
