const units = require('../assets/content/units.json');
const { expect, test } = require('./support/test');

test.beforeEach(({ learner }) => learner.onboard());

test('check 6: a keyword of one unit lists that unit with a highlighted snippet, which opens the reader at the match', async ({
  learner,
}) => {
  const unit = units.find(({ id }) => id === 'civil-property');
  const keyword = Array.from(unit.body.matchAll(/\*\*([一-龠]{3,})\*\*/g), match => match[1]).findLast(
    word => unit.body.indexOf(word) > 4000 && units.filter(other => other.body.includes(word)).length === 1,
  );
  await learner.tab('テキスト');
  await learner.type('テキストを検索', keyword);
  await expect(learner.control('button', /か所$/)).toHaveCount(1);
  await expect(learner.part('highlight').first()).toHaveText(keyword);
  await learner.tap(/か所$/);
  await expect(learner.control('heading', unit.title)).toBeVisible();
  await expect(learner.part('highlight').first()).toBeInViewport();
  await learner.tap(/^関連問題/);
  expect((await learner.question()).unitIds).toContain(unit.id);
});

test('check 7: a memo from an explanation is in the memo book, where it is found, copied and deleted', async ({
  learner,
  page,
}) => {
  const text = 'ＡＤＲは<b>裁判外</b>の**手続**\n民法1条';
  await learner.practise('5肢択一');
  const question = await learner.answer(true);
  await learner.writeMemo(text);
  await learner.writeMemo('別のメモ');
  await learner.endSession();
  await learner.tab('マイページ');
  await learner.tap('メモ帳');
  await learner.type('メモを検索', 'adr');
  await expect(learner.control('button', 'メモをコピー')).toHaveCount(1);
  await expect(learner.part('highlight')).toHaveText('ＡＤＲ');
  await learner.tap('元の問題を開く');
  await learner.sees(question.explanation);
  await learner.sees(text);
  await learner.tap('戻る');
  await learner.tap('メモをコピー');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);
  await learner.tap('メモを削除');
  await learner.tap('削除する');
  await learner.sees('見つかりませんでした');
  expect(await learner.rows('memos')).toMatchObject([{ text: '別のメモ' }]);
});

test('an unsaved memo survives a kill, is not left without a question, and is refused past 2,000 characters', async ({
  learner,
  page,
}) => {
  const long = 'あ'.repeat(2001);
  await learner.tab('テキスト');
  await learner.tap(/^基礎法学/);
  await learner.tap('この単元のメモを書く');
  await learner.type('メモの内容', long);
  await learner.tap('保存');
  await learner.sees(/あと1字減らしてください/);
  await learner.restart();
  await learner.tap(/^書きかけのメモ/);
  await expect(page.getByLabel('メモの内容')).toHaveValue(long);
  await learner.type('メモの内容', '短くした');
  await learner.tap('戻る');
  await learner.tap('保存して閉じる');
  await learner.tab('マイページ');
  await learner.tap('メモ帳');
  await learner.tap(/短くした/);
  await learner.type('メモの内容', '捨てる変更');
  await learner.tap('戻る');
  await learner.tap('保存せずに閉じる');
  await learner.tap(/短くした/);
  await learner.tap('削除');
  await learner.tap('削除する');
  await learner.sees('メモはまだありません');
  expect(await learner.record('memoDrafts')).toEqual([]);
});

test('the outline jumps to a heading, and the reader keeps its place behind another screen', async ({ learner }) => {
  const { title, body } = units.find(({ id }) => id === 'constitution-government');
  const heading = body.match(/(?<=^## ).+/gm).at(-2);
  await learner.tab('テキスト');
  await learner.tap(new RegExp(`^${title}`));
  await learner.tap('目次');
  await learner.tap(heading);
  await expect(learner.control('heading', heading)).toBeInViewport();
  await learner.writeMemo('ここまで読んだ');
  await expect(learner.control('heading', heading)).toBeInViewport();
});

test('the next-section button visits every section of a unit in order', async ({ learner }) => {
  const [{ title, body }] = units;
  await learner.tab('テキスト');
  await learner.tap(new RegExp(`^${title}`));
  for (const heading of body.match(/(?<=^## ).+/gm).slice(1)) {
    await learner.tap(`次の節：${heading}`);
    await expect(learner.control('heading', heading).first()).toBeInViewport();
  }
  await learner.sees('この単元はここまでです');
});

test('the previous-section button returns to the start of the previous section', async ({ learner }) => {
  const [{ title, body }] = units;
  const [firstHeading] = body.match(/(?<=^## ).+/m);
  await learner.tab('テキスト');
  await learner.tap(new RegExp(`^${title}`));
  await learner.tap(/^次の節/);
  await learner.tap('前の節へ');
  await expect(learner.control('heading', firstHeading)).toBeInViewport();
});

for (const query of ['転貸', '戸籍法57条', '母が再婚していない']) {
  test(`the reader opens with the first match of ${query} in the viewport`, async ({ learner }) => {
    await learner.tab('テキスト');
    await learner.type('テキストを検索', query);
    await learner.tap(/か所$/);
    await expect(learner.control('button', /^関連問題/)).toBeEnabled();
    await expect(learner.part('highlight').first()).toBeInViewport();
  });
}

test('a new query scrolls the search results to the top', async ({ learner, page }) => {
  await learner.tab('テキスト');
  await learner.type('テキストを検索', '取消');
  const firstResult = learner.control('button', /^取消訴訟/);
  await firstResult.hover();
  await page.mouse.wheel(0, 1500);
  await expect(firstResult).not.toBeInViewport();
  await learner.type('テキストを検索', '時効');
  await expect(learner.control('button', /^代理・時効/)).toBeInViewport();
});

test('a link ignores a tap just after its section opens', async ({ learner, page }) => {
  await learner.tab('テキスト');
  await learner.tap(/^精神的自由/);
  await expect(learner.control('button', /^次の節/)).toBeEnabled();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await learner.tap(/^次の節/);
  await page.getByRole('link').first().click({ force: true });
  await page.clock.resume();
  await expect(learner.control('button', '前の節へ')).toBeEnabled();
});
