import { addDays, dayOf, daysBetween, instantOn, nextExamDay, nextMidnight } from '../../src/study/days';
import { minutesByWeek, studyIn } from '../../src/study/studyTime';

test.each([
  ['2027-01-07', '2027-11-14'],
  ['2027-11-14', '2027-11-14'],
  ['2027-11-15', '2028-11-12'],
  ['2026-04-01', '2026-11-08'],
])('seen from %s, the next second Sunday of November is %s', (today, exam) => {
  expect(nextExamDay(today)).toBe(exam);
});

test('days are added by the calendar, across leap days and daylight saving', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
  const hoursIn = day => (nextMidnight(instantOn(day)) - instantOn(day)) / 3_600_000;
  expect([hoursIn('2027-03-14'), hoursIn('2027-11-07')]).toEqual([23, 25]);
  expect(dayOf(instantOn('2027-11-07', '23:59'))).toBe('2027-11-07');
});

test('only the first 120 seconds after a touch count, each on its own side of midnight', () => {
  const start = instantOn('2027-05-01', '23:59');
  expect(studyIn(start, 600_000, 20_000)).toEqual([
    { day: '2027-05-01', seconds: 60 },
    { day: '2027-05-02', seconds: 40 },
  ]);
  expect(studyIn(start, 600_000, 120_000)).toEqual([]);
});

test('a week runs from Monday to Sunday', () => {
  const seconds = { '2027-01-03': 600, '2027-01-04': 90, '2027-01-10': 90 };
  expect(minutesByWeek('2027-01-10', 2, day => ({ seconds: seconds[day] }))).toEqual([
    { start: '2026-12-28', minutes: 10 },
    { start: '2027-01-04', minutes: 3 },
  ]);
});
