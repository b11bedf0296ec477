import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph } from './Glyph';

const WORDS = { statement: ['誤り', '正しい'], answer: ['不正解', '正解'], line: ['基準未満', '基準以上'] };

interface Props {
  isTrue: boolean;
  /** What is being marked, which decides what a screen reader says. */
  of: keyof typeof WORDS;
}

/** ○ or ×. Right and wrong are never told by colour alone. */
export function TruthMark({ isTrue, of }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={WORDS[of][Number(isTrue)]}>
      <Glyph name={isTrue ? 'ring' : 'close'} tone={isTrue ? 'right' : 'wrong'} heavy />
    </View>
  );
}
