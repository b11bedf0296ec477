import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

/** A titled part of a page. */
export function Group({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="pt-6">
      <Txt role="heading" kind="small" tone="muted" bold className="pb-2">
        {title}
      </Txt>
      {children}
    </View>
  );
}
