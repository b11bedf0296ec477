import { sampleHistory } from '../../dev/sampleHistory';
import { fillIn } from '../../dev/scenarios';
import { restore } from '../../src/store/actions/backup';
import { startPractice, submitAnswer } from '../../src/store/actions/practice';
import { selectPlanToday } from '../../src/store/selectors/plan';
import { selectAnalysis, selectStreak, selectWeakest } from '../../src/store/selectors/progress';
import { selectDueIds } from '../../src/store/selectors/review';
import { FIRST_DAY, launch, newLearner, offered } from '../support/phone';

let app;
const read = [];
const written = [];
const inTable = (keys, table) => [...new Set(keys.filter(key => key.split('/')[1] === table))];

beforeAll(async () => {
  const seeded = newLearner();
  await seeded.dispatch(restore(sampleHistory(FIRST_DAY, { days: 700, attempts: 7010, memos: 100 })));
  app = launch(seeded.phone, storage => ({
    ...storage,
    get: key => read.push(key) && storage.get(key),
    set: (key, value) => written.push(key) && storage.set(key, value),
  }));
});

test('start-up, Home and Analysis read no history and write nothing, even with a 700-day streak', () => {
  expect(app.select(selectStreak)).toBe(700);
  for (const selector of [selectDueIds, selectWeakest, selectPlanToday, selectAnalysis]) app.select(selector);
  expect(['attempts', 'sessions', 'memos', 'quickCards'].flatMap(table => inTable(read, table))).toEqual([]);
  expect(inTable(read, 'days').length).toBeLessThanOrEqual(3);
  expect(written).toEqual([]);
});

test('an answer reads and rewrites only the last chunk of attempts', () => {
  app.dispatch(startPractice({ questionIds: [offered[0].id] }));
  fillIn(app, false);
  expect(app.dispatch(submitAnswer())).toBe(true);
  expect(inTable([...read, ...written], 'attempts')).toEqual(['g2/attempts/140']);
  expect(['cards', 'mistakes', 'days'].map(table => inTable(written, table).length)).toEqual([1, 1, 1]);
  expect(app.select(selectStreak)).toBe(701);
});
