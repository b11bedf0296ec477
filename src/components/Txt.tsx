import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useLook } from '../theme/Look';
import { fonts, typeScale, type Tone, type TypeStyle } from '../theme/tokens';

export interface TxtProps extends TextProps {
  kind?: TypeStyle;
  tone?: Tone;
  bold?: boolean;
}

export function useTextStyle(kind: TypeStyle, tone: Tone = 'ink', bold = typeScale[kind].bold): TextStyle {
  const { palette, textScale } = useLook();
  // Figures are large enough as they are, and nothing grows past them.
  const fontSize = Math.min(typeScale.figure.size, Math.round(typeScale[kind].size * textScale));
  const lineHeight = Math.ceil(fontSize * typeScale[kind].leading);
  return { color: palette[tone], fontFamily: bold ? fonts.bold : fonts.regular, fontSize, lineHeight };
}

/** All text is set through here, so that it has the bundled font and follows the text size setting. */
export function Txt({ kind = 'plain', tone, bold, style, ...rest }: TxtProps): ReactElement {
  return <Text style={[useTextStyle(kind, tone, bold), style]} {...rest} />;
}
