import type { ReactElement } from 'react';
import type { StackProps } from '../../navigation/routes';
import { Paywall } from './components/Paywall';

export function PaywallScreen({ navigation, route }: StackProps<'Paywall'>): ReactElement {
  return <Paywall reason={route.params?.reason} onBought={() => navigation.isFocused() && navigation.goBack()} />;
}
