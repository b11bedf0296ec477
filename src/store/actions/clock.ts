import type { Day } from '../../data/records';
import { dayOf } from '../../study/days';
import { statusChanged, type Thunk } from '../state';

export interface Moment {
  now: number;
  today: Day;
}

export const momentOf = (now: number): Moment => ({ now, today: dayOf(now) });

/** Brings the screens up to the present. */
export const readClock =
  (): Thunk =>
  (dispatch, _getState, { services }) => {
    dispatch(statusChanged(momentOf(services.clock.now())));
  };
