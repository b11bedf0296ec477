jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// React Navigation reads this to choose its effects, and a phone sets it.
global.navigator = { product: 'ReactNative' };
require('@shopify/flash-list/jestSetup');
require('fast-check').configureGlobal({ seed: 20271114 });
