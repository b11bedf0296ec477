import { useDeferredValue } from 'react';

/** Lags behind `step` for one frame when it gains a verdict, so that the verdict is painted before all that follows. */
export function useAfterVerdict<Step>(step: Step, hasVerdict: boolean): Step {
  const deferred = useDeferredValue(step);
  return hasVerdict ? deferred : step;
}
