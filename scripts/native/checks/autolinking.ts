import { readdirSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { PLATFORMS, reactNative } from '../cli';

const hasNativeCode = (name: string): boolean =>
  readdirSync(`node_modules/${name}`).some(entry => entry === 'android' || entry.endsWith('.podspec'));

export function checkAutolinking(): string[] {
  const linked = JSON.parse(reactNative('config')).dependencies;
  const libraries = Object.keys(dependencies).filter(name => name !== 'react-native' && hasNativeCode(name));
  return PLATFORMS.flatMap(platform =>
    libraries.filter(name => !linked[name]?.platforms[platform]).map(name => `${name} is not linked on ${platform}`),
  );
}
