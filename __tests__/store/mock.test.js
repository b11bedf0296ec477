import { bank } from '../../src/data/bank';
import { readClock } from '../../src/store/actions/clock';
import { gradeMockWritten, saveMockClock, startMock, submitMock } from '../../src/store/actions/mock';
import { startPractice } from '../../src/store/actions/practice';
import { buy } from '../../src/store/actions/premium';
import { selectAllowance, selectOffered } from '../../src/store/selectors/access';
import { scoreMock } from '../../src/study/mockScore';
import { sitMock } from '../support/busyLearner';
import { newLearner, offered } from '../support/phone';

const [set] = bank.mockSets.all();
let app;

beforeEach(async () => {
  app = newLearner();
  await app.dispatch(buy('monthly'));
});

const scoreOf = sessionId => scoreMock(app.records().mockResults.find(sessionId).items);

test('a free learner cannot start a mock', () => {
  expect(newLearner().dispatch(startMock(set))).toBe('locked');
});

test("a mock's questions join practice only once it has been sat", () => {
  sitMock(app, set, () => false);
  expect(app.dispatch(startPractice({ questionIds: set.questionIds }))).toBe('failed');
  app.dispatch(submitMock());
  expect(app.select(selectOffered)).toHaveLength(offered.length + 60);
});

test('a mock is handed in once, even after premium lapses; blanks make no card or mistake, and no quota is used', () => {
  sitMock(app, set, (_, index) => index < 8);
  app.wait(40 * 86_400);
  app.dispatch(readClock());
  const [sessionId, again] = [app.dispatch(submitMock()), app.dispatch(submitMock())];
  const { attempts, cards, mistakes } = app.records();
  expect([again, scoreOf(sessionId).total.points, app.select(selectAllowance)]).toEqual([undefined, 24, 20]);
  expect([attempts, cards, mistakes].map(table => table.all().length)).toEqual([8, 8, 2]);
});

test('written answers wait for self-grading, which counts once and takes the path of any answer', () => {
  const question = bank.questions.find(set.questionIds[43]);
  sitMock(app, set, other => other === question);
  const sessionId = app.dispatch(submitMock());
  expect([scoreOf(sessionId).ungraded.length, app.records().cards.all()]).toEqual([1, []]);
  for (const score of [12, 20]) app.dispatch(gradeMockWritten(sessionId, question, { ticked: [], score }));
  expect(scoreOf(sessionId)).toMatchObject({ ungraded: [], law: { points: 12 } });
  expect(app.records().mistakes.all()).toMatchObject([{ questionId: question.id, count: 1 }]);
});

test('the clock never gains time', () => {
  sitMock(app, set, () => false);
  for (const seconds of [5000, 9000]) app.dispatch(saveMockClock(seconds));
  expect(app.records().mockRemainingSec).toBe(5000);
});
