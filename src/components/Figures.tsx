import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Figure {
  label: string;
  value: string;
  tone?: Tone;
  onPress?: () => void;
}

/** A few figures side by side, between hairlines. */
export function Figures({ items }: { items: Figure[] }): ReactElement {
  return (
    <View className="-mt-px flex-row border-y border-line py-3">
      {items.map(({ label, value, tone, onPress }, index) => {
        const box = `shrink grow items-center px-1 ${index ? 'border-l border-line' : ''}`;
        const content = (
          <>
            <Txt kind="small" tone="muted" className="text-center">
              {label}
            </Txt>
            <Txt kind="heading" tone={tone} className="text-center">
              {value}
            </Txt>
          </>
        );
        return onPress ? (
          <Tappable key={label} className={box} onPress={onPress}>
            {content}
          </Tappable>
        ) : (
          <View key={label} accessible className={box}>
            {content}
          </View>
        );
      })}
    </View>
  );
}
