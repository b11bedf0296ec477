import { useCallback } from 'react';
import { refreshEntitlement } from '../store/actions/premium';
import { useAppDispatch } from '../store/hooks';
import { useForegroundEffect } from './useForeground';
import { useServices } from './useServices';

/** Asks the app store at each start and foreground, and whenever it reports a change. */
export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  useForegroundEffect(
    useCallback(() => {
      dispatch(refreshEntitlement());
      return billing.onChange(() => dispatch(refreshEntitlement()));
    }, [billing, dispatch]),
  );
}
