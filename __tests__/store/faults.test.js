import { sampleHistory } from '../../dev/sampleHistory';
import { fillIn } from '../../dev/scenarios';
import { memoryPhone } from '../../dev/standIns/memoryServices';
import { restore } from '../../src/store/actions/backup';
import { saveMemo } from '../../src/store/actions/memos';
import { submitMock } from '../../src/store/actions/mock';
import { editDraft, submitAnswer } from '../../src/store/actions/practice';
import { changeSettings } from '../../src/store/actions/preferences';
import { answerQuick } from '../../src/store/actions/quick';
import { busyLearner } from '../support/busyLearner';
import { afterRestart, copyOf, FIRST_DAY, launch } from '../support/phone';

/** A kill loses every write from the nth on. A failure loses the nth alone. Removals fail without a word. */
const FAULTS = { 'the app is killed': (count, nth) => count >= nth, 'one write fails': (count, nth) => count === nth };

function failing(isLost) {
  let count = 0;
  return storage => ({
    ...storage,
    set(key, value) {
      if (isLost(count++)) throw new Error('No space left on the device');
      storage.set(key, value);
    },
    remove: key => isLost(count++) || storage.remove(key),
  });
}

const history = sampleHistory(FIRST_DAY, { days: 2, attempts: 12, memos: 2 });

async function readyToSubmit() {
  const app = await busyLearner();
  fillIn(app, false);
  return app.phone;
}

const newPhone = async () => memoryPhone(Date.UTC(2027, 0, 20));

describe.each([
  ['an answer', readyToSubmit, submitAnswer()],
  ['a quick answer', readyToSubmit, answerQuick(false)],
  ["a mock's submit", readyToSubmit, submitMock()],
  ['saving a memo', readyToSubmit, saveMemo({ sourceType: 'unit', sourceId: 'admin-procedure' }, 'メモ')],
  ['a restore', readyToSubmit, restore(history)],
  ['onboarding', newPhone, changeSettings({ onboarded: true })],
  ['a restore on a new phone', newPhone, restore(history)],
])('%s', (_name, prepare, action) => {
  test.each(Object.keys(FAULTS))('is all old or all new after a restart, at whichever write %s', async fault => {
    const start = await prepare();
    const run = async isLost => {
      const app = launch(copyOf(start), failing(isLost));
      await Promise.allSettled([app.dispatch(action)]);
      return app;
    };
    let writes = 0;
    const before = afterRestart(start);
    const after = afterRestart((await run(() => ++writes < 0)).phone);
    expect(after).not.toEqual(before);
    expect(after.damagedKeys).toEqual([]);

    const outcomes = [];
    for (let nth = 0; nth < writes; nth += 1) {
      const app = await run(count => FAULTS[fault](count, nth));
      const found = afterRestart(app.phone);
      expect([before, after]).toContainEqual(found);
      outcomes.push(found);

      // Whatever is still in the journal is applied before a later write, and never over it.
      const going = fault === 'one write fails' ? app : launch(app.phone);
      expect(going.dispatch(changeSettings({ dailyTargetMin: 77 }))).toBe(true);
      expect(afterRestart(app.phone)).toEqual({ ...found, settings: { ...found.settings, dailyTargetMin: 77 } });
    }
    expect([outcomes[0], outcomes.at(-1)]).toEqual([before, after]);
  });
});

test('on a full phone the learner is told, typed text stays, and the answer can be submitted once there is room', async () => {
  const app = await busyLearner();
  const attempts = app.records().attempts.all().length;
  app.phone.storageFull = true;
  app.dispatch(editDraft({ given: '消えては困る解答', grade: { ticked: [], score: 14 } }));
  expect(app.dispatch(submitAnswer())).toBe(false);
  expect(app.getState().status.failedWrites).toBeGreaterThan(0);
  expect(app.records().attempts.all()).toHaveLength(attempts);

  app.phone.storageFull = false;
  expect(app.dispatch(submitAnswer())).toBe(true);
  expect(afterRestart(app.phone).attempts[attempts]).toMatchObject({ given: '消えては困る解答', correct: true });
});

test('a full phone is reported once for work in progress, not at every keystroke', async () => {
  const app = await busyLearner();
  app.phone.storageFull = true;
  for (const given of ['あ', 'あい', 'あいう']) app.dispatch(editDraft({ given }));
  expect(app.getState().status.failedWrites).toBe(1);
});
