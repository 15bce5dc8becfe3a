import type { KeyValueStorage } from '#/device/types';

const FORMAT_KEY = 'format';
const FORMAT_VERSION = 2;
// SQLite on older Android binds at most 999 values in a statement.
const KEYS_PER_BATCH = 900;

/** The device could not read or write its own storage. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(cause instanceof Error ? cause.message : String(cause));
  }
}

export const asStorageError = (cause: unknown): never => {
  throw new StorageError(cause);
};

function batches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / KEYS_PER_BATCH) }, (_, index) =>
    items.slice(index * KEYS_PER_BATCH, (index + 1) * KEYS_PER_BATCH),
  );
}

/** Everything in a store. Data from a later version of the app is refused and left untouched. */
export async function readAll(storage: KeyValueStorage): Promise<Record<string, string>> {
  const keys = await storage.getAllKeys().catch(asStorageError);
  const parts = await Promise.all(batches(keys).map(batch => storage.getMany(batch))).catch(
    asStorageError,
  );
  const { [FORMAT_KEY]: format, ...values } = Object.assign({}, ...parts);
  if (Number(format) > FORMAT_VERSION) {
    throw new StorageError('This data was saved by a newer version of the app.');
  }
  return values;
}

/** One transaction for up to 900 values. Past that they are written in the order given. */
export async function writeAll(storage: KeyValueStorage, values: Record<string, string>) {
  for (const batch of batches(Object.entries(values))) {
    const entries = { ...Object.fromEntries(batch), [FORMAT_KEY]: String(FORMAT_VERSION) };
    await storage.setMany(entries).catch(asStorageError);
  }
}

export async function removeAll(storage: KeyValueStorage, keys: readonly string[]) {
  for (const batch of batches(keys)) await storage.removeMany(batch).catch(asStorageError);
}
