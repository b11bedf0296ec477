import { bank } from '../../data/bank';
import type { QuestionQueue } from '../../data/records';
import type { RootState } from '../state';
import { selectPlanDayIds } from './plan';
import { selectDueIds, selectFinalCheckIds } from './review';

/** Returns the ids of the questions still in `queue`, in the order in which they are served. */
export function selectQueueIds(state: RootState, queue: QuestionQueue): string[] {
  switch (queue.type) {
    case 'due':
      return selectDueIds(state).filter(id => !queue.subject || bank.questions.find(id)?.subject === queue.subject);
    case 'finalCheck':
      return selectFinalCheckIds(state);
    case 'plan':
      return selectPlanDayIds(state, queue.date);
  }
}
