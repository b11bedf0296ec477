import fc from 'fast-check';
import { SUBJECTS } from '../../src/data/content';
import { addDays } from '../../src/study/days';
import { availableDays, planDays, statusOf, workLeft } from '../../src/study/plan';

const TODAY = '2027-03-01';
const questionsOf = subjects =>
  subjects.map((subject, index) => ({ id: `q-${index}`, subject, unitIds: [`${subject}-unit`] }));
const idsOn = day => day.entries.flatMap(entry => entry.questionIds);

test('every remaining question is given out exactly once, evenly, on allowed days only', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...SUBJECTS), { maxLength: 300, size: 'max' }).map(questionsOf),
      fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      fc.integer({ min: 7, max: 120 }),
      fc.shuffledSubarray([...SUBJECTS]),
      (questions, weekdays, length, weakest) => {
        const examDate = addDays(TODAY, length);
        const dates = availableDays({ examDate, weekdays }, TODAY);
        const plan = planDays(dates, questions, weakest);
        expect(plan.flatMap(idsOn).sort()).toEqual(questions.map(({ id }) => id).sort());
        const isAllowed = ({ date }) =>
          date >= TODAY && date < examDate && weekdays.includes(new Date(`${date}T12:00`).getDay());
        expect(plan.every(isAllowed)).toBe(true);
        const totals = dates.map(date => plan.filter(day => day.date === date).flatMap(idsOn).length);
        expect(Math.max(...totals) - Math.min(...totals)).toBeLessThanOrEqual(1);
      },
    ),
  );
});

test('the two weakest subjects start at one and a half times their share', () => {
  const questions = questionsOf(['admin', 'civil', 'general'].flatMap(subject => Array(400).fill(subject)));
  const dates = Array.from({ length: 75 }, (_, offset) => addDays(TODAY, offset));
  const [first] = planDays(dates, questions, ['civil', 'general', 'admin']);
  expect(first.entries.map(entry => [entry.subject, entry.questionIds.length])).toEqual([
    ['admin', 4],
    ['civil', 6],
    ['general', 6],
  ]);
});

test('an exam tomorrow leaves only today, and one today or past leaves no day', () => {
  const daysUntil = offset =>
    availableDays({ examDate: addDays(TODAY, offset), weekdays: [0, 1, 2, 3, 4, 5, 6] }, TODAY);
  expect([1, 0, -3].map(daysUntil)).toEqual([[TODAY], [], []]);
});

test('other new questions of the subject count toward a day, and an unfinished past day is missed', () => {
  const day = { date: TODAY, entries: [{ subject: 'civil', questionIds: ['a', 'b', 'c'] }] };
  expect(workLeft(day, { fresh: { civil: 2, admin: 9 } }, () => true)).toEqual(['a']);
  expect(workLeft(day, undefined, id => id === 'c')).toEqual(['c']);
  expect([statusOf(day, ['a'], TODAY), statusOf(day, ['a'], '2027-03-02'), statusOf(day, [], '2027-03-02')]).toEqual([
    'today',
    'missed',
    'done',
  ]);
});
