import { useNavigation } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import type { AppStore } from '../store/createStore';
import { useAppStore } from '../store/hooks';

/**
 * A screen sees the store change only while it has focus, and catches up when focus returns. So the tabs under a
 * session cost nothing at each answer, and a screen that is sliding away keeps what it showed.
 */
function WhileFocused({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const view = useMemo((): AppStore => {
    let seen = store.getState();
    return {
      ...store,
      getState: () => (navigation.isFocused() ? (seen = store.getState()) : seen),
      subscribe: listener => {
        const stops = [
          store.subscribe(() => navigation.isFocused() && listener()),
          navigation.addListener('focus', listener),
        ];
        return () => stops.forEach(stop => stop());
      },
    };
  }, [navigation, store]);
  return <Provider store={view}>{children}</Provider>;
}

export const screenLayout = ({ children }: PropsWithChildren): ReactElement => <WhileFocused>{children}</WhileFocused>;
