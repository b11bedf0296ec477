import type { Config } from 'tailwindcss';
import { palettes, radii, spaces } from './src/theme/tokens';

const mapped = <T>(tokens: Record<string, T>, format: (value: T, name: string) => string): Record<string, string> =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, format(value, name)]));

/** The look has none of these, and each would set variables on every element. */
const UNUSED_EFFECTS =
  'backdropFilter borderSpacing boxShadow contain filter fontVariantNumeric gradientColorStops ringWidth scrollSnapType touchAction transform';

const config: Config = {
  content: ['./App.tsx', './src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(UNUSED_EFFECTS.split(' ').map(name => [name, false])),
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapped(palettes.light, (_, tone) => `rgb(var(--${tone}) / <alpha-value>)`),
    },
    // Text takes its colour from `Txt`. As a class, the tone `right` would collide with the alignment `text-right`.
    textColor: {},
    borderRadius: mapped(radii, radius => `${radius}px`),
    extend: { spacing: mapped(spaces, space => `${space}px`) },
  },
};

export default config;
