import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

type Props = PropsWithChildren<{ text: string; isError?: boolean }>;

/** Something that the learner should know, which stays on the page. Children are its actions. */
export function Note({ text, isError, children }: Props): ReactElement {
  return (
    <View className={`my-2 gap-3 rounded-button p-3 ${isError ? 'bg-wrong-wash' : 'bg-wash'}`}>
      <Txt role={isError ? 'alert' : undefined} aria-live="polite" kind="small" tone={isError ? 'wrong' : 'ink'}>
        {text}
      </Txt>
      {children}
    </View>
  );
}
