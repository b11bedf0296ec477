import { useContext, useRef, useState, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { useLook } from '../theme/Look';
import { grouped } from '../wording/formats';
import { TouchContext } from './TouchWatch';
import { Txt, useTextStyle } from './Txt';
import { useAnnouncement } from './useAnnouncement';

/** Android ignores `numbers-and-punctuation` and would open the kana keyboard. */
export const DATE_TIME_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type InputProps = Omit<TextInputProps, 'value' | 'maxLength'> & { ref?: Ref<TextInput> };

/**
 * It takes no `value` or `maxLength`, since either breaks kana conversion. `defaultValue` is read once; a new `key`
 * resets it.
 */
export function BareInput({ defaultValue, onChangeText, ...rest }: InputProps): ReactElement {
  const onTouch = useContext(TouchContext);
  const { palette, scheme, textScale } = useLook();
  // When its font or colour changes, a phone's field goes back to `defaultValue`. So it starts afresh from its text.
  const look = [scheme, textScale, useWindowDimensions().fontScale].join();
  const latest = useRef(defaultValue);
  const [start, setStart] = useState({ look, text: defaultValue });
  if (start.look !== look) setStart({ look, text: latest.current });
  const { lineHeight, ...font } = useTextStyle('reading');
  return (
    <TextInput
      key={start.look}
      defaultValue={start.text}
      placeholderTextColor={palette.muted}
      style={[font, rest.multiline && { lineHeight }]}
      textAlignVertical={rest.multiline ? 'top' : 'center'}
      onChangeText={text => {
        latest.current = text;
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
  useAnnouncement(error);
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
        <Txt role="alert" kind="small" tone="wrong">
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
