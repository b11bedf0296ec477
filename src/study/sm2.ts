/** SM-2. An early correct answer leaves the schedule alone, so that cramming cannot push a card out of sight. */
import { LONGEST_INTERVAL, LOWEST_EASE, type Day, type ReviewCard } from '../data/records';
import { addDays } from './days';

export type Quality = 2 | 4 | 5;

const FIRST_EASE = 2.5;
const FIRST_INTERVALS = [1, 6];
const FEWEST_TIMES = 5;

function medianOf(values: readonly number[]): number {
  const sorted = values.slice().sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** `correctSeconds` are the learner's latest correct times in this format, not counting this answer. */
export function qualityOf(correct: boolean, seconds = 0, correctSeconds: readonly number[] = []): Quality {
  if (!correct) return 2;
  return correctSeconds.length >= FEWEST_TIMES && seconds <= medianOf(correctSeconds) ? 5 : 4;
}

function nextEase(ease: number, quality: Quality): number {
  const miss = 5 - quality;
  return Math.max(LOWEST_EASE, Math.round((ease + 0.1 - miss * (0.08 + miss * 0.02)) * 100) / 100);
}

export function reviewCard(held: ReviewCard | undefined, questionId: string, quality: Quality, today: Day): ReviewCard {
  const card: ReviewCard = held ?? { questionId, ease: FIRST_EASE, interval: 0, reps: 0, due: today };
  if (quality < 3) {
    const ease = card.lapsedOn === today ? card.ease : nextEase(card.ease, quality);
    return { questionId, ease, interval: 1, reps: 0, due: addDays(today, 1), lapsedOn: today };
  }
  if (card.due > today) return { ...card, rehearsedOn: today };
  const interval = FIRST_INTERVALS[card.reps] ?? Math.min(LONGEST_INTERVAL, Math.round(card.interval * card.ease));
  return { ...card, ease: nextEase(card.ease, quality), interval, reps: card.reps + 1, due: addDays(today, interval) };
}
