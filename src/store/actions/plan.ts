import type { Plan } from '../../data/records';
import { addDays } from '../../study/days';
import { availableDays, planDays } from '../../study/plan';
import { selectUnanswered } from '../selectors/practice';
import { selectPlanRows, selectPlanToday } from '../selectors/plan';
import { selectWeakest } from '../selectors/progress';
import type { Thunk } from '../state';
import { readClock } from './clock';
import { save } from './save';

/** Makes the plan afresh from today. Past days stay with their outcome fixed, and so does today if it is done. */
export const makePlan =
  (plan: Plan): Thunk<boolean> =>
  (dispatch, getState) => {
    dispatch(readClock());
    const state = getState();
    return dispatch(
      save((tx, { today }) => {
        const first = selectPlanToday(state)?.status === 'done' ? addDays(today, 1) : today;
        for (const { day, status } of selectPlanRows(state)) {
          if (day.date >= first) tx.remove('planDays', day.date);
          else if (day.done === undefined) tx.put('planDays', { ...day, done: status === 'done' });
        }
        for (const day of planDays(availableDays(plan, first), selectUnanswered(state), selectWeakest(state))) {
          tx.put('planDays', { ...day, freshBefore: tx.find('days', day.date)?.fresh });
        }
        tx.set('plan', plan);
        tx.set('settings', { ...tx.get('settings'), examDate: plan.examDate });
      }),
    );
  };
