import { memoryPhone } from '../../dev/standIns/memoryServices';
import { exportBackup, pickBackup, restore } from '../../src/store/actions/backup';
import { TABLES } from '../../src/store/persistence/layout';
import { selectPremium } from '../../src/store/selectors/access';
import { selectAttemptsAt, selectMemosAt } from '../../src/store/selectors/history';
import { selectStreak } from '../../src/store/selectors/progress';
import backup from '../fixtures/backup-v1.json';
import stored from '../fixtures/store-v1.json';
import { afterRestart, launch } from '../support/phone';

// Both fixtures hold the same learner, and the store has a journal entry that is only half applied. Never edit them.
const phoneWith = values => memoryPhone(Date.parse(backup.exportedAt), new Map(Object.entries(values)));

async function expectWhole(app) {
  expect(afterRestart(app.phone).damagedKeys).toEqual([]);
  await app.dispatch(exportBackup('save'));
  expect(JSON.parse(app.phone.file)).toMatchObject(backup);
  for (const name of Object.keys(backup).filter(part => TABLES[part])) {
    expect(backup[name].map(row => app.records()[name].find(TABLES[name].keyOf(row)))).toMatchObject(backup[name]);
  }
  const { sourceId } = backup.memos[0];
  expect(app.select(selectMemosAt, sourceId)).toMatchObject([{ text: '𠮟る "引用" \\ **太字でない**\n二行目' }]);
  expect(app.select(selectAttemptsAt, sourceId).map(attempt => attempt.correct)).toEqual([true, true, false]);
  expect(app.select(selectStreak)).toBe(3);
}

test('a version 1 store opens whole', async () => {
  const app = launch(phoneWith(stored));
  await expectWhole(app);
  expect(app.select(selectPremium)).toBe(true);
});

test('a version 1 backup restores whole', async () => {
  const app = launch({ ...phoneWith({}), file: JSON.stringify(backup) });
  await app.dispatch(restore((await app.dispatch(pickBackup())).data));
  await expectWhole(app);
});
