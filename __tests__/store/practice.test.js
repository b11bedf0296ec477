import fc from 'fast-check';
import { fillIn } from '../../dev/scenarios';
import { readClock } from '../../src/store/actions/clock';
import { makePlan } from '../../src/store/actions/plan';
import { editDraft, nextQuestion, startPractice, submitAnswer } from '../../src/store/actions/practice';
import { changeSettings, toggleBookmark } from '../../src/store/actions/preferences';
import { buy, refreshEntitlement } from '../../src/store/actions/premium';
import { answerQuick, nextQuick, startQuick } from '../../src/store/actions/quick';
import { beginStudy } from '../../src/store/actions/studyTime';
import { selectAllowance, selectPremium } from '../../src/store/selectors/access';
import { selectPlanRows, selectPlanToday } from '../../src/store/selectors/plan';
import { selectBookmarkedIds, selectUnanswered } from '../../src/store/selectors/practice';
import { selectStreak } from '../../src/store/selectors/progress';
import { selectDueIds } from '../../src/store/selectors/review';
import { selectQuickStep } from '../../src/store/selectors/sessions';
import { addDays, instantOn } from '../../src/study/days';
import { idsOf } from '../../src/study/lists';
import { afterRestart, FIRST_DAY, newLearner, offered } from '../support/phone';

function goTo(app, offset) {
  app.phone.now = instantOn(addDays(FIRST_DAY, offset), '12:00');
  app.dispatch(readClock());
}

test('submitting twice makes one attempt, and moving on twice skips no question', () => {
  const app = newLearner();
  app.dispatch(startPractice({ questionIds: idsOf(offered) }));
  expect(app.dispatch(submitAnswer())).toBe(false);
  fillIn(app, true);
  expect([app.dispatch(submitAnswer()), app.dispatch(submitAnswer())]).toEqual([true, false]);
  app.dispatch(editDraft({ struck: [1] }));
  expect(app.records().practice.draft.struck).toBeUndefined();
  app.dispatch(nextQuestion());
  app.dispatch(nextQuestion());
  expect([app.records().attempts.all().length, app.records().practice.index, app.select(selectAllowance)]).toEqual([
    1, 1, 19,
  ]);
});

test('with five free questions left a session has five, and with none it is locked until tomorrow', () => {
  const app = newLearner();
  offered.slice(0, 15).forEach(question => app.answer(question, true));
  app.dispatch(startPractice({ questionIds: idsOf(offered) }));
  expect(app.records().practice).toMatchObject({ cutShort: true, questionIds: idsOf(offered.slice(0, 5)) });
  offered.slice(0, 5).forEach(question => app.answer(question, true));
  expect(app.dispatch(startPractice({ kind: 'review', questionIds: idsOf(offered) }))).toBe('locked');
  app.wait(86_400);
  expect(app.dispatch(startPractice({ questionIds: idsOf(offered) }))).toBe('started');
});

test('offline, premium lasts through its grace; online, it ends when the store says so', async () => {
  const app = newLearner();
  await app.dispatch(buy('monthly'));
  const premiumOn = async (offset, offline) => {
    app.phone.offline = offline;
    goTo(app, offset);
    await app.dispatch(refreshEntitlement());
    return app.select(selectPremium);
  };
  expect([await premiumOn(32, true), await premiumOn(34, true), await premiumOn(32, false)]).toEqual([
    true,
    false,
    false,
  ]);
});

test('accuracy counts only the first attempt at a question', () => {
  const app = newLearner();
  for (const correct of [false, true, true]) app.answer(offered[0], correct);
  expect(app.records().totals.firstAttempts).toEqual({ [offered[0].subject]: { answered: 1, correct: 0 } });
});

test('a question is bookmarked exactly when it has been toggled an odd number of times', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...idsOf(offered.slice(0, 4)))), ids => {
      const app = newLearner();
      ids.forEach(id => app.dispatch(toggleBookmark(id)));
      expect(new Set(app.select(selectBookmarkedIds))).toEqual(
        new Set(ids.filter(id => ids.filter(other => other === id).length % 2)),
      );
    }),
  );
});

test('quick mode counts for the streak, uses no quota, and brings a missed item back first, in quick mode only', () => {
  const app = newLearner();
  app.dispatch(changeSettings({ quickSubjects: ['civil'] }));
  app.dispatch(startQuick());
  const items = [];
  while (app.select(selectQuickStep)) {
    const { item } = app.select(selectQuickStep);
    app.dispatch(answerQuick(items.push(item) === 7 ? !item.isTrue : item.isTrue));
    app.dispatch(answerQuick(!item.isTrue));
    app.dispatch(nextQuick());
  }
  expect(items.map(item => item.subject)).toEqual(Array(10).fill('civil'));
  expect([app.select(selectStreak), app.select(selectAllowance), app.records().days.find(FIRST_DAY).questions]).toEqual(
    [1, 20, 10],
  );
  goTo(app, 1);
  app.dispatch(startQuick());
  expect([app.select(selectQuickStep).item, app.select(selectDueIds)]).toEqual([items[6], []]);
});

test('however the clock is set back and forward, nothing is lost and the streak is that of the stored days', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.integer({ min: -4, max: 4 }), fc.boolean()), { maxLength: 20, size: 'max' }),
      visits => {
        const app = newLearner();
        const studied = [];
        for (const [offset, answers] of visits) {
          goTo(app, offset);
          if (answers) app.answer(offered[studied.push(offset) % 3], offset % 2 === 0);
          let streak = 0;
          while (studied.includes(offset - Number(!studied.includes(offset)) - streak)) streak += 1;
          expect(app.select(selectStreak)).toBe(streak);
        }
        const { attempts, damagedKeys } = afterRestart(app.phone);
        expect([Object.values(attempts).map(({ day }) => day), damagedKeys]).toEqual([
          studied.map(offset => addDays(FIRST_DAY, offset)),
          [],
        ]);
      },
    ),
  );
});

test('time counts only on a study screen, and a change of the clock adds none', () => {
  const app = newLearner();
  app.wait(100);
  const leaveFirst = app.dispatch(beginStudy('reading'));
  app.wait(30);
  const leaveSecond = app.dispatch(beginStudy('reading'));
  leaveFirst();
  app.phone.now += 3_600_000;
  app.wait(40);
  leaveSecond();
  app.wait(100);
  app.dispatch(beginStudy('reading'))();
  expect(app.records().days.all()).toMatchObject([{ date: FIRST_DAY, seconds: 70 }]);
});

test('replanning keeps past days as they were, and hands a missed day to the days ahead', () => {
  const app = newLearner();
  const plan = { examDate: '2027-11-14', weekdays: [0, 1, 2, 3, 4, 5, 6] };
  const doToday = () => app.select(selectPlanToday).left.forEach(id => app.answer({ id }, true));
  app.dispatch(makePlan(plan));
  doToday();
  goTo(app, 1);
  const missed = app.select(selectPlanToday).left;
  goTo(app, 2);
  app.dispatch(makePlan(plan));
  expect(app.select(selectPlanRows).flatMap(row => row.left)).toEqual(expect.arrayContaining(missed));
  missed.forEach(id => app.answer({ id }, true));
  doToday();
  expect(
    app
      .select(selectPlanRows)
      .slice(0, 3)
      .map(row => row.status),
  ).toEqual(['done', 'missed', 'done']);
});

test("a plan made after practice, or after today's work, still serves every unanswered question", () => {
  const app = newLearner();
  const plan = { examDate: '2027-11-14', weekdays: [0, 1, 2, 3, 4, 5, 6] };
  const served = () =>
    app
      .select(selectPlanRows)
      .flatMap(row => row.left)
      .sort();
  offered
    .filter(question => question.subject === 'admin')
    .slice(0, 5)
    .forEach(question => app.answer(question, true));
  app.dispatch(makePlan(plan));
  expect(served()).toEqual(idsOf(app.select(selectUnanswered)).sort());
  app.select(selectPlanToday).left.forEach(id => app.answer({ id }, true));
  app.dispatch(makePlan(plan));
  expect([served(), app.select(selectPlanToday).status]).toEqual([idsOf(app.select(selectUnanswered)).sort(), 'done']);
});
