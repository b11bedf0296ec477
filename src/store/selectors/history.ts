/** Past records, found by id so that only their own chunks are read. */
import type { RootState } from '../state';
import { derived, inBank, record } from './base';

const argument = <T>(_state: RootState, value: T): T => value;
const LAST_FEW = { memoizeOptions: { maxSize: 20 }, argsMemoizeOptions: { maxSize: 20 } };

/** The latest attempts at a question, newest first. */
export const selectAttemptsAt = derived(
  [record('links'), record('attempts'), argument<string>],
  (links, attempts, questionId) =>
    (links.find(questionId)?.attemptIds ?? []).flatMap(id => attempts.find(id) ?? []).reverse(),
  LAST_FEW,
);

export const selectAttemptsIn = derived(
  [record('sessions'), record('attempts'), argument<number>],
  (sessions, attempts, sessionId) =>
    inBank((sessions.find(sessionId)?.attemptIds ?? []).flatMap(id => attempts.find(id) ?? [])),
  LAST_FEW,
);

export const selectMemosAt = derived(
  [record('links'), record('memos'), argument<string>],
  (links, memos, sourceId) => (links.find(sourceId)?.memoIds ?? []).flatMap(id => memos.find(id) ?? []),
  LAST_FEW,
);
