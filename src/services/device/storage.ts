import { createMMKV } from 'react-native-mmkv';
import type { Storage } from '..';

// By default MMKV answers a failed checksum by emptying the store without a word.
const mmkv = createMMKV({ id: 'akizakura', recoveryStrategy: 'recover-on-error' });

export const storage: Storage = {
  get: key => mmkv.getString(key),
  set: (key, value) => mmkv.set(key, value),
  remove: key => mmkv.remove(key),
  keys: () => mmkv.getAllKeys(),
  compact: () => mmkv.trim(),
};
