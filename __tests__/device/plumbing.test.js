import SystemClipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import { clipboard } from '../../src/services/device/clipboard';
import { clock } from '../../src/services/device/clock';
import { hideSplash } from '../../src/services/device/splash';

jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

afterEach(() => jest.useRealTimers());

test('setting the date back moves the time and leaves durations alone', () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 7) });
  const start = clock.uptime();
  jest.advanceTimersByTime(1500);
  jest.setSystemTime(Date.UTC(2026, 0, 7));
  expect(clock.now()).toBe(Date.UTC(2026, 0, 7));
  expect(clock.uptime() - start).toBe(1500);
});

test('copied text reaches the system clipboard unchanged', () => {
  clipboard.copy('民法95条\n錯誤');
  expect(SystemClipboard.setString).toHaveBeenCalledWith('民法95条\n錯誤');
});

test('the splash screen stays until the app hides it', () => {
  expect(BootSplash.hide).not.toHaveBeenCalled();
  hideSplash();
  expect(BootSplash.hide).toHaveBeenCalledTimes(1);
});
