import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Aside, TruthMark, Txt } from '../../../components';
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
      <Aside className="mt-1" text={note} />
    </View>
  );
}
