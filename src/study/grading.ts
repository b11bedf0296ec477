/** What an answer is worth. Practice, review and mocks all grade here. */
import { WRITTEN_LIMIT, type Question, type SingleQuestion, type WrittenQuestion } from '../data/content';
import { lengthOf, type Draft, type Given, type SelfGrade } from '../data/records';
import { sumOf, toggled } from './lists';

export const WRITTEN_PASS = 14;
export const SCORE_STEP = 2;
export const UNGRADED: SelfGrade = { ticked: [], score: 0 };
const BLANK_POINTS = 2;

export interface Grade {
  points: number;
  correct: boolean;
}

export const blanksOf = (given: Given | undefined): (number | null)[] =>
  Array.isArray(given) ? given : [null, null, null, null];

export const textOf = (given: Given | undefined): string => (typeof given === 'string' ? given : '');

/** Written text as it would stand on the answer grid, which has no cells for line breaks or outer spaces. */
export const writtenOf = (given: Given | undefined): string =>
  textOf(given)
    .normalize('NFC')
    .replace(/[\r\n]/g, '')
    .trim();

export const excessLength = (given: Given | undefined): number =>
  Math.max(0, lengthOf(writtenOf(given)) - WRITTEN_LIMIT);

/** Whether anything at all was entered. */
export const isAnswered = (given: Given | undefined): given is Given =>
  typeof given === 'number' || blanksOf(given).some(term => term !== null) || writtenOf(given) !== '';

export function grade(question: Question, given: Given, selfScore = 0): Grade {
  if (question.format === 'written') return { points: selfScore, correct: selfScore >= WRITTEN_PASS };
  const points =
    question.format === 'single5'
      ? Number(given === question.answer) * question.points
      : blanksOf(given).filter((term, blank) => term === question.answer[blank]).length * BLANK_POINTS;
  return { points, correct: points === question.points };
}

/** Ticking or unticking an element sets the score to the sum of those ticked. Keywords never score by themselves. */
export function tickElement(question: WrittenQuestion, current: SelfGrade, element: number): SelfGrade {
  const ticked = toggled(current.ticked, element);
  return {
    ticked,
    score: sumOf(
      question.rubric.filter((_, index) => ticked.includes(index)),
      row => row.points,
    ),
  };
}

/** Whether an option is true in itself. Where the stem asks for the false one, the key is the only ×. */
export const isOptionTrue = (question: SingleQuestion, option: number): boolean =>
  (option === question.answer) === (question.asks !== 'false');

/** Puts a term in a blank. A term fits one blank only, so it leaves any other that held it. */
export const fillBlank = (given: Given | undefined, blank: number, term: number): (number | null)[] =>
  blanksOf(given).map((held, index) => {
    if (held === term) return null;
    return index === blank ? term : held;
  });

/** Whether a draft is ready to become an attempt in practice. An empty written answer may be graded, as a give-up. */
export function isComplete(question: Question, draft: Draft): boolean {
  if (question.format === 'single5') return typeof draft.given === 'number';
  if (question.format === 'multiBlank') return !blanksOf(draft.given).includes(null);
  return draft.grade !== undefined && excessLength(draft.given) === 0;
}
