import { fillIn } from '../../dev/scenarios';
import { readClock } from '../../src/store/actions/clock';
import { makePlan } from '../../src/store/actions/plan';
import { nextQuestion, startPractice, submitAnswer } from '../../src/store/actions/practice';
import { selectPlanStartDay, selectPlanToday } from '../../src/store/selectors/plan';
import { selectQueueIds } from '../../src/store/selectors/queues';
import { addDays } from '../../src/study/days';
import { afterRestart, FIRST_DAY, newLearner, offered } from '../support/phone';

const PLAN = { examDate: '2027-11-14', weekdays: [0, 1, 2, 3, 4, 5, 6] };
const FIRST_DAY_QUEUE = { type: 'plan', date: FIRST_DAY };
let app;

beforeEach(() => {
  app = newLearner();
  app.dispatch(makePlan(PLAN));
});

function answerQueue(queue) {
  app.dispatch(startPractice({ queue, questionIds: app.select(selectQueueIds, queue) }));
  while (app.records().practice) {
    fillIn(app, true);
    app.dispatch(submitAnswer());
    app.dispatch(nextQuestion());
  }
}

function advanceOneDay() {
  app.wait(86_400);
  app.dispatch(readClock());
}

test("catching up a missed plan day leaves today's questions unchanged", () => {
  advanceOneDay();
  const expectedIds = app.select(selectPlanToday).left;
  answerQueue(FIRST_DAY_QUEUE);
  expect(app.select(selectQueueIds, FIRST_DAY_QUEUE)).toEqual([]);
  expect(app.select(selectPlanToday).left).toEqual(expectedIds);
});

test("a new plan starts tomorrow once today's questions are answered", () => {
  expect(app.select(selectPlanStartDay)).toBe(FIRST_DAY);
  answerQueue(FIRST_DAY_QUEUE);
  expect(app.select(selectPlanStartDay)).toBe(addDays(FIRST_DAY, 1));
});

test('a finished session keeps its queue after a restart', () => {
  answerQueue(FIRST_DAY_QUEUE);
  expect(afterRestart(app.phone).sessions[0].queue).toEqual(FIRST_DAY_QUEUE);
});

test('a due queue with a subject contains only that subject', () => {
  const civilQuestion = offered.find(question => question.subject === 'civil');
  const adminQuestion = offered.find(question => question.subject === 'admin');
  app.answer(civilQuestion, true);
  app.answer(adminQuestion, true);
  advanceOneDay();
  expect(app.select(selectQueueIds, { type: 'due', subject: 'civil' })).toEqual([civilQuestion.id]);
});
