/** Sitting a mock, handing it in and grading its written answers. */
import { bank } from '../../data/bank';
import type { MockSet, Question } from '../../data/content';
import { MOCK_SECONDS, type Draft, type MockItem, type OpenMock, type SelfGrade } from '../../data/records';
import { isAnswered, writtenOf } from '../../study/grading';
import { distinct, toggled } from '../../study/lists';
import type { Transaction } from '../persistence/transaction';
import { selectPremium } from '../selectors/access';
import type { Thunk } from '../state';
import { recordAnswer } from './answer';
import { readClock, type Moment } from './clock';
import { hold } from './save';
import { fileSession, openSession } from './sessions';
import { saveWithTime } from './studyTime';

export const startMock =
  (set: MockSet): Thunk<'started' | 'locked' | 'failed'> =>
  (dispatch, getState) => {
    dispatch(readClock());
    if (!selectPremium(getState())) return 'locked';
    if (getState().records.mock) return 'failed';
    const saved = dispatch(
      saveWithTime((tx, { now }) => {
        const session = openSession(tx, set.questionIds, now);
        tx.set('mock', { ...session, mockSetId: set.id, index: 0, drafts: {}, questionSeconds: {}, flagged: [] });
        tx.set('mockRemainingSec', MOCK_SECONDS);
        tx.set('mockAdmitted', now);
      }),
    );
    return saved ? 'started' : 'failed';
  };

/** A mock under way can be finished after premium lapses. One that came in a backup waits for premium on this phone. */
export const admitToMock = (): Thunk<boolean> => (dispatch, getState) => {
  dispatch(readClock());
  const { mock, mockAdmitted } = getState().records;
  if (mock?.startedAt === mockAdmitted) return true;
  if (!mock || !selectPremium(getState())) return false;
  dispatch(hold('mockAdmitted', mock.startedAt));
  return true;
};

const holdMock =
  (edit: (mock: OpenMock) => Partial<OpenMock>): Thunk =>
  (dispatch, getState) => {
    const { mock } = getState().records;
    if (mock) dispatch(hold('mock', { ...mock, ...edit(mock) }));
  };

export const editMockDraft = (questionId: string, edit: Draft): Thunk =>
  holdMock(({ drafts }) => ({ drafts: { ...drafts, [questionId]: { ...drafts[questionId], ...edit } } }));

export const toggleMockFlag = (questionId: string): Thunk =>
  holdMock(({ flagged }) => ({ flagged: toggled(flagged, questionId) }));

export const goToMockQuestion =
  (questionId: string): Thunk =>
  dispatch => {
    dispatch(saveWithTime());
    dispatch(holdMock(({ questionIds }) => ({ index: questionIds.indexOf(questionId) })));
  };

/** The clock never gains time. */
export const saveMockClock =
  (remainingSec: number): Thunk =>
  (dispatch, getState) => {
    const { mock, mockRemainingSec } = getState().records;
    if (mock && remainingSec < mockRemainingSec) dispatch(hold('mockRemainingSec', Math.max(0, remainingSec)));
  };

export const discardMock = (): Thunk<boolean> => saveWithTime(tx => tx.set('mock', null));

function handIn(tx: Transaction, moment: Moment, mock: OpenMock, question: Question): MockItem {
  const draft: Draft = mock.drafts[question.id] ?? {};
  const seconds = mock.questionSeconds[question.id] ?? 0;
  const item = { questionId: question.id, subject: question.subject, outOf: question.points, seconds };
  if (!isAnswered(draft.given)) return { ...item, points: 0 };
  if (question.format === 'written') return { ...item, given: writtenOf(draft.given), points: null };
  const attempt = recordAnswer(tx, moment, { question, draft, sessionId: mock.id, seconds });
  return { ...item, given: attempt.given, points: attempt.points, attemptId: attempt.id };
}

/** Hands in the whole paper in one commit. Returns the session's id, or nothing if there was none or it failed. */
export const submitMock = (): Thunk<number | undefined> => (dispatch, getState) => {
  const open = getState().records.mock;
  if (!open) return undefined;
  const saved = dispatch(
    saveWithTime((tx, moment) => {
      const mock = tx.get('mock') ?? open;
      const items = bank.questions.pick(mock.questionIds).map(question => handIn(tx, moment, mock, question));
      const totals = tx.get('totals');
      tx.set('totals', { ...totals, mocksSat: distinct([...totals.mocksSat, mock.mockSetId]) });
      tx.put('mockResults', { sessionId: mock.id, mockSetId: mock.mockSetId, day: moment.today, items });
      fileSession(tx, mock, {
        kind: 'mock',
        attemptIds: items.flatMap(item => item.attemptId ?? []),
        endedAt: moment.now,
      });
      tx.set('mock', null);
    }),
  );
  return saved ? open.id : undefined;
};

export const gradeMockWritten = (sessionId: number, question: Question, grade: SelfGrade): Thunk<boolean> =>
  saveWithTime((tx, moment) => {
    const result = tx.find('mockResults', sessionId);
    const item = result?.items.find(({ questionId, points }) => questionId === question.id && points === null);
    if (!result || !item) return;
    const attempt = recordAnswer(tx, moment, {
      question,
      draft: { given: item.given, grade },
      sessionId,
      seconds: item.seconds,
    });
    const graded = { ...item, points: attempt.points, attemptId: attempt.id };
    tx.put('mockResults', { ...result, items: result.items.map(other => (other === item ? graded : other)) });
    const session = tx.find('sessions', sessionId);
    if (session) tx.put('sessions', { ...session, attemptIds: [...session.attemptIds, attempt.id] });
  });
