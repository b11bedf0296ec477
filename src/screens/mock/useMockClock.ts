import throttle from 'lodash.throttle';
import { useCallback, useState } from 'react';
import { useVisibleEffect } from '../../hooks/useForeground';
import { useServices } from '../../hooks/useServices';
import { saveMockClock } from '../../store/actions/mock';
import { useAppStore } from '../../store/hooks';

const TICK_MS = 250;
const SAVE_MS = 1000;

/**
 * The whole seconds left. They are worked out from timestamps, so a late tick loses nothing, and run only while the
 * mock is showing. `onTimeUp` must be memoised.
 */
export function useMockClock(onTimeUp: () => void): number {
  const { dispatch, getState } = useAppStore();
  const { clock } = useServices();
  const [shown, setShown] = useState(() => Math.ceil(getState().records.mockRemainingSec));

  useVisibleEffect(
    useCallback(() => {
      const endsAt = clock.uptime() + getState().records.mockRemainingSec * 1000;
      const save = throttle((seconds: number) => dispatch(saveMockClock(seconds)), SAVE_MS, { leading: false });
      const read = (): number => {
        const left = Math.max(0, Math.floor(endsAt - clock.uptime()) / 1000);
        setShown(Math.ceil(left));
        save(left);
        return left;
      };
      const timer = setInterval(() => {
        if (read() > 0) return;
        clearInterval(timer);
        save.flush();
        onTimeUp();
      }, TICK_MS);
      return () => {
        clearInterval(timer);
        read();
        save.flush();
      };
    }, [clock, dispatch, getState, onTimeUp]),
  );
  return shown;
}
