import { useCallback } from 'react';
import { beginStudy, saveWithTime } from '../store/actions/studyTime';
import { useAppDispatch } from '../store/hooks';
import type { Activity } from '../store/studyMeter';
import { useVisibleEffect } from './useForeground';

/** No event announces a kill, so this is the most study time that one can cost. */
const SAVE_EVERY_MS = 20_000;

/** Makes a screen a study screen: time counts while it is showing. */
export function useStudyTime(activity: Activity): void {
  const dispatch = useAppDispatch();
  useVisibleEffect(
    useCallback(() => {
      const stop = dispatch(beginStudy(activity));
      // A failure is told once. The time stays in hand for the next commit that succeeds.
      const timer = setInterval(() => dispatch(saveWithTime()) || clearInterval(timer), SAVE_EVERY_MS);
      return () => {
        clearInterval(timer);
        stop();
      };
    }, [activity, dispatch]),
  );
}
