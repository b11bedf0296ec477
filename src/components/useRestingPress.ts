import { NavigationContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useLayoutEffect, useRef, useState } from 'react';

export const REST_MS = 350;

/**
 * A button rests for a moment after it is pressed and after it comes into view. The second half of a double tap
 * therefore neither repeats an action nor falls on the button that took the first one's place.
 */
export function useRestingPress(onPress: () => void): [resting: boolean, press: () => void] {
  const navigation = useContext(NavigationContext);
  const [resting, setResting] = useState(true);
  const isReady = useRef(false);
  useEffect(() => navigation?.addListener('focus', () => setResting(true)), [navigation]);
  useLayoutEffect(() => {
    isReady.current = !resting;
    const timer = resting ? setTimeout(() => setResting(false), REST_MS) : undefined;
    return () => clearTimeout(timer);
  }, [resting]);
  const press = (): void => {
    if (!isReady.current) return;
    isReady.current = false;
    startTransition(() => setResting(true));
    onPress();
  };
  return [resting, press];
}
