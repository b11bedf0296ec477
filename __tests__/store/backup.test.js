import fc from 'fast-check';
import { exportBackup, pickBackup, restore } from '../../src/store/actions/backup';
import { admitToMock } from '../../src/store/actions/mock';
import { buy } from '../../src/store/actions/premium';
import { readBackup, writeBackup } from '../../src/store/backup/format';
import { selectAllowance, selectPremium } from '../../src/store/selectors/access';
import { selectPlanRows } from '../../src/store/selectors/plan';
import { selectBookmarkedIds } from '../../src/store/selectors/practice';
import { selectAnalysis, selectStreak } from '../../src/store/selectors/progress';
import { selectCards, selectDueIds, selectMistakes } from '../../src/store/selectors/review';
import { selectPracticeStep, selectQuickStep } from '../../src/store/selectors/sessions';
import { explainRefusal } from '../../src/screens/backup/messages';
import { busyLearner } from '../support/busyLearner';
import { afterRestart, newLearner, offered } from '../support/phone';

/** 行政 in Shift_JIS. */
const SHIFT_JIS_BYTES = Buffer.from([0x8d, 0x73, 0x90, 0xad]);

let original;
let text;

beforeAll(async () => {
  original = await busyLearner();
  await original.dispatch(exportBackup('share'));
  text = original.phone.file;
});

async function restoreInto(app, file) {
  app.phone.file = file;
  await app.dispatch(restore((await app.dispatch(pickBackup())).data));
  return app;
}

function edited(edit, base = text) {
  const file = JSON.parse(base);
  edit(file);
  return JSON.stringify(file);
}

const ownPart = phone => ({ ...afterRestart(phone), entitlement: null, quota: null, mockAdmitted: null });

test.each([
  ['as written', file => file],
  ['with a byte order mark', file => `\uFEFF${file}`],
  ['re-indented with CRLF', file => `${JSON.stringify(JSON.parse(file), null, '\t').replaceAll('\n', '\r\n')}\r\n`],
  [
    'with its keys and rows in another order',
    file =>
      JSON.stringify(
        Object.fromEntries(Object.entries(JSON.parse(edited(data => data.attempts.reverse(), file))).reverse()),
      ),
  ],
])('a backup %s restores every record and rebuilds the same totals', async (_name, resave) => {
  const app = newLearner();
  app.answer(offered[50], false);
  expect(ownPart((await restoreInto(app, resave(text))).phone)).toEqual(ownPart(original.phone));
});

test('a backup holds no entitlement or quota, and an edited one changes neither', async () => {
  expect(text).not.toMatch(/entitlement|premium|quota/);
  const app = newLearner();
  app.answer(offered[0], true);
  await restoreInto(
    app,
    edited(file => Object.assign(file, { entitlement: { premium: true, checkedAt: 0 }, quota: [] })),
  );
  expect([app.select(selectPremium), app.select(selectAllowance)]).toEqual([false, 19]);
});

test.each([
  ['is empty', () => ' ', 'ファイルが空'],
  ['is not JSON', () => '問題,正解\n1,3', 'JSON形式として読めません'],
  ['is not UTF-8', () => edited(file => (file.memos[0].text = SHIFT_JIS_BYTES.toString('utf8'))), '文字コード'],
  ['is cut short', () => text.slice(0, -40), '途中で切れて'],
  ["is another app's", () => '{"version":1,"cards":[]}', 'アキザクラのバックアップではありません'],
  ['is a list', () => '[]', 'アキザクラのバックアップではありません'],
  ['is from a newer version', () => edited(file => (file.version = 2)), 'アプリを更新'],
  ['lacks a part', () => edited(file => delete file.memos), '「メモ」に'],
  ['has an impossible date', () => edited(file => (file.days[1].date = '2027-02-30')), '「学習時間」の2件目'],
  ['has an impossible ease', () => edited(file => (file.cards[0].ease = 0.5)), '「復習の予定」の1件目'],
  ['has one id twice', () => edited(file => (file.attempts[2].id = file.attempts[0].id)), '「解答履歴」の3件目'],
  ['has an answer of the wrong format', () => edited(file => (file.attempts[0].given = '記述')), '「解答履歴」の1件目'],
  ['has a session past its last question', () => edited(file => (file.practice.index = 1)), '「中断している演習」'],
])('a file that %s is refused with its cause', async (_name, make, cause) => {
  expect(await readBackup(make()).catch(explainRefusal)).toContain(cause);
});

test('a memo that contains U+FFFD survives a backup', async () => {
  const { data } = await readBackup(text);
  const memos = [{ ...data.memos[0], text: 'a\uFFFDb' }];
  const restored = await readBackup(writeBackup({ ...data, memos }, original.phone.now));
  expect(restored.data.memos).toEqual(memos);
});

test('records of a question that has left the bank are kept, and not shown', async () => {
  const gone = 'admin-procedure-999';
  const { cards, bookmarks } = JSON.parse(text);
  const app = await restoreInto(newLearner('2028-01-01'), text.replaceAll(bookmarks[0].questionId, gone));
  expect(app.select(selectCards)).toHaveLength(cards.length - 1);
  expect(
    JSON.stringify([selectDueIds, selectMistakes, selectBookmarkedIds].map(selector => app.select(selector))),
  ).not.toContain(gone);
  await app.dispatch(exportBackup('save'));
  expect(JSON.parse(app.phone.file).bookmarks[0].questionId).toBe(gone);
});

test('a backup mutated in 3,000 ways is restored whole, or refused with no change', async () => {
  const small = edited(
    file =>
      (file.planDays = [
        { ...file.planDays[0], entries: [{ ...file.planDays[0].entries[0], questionIds: [offered[9].id] }] },
      ]),
  );
  const pathsIn = (value, path = []) =>
    value && typeof value === 'object'
      ? Object.keys(value).flatMap(key => [[...path, key], ...pathsIn(value[key], [...path, key])])
      : [];
  const odd = fc.constantFrom(
    undefined,
    null,
    true,
    -1,
    0,
    1,
    3,
    0.5,
    1e308,
    '',
    '__proto__',
    'admin-x',
    '2027-13-01',
    '9999-12-31',
    '1000-01-01',
    [],
    {},
    [null],
  );
  const byValue = fc
    .tuple(fc.constantFrom(...pathsIn(JSON.parse(small))), odd)
    .map(([path, value]) =>
      edited(file => (path.slice(0, -1).reduce((inner, key) => inner[key], file)[path.at(-1)] = value), small),
    );
  const byText = fc
    .tuple(fc.nat(small.length), fc.nat(3), fc.string({ unit: fc.constantFrom(...'0189-e",:{}[] あ'), maxLength: 2 }))
    .map(([at, cut, put]) => small.slice(0, at) + put + small.slice(at + cut));

  const outcomes = { restored: 0, refused: 0 };
  const app = newLearner();
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.oneof(byValue, byText)), async file => {
      const before = [...app.phone.stored].join();
      const error = await restoreInto(app, file).then(
        () => null,
        thrown => thrown,
      );
      outcomes[error ? 'refused' : 'restored'] += 1;
      if (error) {
        expect([error.refusal, [...app.phone.stored].join()]).toEqual([expect.any(String), before]);
        return;
      }
      const found = afterRestart(app.phone);
      expect(found.damagedKeys).toEqual([]);
      for (const [name, rows] of Object.entries(JSON.parse(file))) {
        if (Array.isArray(rows)) expect(Object.keys(found[name])).toHaveLength(rows.length);
      }
      for (const selector of [
        selectDueIds,
        selectStreak,
        selectAnalysis,
        selectPlanRows,
        selectPracticeStep,
        selectQuickStep,
      ])
        app.select(selector);
    }),
    { numRuns: 3000 },
  );
  expect(Math.min(outcomes.restored, outcomes.refused)).toBeGreaterThan(300);
});

test('a mock that came in a backup is kept, waits for premium, and can then be finished after it lapses', async () => {
  const app = await restoreInto(newLearner(), text);
  expect(app.dispatch(admitToMock())).toBe(false);
  await app.dispatch(buy('monthly'));
  expect(app.dispatch(admitToMock())).toBe(true);
  app.wait(40 * 86_400);
  expect([app.dispatch(admitToMock()), app.select(selectPremium)]).toEqual([true, false]);
});
