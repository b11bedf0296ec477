const { truncate, writeFile } = require('node:fs/promises');
const { expect, test } = require('./support/test');

test('check 1: after 20 answers on a fresh install, starting practice shows the Paywall', async ({ learner }) => {
  await learner.onboard();
  for (const [count, given] of [
    [5, 5],
    [20, 15],
  ]) {
    await learner.practise('5肢択一', count);
    if (given < count) await learner.sees('今日の無料分が残り15問のため、今回は15問を出題します。');
    for (let index = 1; index <= given; index += 1) {
      await learner.answer(true);
      await learner.tap(index < given ? '次の問題へ' : '結果を見る');
    }
    await learner.tap('完了');
  }
  await learner.tap('演習を始める');
  await learner.sees('今日の無料分20問を解き終えました');
  await expect(learner.control('radiogroup', 'プラン').getByRole('radio')).toContainText([
    '￥600',
    '￥4,800',
    '￥9,800',
  ]);
  await learner.tap(/で購入する$/);
  await learner.tap('演習を始める');
  await learner.sees('1 / 20問');
});

test('with the quota spent, every way into practice meets the Paywall, and explanations stay open', async ({
  learner,
}) => {
  const meetsPaywall = async button => {
    await learner.tap(button);
    await learner.sees('今日の無料分20問を解き終えました');
    await learner.tap('戻る');
  };
  await learner.open('quota-spent');
  await meetsPaywall(/^今日の復習/);
  await learner.tap(/^苦手科目/);
  await meetsPaywall(/^苦手な/);
  await learner.tap('戻る');
  await learner.tab('復習');
  await meetsPaywall('復習を始める');
  await learner.tap('間違いノート', 'radio');
  await meetsPaywall(/問のうち10問を解く$/);
  await learner.tap(/間違い\d+回/);
  await learner.sees('考え方');
  await meetsPaywall('この問題を解く');
  await learner.tap('戻る');
  await learner.tab('テキスト');
  await learner.tap(/^基礎法学/);
  await meetsPaywall(/^関連問題/);
});

test('a cancelled or pending purchase grants nothing, and restoring purchases opens the mocks', async ({ learner }) => {
  await learner.onboard();
  await learner.tap(/^模擬試験/);
  for (const [purchase, message] of [
    ['cancelled', /キャンセルしました/],
    ['pending', /承認を待っています/],
  ]) {
    await learner.setPhone({ purchase });
    await learner.tap(/で購入する$/);
    await learner.sees(message);
  }
  await learner.tap('購入を復元');
  await learner.sees(/^有効な購入は見つかりませんでした/);
  await learner.setPhone({ owned: { premium: true, product: 'lifetime' } });
  await learner.tap('購入を復元');
  await learner.sees('未受験');
});

test('check 11: offline, a cached premium practises without limit, and buying needs a connection', async ({
  learner,
  context,
}) => {
  await learner.open('premium');
  await learner.setPhone({ offline: true });
  await learner.overwrite('quota', JSON.stringify([{ date: '2027-03-01', used: 20 }]));
  await learner.page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  await learner.practise('5肢択一', 20);
  await learner.sees('1 / 20問');
  await learner.answer(true);
  await learner.endSession();
  await learner.tab('マイページ');
  await learner.tap(/^プレミアム/);
  await learner.tap('￥9,800で購入する');
  await learner.sees(/^インターネット接続が必要です/);
});

test('check 9: a backup brings attempts, memos, bookmarks and the streak to a new install', async ({
  learner,
  page,
}) => {
  const tables = () =>
    Promise.all(['attempts', 'memos', 'bookmarks', 'cards', 'mistakes'].map(table => learner.rows(table)));
  await learner.open('studying');
  const before = await tables();
  await learner.tab('マイページ');
  await learner.tap(/^バックアップと復元/);
  const download = page.waitForEvent('download');
  await learner.tap('端末に保存');
  const file = await (await download).path();

  await learner.open('fresh');
  expect(await learner.stored()).toEqual({});
  await learner.pickFile('バックアップから復元', file);
  await learner.sees(/2027年3月1日.*解答 340件、メモ 6件/s);
  await learner.tap('置き換えて復元する');
  await expect(learner.control('button', '連続学習 21日')).toBeVisible();
  expect(await tables()).toEqual(before);
});

test('check 10: a file that is not JSON, or is too large, shows an error and changes no data', async ({
  learner,
}, testInfo) => {
  await learner.open('studying');
  await learner.tab('マイページ');
  await learner.tap(/^バックアップと復元/);
  const stored = async () => ({ ...(await learner.stored()), snapshotMark: null });
  const before = await stored();
  await learner.pickFile('ファイルから復元', {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from('メモ'),
  });
  await learner.sees(/JSON形式として読めません/);
  const large = testInfo.outputPath('large.json');
  await writeFile(large, '');
  await truncate(large, 128 * 1024 * 1024 + 1);
  await learner.pickFile('ファイルから復元', large);
  await learner.sees(/^ファイルが大きすぎます/);
  expect(await stored()).toEqual(before);
});

test('check 12: with a reminder on and permission denied, its row shows the permission note', async ({ learner }) => {
  const note = learner.text(/^通知が許可されていないため/);
  await learner.onboard();
  await learner.setPhone({ notificationsDenied: true });
  await learner.tab('マイページ');
  await expect(note).toBeHidden();
  await learner.tap(/^毎日の学習/, 'switch');
  await expect(note).toBeVisible();
  await expect(learner.control('button', '端末の設定を開く')).toBeVisible();
  await learner.setForeground(false);
  await learner.setPhone({ notificationsDenied: false });
  await learner.setForeground(true);
  await expect(note).toBeHidden();
});

test('a reminder is scheduled at the typed time, and a tap on it opens its screen from anywhere', async ({
  learner,
  page,
}) => {
  await learner.open('studying');
  await learner.tab('マイページ');
  await learner.tap(/^復習のお知らせ/, 'switch');
  await learner.tap(/^復習の通知時刻/);
  await learner.type('時刻（24時間制）', '２１時半');
  await learner.tap('保存');
  await expect
    .poll(() => page.evaluate(() => window.reminders.waiting.review[0]?.at))
    .toBe(Date.parse('2027-03-01T21:30+09:00'));
  await learner.tap('メモ帳');
  await page.evaluate(() => window.reminders.tap('review'));
  await learner.sees('科目別に復習する');
});

test('a damaged store opens, says so, and is mended from the daily snapshot', async ({ learner }) => {
  await learner.open('studying');
  const cards = await learner.rows('cards');
  await expect.poll(() => learner.record('snapshotMark')).not.toBeNull();
  await learner.overwrite('cards/3', '[{"questionId":');
  await learner.sees('学習データの一部を読み込めませんでした');
  await learner.tap('自動保存から復元');
  await learner.tap('置き換えて復元する');
  await learner.sees('本試験まで');
  expect(await learner.rows('cards')).toEqual(cards);
});

test('an answer that cannot be saved is told, and can be submitted again', async ({ learner }) => {
  await learner.onboard();
  await learner.practise('5肢択一');
  await learner.fillIn(await learner.question(), true);
  await learner.setPhone({ storageFull: true });
  await learner.tap('解答する');
  await learner.sees('保存できませんでした');
  await learner.tap('閉じる');
  await learner.setPhone({ storageFull: false });
  await learner.tap('解答する');
  expect(await learner.rows('attempts')).toMatchObject([{ correct: true }]);
});

test('the Paywall drops its quota message at midnight', async ({ learner, page }) => {
  await learner.open('quota-spent');
  await learner.tab('演習');
  await learner.tap('演習を始める');
  await learner.sees('今日の無料分20問を解き終えました');
  await page.clock.fastForward('14:01:00');
  await learner.sees('解きたいだけ、解けるように');
});

test('after only the settings are lost, onboarding does not offer the older snapshot', async ({ learner, page }) => {
  await learner.open('studying');
  await page.clock.runFor(3000);
  await expect.poll(() => learner.record('snapshotMark')).not.toBeNull();
  await learner.overwrite('settings', '{');
  await learner.tap(/^読み込めたデータで続ける/);
  await learner.sees('アキザクラへようこそ');
  await expect(learner.control('button', '学習を始める')).toBeEnabled();
  await expect(learner.control('button', '自動保存から復元')).toHaveCount(0);
});
