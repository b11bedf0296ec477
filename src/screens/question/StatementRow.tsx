import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GlyphButton, Txt } from '../../components';
import { markOf } from '../../wording/labels';

interface Props {
  label: string;
  text: string;
  mark: boolean | null;
  onMark: (mark: boolean | null) => void;
}

/** One of ア〜オ, with the ○ and × that a learner would pencil beside it. */
export function StatementRow({ label, text, mark, onMark }: Props): ReactElement {
  return (
    <View className="-mx-gutter flex-row items-start border-t border-line pl-gutter pr-0.5">
      <Txt kind="reading" bold className="min-w-7 py-3 pr-2">
        {label}
      </Txt>
      <Txt kind="reading" className="flex-1 py-3">
        {text}
      </Txt>
      <View className="py-1">
        {[true, false].map(value => (
          <GlyphButton
            key={markOf(value)}
            glyph={value ? 'ring' : 'close'}
            label={`${label}に${markOf(value)}を付ける`}
            checked={mark === value}
            onPress={() => onMark(mark === value ? null : value)}
          />
        ))}
      </View>
    </View>
  );
}
