/** The cosmos on a square, as SVG and as an Android vector drawable. */
import { COSMOS } from '../../../src/theme/cosmos';
import { palettes, type Palette } from '../../../src/theme/tokens';

export interface Drawing {
  petals: string;
  heart: string;
  /** The mark's width as a share of the square's. */
  scale: number;
  ground?: string;
  /** Of the ground's corners, from 0 to 50 for a circle. */
  radius?: number;
}

export const ICON = {
  ground: palettes.light.accent,
  petals: palettes.dark.cosmos,
  heart: palettes.dark.pollen,
  scale: 0.78,
} satisfies Drawing;

/** In points. LaunchScreen.storyboard takes its size from the image. */
export const SPLASH_MARK_SIZE = 120;

export const markIn = ({ cosmos, pollen }: Palette): Drawing => ({ petals: cosmos, heart: pollen, scale: 1 });

const { angles, petal, heartRadius } = COSMOS;
const arc = (dx: number): string => `a${heartRadius} ${heartRadius} 0 1 0 ${dx} 0`;
const HEART = `M${50 - heartRadius} 50 ${arc(2 * heartRadius)} ${arc(-2 * heartRadius)} Z`;

export const toSvg = ({ petals, heart, scale, ground = 'none', radius = 0 }: Drawing, pixels: number): string =>
  [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">`,
    `<rect width="100" height="100" rx="${radius}" fill="${ground}"/>`,
    `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">`,
    ...angles.map(angle => `<path d="${petal}" fill="${petals}" transform="rotate(${angle} 50 50)"/>`),
    `<path d="${HEART}" fill="${heart}"/>`,
    '</g></svg>',
  ].join('');

export const toVectorDrawable = ({ petals, heart, scale }: Drawing, dp: number): string[] => [
  '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
  `    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="100" android:viewportHeight="100">`,
  `    <group android:pivotX="50" android:pivotY="50" android:scaleX="${scale.toFixed(3)}" android:scaleY="${scale.toFixed(3)}">`,
  ...angles.flatMap(angle => [
    `        <group android:pivotX="50" android:pivotY="50" android:rotation="${angle}">`,
    `            <path android:fillColor="${petals}" android:pathData="${petal}" />`,
    '        </group>',
  ]),
  `        <path android:fillColor="${heart}" android:pathData="${HEART}" />`,
  '    </group>',
  '</vector>',
];
