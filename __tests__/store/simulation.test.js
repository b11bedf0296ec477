import { fillIn } from '../../dev/scenarios';
import { readClock } from '../../src/store/actions/clock';
import { exportBackup, pickBackup, restore } from '../../src/store/actions/backup';
import { nextQuestion, startPractice, submitAnswer } from '../../src/store/actions/practice';
import { beginStudy, noteTouch } from '../../src/store/actions/studyTime';
import { selectAllowance } from '../../src/store/selectors/access';
import { selectStreak } from '../../src/store/selectors/progress';
import { selectCards, selectDueIds, selectMistakes } from '../../src/store/selectors/review';
import { selectPracticeStep } from '../../src/store/selectors/sessions';
import { randomFrom } from '../../src/study/shuffle';
import { afterRestart, launch, newLearner, offered } from '../support/phone';

/** The rules once more, from the specification alone: days are numbers, and ease is in hundredths. */
class Model {
  cards = {};
  mistakes = {};
  times = { single5: [], multiBlank: [], written: [] };
  answers = [];
  seconds = [];

  answer(day, { id, format }, correct, seconds) {
    const times = this.times[format].slice(-50).sort((a, b) => a - b);
    const median = (times[Math.floor(times.length / 2)] + times[Math.ceil(times.length / 2) - 1]) / 2;
    const card = (this.cards[id] ??= { ease: 250, reps: 0, due: day });
    const mistake = this.mistakes[id];
    if (!correct) {
      if (card.fellOn !== day) card.ease = Math.max(130, card.ease - 32);
      Object.assign(card, { reps: 0, interval: 1, due: day + 1, fellOn: day });
      this.mistakes[id] = { count: (mistake?.count ?? 0) + 1, run: 0 };
    } else {
      if (card.due <= day) {
        card.interval = card.reps < 2 ? 1 + 5 * card.reps : Math.floor((card.interval * card.ease + 50) / 100);
        card.ease += times.length >= 5 && seconds <= median ? 10 : 0;
        Object.assign(card, { reps: card.reps + 1, due: day + card.interval });
      }
      if (mistake) mistake.run += 1;
      this.times[format].push(seconds);
    }
    this.answers[day] = (this.answers[day] ?? 0) + 1;
  }

  stateOn(day) {
    const counts = other => this.answers[other] > 0 || this.seconds[other] >= 300;
    let streak = 0;
    while (counts(day - Number(!counts(day)) - streak)) streak += 1;
    const dateOf = offset => new Date(Date.UTC(2027, 0, 20 + offset)).toISOString().slice(0, 10);
    return {
      cards: Object.entries(this.cards)
        .map(([id, card]) => [id, card.ease / 100, card.interval, card.reps, dateOf(card.due)].join())
        .sort(),
      mistakes: Object.entries(this.mistakes)
        .map(([id, { count, run }]) => [id, count, run >= 2].join())
        .sort(),
      due: Object.values(this.cards).filter(card => card.due <= day).length,
      allowance: 20 - (this.answers[day] ?? 0),
      streak,
    };
  }
}

const stateOf = app => ({
  cards: app
    .select(selectCards)
    .map(card => [card.questionId, card.ease, card.interval, card.reps, card.due].join())
    .sort(),
  mistakes: app
    .select(selectMistakes)
    .map(({ questionId, count, cleared }) => [questionId, count, cleared].join())
    .sort(),
  due: app.select(selectDueIds).length,
  allowance: app.select(selectAllowance),
  streak: app.select(selectStreak),
});

test('over 300 days of study, restarts and restores, the store agrees with an independent model every day', async () => {
  const random = randomFrom(300);
  const below = limit => Math.floor(random() * limit);
  const pool = offered.filter((_, index) => index % 3 === 0);
  const model = new Model();
  let app = newLearner();
  let lockouts = 0;

  for (let day = 0; day < 300; day += 1) {
    app.phone.now = new Date(2027, 0, 20 + day, 4 + below(17)).getTime();
    if (random() < 0.3) app = launch(app.phone);
    app.dispatch(readClock());
    expect(stateOf(app)).toEqual(model.stateOn(day));

    const stopReading = app.dispatch(beginStudy('reading'));
    for (let pauses = below(5); pauses > 0; pauses -= 1) {
      const seconds = 60 + below(200);
      app.wait(seconds);
      app.dispatch(noteTouch());
      model.seconds[day] = (model.seconds[day] ?? 0) + Math.min(seconds, 120);
    }
    stopReading();

    for (let sessions = below(4); sessions > 0; sessions -= 1) {
      const questionIds = [
        ...(random() < 0.6 ? app.select(selectDueIds) : []),
        ...Array.from({ length: 20 }, () => pool[below(pool.length)].id),
      ];
      lockouts += Number(app.dispatch(startPractice({ questionIds, count: [5, 10, 20][below(3)] })) === 'locked');
      const stop = app.dispatch(beginStudy('practice'));
      while (app.select(selectPracticeStep)) {
        const [correct, seconds] = [random() < 0.75, 10 + below(100)];
        model.answer(day, app.select(selectPracticeStep).question, correct, seconds);
        app.wait(seconds);
        app.dispatch(noteTouch());
        fillIn(app, correct);
        app.dispatch(submitAnswer());
        app.wait(below(10));
        app.dispatch(noteTouch());
        app.dispatch(nextQuestion());
      }
      stop();
    }

    if (day % 70 === 69) {
      const before = afterRestart(app.phone);
      await app.dispatch(exportBackup('save'));
      await app.dispatch(restore((await app.dispatch(pickBackup())).data));
      expect(afterRestart(app.phone)).toEqual(before);
    }
    expect(stateOf(app)).toEqual(model.stateOn(day));
  }

  expect(lockouts).toBeGreaterThan(10);
  expect(app.records().attempts.all().length).toBeGreaterThan(3000);
  expect(afterRestart(app.phone).damagedKeys).toEqual([]);
});
