const { expect, test } = require('./support/test');

test.beforeEach(({ learner }) => learner.open('premium'));

test('check 2: 45 correct single choices make 180 points and still fail on basic knowledge', async ({ learner }) => {
  const paper = await learner.startMock();
  for (const [index, question] of paper.slice(0, 51).entries()) {
    if (question.format === 'single5') await learner.fillIn(question, true);
    await learner.tap('次へ');
    await learner.sees(`問${index + 2}`);
  }
  await learner.tap('一覧・終了');
  await learner.tap('試験を終了する');
  await learner.sees(/^未解答が15問あります/);
  await learner.tap('提出して採点する');
  await learner.sees('不合格');
  await expect(learner.part('line-total')).toHaveText('合計基準の180点に到達180 / 300点');
  await expect(learner.part('line-law')).toHaveText('法令等基準の122点に到達160 / 244点');
  await expect(learner.part('line-basic')).toHaveText('基礎知識基準の24点まであと4点20 / 56点');
});

test('check 5: a mock left idle at 0:00:01 submits itself, once', async ({ learner, page }) => {
  const [first] = await learner.startMock();
  await learner.fillIn(first, true);
  await learner.overwrite('mockRemainingSec', '1');
  await learner.tap('模擬試験を再開する 残り時間 0:00:01');
  await expect(learner.part('line-total')).toContainText('4 / 300点');
  await page.clock.runFor(5000);
  expect(await learner.rows('mockResults')).toHaveLength(1);
});

test('the clock runs through idleness, stops outside the app, and survives a kill with answers, flags and place', async ({
  learner,
  page,
}) => {
  const paper = await learner.startMock();
  const timer = page.getByRole('timer');
  await learner.goToMockQuestion(7);
  await learner.fillIn(paper[6], true);
  await learner.tap('あとで見直す', 'checkbox');
  await page.clock.fastForward('30:05');
  await expect(timer).toHaveText(/^2:29:/);
  await learner.setForeground(false);
  await page.clock.fastForward('05:00:00');
  await learner.setPhone({ daysAhead: -2 });
  await learner.setForeground(true);
  await page.clock.runFor(2000);
  await learner.restart();
  await learner.tap(/^模擬試験を再開する/);
  await expect(timer).toHaveText(/^2:29:/);
  await learner.tap('一覧・終了');
  await expect(learner.control('button', '問7 解答済み 見直し 表示中')).toBeVisible();
});

test('a result is provisional until the written answers are graded, and a wrong item leads to its explanation', async ({
  learner,
}) => {
  const paper = await learner.startMock();
  await learner.goToMockQuestion(41);
  await learner.fillIn(paper[40], false);
  await learner.goToMockQuestion(44);
  await learner.fillIn(paper[43], true);
  await learner.handIn();
  await learner.sees('暫定');
  await learner.sees('6 / 300点');
  await learner.tap('記述式を自己採点する');
  for (const { element } of paper[43].rubric) await learner.text(element).click();
  await learner.tap('採点を確定する');
  await learner.sees('26 / 300点');
  await learner.tap(/問41・6 \/ 8点/);
  await learner.sees(paper[40].explanation);
});
