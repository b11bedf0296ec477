/** Other people's code that ships in the app. */
import { dependencies } from '../../package.json';

/** What the dependencies bring into the bundle. `npm run bundle` fails on a package that this file does not name. */
const INDIRECT_PACKAGES = [
  '@babel/runtime',
  '@react-navigation/core',
  '@react-navigation/elements',
  '@react-navigation/routers',
  'abort-controller',
  'base64-js',
  'buffer',
  'color',
  'color-convert',
  'color-name',
  'color-string',
  'escape-string-regexp',
  'event-target-shim',
  'fast-deep-equal',
  'http-status-codes',
  'ieee754',
  'immer',
  'invariant',
  'is-arrayish',
  'memoize-one',
  'nanoid',
  'nullthrows',
  'promise',
  'prop-types',
  'react-freeze',
  'react-is',
  'react-native-css-interop',
  'react-native-is-edge-to-edge',
  'redux',
  'redux-thunk',
  'regenerator-runtime',
  'reselect',
  'scheduler',
  'simple-swizzle',
  'stacktrace-parser',
  'use-latest-callback',
  'warn-once',
  'whatwg-fetch',
];

export type StandardLicence = 'MIT' | 'BSD-3-Clause' | 'Apache-2.0';

export interface Component {
  name: string;
  licence: StandardLicence;
  holder: string;
  acknowledgement?: string;
}

const META = 'Meta Platforms, Inc. and affiliates';

/** Native libraries that Gradle and CocoaPods fetch, and npm packages published without their licence file. */
export const COMPONENTS: Component[] = [
  { name: '@react-native/assets-registry', licence: 'MIT', holder: META },
  { name: '@react-native/js-polyfills', licence: 'MIT', holder: META },
  { name: '@react-native/normalize-colors', licence: 'MIT', holder: META },
  { name: '@react-native/virtualized-lists', licence: 'MIT', holder: META },
  { name: 'AndroidX', licence: 'Apache-2.0', holder: 'The Android Open Source Project' },
  { name: 'double-conversion', licence: 'BSD-3-Clause', holder: 'the V8 project authors' },
  { name: 'EventBus', licence: 'Apache-2.0', holder: 'Markus Junginger, greenrobot' },
  { name: 'fast_float', licence: 'MIT', holder: 'The fast_float authors' },
  { name: 'fbjni', licence: 'Apache-2.0', holder: META },
  { name: 'fmt', licence: 'MIT', holder: 'Victor Zverovich and {fmt} contributors' },
  { name: 'Folly', licence: 'Apache-2.0', holder: META },
  { name: 'Fresco', licence: 'MIT', holder: META },
  { name: 'glog', licence: 'BSD-3-Clause', holder: 'Google Inc.' },
  { name: 'Guava', licence: 'Apache-2.0', holder: 'The Guava Authors' },
  { name: 'Hermes', licence: 'MIT', holder: META },
  { name: 'Kotlin', licence: 'Apache-2.0', holder: 'JetBrains s.r.o. and Kotlin Programming Language contributors' },
  { name: 'Material Components for Android', licence: 'Apache-2.0', holder: 'The Android Open Source Project' },
  { name: 'metro-runtime', licence: 'MIT', holder: META },
  {
    name: 'MMKV',
    licence: 'BSD-3-Clause',
    holder: 'THL A29 Limited, a Tencent company',
    acknowledgement:
      'This product includes software developed by the OpenSSL Project for use in the OpenSSL Toolkit ' +
      '(http://www.openssl.org/). This product includes cryptographic software written by Eric Young (eay@cryptsoft.com).',
  },
  { name: 'OkHttp', licence: 'Apache-2.0', holder: 'Square, Inc.' },
  { name: 'Okio', licence: 'Apache-2.0', holder: 'Square, Inc.' },
  { name: 'react-native-mmkv', licence: 'MIT', holder: 'Marc Rousavy' },
  { name: 'react-native-nitro-modules', licence: 'MIT', holder: 'Marc Rousavy' },
  { name: 'SocketRocket', licence: 'BSD-3-Clause', holder: 'Facebook, Inc.' },
  { name: 'SoLoader', licence: 'Apache-2.0', holder: META },
  { name: 'Yoga', licence: 'MIT', holder: META },
];

export const SHIPPED = new Set([
  ...Object.keys(dependencies),
  ...INDIRECT_PACKAGES,
  ...COMPONENTS.map(({ name }) => name),
]);
