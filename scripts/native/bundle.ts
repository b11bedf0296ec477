/** `npm run bundle`: builds both release bundles into dist/, compiles them for Hermes and checks what is in them. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { findStrays } from './checks/strays';
import { PLATFORMS, reactNative, report, type Platform } from './cli';

const HERMESC_FOLDERS: Partial<Record<string, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDERS[process.platform]}/hermesc`;

function bundle(platform: Platform): void {
  const folder = `dist/${platform}`;
  const [script, map, bytecode] = ['js', 'js.map', 'hbc'].map(extension => `${folder}/index.${extension}`);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  // As in the native builds, Hermes takes the place of a minifier.
  reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': map,
    'assets-dest': folder,
  });
  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);

  const { sources } = JSON.parse(readFileSync(map, 'utf8'));
  report(
    `${bytecode} (${sources.length} modules, ${(statSync(bytecode).size / 1e6).toFixed(1)} MB)`,
    findStrays(sources),
  );
}

PLATFORMS.forEach(bundle);
