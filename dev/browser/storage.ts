import { clear, createStore, delMany, entries, setMany } from 'idb-keyval';
import type { Storage } from '../../src/services';
import { memoryStorage } from '../standIns/storage';

const PREFIX = 'app/';

export const smallStorage: Storage = {
  get: key => localStorage.getItem(PREFIX + key) ?? undefined,
  set: (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: key => localStorage.removeItem(PREFIX + key),
  keys: () => Object.keys(localStorage).flatMap(key => (key.startsWith(PREFIX) ? key.slice(PREFIX.length) : [])),
  compact: () => {},
};

const database = createStore('akizakura-records', 'values');
const COPY_AFTER_MS = 200;

export const clearLargeStorage = (): Promise<void> => clear(database);

/** For histories that localStorage cannot hold: values live in memory, and are copied to IndexedDB a moment later. */
export async function openLargeStorage(): Promise<Storage & { flush: () => Promise<unknown> }> {
  const values = new Map(await entries<string, string>(database));
  const changed = new Set<string>();
  const flush = (): Promise<unknown> => {
    const keys = [...changed];
    changed.clear();
    const kept = keys.filter(key => values.has(key)).map((key): [string, unknown] => [key, values.get(key)]);
    return Promise.all([
      setMany(kept, database),
      delMany(
        keys.filter(key => !values.has(key)),
        database,
      ),
    ]);
  };
  const note = (key: string): void => {
    if (changed.size === 0) setTimeout(flush, COPY_AFTER_MS);
    changed.add(key);
  };
  return {
    ...memoryStorage(values),
    flush,
    set: (key, value) => {
      values.set(key, value);
      note(key);
    },
    remove: key => {
      values.delete(key);
      note(key);
    },
  };
}
