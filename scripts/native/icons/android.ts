import { palettes } from '../../../src/theme/tokens';
import { ICON, markIn, SPLASH_MARK_SIZE, toVectorDrawable } from './drawing';
import { write, writePng } from './write';

const RES = 'android/app/src/main/res';
const LEGACY_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const ADAPTIVE_DP = { layer: 108, shown: 72 };
const SPLASH_DP = 288;

/** Android uses only the shape of a themed or notification icon. */
const SILHOUETTE = { petals: '#FFFFFF', heart: '#FFFFFF' };

function writeXml(name: string, lines: string[]): void {
  const head = ['<?xml version="1.0" encoding="utf-8"?>', '<!-- Written by `npm run icons`. -->'];
  write(`${RES}/${name}.xml`, [...head, ...lines, ''].join('\n'));
}

function writeColours(name: string, colours: Record<string, string>): void {
  const lines = Object.entries(colours).map(([key, value]) => `    <color name="${key}">${value}</color>`);
  writeXml(name, ['<resources>', ...lines, '</resources>']);
}

async function drawLauncherIcons(): Promise<void> {
  const scale = (ICON.scale * ADAPTIVE_DP.shown) / ADAPTIVE_DP.layer;
  writeColours('values/ic_launcher_background', { ic_launcher_background: ICON.ground });
  writeXml('drawable/ic_launcher_foreground', toVectorDrawable({ ...ICON, scale }, ADAPTIVE_DP.layer));
  writeXml('drawable/ic_launcher_monochrome', toVectorDrawable({ ...SILHOUETTE, scale }, ADAPTIVE_DP.layer));

  for (const [name, radius] of Object.entries({ ic_launcher: 18, ic_launcher_round: 50 })) {
    writeXml(`mipmap-anydpi-v26/${name}`, [
      '<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">',
      '    <background android:drawable="@color/ic_launcher_background" />',
      '    <foreground android:drawable="@drawable/ic_launcher_foreground" />',
      '    <monochrome android:drawable="@drawable/ic_launcher_monochrome" />',
      '</adaptive-icon>',
    ]);
    for (const [density, pixels] of Object.entries(LEGACY_PIXELS)) {
      await writePng(`${RES}/mipmap-${density}/${name}.png`, { ...ICON, radius }, pixels);
    }
  }
}

export async function drawAndroid(): Promise<void> {
  await drawLauncherIcons();
  await writePng('assets/brand/play-store-icon.png', ICON, 512);
  writeXml('drawable/ic_notification', toVectorDrawable({ ...SILHOUETTE, scale: 1 }, 24));

  for (const [qualifier, palette] of Object.entries({ '': palettes.light, '-night': palettes.dark })) {
    const mark = { ...markIn(palette), scale: SPLASH_MARK_SIZE / SPLASH_DP };
    writeXml(`drawable${qualifier}/splash_logo`, toVectorDrawable(mark, SPLASH_DP));
    writeColours(`values${qualifier}/colors`, { paper: palette.paper, accent: palette.accent });
  }
}
