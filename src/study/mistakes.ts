/** The mistakes notebook: a wrong answer opens an entry, and two correct ones in a row, from any mode, clear it. */
import type { Attempt, Mistake } from '../data/records';

export const RUN_TO_CLEAR = 2;

export type MistakeOrder = 'recent' | 'frequent';

export function noteAnswer(
  held: Mistake | undefined,
  { questionId, correct, answeredAt }: Pick<Attempt, 'questionId' | 'correct' | 'answeredAt'>,
): Mistake | undefined {
  if (!correct)
    return { questionId, count: (held?.count ?? 0) + 1, lastWrongAt: answeredAt, correctRun: 0, cleared: false };
  if (!held || held.cleared) return held;
  const correctRun = Math.min(held.correctRun + 1, RUN_TO_CLEAR);
  return { ...held, correctRun, cleared: correctRun === RUN_TO_CLEAR };
}

export const orderMistakes = (mistakes: readonly Mistake[], order: MistakeOrder): Mistake[] =>
  mistakes.slice().sort((a, b) => (order === 'frequent' ? b.count - a.count : 0) || b.lastWrongAt - a.lastWrongAt);
