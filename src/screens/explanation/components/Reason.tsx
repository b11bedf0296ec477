import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Prose, TruthMark, Txt } from '../../../components';
import { OptionText } from '../../question/OptionText';

type Props = PropsWithChildren<{ label: string; isTrue: boolean; text: string; note: string }>;

/** An option or statement with its ○ or × and its note. Children are badges. */
export function Reason({ label, isTrue, text, note, children }: Props): ReactElement {
  return (
    <View testID="reason" className="gap-1.5 border-t border-line py-4">
      <View className="flex-row flex-wrap items-center gap-2">
        <Txt kind="heading">{label}</Txt>
        <TruthMark of="statement" isTrue={isTrue} />
        {children}
      </View>
      <OptionText text={text} />
      <View className="mt-1 rounded-button bg-wash px-3 py-2.5">
        <Prose rich text={note} />
      </View>
    </View>
  );
}
