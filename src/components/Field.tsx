import { useContext, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useLook } from '../theme/Look';
import { grouped } from '../wording/formats';
import { TouchContext } from './TouchWatch';
import { Txt, useTextStyle } from './Txt';

type InputProps = Omit<TextInputProps, 'value' | 'maxLength'> & { ref?: Ref<TextInput> };

/**
 * It takes no `value` or `maxLength`, since either breaks kana conversion. `defaultValue` is read once; a new `key`
 * resets it.
 */
export function BareInput({ defaultValue, onChangeText, ...rest }: InputProps): ReactElement {
  const [firstValue] = useState(defaultValue);
  const onTouch = useContext(TouchContext);
  const { palette } = useLook();
  const { lineHeight, ...font } = useTextStyle('reading');
  return (
    <TextInput
      defaultValue={firstValue}
      placeholderTextColor={palette.muted}
      style={[font, rest.multiline && { lineHeight }]}
      textAlignVertical={rest.multiline ? 'top' : 'center'}
      onChangeText={text => {
        onTouch();
        onChangeText?.(text);
      }}
      {...rest}
    />
  );
}

export interface FieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
  counter?: { length: number; limit: number };
  /** Takes all the height that the page and the keyboard leave. */
  fills?: boolean;
}

export function Field({
  label,
  hint,
  error,
  counter,
  fills,
  className = fills ? 'flex-1' : 'min-h-12',
  ...input
}: FieldProps): ReactElement {
  const isOver = counter !== undefined && counter.length > counter.limit;
  return (
    <View className={fills ? 'flex-1 gap-1.5' : 'gap-1.5'}>
      <View className="flex-row items-end gap-2">
        <Txt kind="small" tone="muted" bold className="flex-1">
          {label}
        </Txt>
        {counter && (
          <Txt kind="small" tone={isOver ? 'wrong' : 'muted'} bold={isOver}>
            {`${grouped(counter.length)} / ${grouped(counter.limit)}字`}
          </Txt>
        )}
      </View>
      <BareInput
        aria-label={label}
        className={`rounded-button border bg-paper px-3 py-3 ${error || isOver ? 'border-wrong' : 'border-edge'} ${className}`}
        {...input}
      />
      {error ? (
        <Txt role="alert" aria-live="polite" kind="small" tone="wrong">
          {error}
        </Txt>
      ) : null}
      {hint && !error ? (
        <Txt kind="small" tone="muted">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}
