const { expect, test } = require('./support/test');

test.beforeEach(async ({ learner }) => {
  await learner.open('premium');
  await learner.tap(/^学習計画/);
  await learner.type('試験日', '2027/5/1');
  await learner.tap('計画を作る');
  await learner.sees('今日の単元');
  await learner.tap('戻る');
});

test("the summary continues with the rest of today's plan", async ({ learner }) => {
  await learner.tap(/^計画の続き/);
  await learner.answer(true);
  const [, expectedId] = (await learner.record('practice')).questionIds;
  await learner.tap('演習をやめる');
  await learner.tap('ここで終了する');
  await learner.tap(/^続けて解く/);
  expect((await learner.question()).id).toBe(expectedId);
});

test("the plan reports a mock's blank questions as unscheduled", async ({ learner }) => {
  await learner.startMock();
  await learner.handIn();
  await learner.restart();
  await learner.tab('マイページ');
  await learner.tap('学習計画');
  await learner.sees(/^予定にない未解答の問題が60問/);
});

test('Home asks for a replan after the exam date changes', async ({ learner }) => {
  const settings = await learner.record('settings');
  await learner.overwrite('settings', JSON.stringify({ ...settings, examDate: '2027-11-14' }));
  await learner.sees('試験日が変わりました。組み直しましょう');
});
