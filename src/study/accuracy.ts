/** Accuracy uses first attempts only, since repeats measure memory of the question rather than of the law. */
import { SUBJECTS, type Question, type Subject } from '../data/content';
import type { Attempt, Totals } from '../data/records';

export const ANSWERS_TO_RANK = 10;
const TIMES_KEPT = 50;

export type Tallies = Totals['firstAttempts'];

export function tally(tallies: Tallies, subject: Subject, correct: boolean): Tallies {
  const held = tallies[subject] ?? { answered: 0, correct: 0 };
  return { ...tallies, [subject]: { answered: held.answered + 1, correct: held.correct + Number(correct) } };
}

export function addToTotals(totals: Totals, { subject, format }: Question, attempt: Attempt, isFirst: boolean): Totals {
  const { firstAttempts, correctSeconds } = totals;
  return {
    ...totals,
    firstAttempts: isFirst ? tally(firstAttempts, subject, attempt.correct) : firstAttempts,
    correctSeconds: attempt.correct
      ? { ...correctSeconds, [format]: (correctSeconds[format] ?? []).concat(attempt.seconds).slice(-TIMES_KEPT) }
      : correctSeconds,
  };
}

export interface SubjectAccuracy {
  subject: Subject;
  answered: number;
  correct: number;
  rate: number;
}

export const accuracyOf = (tallies: Tallies): SubjectAccuracy[] =>
  SUBJECTS.map(subject => {
    const { answered = 0, correct = 0 } = tallies[subject] ?? {};
    return { subject, answered, correct, rate: answered ? correct / answered : 0 };
  });

/** Weakest first, of the subjects that have enough answers to rank and a wrong one among them. */
export const weakestSubjects = (tallies: Tallies): Subject[] =>
  accuracyOf(tallies)
    .filter(row => row.answered >= ANSWERS_TO_RANK && row.rate < 1)
    .sort((a, b) => a.rate - b.rate)
    .map(row => row.subject);
