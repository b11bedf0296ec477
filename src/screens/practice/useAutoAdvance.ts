import { useCallback, useState } from 'react';
import { useVisibleEffect } from '../../hooks/useForeground';

const DELAY_MS = 1500;

export interface AutoAdvance {
  arm: (advance: () => void) => void;
  cancel: () => void;
}

function createAutoAdvance(): AutoAdvance {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return { arm: advance => (timer = setTimeout(advance, DELAY_MS)), cancel: () => clearTimeout(timer) };
}

/** A pending move to the next question. Leaving the screen or the app cancels it. */
export function useAutoAdvance(): AutoAdvance {
  const [autoAdvance] = useState(createAutoAdvance);
  useVisibleEffect(useCallback(() => autoAdvance.cancel, [autoAdvance]));
  return autoAdvance;
}
