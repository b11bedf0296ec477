import { resolve } from 'node:path';
import { findStrays } from '../../scripts/native/checks/strays';

const straysAmong = (...paths) => findStrays(paths.map(path => resolve(path)));

test('a release bundle may hold the app and its listed packages, a library’s own dev folder included', () => {
  expect(straysAmong('index.js', 'src/services/device/index.ts', 'node_modules/@reduxjs/toolkit/dev/a.js')).toEqual([]);
});

test('a module from dev/ fails the bundle', () => {
  expect(straysAmong('dev/index.tsx')).toEqual(['dev/index.tsx is dev tooling']);
});

test('a package with no licence entry fails the bundle, even when nested in one that has', () => {
  expect(straysAmong('node_modules/react/node_modules/@new/thing/index.js')).toEqual([
    '@new/thing is missing from scripts/native/shipped.ts',
  ]);
});
