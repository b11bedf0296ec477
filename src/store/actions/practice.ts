/** Practice and review sessions. */
import type { Draft, OpenPractice, QuestionQueue } from '../../data/records';
import { isComplete } from '../../study/grading';
import { distinct } from '../../study/lists';
import { charge } from '../../study/quota';
import type { Transaction } from '../persistence/transaction';
import { selectAllowance, selectIsOffered } from '../selectors/access';
import { getNextPracticeStep, selectPracticeStep } from '../selectors/sessions';
import type { Thunk } from '../state';
import { recordAnswer } from './answer';
import { readClock } from './clock';
import { hold } from './save';
import { fileSession, newSeed, openSession } from './sessions';
import { saveWithTime } from './studyTime';

function closePractice(tx: Transaction, now: number): void {
  const open = tx.get('practice');
  if (open?.attemptIds.length)
    fileSession(tx, open, { kind: open.kind, queue: open.queue, attemptIds: open.attemptIds, endedAt: now });
  tx.set('practice', null);
}

export interface PracticeRequest {
  /** In the order wanted. The session takes the first `count`, by default the learner's setting. */
  questionIds: readonly string[];
  count?: number;
  kind?: OpenPractice['kind'];
  queue?: QuestionQueue;
}

/** Ends any open session and starts another, as far as the quota allows. */
export const startPractice =
  (request: PracticeRequest): Thunk<'started' | 'locked' | 'failed'> =>
  (dispatch, getState) => {
    dispatch(readClock());
    const allowance = selectAllowance(getState());
    if (allowance === 0) return 'locked';
    const { settings } = getState().records;
    const { count = settings.count, kind = 'practice', queue } = request;
    const wanted = distinct(request.questionIds).filter(selectIsOffered(getState())).slice(0, count);
    if (wanted.length === 0) return 'failed';
    const saved = dispatch(
      saveWithTime((tx, { now }) => {
        closePractice(tx, now);
        tx.set('practice', {
          ...openSession(tx, wanted.slice(0, allowance), now),
          kind,
          queue,
          attemptIds: [],
          index: 0,
          seed: settings.shuffle ? newSeed() : undefined,
          cutShort: allowance < wanted.length,
          draft: {},
          questionSeconds: 0,
        });
      }),
    );
    return saved ? 'started' : 'failed';
  };

export const editDraft =
  (edit: Draft): Thunk =>
  (dispatch, getState) => {
    const { open, attempt } = selectPracticeStep(getState()) ?? {};
    if (open && !attempt) dispatch(hold('practice', { ...open, draft: { ...open.draft, ...edit } }));
  };

/** Commits the draft as an attempt. Asked twice, it makes one. Returns whether it made one. */
export const submitAnswer = (): Thunk<boolean> => (dispatch, getState) => {
  const step = selectPracticeStep(getState());
  if (!step || step.attempt || !isComplete(step.question, step.open.draft)) return false;
  if (selectAllowance(getState()) === 0) return false;
  return dispatch(
    saveWithTime((tx, moment) => {
      const open = tx.get('practice') ?? step.open;
      const { id: sessionId, draft, seed, questionSeconds: seconds } = open;
      const isForOtherPlanDay = open.queue?.type === 'plan' && open.queue.date !== moment.today;
      const { id } = recordAnswer(tx, moment, {
        question: step.question,
        draft,
        sessionId,
        seconds,
        seed,
        isForOtherPlanDay,
      });
      tx.set('practice', { ...open, attemptIds: [...open.attemptIds, id], verdictId: id });
      tx.set('quota', charge(tx.get('quota'), moment.today));
    }),
  );
};

/** Leaves an explanation for the next question, or ends the session after the last. */
export const nextQuestion = (): Thunk<'open' | 'ended'> => (dispatch, getState) => {
  dispatch(
    saveWithTime((tx, { now }) => {
      const open = tx.get('practice');
      if (open?.verdictId === undefined) return;
      const nextStep = getNextPracticeStep(open);
      if (nextStep) tx.set('practice', nextStep.open);
      else closePractice(tx, now);
    }),
  );
  return getState().records.practice ? 'open' : 'ended';
};

export const endPractice = (): Thunk<boolean> => saveWithTime((tx, { now }) => closePractice(tx, now));
