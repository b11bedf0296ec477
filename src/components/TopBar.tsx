import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GlyphButton } from './GlyphButton';
import { Txt } from './Txt';

type Props = PropsWithChildren<{ title: string; lead?: ReactNode }>;

/** The top of a pushed screen: the way back (or `lead`), a title, and its children at the right. */
export function TopBar({ title, lead, children }: Props): ReactElement {
  const navigation = useNavigation();
  const goBack = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  return (
    <View className="min-h-[52px] flex-row items-center gap-1 border-b border-line px-1">
      {lead ?? <GlyphButton glyph="back" label="戻る" onPress={goBack} />}
      <Txt role="heading" kind="heading" className="flex-1">
        {title}
      </Txt>
      {children}
    </View>
  );
}

/** The top of a tab. */
export function TabTitle({ title, lead }: Props): ReactElement {
  return (
    <View className="min-h-[56px] flex-row items-center gap-2 px-gutter">
      {lead}
      <Txt role="heading" kind="title" className="flex-1">
        {title}
      </Txt>
    </View>
  );
}
