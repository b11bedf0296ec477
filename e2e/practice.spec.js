const { questions } = require('./support/learner');
const { expect, test } = require('./support/test');

const pick = questions.find(question => question.asks && !question.fixedOrder);
const pair = questions.find(question => question.statements);

test('a new learner practises all three formats, loses nothing on a reload, and meets them again in review', async ({
  learner,
  page,
}) => {
  await learner.onboard();
  for (const format of ['5肢択一', '多肢選択', '記述']) {
    await learner.practise(format);
    for (let index = 0; index < 5; index += 1) {
      const question = await learner.answer(index > 0);
      await learner.sees(question.explanation);
      await learner.tap(index < 4 ? '次の問題へ' : '結果を見る');
    }
    await learner.sees('5問中4問正解');
    await learner.tap('完了');
  }
  await learner.restart();
  await expect(learner.control('button', '連続学習 1日')).toBeVisible();
  await learner.tab('復習');
  await learner.sees('今日の復習はありません');
  await learner.tap('間違いノート', 'radio');
  await expect(page.getByText('間違い1回・あと2回正解で克服')).toHaveCount(3);

  await learner.goToDay(1);
  await learner.tap('要復習 15問');
  await learner.tap('復習を始める');
  for (let index = 0; index < 5; index += 1) {
    await learner.answer(true);
    await learner.tap(index < 4 ? '次の問題へ' : '結果を見る');
  }
  await learner.tap('続けて復習する（残り10問）');
  await learner.sees('1 / 5問');
});

test('check 3: a card is due on day 1, then day 7, and after a wrong answer the next day with 0.32 less ease', async ({
  learner,
}) => {
  await learner.onboard();
  await learner.practise('5肢択一');
  for (const [day, isCorrect, card, shown] of [
    [0, true, { due: '2027-03-02', ease: 2.5 }, '明日'],
    [1, true, { due: '2027-03-08', ease: 2.5 }, '3月8日（月）'],
    [7, false, { due: '2027-03-09', ease: 2.18 }, '明日'],
  ]) {
    if (day) {
      await learner.goToDay(day);
      await learner.tap(/^今日の復習を始める/);
    }
    await learner.answer(isCorrect);
    await learner.sees(shown);
    expect(await learner.rows('cards')).toMatchObject([card]);
    await learner.endSession();
  }
});

test('check 4: a wrong answer is in the mistakes notebook until two correct ones hide it', async ({ learner }) => {
  await learner.onboard();
  await learner.practise('5肢択一');
  await learner.answer(false);
  await learner.endSession();
  await learner.tab('復習');
  await learner.tap('間違いノート', 'radio');
  for (const left of [2, 1]) {
    await learner.sees(`間違い1回・あと${left}回正解で克服`);
    await learner.tap('この1問を解く');
    await learner.answer(true);
    await learner.tap('結果を見る');
    await learner.tap('完了');
  }
  await learner.sees('残っている間違いはありません');
  await learner.tap('克服済みも表示', 'switch');
  await learner.tap(/間違い1回・克服済み/);
  await expect(learner.shown(learner.page.getByText(/^今日・[04] \/ 4点/))).toHaveCount(3);
  expect(await learner.record('quota')).toMatchObject([{ used: 3 }]);
});

test.describe('with auto-advance on', () => {
  /** Submits with the clock stopped, so that only `runFor` makes time pass. */
  async function submitAndFreeze(learner, isCorrect) {
    const { page } = learner;
    await learner.fillIn(await learner.question(), isCorrect);
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
    await learner.tap('解答する');
    await expect(learner.part('verdict')).toBeVisible();
  }

  test.beforeEach(async ({ learner }) => {
    await learner.onboard();
    await learner.tab('マイページ');
    await learner.tap(/^正解したら自動で次へ/, 'switch');
  });

  test('check 8: a correct answer moves to the next question within 2 s', async ({ learner, page }) => {
    await learner.practise('5肢択一');
    await submitAndFreeze(learner, true);
    await page.clock.runFor(1400);
    await learner.sees('1 / 5問');
    await page.clock.runFor(600);
    await learner.sees('2 / 5問');
  });

  test('the button ignores a tap just after the advance', async ({ learner, page }) => {
    await learner.meet(
      pick,
      questions.find(question => question.format === 'written'),
    );
    await submitAndFreeze(learner, true);
    await page.clock.runFor(1600);
    await expect(learner.control('button', '書かずに解答例を見る')).toBeDisabled();
  });

  for (const [name, isCorrect, interrupt] of [
    ['a wrong answer', false, () => {}],
    ['a touch', true, learner => learner.part('verdict').click()],
    ['leaving the app', true, learner => learner.setForeground(false)],
  ]) {
    test(`${name} keeps the explanation up`, async ({ learner, page }) => {
      await learner.practise('5肢択一');
      await submitAndFreeze(learner, isCorrect);
      await interrupt(learner);
      await page.clock.runFor(5000);
      expect(await learner.record('practice')).toMatchObject({ index: 0 });
    });
  }

  test('a written answer never advances by itself', async ({ learner, page }) => {
    await learner.practise('記述');
    await learner.answer(true);
    await page.clock.runFor(5000);
    expect(await learner.record('practice')).toMatchObject({ index: 0 });
  });
});

test.describe('after a kill', () => {
  async function resume(learner) {
    await learner.restart();
    await learner.tap(/^演習を再開する/);
  }

  test.beforeEach(({ learner }) => learner.onboard());

  test('a single choice has the same order, choice and struck option, and then the same explanation', async ({
    learner,
  }) => {
    await learner.meet(pick, pair);
    await learner.options().nth(1).click();
    await learner.tap('選択肢4を消す', 'checkbox');
    const order = (await learner.options().allTextContents()).map(text => text.slice(1));
    expect(order).not.toEqual(pick.options);
    await resume(learner);
    await expect(learner.options()).toContainText(order);
    await expect(learner.options().nth(1)).toBeChecked();
    await expect(learner.control('checkbox', '選択肢4を消す')).toBeChecked();
    await learner.tap('解答する');
    await resume(learner);
    await expect(learner.part('reason')).toContainText(order);
    await expect(learner.part('reason').nth(3)).toContainText('消した選択肢');
    await learner.sees(`答えは ${order.indexOf(pick.options[pick.answer]) + 1}`);
    expect(await learner.rows('attempts')).toMatchObject([{ given: pick.options.indexOf(order[1]) }]);
  });

  test('marks on statements are kept, and show a lucky answer for what it is', async ({ learner }) => {
    await learner.meet(pair);
    const mark = pair.statements[0].isTrue ? '×' : '○';
    await learner.tap(`アに${mark}を付ける`, 'checkbox');
    await resume(learner);
    await learner.answer(true);
    await learner.sees(`あなたの印 ${mark}`);
    await learner.sees(/正解ですが、アに付けた印は逆でした/);
  });

  test('filled blanks are kept, and each next blank comes into view', async ({ learner }) => {
    await learner.practise('多肢選択');
    const { options, answer } = await learner.question();
    await learner.chooseTerm(0, options[answer[0]]);
    await resume(learner);
    await expect(learner.control('button', `空欄ア：${options[answer[0]]}`).first()).toBeVisible();
    for (const [blank, next] of [
      [1, 'ウ'],
      [2, 'エ'],
    ]) {
      await learner.chooseTerm(blank, options[answer[blank]]);
      await expect(learner.control('button', `空欄${next}：未選択`).first()).toBeInViewport({ ratio: 0.9 });
    }
    await learner.tap(/^空欄ア：/);
    await expect(learner.control('radiogroup', '空欄アに入る語句')).toBeVisible();
  });

  test('a half-typed answer is kept, and is not dropped for a new session without a question', async ({
    learner,
    page,
  }) => {
    await learner.practise('記述');
    await learner.type('解答（40字程度）', 'Ｙ県を被告として');
    await learner.restart();
    await learner.tab('演習');
    await learner.tap('演習を始める');
    await learner.sees('書きかけの解答があります');
    await resume(learner);
    await expect(page.getByLabel('解答（40字程度）')).toHaveValue('Ｙ県を被告として');
  });
});

test('kana longer than the limit can be typed and converted, and only a long answer is refused', async ({
  learner,
  page,
  context,
}) => {
  await learner.onboard();
  await learner.practise('記述');
  const keyboard = await context.newCDPSession(page);
  await learner.type('解答（40字程度）', '𠮟'.repeat(41));
  await keyboard.send('Input.imeSetComposition', { text: 'とりけしそしょう', selectionStart: 8, selectionEnd: 8 });
  await learner.sees(/あと4字減らしてください/);
  await expect(learner.control('button', '解答する')).toBeDisabled();
  await keyboard.send('Input.insertText', { text: '取消訴訟' });
  await learner.sees('45 / 45字');
  await learner.tap('解答する');
  await learner.sees('0 / 20点');
  await learner.tap('2点上げる');
  await learner.tap('採点を確定する');
  await expect(learner.part('verdict')).toHaveText('× 不正解2 / 20点');
});

test('setup counts the matches as filters change, remembers them, and draws only on them', async ({ learner }) => {
  await learner.onboard();
  await learner.tab('演習');
  await learner.tap('ブックマーク', 'radio');
  await learner.sees(/該当する問題がありません/);
  await learner.tap('未解答', 'radio');
  await learner.tap('行政法', 'checkbox');
  await learner.tap(/^テーマ/);
  await learner.tap('聴聞・弁明', 'checkbox');
  await learner.tap('決定');
  await learner.tap(/^年度/);
  await learner.tap('予想問題', 'checkbox');
  await learner.tap('決定');
  const count = parseInt((await learner.text(/^該当 /).textContent()).slice(3), 10);
  await learner.tap('演習を始める');
  expect(await learner.answer(true)).toMatchObject({ topic: '聴聞・弁明', year: 2027 });
  await learner.tap('ブックマーク', 'checkbox');
  await learner.restart();
  await learner.tab('演習');
  await learner.sees(`該当 ${count - 1}問`);
  await learner.tap('ブックマーク', 'radio');
  await learner.sees('該当 1問');
});

test('a summary reopens each question and retries the missed ones, and a citation leads to more practice', async ({
  learner,
  page,
}) => {
  await learner.onboard();
  await learner.tab('テキスト');
  await learner.tap(/^統治/);
  await learner.tap(/^関連問題/);
  const missed = await learner.answer(false);
  await learner.tap('演習をやめる');
  await learner.tap('ここで終了する');
  await learner.tap('間違えた1問を解き直す');
  expect(await learner.answer(true)).toEqual(missed);
  await learner.tap('結果を見る');
  await learner.tap(new RegExp(missed.topic));
  const link = page.getByRole('link', { name: /^憲法\d+条/ }).first();
  const [article] = (await link.textContent()).match(/憲法\d+条/);
  await link.click();
  await expect(learner.control('heading', article)).toBeVisible();
  await learner.tap(/\d問を解く$/);
  expect(JSON.stringify(await learner.question())).toContain(article);
});

test('quick mode reveals the note, goes on by swipe or button, survives a kill, and brings a missed statement back', async ({
  learner,
  page,
}) => {
  const swipe = async () => {
    // After a swipe the card animates back, and until then the start point lies outside it.
    await expect.poll(async () => (await learner.part('statement').boundingBox()).x).toBe(16);
    await page.mouse.move(380, 70);
    await page.mouse.down();
    await page.mouse.move(120, 72, { steps: 10 });
    await page.mouse.up();
  };
  await learner.onboard();
  await learner.tap(/^一問一答/);
  await learner.tap(/^科目を選ぶ/);
  await learner.tap('民法', 'checkbox');
  await learner.tap('この科目で始める');
  await swipe();
  const missed = await learner.judge(false);
  expect(missed.subject).toBe('civil');
  await learner.sees(missed.note);
  await swipe();
  await learner.sees('2 / 10問');
  await learner.restart();
  await learner.tap(/^一問一答を再開する/);
  for (let index = 1; index < 10; index += 1) {
    await learner.judge(true);
    await learner.tap(index < 9 ? '次へ' : '結果を見る');
  }
  await learner.sees('10問中9問正解');
  await learner.goToDay(1);
  await learner.tap(/^一問一答/);
  await learner.sees(missed.statement);
});

test('the next question is mounted but hidden while the explanation is shown', async ({ learner, page }) => {
  await learner.onboard();
  await learner.practise('5肢択一');
  await learner.answer(true);
  const nextOptions = page.getByRole('radiogroup', { name: '選択肢', exact: true, includeHidden: true });
  await learner.sees('考え方');
  await expect(nextOptions).toBeAttached();
  await expect(nextOptions).toBeHidden();
});

test('a quick round with no answers is redrawn when quick mode is reopened', async ({ learner }) => {
  await learner.onboard();
  await learner.tap(/^一問一答/);
  const { startedAt } = await learner.record('quick');
  await learner.goToDay(1);
  await learner.tap(/^一問一答/);
  expect((await learner.record('quick')).startedAt).toBeGreaterThan(startedAt);
});
