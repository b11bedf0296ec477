import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '../../components';

const IS_ROW_OF_CELLS = /^ア：.+　イ：/;

/** An option's words. A 空欄補充 row, `ア：…　イ：…`, is set as labelled cells that wrap whole. */
export function OptionText({ text, isStruck }: { text: string; isStruck?: boolean }): ReactElement {
  const look = {
    kind: 'reading',
    tone: isStruck ? 'muted' : 'ink',
    className: isStruck ? 'shrink line-through' : 'shrink no-underline',
  } as const;
  if (!IS_ROW_OF_CELLS.test(text)) return <Txt {...look}>{text}</Txt>;
  return (
    <View className="flex-row flex-wrap gap-x-4">
      {text.split('　').map(cell => (
        <View key={cell} className="max-w-full flex-row gap-1.5">
          <Txt kind="reading" tone="muted" bold>
            {cell[0]}
          </Txt>
          <Txt {...look}>{cell.slice(2)}</Txt>
        </View>
      ))}
    </View>
  );
}
