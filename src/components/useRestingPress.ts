import { useLayoutEffect, useRef, useState } from 'react';

const REST_MS = 350;

/**
 * A button rests for a moment after it is pressed and after it appears. The second half of a double tap therefore
 * neither repeats an action nor falls on the button that took the first one's place.
 */
export function useRestingPress(onPress: () => void): [resting: boolean, press: () => void] {
  const [resting, setResting] = useState(true);
  const isReady = useRef(false);
  useLayoutEffect(() => {
    isReady.current = !resting;
    const timer = resting ? setTimeout(() => setResting(false), REST_MS) : undefined;
    return () => clearTimeout(timer);
  }, [resting]);
  const press = (): void => {
    if (!isReady.current) return;
    isReady.current = false;
    setResting(true);
    onPress();
  };
  return [resting, press];
}
