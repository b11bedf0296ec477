const { mockSets } = require('./support/learner');
const { expect, test } = require('./support/test');

test('a double tap on any button that commits something acts once', async ({ learner, page }) => {
  /** The second tap lands 150 ms after the first, on whatever is then under the finger. */
  const twice = async name => {
    const button = learner.control('button', name).first();
    await button.click({ trial: true });
    const { x, y, width, height } = await button.boundingBox();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.runFor(150);
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.resume();
  };
  const count = async table => (await learner.rows(table)).length;

  await learner.open('fresh');
  await twice('学習を始める');
  await learner.tab('ホーム');
  await learner.tap(/^一問一答/);
  await twice('正しい');
  await learner.sees('1 / 10問');
  await twice('次へ');
  await learner.sees('2 / 10問');
  expect(await count('quickCards')).toBe(1);
  await learner.tap('戻る');

  await learner.tab('演習');
  await learner.tap('記述', 'checkbox');
  await twice('演習を始める');
  await learner.fillIn(await learner.question(), false);
  await twice('解答する');
  expect(await count('attempts')).toBe(0);
  await learner.tap('2点上げる');
  await twice('採点を確定する');
  await learner.sees('1 / 10問');
  await learner.tap('メモを書く');
  await learner.type('メモの内容', 'メモ');
  await twice('保存');
  await twice('次の問題へ');
  expect(await learner.record('practice')).toEqual(expect.objectContaining({ index: 1, draft: {} }));
  await learner.endSession();
  await learner.practise('5肢択一');
  await learner.fillIn(await learner.question(), true);
  await twice('解答する');
  await expect(learner.part('verdict')).toBeVisible();
  expect([await count('attempts'), await count('memos')]).toEqual([2, 1]);
  await learner.endSession();

  await learner.tab('ホーム');
  await learner.tap(/^模擬試験/);
  await twice(/で購入する$/);
  await learner.tap(new RegExp(mockSets[0].title));
  await twice('試験を始める');
  await learner.tap('一覧・終了');
  await twice('試験を終了する');
  await twice('提出して採点する');
  await learner.sees('0 / 300点');
  expect([await count('mockResults'), await count('attempts')]).toEqual([1, 2]);

  await learner.restart();
  await learner.tab('マイページ');
  await learner.tap('学習計画');
  await learner.tap(/^次回/, 'checkbox');
  await twice('計画を作る');
  await learner.sees('今日の単元');
  await learner.tap('戻る');
  await learner.tap('メモ帳');
  await learner.tap('メモを削除');
  await twice('削除する');
  await learner.sees('メモはまだありません');
  await learner.tap('戻る');
  await learner.tap(/^バックアップと復元/);
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await twice('端末に保存');
  await expect.poll(() => downloads.length).toBe(1);
  await learner.pickFile('ファイルから復元', await downloads[0].path());
  await twice('置き換えて復元する');
  await learner.sees('本試験まで');
  expect([downloads.length, await count('attempts')]).toEqual([1, 2]);
});
