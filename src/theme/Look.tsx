import { colorScheme, vars } from 'nativewind';
import { createContext, useContext, useLayoutEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import type { Settings } from '../data/records';
import { palettes, textScales, type Palette } from './tokens';

interface Look {
  scheme: keyof typeof palettes;
  palette: Palette;
  textScale: number;
}

const LookContext = createContext<Look>({ scheme: 'light', palette: palettes.light, textScale: 1 });

export const useLook = (): Look => useContext(LookContext);

const channelsOf = (hex: string): string => [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(' ');

const variablesOf = (palette: Palette): ReturnType<typeof vars> =>
  vars(Object.fromEntries(Object.entries(palette).map(([tone, hex]) => [`--${tone}`, channelsOf(hex)])));

const VARIABLES = { light: variablesOf(palettes.light), dark: variablesOf(palettes.dark) };

/** Gives colour classes their values. A modal is a tree of its own, and needs another. */
export function ColorScope({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1" style={VARIABLES[useLook().scheme]}>
      {children}
    </View>
  );
}

type Props = PropsWithChildren<Partial<Pick<Settings, 'theme' | 'textSize'>>>;

export function LookProvider({ theme = 'system', textSize = 'normal', children }: Props): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;
  const look = useMemo(
    (): Look => ({ scheme, palette: palettes[scheme], textScale: textScales[textSize] }),
    [scheme, textSize],
  );
  // The keyboard and the system's sheets follow the chosen theme too.
  useLayoutEffect(() => colorScheme.set(theme), [theme]);

  return (
    <LookContext value={look}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ColorScope>{children}</ColorScope>
    </LookContext>
  );
}
