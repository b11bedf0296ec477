/** Where each open session stands. One whose current question has left the bank is not offered for resuming. */
import { bank } from '../../data/bank';
import type { Question, QuickItem } from '../../data/content';
import type { Attempt, Draft, OpenPractice, OpenQuick } from '../../data/records';
import type { RootState } from '../state';
import { selectAllowance } from './access';
import { derived, record } from './base';

export interface PracticeStep {
  open: OpenPractice;
  question: Question;
  /** Present once the question is answered. */
  attempt?: Attempt;
}

export const selectPracticeStep = derived(
  [record('practice'), record('attempts')],
  (open, attempts): PracticeStep | undefined => {
    const question = open && bank.questions.find(open.questionIds[open.index]);
    if (!open || !question) return undefined;
    return { open, question, attempt: open.verdictId === undefined ? undefined : attempts.find(open.verdictId) };
  },
);

/** One shared object, so that a pre-rendered question keeps the same `draft` prop when it becomes current. */
const EMPTY_DRAFT: Draft = {};

/** Returns the step after the current one of `open`, skipping ids that are not in the bank, or undefined at the end. */
export function getNextPracticeStep(open: OpenPractice): PracticeStep | undefined {
  for (let index = open.index + 1; index < open.questionIds.length; index += 1) {
    const question = bank.questions.find(open.questionIds[index]);
    if (question)
      return { question, open: { ...open, index, draft: EMPTY_DRAFT, questionSeconds: 0, verdictId: undefined } };
  }
  return undefined;
}

/** An explanation is never locked. */
export const selectPracticeLocked = (state: RootState): boolean =>
  !selectPracticeStep(state)?.attempt && selectAllowance(state) === 0;

export interface QuickStep {
  open: OpenQuick;
  item: QuickItem;
  answer?: boolean;
}

export const selectQuickStep = derived([record('quick')], (open): QuickStep | undefined => {
  const item = open && bank.quickItems.find(open.questionIds[open.index]);
  return open && item ? { open, item, answer: open.answers[item.id] } : undefined;
});
