import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { useLook } from '../theme/Look';
import { fonts, typeScale, type Tone, type TypeStyle } from '../theme/tokens';

export interface TxtProps extends TextProps {
  kind?: TypeStyle;
  tone?: Tone;
  bold?: boolean;
}

/** There are only a few dozen text styles, and a screen of text draws faster when they are shared. */
const made = new Map<string, TextStyle>();

function makeStyle(kind: TypeStyle, color: string, bold: boolean, scale: number): TextStyle {
  // Figures are large enough as they are, and nothing grows past them.
  const fontSize = Math.min(typeScale.figure.size, Math.round(typeScale[kind].size * scale));
  const lineHeight = Math.ceil(fontSize * typeScale[kind].leading);
  return StyleSheet.create({ text: { color, fontFamily: bold ? fonts.bold : fonts.regular, fontSize, lineHeight } })
    .text;
}

export function useTextStyle(kind: TypeStyle, tone: Tone = 'ink', bold = typeScale[kind].bold): TextStyle {
  const { palette, textScale } = useLook();
  const key = kind + palette[tone] + bold + textScale;
  const style = made.get(key) ?? makeStyle(kind, palette[tone], bold, textScale);
  made.set(key, style);
  return style;
}

/** All text is set through here, so that it has the bundled font and follows the text size setting. */
export function Txt({ kind = 'plain', tone, bold, style, ...rest }: TxtProps): ReactElement {
  return <Text style={[useTextStyle(kind, tone, bold), style]} {...rest} />;
}
