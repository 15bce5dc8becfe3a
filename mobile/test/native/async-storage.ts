import { disk } from './disk';

// Android cannot read a longer row, and SQLite binds no more values in one statement.
const LONGEST_ROW = 2 * 1024 * 1024;
const MOST_KEYS = 999;

const databases = new Map();

export const storage = {
  /** Everything that is stored, as one text. */
  dump: () => [...databases.values()].flatMap(rows => [...rows]).join('\n'),
  reset: () => databases.clear(),
};

function assertBatch(keys) {
  if (keys.length > MOST_KEYS) throw new Error('too many SQL variables');
}

export function createAsyncStorage(name) {
  const rows = () => databases.get(name) ?? databases.set(name, new Map()).get(name);
  function read(key) {
    const value = rows().get(key) ?? null;
    if (value && Buffer.byteLength(value) > LONGEST_ROW) throw new Error('Row too big');
    return value;
  }
  return {
    getAllKeys: async () => [...rows().keys()],
    async getMany(keys) {
      assertBatch(keys);
      return Object.fromEntries(keys.map(key => [key, read(key)]));
    },
    async setMany(entries) {
      disk.assertRoom();
      Object.entries(entries).forEach(([key, value]) => rows().set(key, value));
    },
    async removeMany(keys) {
      assertBatch(keys);
      keys.forEach(key => rows().delete(key));
    },
    clear: async () => rows().clear(),
  };
}
