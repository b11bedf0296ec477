/** Every colour, size and radius. Pure data, since the Tailwind config reads it too. */

const indigo = { 50: '#EDF1FA', 300: '#9DB4F0', 700: '#27448C', 900: '#222D4A', 950: '#101A33' };
const grey = {
  0: '#FFFFFF',
  50: '#F4F5F7',
  100: '#E9EBF0',
  200: '#DFE2E8',
  400: '#A3AAB8',
  500: '#7F8694',
  600: '#5A6170',
  750: '#323845',
  850: '#20252F',
  900: '#1A1D24',
  950: '#14171E',
};

const light = {
  paper: grey[0],
  wash: grey[50],
  ink: grey[900],
  muted: grey[600],
  line: grey[200],
  edge: grey[500],
  veil: grey[950],
  accent: indigo[700],
  'accent-wash': indigo[50],
  'over-accent': grey[0],
  cosmos: '#C2386F',
  pollen: '#F0B840',
  right: '#14713F',
  'right-wash': '#E8F5ED',
  wrong: '#B92D22',
  'wrong-wash': '#FCEEEC',
  marker: '#FDEB9E',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  paper: grey[950],
  wash: grey[850],
  ink: grey[100],
  muted: grey[400],
  line: grey[750],
  edge: grey[500],
  veil: '#000000',
  accent: indigo[300],
  'accent-wash': indigo[900],
  'over-accent': indigo[950],
  cosmos: '#F28DB5',
  pollen: '#F0B840',
  right: '#6FD39B',
  'right-wash': '#172D24',
  wrong: '#FF958B',
  'wrong-wash': '#372022',
  marker: '#5C4D12',
};

export const palettes = { light, dark };

export const radii = { tag: 4, button: 12, card: 16, sheet: 24, full: 9999 };

export const spaces = { gutter: 16, target: 44 };

/** Weight is chosen by family. With `fontWeight`, Android would fall back to the system font. */
export const fonts = { regular: 'BIZUDPGothic-Regular', bold: 'BIZUDPGothic-Bold' };

/** Leading stays at 1.5 or more, below which Android clips this font. */
export const typeScale = {
  figure: { size: 32, leading: 1.5, bold: true },
  title: { size: 21, leading: 1.5, bold: true },
  heading: { size: 17, leading: 1.5, bold: true },
  statement: { size: 18, leading: 1.75, bold: false },
  reading: { size: 16, leading: 1.72, bold: false },
  plain: { size: 15, leading: 1.55, bold: false },
  small: { size: 13, leading: 1.55, bold: false },
  tiny: { size: 11, leading: 1.5, bold: false },
};

export type TypeStyle = keyof typeof typeScale;

export const textScales = { normal: 1, large: 1.15, largest: 1.3 };
