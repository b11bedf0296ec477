/** Which cards are offered, and in what order. Home, Review, sessions and reminders all ask here. */
import type { QuickItem } from '../data/content';
import type { Day, ReviewCard } from '../data/records';
import { addDays, daysFrom } from './days';
import { compareText, idsOf, questionIdsOf } from './lists';
import { shuffled } from './shuffle';

const FINAL_CHECK_DAYS = 21;
export const QUICK_ROUND = 10;

/** Most overdue first. */
export const dueCards = (cards: readonly ReviewCard[], today: Day): ReviewCard[] =>
  cards
    .filter(card => card.due <= today)
    .sort((a, b) => compareText(a.due, b.due) || a.ease - b.ease || compareText(a.questionId, b.questionId));

/** How many cards fall due on each of the seven days after today. */
export const comingLoad = (cards: readonly ReviewCard[], today: Day): { day: Day; count: number }[] =>
  daysFrom(addDays(today, 1), 7).map(day => ({ day, count: cards.filter(card => card.due === day).length }));

/**
 * 直前総点検: cards that would not come back before the exam, lowest ease first. A correct answer does not move such a
 * card, so one checked today is left out, and one checked earlier in the period waits behind the rest.
 */
export function finalCheckCards(cards: readonly ReviewCard[], today: Day, examDate: Day | null): ReviewCard[] {
  if (!examDate) return [];
  const firstDay = addDays(examDate, -FINAL_CHECK_DAYS);
  if (today < firstDay || today > examDate) return [];
  const checkedOn = ({ rehearsedOn = '' }: ReviewCard): string => (rehearsedOn >= firstDay ? rehearsedOn : '');
  return cards
    .filter(card => card.due > examDate && card.rehearsedOn !== today)
    .sort((a, b) => compareText(checkedOn(a), checkedOn(b)) || a.ease - b.ease);
}

/** Ten of `items`: those due, then ones never seen, then whichever fall due soonest. */
export function quickRound(
  items: readonly QuickItem[],
  cards: readonly ReviewCard[],
  today: Day,
  seed: number,
): string[] {
  const unseen = new Set(idsOf(items));
  const held = cards.filter(card => unseen.delete(card.questionId));
  const lastDay = held.map(card => card.due).sort()[Math.min(QUICK_ROUND, held.length) - 1];
  const soonest = dueCards(held, lastDay);
  const round = [
    ...questionIdsOf(soonest.filter(card => card.due <= today)),
    ...shuffled(Array.from(unseen), seed, QUICK_ROUND),
    ...questionIdsOf(soonest.filter(card => card.due > today)),
  ];
  return round.slice(0, QUICK_ROUND);
}
