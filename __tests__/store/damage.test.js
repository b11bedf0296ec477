import { fillIn } from '../../dev/scenarios';
import { exportBackup, findSnapshot, keepReadable, restore, saveSnapshot } from '../../src/store/actions/backup';
import { startPractice, submitAnswer } from '../../src/store/actions/practice';
import { changeSettings, toggleBookmark } from '../../src/store/actions/preferences';
import { beginStudy } from '../../src/store/actions/studyTime';
import { NewerStoreError } from '../../src/store/persistence/journal';
import { OWN_TABLE_NAMES } from '../../src/store/persistence/layout';
import { busyLearner } from '../support/busyLearner';
import { afterRestart, copyOf, launch, offered } from '../support/phone';

const HARMS = {
  'cut short': text => `${text.slice(0, text.length / 2)}"`,
  'of the wrong shape': () => '[[{}]]',
  missing: () => undefined,
};

function harmed(phone, key, harm) {
  const copy = copyOf(phone);
  const text = harm(copy.stored.get(key));
  if (text === undefined) copy.stored.delete(key);
  else copy.stored.set(key, text);
  return copy;
}

const rowCount = state => OWN_TABLE_NAMES.reduce((sum, name) => sum + Object.keys(state[name]).length, 0);

test.each(Object.keys(HARMS))(
  'each key in turn, %s, is noticed, never saved over, and costs nothing else',
  async name => {
    const { phone } = await busyLearner();
    const whole = afterRestart(phone);
    for (const key of [...phone.stored.keys()].filter(other => !['store', 'g1/applied'].includes(other))) {
      const app = launch(harmed(phone, key, HARMS[name]));
      const damaged = app.phone.stored.get(key);
      expect(afterRestart(app.phone).damagedKeys).toEqual([key.slice(3)]);

      const salvaged = launch(copyOf(app.phone));
      await salvaged.dispatch(keepReadable());
      const isOwnChunk = OWN_TABLE_NAMES.includes(key.split('/')[1]);
      const lost = isOwnChunk ? JSON.parse(phone.stored.get(key)).length : 0;
      expect([key, rowCount(afterRestart(salvaged.phone))]).toEqual([key, rowCount(whole) - lost]);
      expect(afterRestart(salvaged.phone).damagedKeys).toEqual([]);
      if (!key.includes('links')) expect(salvaged.phone.stored.get(`unreadable/${key}`)).toBe(damaged);

      app.dispatch(changeSettings({ count: 20 }));
      app.dispatch(toggleBookmark(offered[1].id));
      if (app.dispatch(startPractice({ questionIds: [offered[0].id] })) === 'started') {
        fillIn(app, false);
        app.dispatch(submitAnswer());
      }
      expect([key, app.phone.stored.get(key)]).toEqual([key, damaged]);
    }
  },
);

test.each(Object.keys(HARMS))('the pointer or the sequence number, %s, loses nothing', async name => {
  const { phone } = await busyLearner();
  for (const key of ['store', 'g1/applied'])
    expect(afterRestart(harmed(phone, key, HARMS[name]))).toEqual(afterRestart(phone));
});

test('a pointer to a generation that is gone falls back on the one that is there', async () => {
  const app = await busyLearner();
  const oldPointer = app.phone.stored.get('store');
  await app.dispatch(keepReadable());
  expect(afterRestart(harmed(app.phone, 'store', () => oldPointer))).toEqual(afterRestart(app.phone));
});

test('an unreadable journal is reported, and nothing is written until the learner has decided', async () => {
  const app = launch(harmed((await busyLearner()).phone, 'g1/journal', () => '{"sequence":'));
  expect(app.dispatch(changeSettings({ count: 20 }))).toBe(false);
  expect(app.getState().status.damagedKeys).toEqual(['journal']);
  await app.dispatch(keepReadable());
  expect(app.dispatch(changeSettings({ count: 20 }))).toBe(true);
});

test('a store from a later release is refused and left as it is', async () => {
  const phone = harmed((await busyLearner()).phone, 'store', () => '{"version":2}');
  const before = new Map(phone.stored);
  expect(() => launch(phone)).toThrow(NewerStoreError);
  expect(phone.stored).toEqual(before);
});

describe('the daily snapshot', () => {
  test('is written once a day to alternating files, and the newer whole one is offered', async () => {
    const app = await busyLearner();
    const firstAt = app.phone.now;
    await app.dispatch(saveSnapshot());
    app.wait(60);
    await app.dispatch(saveSnapshot());
    expect(app.phone.snapshots).toHaveLength(1);
    app.wait(86_400);
    await app.dispatch(saveSnapshot());
    expect((await app.dispatch(findSnapshot())).exportedAt).toBe(app.phone.now);
    app.phone.snapshots[1] = app.phone.snapshots[1].slice(0, 500);
    expect((await app.dispatch(findSnapshot())).exportedAt).toBe(firstAt);
  });

  test('is written once when two calls overlap', async () => {
    const app = await busyLearner();
    const writeSnapshot = jest.spyOn(app.services.files, 'writeSnapshot');
    await Promise.all([app.dispatch(saveSnapshot()), app.dispatch(saveSnapshot())]);
    expect(writeSnapshot).toHaveBeenCalledTimes(1);
  });

  test('is retried after a failed write', async () => {
    const app = await busyLearner();
    jest.spyOn(app.services.files, 'writeSnapshot').mockRejectedValueOnce(new Error('ENOSPC'));
    await app.dispatch(saveSnapshot());
    await app.dispatch(saveSnapshot());
    expect(app.phone.snapshots).toHaveLength(1);
  });

  test('is not written during study', async () => {
    const app = await busyLearner();
    app.dispatch(beginStudy('reading'));
    await app.dispatch(saveSnapshot());
    expect(app.phone.snapshots).toEqual([]);
  });

  test('is not made of a damaged store, and neither is a backup', async () => {
    const app = launch(harmed((await busyLearner()).phone, 'g1/attempts/0', HARMS.missing));
    await app.dispatch(saveSnapshot());
    expect(await app.dispatch(exportBackup('save'))).toBe('damaged');
    expect([app.phone.snapshots, app.phone.file]).toEqual([[], undefined]);
  });

  test('brings back a store that was wiped', async () => {
    const app = await busyLearner();
    await app.dispatch(saveSnapshot());
    const { attempts, cards, memos, totals } = afterRestart(app.phone);
    app.phone.stored.clear();
    const wiped = launch(app.phone);
    await wiped.dispatch(restore((await wiped.dispatch(findSnapshot())).data));
    expect(afterRestart(app.phone)).toMatchObject({ attempts, cards, memos, totals });
  });
});
