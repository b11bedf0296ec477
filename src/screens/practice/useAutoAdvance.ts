import { useCallback, useRef } from 'react';
import { useVisibleEffect } from '../../hooks/useForeground';

const DELAY_MS = 1500;

/** A pending move to the next question. Leaving the screen or the app cancels it. */
export function useAutoAdvance(): { arm: (advance: () => void) => void; cancel: () => void } {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const cancel = useCallback((): void => {
    if (timer.current !== undefined) clearTimeout(timer.current);
  }, []);
  useVisibleEffect(useCallback(() => cancel, [cancel]));
  return {
    cancel,
    arm: advance => {
      timer.current = setTimeout(advance, DELAY_MS);
    },
  };
}
