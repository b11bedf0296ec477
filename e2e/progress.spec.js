const { expect, test } = require('./support/test');

async function readFor(learner, minutes) {
  await learner.tab('テキスト');
  await learner.tap(/^基礎法学/);
  for (let minute = 0; minute < minutes; minute += 1) {
    await learner.page.clock.fastForward('01:00');
    await learner.control('heading', '基礎法学').click();
  }
  await learner.tap('戻る');
  await learner.tab('ホーム');
}

const minutesByDay = async learner =>
  Object.fromEntries((await learner.rows('days')).map(day => [day.date, Math.round(day.seconds / 60)]));

test('left open over midnight, study goes to each day and Home rolls over', async ({ learner, page }) => {
  await learner.onboard();
  await learner.sees('あと258日');
  await page.clock.setSystemTime(new Date('2027-03-01T23:54:00+09:00'));
  await readFor(learner, 9);
  await learner.sees('あと257日');
  await expect(learner.control('img', '今日の学習 3分、目標 30分')).toBeVisible();
  await expect(learner.control('button', '連続学習 1日')).toBeVisible();
  expect(await minutesByDay(learner)).toEqual({ '2027-03-01': 6, '2027-03-02': 3 });
  await page.clock.fastForward('24:00:00');
  await expect(learner.control('button', '連続学習 0日')).toBeVisible();
});

test('idle time counts for two minutes, scrolling is a touch, and time outside the app is none', async ({
  learner,
  page,
}) => {
  await learner.onboard();
  await learner.tab('テキスト');
  await learner.tap(/^基礎法学/);
  // The first section is too short to scroll.
  await learner.tap(/^次の節/);
  await page.clock.fastForward('10:00');
  await page.mouse.move(200, 400);
  const scrolled = page.evaluate(
    () => new Promise(resolve => document.addEventListener('scrollend', () => resolve(), true)),
  );
  await page.mouse.wheel(0, 300);
  await scrolled;
  await page.clock.runFor(1000);
  await page.clock.fastForward('01:00');
  await learner.setForeground(false);
  await page.clock.fastForward('10:00');
  expect(await minutesByDay(learner)).toEqual({ '2027-03-01': 3 });
});

test.describe('for a traveller', () => {
  test.use({ timezoneId: '' });

  test('daylight saving adds no time, and a change of time zone moves no stored day', async ({
    learner,
    page,
    context,
  }) => {
    const device = await context.newCDPSession(page);
    await device.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
    await learner.onboard();
    await page.clock.setSystemTime(new Date('2027-03-14T01:57:00-05:00'));
    await readFor(learner, 6);
    await device.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
    await readFor(learner, 5);
    expect(await minutesByDay(learner)).toEqual({ '2027-03-13': 5, '2027-03-14': 6 });
    await page.clock.fastForward('04:00:00');
    await expect(learner.control('button', '連続学習 2日')).toBeVisible();
  });
});

test('a plan asks for what it lacks, Home continues it, and days end done or missed', async ({ learner }) => {
  await learner.open('fresh');
  await learner.tap('学習を始める');
  await learner.tap(/^学習計画/);
  for (const day of '月火水木金土日') await learner.tap(day, 'checkbox');
  await learner.tap('計画を作る');
  await learner.sees('試験日を入力してください。');
  await learner.sees('学習する曜日を1つ以上選んでください。');
  for (const day of '月火水木金土日') await learner.tap(day, 'checkbox');
  await learner.type('試験日', '令和９年３月２日');
  await learner.sees(/^学習日は1日/);
  await learner.sees(/^1日で解くには多すぎる量です/);
  await learner.sees(/無料で解ける20問を超えています/);
  await learner.tap(/^次回/, 'checkbox');
  await learner.tap('計画を作る');
  await learner.sees('今日の単元');
  await learner.tap('戻る');
  await learner.tap(/^計画の続き/);
  while (await learner.record('practice')) {
    await learner.answer(true);
    await learner.tap(/^(次の問題へ|結果を見る)$/);
  }
  await learner.goToDay(2);
  await learner.tab('マイページ');
  await learner.tap('学習計画');
  await learner.tap('これまで', 'radio');
  await learner.sees('○ 完了');
  await expect(learner.control('button', /^3月2日（火） × 未達成/)).toBeVisible();
  await learner.goToDay(300);
  await learner.tap(/^学習計画/);
  await learner.sees(/^設定していた試験日を過ぎました/);
});

test('analysis marks the weakest subject, and leads to practising it', async ({ learner }) => {
  await learner.onboard();
  const firstAttempts = {
    basic: { answered: 9, correct: 0 },
    civil: { answered: 10, correct: 4 },
    admin: { answered: 40, correct: 30 },
  };
  await learner.overwrite('totals', JSON.stringify({ ...(await learner.record('totals')), firstAttempts }));
  await learner.tap('苦手科目 民法');
  await expect(learner.control('img', '民法 40%（10問中4問） 苦手')).toBeVisible();
  await expect(learner.control('img', /^週別の学習時間：1月11日/)).toBeVisible();
  await learner.tap('苦手な民法を解く');
  expect((await learner.question()).subject).toBe('civil');
});
