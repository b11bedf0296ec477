import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ROW_BOX, RowText } from './Row';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes one large target and one stop for a screen reader. */
export function SwitchRow({ title, detail, value, onChange }: Props): ReactElement {
  return (
    <Tappable role="switch" aria-checked={value} className={ROW_BOX} onPress={() => onChange(!value)}>
      <RowText title={title} detail={detail} />
      <View
        className={`h-7 w-12 justify-center rounded-full px-0.5 ${value ? 'items-end bg-accent' : 'items-start bg-edge'}`}
      >
        <View className="h-6 w-6 rounded-full bg-paper" />
      </View>
    </Tappable>
  );
}
