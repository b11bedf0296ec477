/** The one path of an answer, whichever screen it came from. */
import type { Question } from '../../data/content';
import type { Attempt, Draft } from '../../data/records';
import { addToTotals } from '../../study/accuracy';
import { grade, writtenOf } from '../../study/grading';
import { noteAnswer } from '../../study/mistakes';
import { qualityOf, reviewCard } from '../../study/sm2';
import { noLinks, withAttempt } from '../links';
import type { Transaction } from '../persistence/transaction';
import type { Moment } from './clock';
import { excludeFromPlanDay } from './plan';
import { updateDay } from './studyTime';

interface Answer {
  question: Question;
  draft: Draft;
  sessionId: number;
  seconds: number;
  seed?: number;
  /** The session was started from a plan day other than today, so the answer does not count toward today's. */
  isForOtherPlanDay?: boolean;
}

export function recordAnswer(tx: Transaction, { now, today }: Moment, answer: Answer): Attempt {
  const { question, draft, sessionId, seed } = answer;
  const { id: questionId, subject, format } = question;
  const given = format === 'written' || draft.given === undefined ? writtenOf(draft.given) : draft.given;
  const attempt: Attempt = {
    id: tx.nextId('attempts'),
    questionId,
    sessionId,
    given,
    ...grade(question, given, draft.grade?.score),
    answeredAt: now,
    day: today,
    seconds: Math.round(answer.seconds),
    seed,
    struck: draft.struck,
    marks: draft.marks,
  };
  tx.put('attempts', attempt);

  const links = tx.find('links', questionId) ?? noLinks(questionId);
  const isFirst = links.attemptIds.length === 0;
  tx.put('links', withAttempt(links, attempt.id));

  const totals = tx.get('totals');
  const quality = qualityOf(attempt.correct, attempt.seconds, totals.correctSeconds[format]);
  tx.put('cards', reviewCard(tx.find('cards', questionId), questionId, quality, today));
  tx.set('totals', addToTotals(totals, question, attempt, isFirst));

  const held = tx.find('mistakes', questionId);
  const mistake = noteAnswer(held, attempt);
  if (mistake && mistake !== held) tx.put('mistakes', mistake);

  updateDay(tx, today, ({ questions, fresh }) => ({
    questions: questions + 1,
    fresh: isFirst ? { ...fresh, [subject]: (fresh[subject] ?? 0) + 1 } : fresh,
  }));
  if (isFirst && answer.isForOtherPlanDay) excludeFromPlanDay(tx, today, subject);
  return attempt;
}
