import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph } from './Glyph';
import { ROW_BOX, RowText } from './Row';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Props {
  role?: 'checkbox' | 'radio';
  title: string;
  detail?: string;
  value: string;
  checked: boolean;
  onPress: () => void;
}

export function CheckRow({ role = 'checkbox', title, detail, value, checked, onPress }: Props): ReactElement {
  const shape = role === 'radio' ? 'rounded-full' : 'rounded-tag';
  return (
    <Tappable role={role} aria-checked={checked} className={ROW_BOX} onPress={onPress}>
      <View
        className={`h-6 w-6 items-center justify-center border ${shape} ${checked ? 'border-accent bg-accent' : 'border-edge bg-paper'}`}
      >
        {checked && <Glyph name="check" tone="over-accent" size={16} heavy />}
      </View>
      <RowText title={title} detail={detail} />
      <Txt bold>{value}</Txt>
    </Tappable>
  );
}
