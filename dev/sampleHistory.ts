/** Makes up a learner's past, by the app's own rules and from a fixed seed. */
import { bank } from '../src/data/bank';
import type { Question, Subject } from '../src/data/content';
import type { Attempt, Day, Given, Mistake, ReviewCard } from '../src/data/records';
import { OWN_SINGLE_NAMES, OWN_TABLE_NAMES, SINGLES, type OwnData } from '../src/store/persistence/layout';
import { addDays, daysFrom, instantOn, nextExamDay } from '../src/study/days';
import { grade } from '../src/study/grading';
import { distinct, idsOf, questionIdsOf } from '../src/study/lists';
import { noteAnswer } from '../src/study/mistakes';
import { dueCards, QUICK_ROUND } from '../src/study/review';
import { heldBackIds } from '../src/study/selection';
import { randomFrom, shuffled } from '../src/study/shuffle';
import { qualityOf, reviewCard } from '../src/study/sm2';
import { emptyDay } from '../src/study/streak';

const SKILL: Record<Subject, number> = {
  basic: 0.7,
  constitution: 0.75,
  admin: 0.72,
  civil: 0.5,
  commercial: 0.6,
  general: 0.8,
};

export function givenFor(question: Question, isCorrect: boolean): Given {
  if (isCorrect) return question.answer;
  if (question.format === 'single5') return (question.answer + 1) % 5;
  return question.format === 'written' ? question.keywords[0] : [...question.answer].reverse();
}

export interface HistorySize {
  days: number;
  attempts: number;
  memos: number;
}

/** A history that ends yesterday, with a session and a quick round on each of its days. */
export function sampleHistory(today: Day, size: HistorySize): OwnData {
  const data: OwnData = Object.fromEntries([
    ...OWN_SINGLE_NAMES.map(name => [name, SINGLES[name].initial]),
    ...OWN_TABLE_NAMES.map(name => [name, []]),
  ]);
  const random = randomFrom(size.attempts);
  const heldBack = heldBackIds(bank.mockSets.all(), []);
  const pool = idsOf(bank.questions.all()).filter(id => !heldBack.has(id));
  const quickItems = bank.quickItems.all();
  const cards = new Map<string, ReviewCard>();
  const quickCards = new Map<string, ReviewCard>();
  const mistakes = new Map<string, Mistake>();

  function answer(question: Question, sessionId: number, day: Day, answeredAt: number): Attempt {
    const questionId = question.id;
    const isCorrect = random() < SKILL[question.subject] + (cards.has(questionId) ? 0.15 : 0);
    const given = givenFor(question, isCorrect);
    const seconds = 30 + Math.floor(random() * 70);
    const attempt = {
      id: data.attempts.length,
      questionId,
      sessionId,
      given,
      ...grade(question, given, isCorrect ? 20 : 6),
      answeredAt,
      day,
      seconds,
    };
    data.attempts.push(attempt);
    cards.set(questionId, reviewCard(cards.get(questionId), questionId, qualityOf(isCorrect), day));
    const mistake = noteAnswer(mistakes.get(questionId), attempt);
    if (mistake) mistakes.set(questionId, mistake);
    return attempt;
  }

  daysFrom(addDays(today, -size.days), size.days).forEach((day, id) => {
    const count = Math.round((size.attempts - data.attempts.length) / (size.days - id));
    const due = questionIdsOf(dueCards([...cards.values()], day)).slice(0, Math.floor(count * 0.6));
    const questionIds = distinct([...due, ...shuffled(pool, id, 2 * count)]).slice(0, count);
    const startedAt = instantOn(day, '07:30');
    const seconds = Math.round(count * (70 + random() * 90));
    const attemptIds = bank.questions
      .pick(questionIds)
      .map((question, place) => answer(question, id, day, startedAt + place * 60_000).id);
    data.sessions.push({
      id,
      kind: 'practice',
      questionIds,
      attemptIds,
      startedAt,
      endedAt: startedAt + seconds * 1000,
      seconds,
    });
    data.days.push({ ...emptyDay(day), seconds, questions: count + QUICK_ROUND });
    for (const item of shuffled(quickItems, id, QUICK_ROUND)) {
      quickCards.set(item.id, reviewCard(quickCards.get(item.id), item.id, qualityOf(random() < 0.8), day));
    }
  });

  const noted = shuffled(data.attempts, 1, size.memos);
  return {
    ...data,
    settings: { ...data.settings, onboarded: true, examDate: nextExamDay(today) },
    cards: [...cards.values()],
    quickCards: [...quickCards.values()],
    mistakes: [...mistakes.values()],
    bookmarks: distinct(questionIdsOf(noted)).map(questionId => ({ questionId, createdAt: instantOn(today) })),
    memos: noted.map(({ questionId, answeredAt }, id) => {
      const text = `${bank.questions.find(questionId)?.explanation.split('。')[0]}。`;
      return { id, sourceType: 'question', sourceId: questionId, text, createdAt: answeredAt, updatedAt: answeredAt };
    }),
  };
}
