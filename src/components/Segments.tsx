import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Props<T> {
  label: string;
  options: readonly T[];
  nameOf: (option: T) => string;
  value: T;
  onChange: (value: NoInfer<T>) => void;
}

/** One out of a few. */
export function Segments<T extends string | number>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: Props<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-button bg-wash">
      {options.map(option => {
        const checked = option === value;
        return (
          <Tappable
            key={option}
            role="radio"
            aria-checked={checked}
            className={`shrink grow items-center justify-center rounded-button border px-2 py-1 ${checked ? 'border-accent bg-accent-wash' : 'border-transparent bg-transparent'}`}
            onPress={() => onChange(option)}
          >
            <Txt kind="small" tone={checked ? 'accent' : 'ink'} bold={checked} className="text-center">
              {nameOf(option)}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}
