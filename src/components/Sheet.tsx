import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ColorScope } from '../theme/Look';
import { spaces } from '../theme/tokens';
import { AboveKeyboard } from './AboveKeyboard';
import { Txt } from './Txt';

type Props = PropsWithChildren<{ title: string; onClose: () => void; actions: ReactNode }>;

/** Told 1 when a sheet opens and -1 when it closes. */
export const SheetCountContext = createContext<(change: number) => void>(() => {});

/** A bottom sheet, open for as long as it is rendered. Its content scrolls and its actions stay in view. */
export function Sheet({ title, onClose, actions, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const count = useContext(SheetCountContext);
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, [count]);
  // Android dismisses a blurred screen's Modal without `onRequestClose`, which would leave the sheet counted as open.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <ColorScope>
        <View className="absolute inset-0 bg-veil/60" />
        <AboveKeyboard>
          <Pressable role="button" aria-label="シートを閉じる" className="min-h-20 flex-1" onPress={onClose} />
          <View
            className="shrink gap-3 rounded-t-sheet border-t border-line bg-paper px-gutter pt-6"
            style={{ paddingBottom: bottom + spaces.gutter }}
          >
            <Txt role="heading" kind="heading">
              {title}
            </Txt>
            <ScrollView className="grow-0" tabIndex={0} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
            <View className="gap-2 pt-2">{actions}</View>
          </View>
        </AboveKeyboard>
      </ColorScope>
    </Modal>
  );
}
