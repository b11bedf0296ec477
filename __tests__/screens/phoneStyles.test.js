import { execFileSync } from 'node:child_process';
import { render, screen } from '@testing-library/react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { ActionButton, Sheet } from '../../src/components';
import { LookProvider } from '../../src/theme/Look';

jest.useFakeTimers();

// A browser reads the classes as CSS. A phone reads what NativeWind makes of them, which is checked here.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '-i', 'global.css', '--no-autoprefixer'],
  {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);
const styles = cssToReactNativeRuntime(css, { inlineRem: 16 });

test('every class has a meaning on a phone', () => {
  const unusable = Object.entries(styles.rules).filter(([name, rule]) => name.includes('-') && rule.warnings?.length);
  expect(unusable.map(([name]) => name)).toEqual([]);
});

test.each([
  ['light', /^rgba?\(39,? 68,? 140/],
  ['dark', /^rgba?\(157,? 180,? 240/],
])('a main button in a sheet has the %s accent and a thumb-sized target', (theme, accent) => {
  injectData(styles);
  render(
    <LookProvider theme={theme}>
      <Sheet title="題" actions={<ActionButton label="決定" />} />
    </LookProvider>,
  );
  expect(screen.getByRole('button', { name: '決定' }).props.style).toMatchObject({
    backgroundColor: expect.stringMatching(accent),
    minHeight: 44,
    borderRadius: 12,
  });
});
