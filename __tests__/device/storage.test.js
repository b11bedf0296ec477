import { createMMKV } from 'react-native-mmkv';
import { storage } from '../../src/services/device/storage';

// Under Jest the library swaps in its own in-memory instance, once its native base is out of the way.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV) }));

const mmkv = createMMKV.mock.results[0].value;

beforeEach(() => mmkv.clearAll());

test('a damaged file is recovered, not emptied', () => {
  expect(createMMKV.mock.calls).toEqual([[{ id: 'akizakura', recoveryStrategy: 'recover-on-error' }]]);
});

test('a value is read and listed until it is removed', () => {
  storage.set('memo', '瑕疵');
  storage.set('settings', '{}');
  expect(storage.get('memo')).toBe('瑕疵');
  expect(storage.keys()).toEqual(['memo', 'settings']);

  storage.remove('memo');
  expect(storage.get('memo')).toBeUndefined();
  expect(storage.keys()).toEqual(['settings']);
});

test('a write that the disk refuses throws to the caller', () => {
  jest.spyOn(mmkv, 'set').mockImplementationOnce(() => {
    throw new Error('Failed to set value');
  });
  expect(() => storage.set('memo', 'text')).toThrow('Failed to set value');
});

test('the file is trimmed by compacting, never by a removal', () => {
  const trim = jest.spyOn(mmkv, 'trim');
  storage.remove('memo');
  expect(trim).not.toHaveBeenCalled();
  storage.compact();
  expect(trim).toHaveBeenCalledTimes(1);
});
