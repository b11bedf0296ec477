import { palettes } from '../../../src/theme/tokens';
import { ICON, markIn, SPLASH_MARK_SIZE } from './drawing';
import { write, writePng } from './write';

const CATALOGUE = 'ios/Akizakura/Images.xcassets';

const ICON_SLOTS = [
  ...[20, 29, 40, 60].flatMap(points => [2, 3].map(scale => ({ idiom: 'iphone', points, scale }))),
  { idiom: 'ios-marketing', points: 1024, scale: 1 },
];

const LOOKS = [
  { name: 'light', palette: palettes.light },
  { name: 'dark', palette: palettes.dark, appearances: [{ appearance: 'luminosity', value: 'dark' }] },
];

function writeContents(set: string, contents: object): void {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  write(`${CATALOGUE}/${set}/Contents.json`, `${json}\n`);
}

async function drawAppIcon(): Promise<void> {
  const images = ICON_SLOTS.map(async ({ idiom, points, scale }) => {
    const filename = `icon-${points}@${scale}x.png`;
    // App Store Connect refuses an icon with an alpha channel.
    await writePng(`${CATALOGUE}/AppIcon.appiconset/${filename}`, ICON, points * scale, { alpha: false });
    return { filename, idiom, scale: `${scale}x`, size: `${points}x${points}` };
  });
  writeContents('AppIcon.appiconset', { images: await Promise.all(images) });
}

async function drawSplashLogo(): Promise<void> {
  const images = LOOKS.flatMap(({ name, palette, appearances }) =>
    [1, 2, 3].map(async scale => {
      const filename = `${name}@${scale}x.png`;
      await writePng(`${CATALOGUE}/SplashLogo.imageset/${filename}`, markIn(palette), SPLASH_MARK_SIZE * scale);
      return { appearances, filename, idiom: 'universal', scale: `${scale}x` };
    }),
  );
  writeContents('SplashLogo.imageset', { images: await Promise.all(images) });
}

function writeSplashBackground(): void {
  const colors = LOOKS.map(({ palette, appearances }) => {
    const [red, green, blue] = [1, 3, 5].map(start => `0x${palette.paper.slice(start, start + 2)}`);
    const color = { 'color-space': 'srgb', components: { alpha: '1.000', blue, green, red } };
    return { appearances, color, idiom: 'universal' };
  });
  writeContents('SplashBackground.colorset', { colors });
}

export async function drawIos(): Promise<void> {
  await drawAppIcon();
  await drawSplashLogo();
  writeSplashBackground();
}
