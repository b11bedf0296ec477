import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { version } from '../../../package.json';
import { filesUnder, read } from './files';

const XCODE_PROJECT = 'ios/Akizakura.xcodeproj/project.pbxproj';

const expectIn = (path: string, text: string): string[] => (read(path).includes(text) ? [] : [`${path} lacks ${text}`]);

function checkFont(path: string): string[] {
  const name = basename(path);
  const copy = `android/app/src/main/assets/fonts/${name}`;
  return [
    ...expectIn(XCODE_PROJECT, `/* ${name} in Resources */,`),
    ...expectIn('ios/Akizakura/Info.plist', `<string>${name}</string>`),
    ...(existsSync(copy) && readFileSync(copy).equals(readFileSync(path)) ? [] : [`${copy} is not a copy of ${path}`]),
  ];
}

/** What the native projects repeat by hand: the version, the list of sources, and the fonts. */
export function checkProjects(): string[] {
  const sources = ['.swift', '.mm'].flatMap(ending => filesUnder('ios/Akizakura', ending));
  return [
    ...expectIn('android/app/build.gradle', `versionName = "${version}"`),
    ...expectIn(XCODE_PROJECT, `MARKETING_VERSION = ${version};`),
    ...sources.flatMap(path => expectIn(XCODE_PROJECT, `/* ${basename(path)} in Sources */,`)),
    ...filesUnder('assets/fonts', '.ttf').flatMap(checkFont),
  ];
}
