import type { ReactElement } from 'react';
import type { StackProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectAllowance } from '../../store/selectors/access';
import { Paywall } from './components/Paywall';

export function PaywallScreen({ navigation, route }: StackProps<'Paywall'>): ReactElement {
  const reason = route.params?.reason;
  const allowance = useAppSelector(selectAllowance);
  // The quota resets at midnight, which can pass while this screen is open.
  const isReasonStale = reason === 'quota' && allowance > 0;
  return (
    <Paywall
      reason={isReasonStale ? undefined : reason}
      onBought={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
