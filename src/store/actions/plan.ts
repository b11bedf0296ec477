import type { Plan } from '../../data/records';
import { availableDays, planDays } from '../../study/plan';
import { selectUnanswered } from '../selectors/practice';
import { selectPlanRows } from '../selectors/plan';
import { selectWeakest } from '../selectors/progress';
import type { Thunk } from '../state';
import { readClock } from './clock';
import { save } from './save';

/** Makes the plan afresh from today. Past days stay, with their outcome fixed. */
export const makePlan =
  (plan: Plan): Thunk<boolean> =>
  (dispatch, getState) => {
    dispatch(readClock());
    const state = getState();
    return dispatch(
      save((tx, { today }) => {
        for (const { day, status } of selectPlanRows(state)) {
          if (day.date >= today) tx.remove('planDays', day.date);
          else if (day.done === undefined) tx.put('planDays', { ...day, done: status === 'done' });
        }
        for (const day of planDays(availableDays(plan, today), selectUnanswered(state), selectWeakest(state)))
          tx.put('planDays', day);
        tx.set('plan', plan);
        tx.set('settings', { ...tx.get('settings'), examDate: plan.examDate });
      }),
    );
  };
