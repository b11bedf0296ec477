import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabRoutes } from '../navigation/routes';

type OpenTab = <Name extends keyof TabRoutes>(screen: Name, params?: TabRoutes[Name]) => void;

/** Goes to a tab from anywhere, closing the screens above it. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation();
  return useCallback(
    (screen, params) => navigation.dispatch(StackActions.popTo('Tabs', { screen, params })),
    [navigation],
  );
}
