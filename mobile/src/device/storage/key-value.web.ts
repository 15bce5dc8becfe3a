import {
  clear,
  createStore,
  delMany,
  keys,
  promisifyRequest,
  setMany,
  type UseStore,
} from 'idb-keyval';
import type { KeyValueStorage } from '#/device/types';

const stores = new Map<string, UseStore>();

/** Asks for the whole span at once: a large lookbook has hundreds of values, and a request is slow. */
async function readSpan(values: IDBObjectStore, wanted: string[]) {
  if (wanted.length === 0) return {};
  const sorted = [...wanted].sort();
  const span = IDBKeyRange.bound(sorted[0], sorted.at(-1));
  const [found, texts] = await Promise.all([
    promisifyRequest(values.getAllKeys(span)),
    promisifyRequest<string[]>(values.getAll(span)),
  ]);
  const textOf = new Map(found.map((key, index) => [key, texts[index]]));
  return Object.fromEntries(wanted.map(key => [key, textOf.get(key) ?? null]));
}

export function openStorage(name: string): KeyValueStorage {
  const store = stores.get(name) ?? createStore(name, 'entries');
  stores.set(name, store);
  return {
    getAllKeys: () => keys<string>(store),
    getMany: wanted => store('readonly', values => readSpan(values, wanted)),
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: unwanted => delMany(unwanted, store),
    clear: () => clear(store),
  };
}
