import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { REST_MS } from './useRestingPress';

/** Blocks taps on `children` for `REST_MS` after mount, so the second tap of a double tap cannot land on them. */
export function TapGuard({ children }: PropsWithChildren): ReactElement {
  const [pointerEvents, setPointerEvents] = useState<ViewStyle['pointerEvents']>('none');
  useEffect(() => {
    const timer = setTimeout(() => setPointerEvents('auto'), REST_MS);
    return () => clearTimeout(timer);
  }, []);
  // Without `collapsable={false}`, Fabric would flatten this view when the timer fires and reparent every child.
  return (
    <View collapsable={false} style={{ pointerEvents }}>
      {children}
    </View>
  );
}
