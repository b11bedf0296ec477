import { changeSettings } from '../../src/store/actions/preferences';
import { switchReminder, syncReminders } from '../../src/store/actions/reminders';
import { newLearner, offered } from '../support/phone';

let app;

beforeEach(() => {
  app = newLearner('2027-03-10', '09:00');
  app.dispatch(
    changeSettings({
      remindOn: true,
      remindTime: '08:30',
      reviewRemindOn: true,
      reviewRemindTime: '12:00',
      streakWarn: true,
    }),
  );
});

async function waiting() {
  await app.dispatch(syncReminders());
  return app.services.reminders.waiting;
}

const hoursOf = occurrences => new Set(occurrences.map(({ at }) => new Date(at).toTimeString().slice(0, 5)));

test('a daily reminder skips a time that has passed, and keeps its hour across daylight saving', async () => {
  const { daily } = await waiting();
  expect([daily[0].day, daily.length, hoursOf(daily)]).toEqual(['2027-03-11', 13, new Set(['08:30'])]);
});

test('the streak warning is at 20:00, and is dropped for today once today counts', async () => {
  expect((await waiting()).streak[0].day).toBe('2027-03-10');
  app.answer(offered[0], true);
  app.wait(86_400);
  app.answer(offered[0], true);
  const { streak } = await waiting();
  expect([streak[0].day, streak[0].title, hoursOf(streak)]).toEqual([
    '2027-03-12',
    '2日間の連続学習が途切れそうです',
    new Set(['20:00']),
  ]);
});

test("a review reminder comes only on days with reviews, with that day's count", async () => {
  expect((await waiting()).review).toEqual([]);
  app.answer(offered[0], true);
  app.wait(86_400);
  app.answer(offered[0], true);
  app.answer(offered[1], false);
  const titles = Object.fromEntries((await waiting()).review.map(({ day, title }) => [day, title]));
  expect([titles['2027-03-11'], titles['2027-03-16'], titles['2027-03-17']]).toEqual([
    undefined,
    '今日の復習が1問あります',
    '今日の復習が2問あります',
  ]);
});

test('each kind has its own switch, and permission is asked for only when one goes on', async () => {
  const permission = jest.spyOn(app.services.reminders, 'permission');
  await waiting();
  await app.dispatch(switchReminder('remindOn', false));
  expect(await waiting()).toMatchObject({ daily: [], streak: { length: 14 } });
  await app.dispatch(switchReminder('remindOn', true));
  expect(permission.mock.calls).toEqual([[{ ask: true }]]);
});
