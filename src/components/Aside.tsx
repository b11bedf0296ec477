import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Prose } from './Prose';

interface Props {
  text: string;
  /** Normalised search terms to highlight in `text`. */
  words?: readonly string[];
  className?: string;
}

/** Renders `text` on a grey background. `text` is parsed as markdown, so pass bundled content only. */
export function Aside({ text, words, className = '' }: Props): ReactElement {
  return (
    <View className={`rounded-button bg-wash px-3 py-2.5 ${className}`}>
      <Prose rich text={text} words={words} />
    </View>
  );
}
