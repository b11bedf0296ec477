import type { Storage } from '../../src/services';
import type { Conditions } from './conditions';

export const memoryStorage = (values: Map<string, string>): Storage => ({
  get: key => values.get(key),
  set: (key, value) => values.set(key, value),
  remove: key => values.delete(key),
  keys: () => [...values.keys()],
  compact: () => {},
});

/** Refuses writes while the phone is said to be full. */
export const fillable = (storage: Storage, conditions: Conditions): Storage => ({
  ...storage,
  set: (key, value) => {
    if (conditions.storageFull) throw new Error('No space left on the device');
    storage.set(key, value);
  },
});
