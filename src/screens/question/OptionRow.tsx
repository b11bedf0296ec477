import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GlyphButton, Tappable, Txt } from '../../components';
import { OptionText } from './OptionText';

interface Props {
  number: number;
  text: string;
  isChosen: boolean;
  isStruck: boolean;
  onChoose: () => void;
  onStrike: () => void;
}

export function OptionRow({ number, text, isChosen, isStruck, onChoose, onStrike }: Props): ReactElement {
  return (
    <View
      className={`-mx-gutter flex-row items-start border-t border-line ${isChosen ? 'bg-accent-wash' : 'bg-paper'}`}
    >
      <Tappable
        role="radio"
        aria-checked={isChosen}
        className="flex-1 flex-row items-start gap-2.5 py-3 pl-gutter"
        onPress={onChoose}
      >
        <View
          className={`min-h-7 min-w-7 items-center justify-center rounded-full border ${isChosen ? 'border-accent bg-accent' : 'border-edge bg-paper'}`}
        >
          <Txt kind="small" bold tone={isChosen ? 'over-accent' : 'muted'}>
            {number}
          </Txt>
        </View>
        <View className="flex-1">
          <OptionText text={text} isStruck={isStruck} />
        </View>
      </Tappable>
      <View className="pr-0.5 pt-1">
        <GlyphButton glyph="strike" label={`選択肢${number}を消す`} checked={isStruck} onPress={onStrike} />
      </View>
    </View>
  );
}
