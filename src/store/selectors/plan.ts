import type { Day, Plan, PlanDay } from '../../data/records';
import { addDays } from '../../study/days';
import { compareText } from '../../study/lists';
import { statusOf, workLeft, type PlanStatus } from '../../study/plan';
import type { RootState } from '../state';
import { selectIsOffered } from './access';
import { derived, record, selectToday } from './base';
import { selectAnsweredIds } from './practice';

export interface PlanRow {
  day: PlanDay;
  left: string[];
  status: PlanStatus;
}

const selectRowOf = derived(
  [selectIsOffered, selectAnsweredIds, record('days'), selectToday],
  (isOffered, answered, days, today) =>
    (day: PlanDay): PlanRow => {
      const isOpen = (id: string): boolean => isOffered(id) && !answered.has(id);
      const left = day.done === undefined ? workLeft(day, days.find(day.date), isOpen) : [];
      return { day, left, status: statusOf(day, left, today) };
    },
);

/** The plan, for as long as the learner still has an exam ahead. */
export const selectPlan = ({ records: { plan, settings }, status: { today } }: RootState): Plan | null =>
  plan && plan.examDate >= today && (settings.examDate ?? '') >= today ? plan : null;

/** Whether the exam date in the settings has changed since the plan was made. */
export function selectIsPlanStale(state: RootState): boolean {
  const plan = selectPlan(state);
  return plan !== null && plan.examDate !== state.records.settings.examDate;
}

export const selectPlanToday = derived(
  [selectPlan, record('planDays'), selectToday, selectRowOf],
  (plan, planDays, today, rowOf) => {
    const day = plan ? planDays.find(today) : undefined;
    return day && rowOf(day);
  },
);

/** The first day that a new plan may use: tomorrow if today's work is done, otherwise today. */
export const selectPlanStartDay = (state: RootState): Day =>
  addDays(selectToday(state), selectPlanToday(state)?.status === 'done' ? 1 : 0);

/** Returns the ids left on the plan day of `date`, reading only that day's chunk. */
export function selectPlanDayIds(state: RootState, date: Day): string[] {
  const planDay = state.records.planDays.find(date);
  return planDay ? selectRowOf(state)(planDay).left : [];
}

export const selectPlanRows = derived([record('planDays'), selectRowOf], (planDays, rowOf) =>
  planDays
    .all()
    .map(rowOf)
    .sort((a, b) => compareText(a.day.date, b.day.date)),
);
