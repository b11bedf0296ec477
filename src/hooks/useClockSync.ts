import { useCallback } from 'react';
import { readClock } from '../store/actions/clock';
import { useAppDispatch } from '../store/hooks';
import { useForegroundEffect } from './useForeground';
import { useServices } from './useServices';

const MINUTE_MS = 60_000;

/** Reads the clock on foreground and at the turn of each minute, which catches midnight and a change of time zone. */
export function useClockSync(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  useForegroundEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      const tick = (): void => {
        dispatch(readClock());
        timer = setTimeout(tick, MINUTE_MS - (clock.now() % MINUTE_MS));
      };
      tick();
      return () => clearTimeout(timer);
    }, [clock, dispatch]),
  );
}
