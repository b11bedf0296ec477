import fc from 'fast-check';
import * as v from 'valibot';
import { ReviewCard } from '../../src/data/records';
import { addDays } from '../../src/study/days';
import { qualityOf, reviewCard } from '../../src/study/sm2';

const day = offset => addDays('2027-03-10', offset);
const after = (...answers) =>
  answers.reduce((card, [offset, quality]) => reviewCard(card, 'admin-001', quality, day(offset)), undefined);

test('a card is due after 1 day, then 6, then the interval times the ease from before the update', () => {
  expect(after([0, 4]).due).toBe(day(1));
  expect(after([0, 4], [1, 4]).due).toBe(day(7));
  expect(after([0, 4], [1, 4], [7, 5])).toMatchObject({ interval: 15, ease: 2.6, reps: 3, due: day(22) });
});

test('a wrong answer resets a card even before it is due, and takes 0.32 off its ease', () => {
  expect(after([0, 4], [1, 4], [3, 2])).toMatchObject({ due: day(4), interval: 1, reps: 0, ease: 2.18 });
});

test('ease falls at most once a day', () => {
  expect(after([0, 2], [0, 4], [0, 2]).ease).toBe(2.18);
  expect(after([0, 2], [1, 2]).ease).toBe(1.86);
});

test('a correct answer before the due date leaves the schedule alone', () => {
  expect(after([0, 4], [1, 4], [3, 5])).toMatchObject({ due: day(7), reps: 2, ease: 2.5 });
});

test('quality is 5 only for a correct answer no slower than the median of five or more', () => {
  expect(qualityOf(true, 1, [10, 20, 30, 40])).toBe(4);
  expect(qualityOf(true, 30, [100, 10, 30, 20, 40])).toBe(5);
  expect(qualityOf(true, 31, [100, 10, 30, 20, 40])).toBe(4);
  expect(qualityOf(true, 35, [10, 20, 30, 40, 50, 60])).toBe(5);
  expect(qualityOf(false, 1, [10, 20, 30, 40, 50])).toBe(2);
});

test('after any answers on any days a card is a valid record that is not due again today', () => {
  const answers = fc.array(fc.tuple(fc.integer({ min: -5, max: 400 }), fc.constantFrom(2, 4, 5)), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(answers, steps => {
      let card;
      let today = day(0);
      for (const [gap, quality] of steps) {
        today = addDays(today, gap);
        card = reviewCard(card, 'admin-001', quality, today);
        expect(v.is(ReviewCard, card) && card.due > today).toBe(true);
      }
    }),
  );
});
