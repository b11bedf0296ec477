/** Which questions practice may draw on. */
import type { MockSet, Question } from '../data/content';
import type { Filter } from '../data/records';

/** A mock's questions are held back until that mock has been sat, so that it is met unseen. */
export const heldBackIds = (mockSets: readonly MockSet[], mocksSat: readonly string[]): Set<string> =>
  new Set(mockSets.filter(mock => !mocksSat.includes(mock.id)).flatMap(mock => mock.questionIds));

/** Choosing nothing admits everything. */
export const admits = <T>(chosen: readonly T[], value: T): boolean => chosen.length === 0 || chosen.includes(value);

export const matching = (
  questions: readonly Question[],
  filter: Filter,
  answered: Set<string>,
  bookmarked: Set<string>,
): Question[] =>
  questions.filter(
    question =>
      admits(filter.subjects, question.subject) &&
      admits(filter.topics, question.topic) &&
      admits(filter.formats, question.format) &&
      admits(filter.difficulties, question.difficulty) &&
      admits(filter.years, question.year) &&
      (filter.source !== 'unanswered' || !answered.has(question.id)) &&
      (filter.source !== 'bookmarked' || bookmarked.has(question.id)),
  );

/** Unanswered questions, then those answered longest ago, so that repeated sessions work through a whole list. */
export const leastRecentFirst = (ids: readonly string[], lastAttemptId: (id: string) => number | undefined): string[] =>
  ids
    .map(id => ({ id, last: lastAttemptId(id) ?? -1 }))
    .sort((a, b) => a.last - b.last)
    .map(entry => entry.id);
