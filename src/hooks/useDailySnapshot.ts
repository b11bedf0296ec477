import { useCallback } from 'react';
import { saveSnapshot } from '../store/actions/backup';
import { useAppDispatch } from '../store/hooks';
import { useVisibleEffect } from './useForeground';

const QUIET_MS = 2000;

/** Takes the day's snapshot once the tabs have been showing for a moment, which keeps it out of start-up and study. */
export function useDailySnapshot(): void {
  const dispatch = useAppDispatch();
  useVisibleEffect(
    useCallback(() => {
      const timer = setTimeout(() => dispatch(saveSnapshot()), QUIET_MS);
      return () => clearTimeout(timer);
    }, [dispatch]),
  );
}
