import type { Subject } from '../../data/content';
import type { Day, Plan } from '../../data/records';
import { availableDays, planDays } from '../../study/plan';
import type { Transaction } from '../persistence/transaction';
import { selectUnanswered } from '../selectors/practice';
import { selectPlanRows, selectPlanStartDay } from '../selectors/plan';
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
      save(tx => {
        const startDay = selectPlanStartDay(state);
        for (const { day, status } of selectPlanRows(state)) {
          if (day.date >= startDay) tx.remove('planDays', day.date);
          else if (day.done === undefined) tx.put('planDays', { ...day, done: status === 'done' });
        }
        for (const day of planDays(availableDays(plan, startDay), selectUnanswered(state), selectWeakest(state))) {
          tx.put('planDays', { ...day, freshBefore: tx.find('days', day.date)?.fresh });
        }
        tx.set('plan', plan);
        tx.set('settings', { ...tx.get('settings'), examDate: plan.examDate });
      }),
    );
  };

/** Stops one first answer in `subject` from counting toward the plan day of `date`. */
export function excludeFromPlanDay(tx: Transaction, date: Day, subject: Subject): void {
  const planDay = tx.find('planDays', date);
  if (!planDay) return;
  const excludedCount = (planDay.freshBefore?.[subject] ?? 0) + 1;
  tx.put('planDays', { ...planDay, freshBefore: { ...planDay.freshBefore, [subject]: excludedCount } });
}
