/** The study plan: every unanswered question, handed out evenly over the days left before the exam. */
import { SUBJECTS, type Question, type Subject } from '../data/content';
import type { Day, Plan, PlanDay, StudyDay } from '../data/records';
import { daysBetween, daysFrom, weekdayOf } from './days';
import { distinct, idsOf } from './lists';

const WEAK_WEIGHT = 1.5;
const WEAK_SUBJECTS = 2;

/** From today to the eve of the exam. */
export const availableDays = ({ examDate, weekdays }: Plan, today: Day): Day[] =>
  daysFrom(today, Math.max(0, daysBetween(today, examDate))).filter(day => weekdays.includes(weekdayOf(day)));

/** Smooth weighted round robin: a subject's turn comes as often as its share of what remains. */
function drawOrder(questions: readonly Question[], weakest: readonly Subject[]): Question[] {
  const piles = SUBJECTS.map(subject => ({
    left: questions.filter(question => question.subject === subject).reverse(),
    weight: weakest.slice(0, WEAK_SUBJECTS).includes(subject) ? WEAK_WEIGHT : 1,
    credit: 0,
  }));
  return questions.flatMap(() => {
    const open = piles.filter(pile => pile.left.length);
    const total = open.reduce((sum, pile) => sum + pile.left.length * pile.weight, 0);
    for (const pile of open) pile.credit += (pile.left.length * pile.weight) / total;
    const drawn = open.reduce((best, pile) => (pile.credit > best.credit ? pile : best));
    drawn.credit -= 1;
    return drawn.left.splice(-1);
  });
}

export function planDays(
  days: readonly Day[],
  unanswered: readonly Question[],
  weakest: readonly Subject[],
): PlanDay[] {
  const queue = drawOrder(unanswered, weakest);
  return days.flatMap((date, index) => {
    const share = queue.splice(0, Math.ceil(queue.length / (days.length - index)));
    const entries = SUBJECTS.flatMap(subject => {
      const own = share.filter(question => question.subject === subject);
      return own.length
        ? [{ subject, questionIds: idsOf(own), unitIds: distinct(own.map(({ unitIds }) => unitIds[0])) }]
        : [];
    });
    return entries.length ? [{ date, entries }] : [];
  });
}

/** What is left of a day's work. Other new questions of the same subject, answered on that day, count toward it. */
export const workLeft = (day: PlanDay, studied: StudyDay | undefined, isOpen: (id: string) => boolean): string[] =>
  day.entries.flatMap(({ subject, questionIds }) => {
    const done = (studied?.fresh[subject] ?? 0) - (day.freshBefore?.[subject] ?? 0);
    return questionIds.filter(isOpen).slice(0, Math.max(0, questionIds.length - done));
  });

export type PlanStatus = 'done' | 'missed' | 'today' | 'ahead';

export function statusOf(day: PlanDay, left: readonly string[], today: Day): PlanStatus {
  if (day.done ?? left.length === 0) return 'done';
  if (day.date === today) return 'today';
  return day.date < today ? 'missed' : 'ahead';
}
