import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toggled } from '../study/lists';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

function Chip({ label, checked, onPress }: { label: string; checked: boolean; onPress: () => void }): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      className={`max-w-full items-center justify-center rounded-full border px-3.5 py-1 ${checked ? 'border-accent bg-accent-wash' : 'border-line bg-paper'}`}
      onPress={onPress}
    >
      <Txt kind="small" tone={checked ? 'accent' : 'ink'} bold={checked}>
        {label}
      </Txt>
    </Tappable>
  );
}

interface Props<T> {
  label: string;
  options: readonly T[];
  nameOf: (option: T) => string;
  value: readonly T[];
  onChange: (value: T[]) => void;
  /** Whether a first chip, すべて, stands for choosing none. */
  withAll?: boolean;
  /** Set inside a horizontal ScrollView, where a rounding error in Yoga can otherwise wrap the last chip. */
  singleLine?: boolean;
}

/** Any number out of several. */
export function Chips<T extends string | number>({
  label,
  options,
  nameOf,
  value,
  onChange,
  withAll = true,
  singleLine,
}: Props<T>): ReactElement {
  return (
    <View role="group" aria-label={label} className={`flex-row gap-2 ${singleLine ? 'flex-nowrap' : 'flex-wrap'}`}>
      {withAll && <Chip label="すべて" checked={value.length === 0} onPress={() => onChange([])} />}
      {options.map(option => (
        <Chip
          key={option}
          label={nameOf(option)}
          checked={value.includes(option)}
          onPress={() => onChange(toggled(value, option))}
        />
      ))}
    </View>
  );
}
