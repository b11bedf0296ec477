import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';

/** A screen's frame, clear of the status bar, the home bar and the keyboard. */
export function Page({ children }: PropsWithChildren): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isOverTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: isOverTabBar ? 0 : bottom };
  return (
    <View className="flex-1 bg-paper" style={insets}>
      <AboveKeyboard>{children}</AboveKeyboard>
    </View>
  );
}

/** Holds a page's main action at the bottom, under the thumb. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  return <View className="gap-2 border-t border-line bg-paper px-gutter py-3">{children}</View>;
}
