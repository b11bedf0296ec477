import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

type Props = PropsWithChildren<{ text: string; isError?: boolean }>;

/** Something that the learner should know, which stays on the page. Children are its actions. */
export function Note({ text, isError, children }: Props): ReactElement {
  useAnnouncement(text);
  return (
    <View className={`my-2 gap-3 rounded-button p-3 ${isError ? 'bg-wrong-wash' : 'bg-wash'}`}>
      <Txt role={isError ? 'alert' : undefined} kind="small" tone={isError ? 'wrong' : 'ink'}>
        {text}
      </Txt>
      {children}
    </View>
  );
}
