/** Calendar arithmetic. Days are added on the calendar, never as 24 hours, so daylight saving cannot shift them. */
import type { Day } from '../data/records';

export const DAY_MS = 86_400_000;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const makeDay = (year: number, month: number, date: number): Day =>
  `${year}-${twoDigits(month)}-${twoDigits(date)}`;

export const partsOf = (day: Day): number[] => day.split('-').map(Number);

/** The local date at an instant. */
export function dayOf(instant: number): Day {
  const date = new Date(instant);
  return makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** The instant at which a local day reaches `HH:mm`. */
export function instantOn(day: Day, time = '00:00'): number {
  const [year, month, date] = partsOf(day);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hour, minute).getTime();
}

export const addDays = (day: Day, count: number): Day =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, offset) => addDays(first, offset));

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

export const nextMidnight = (instant: number): number => instantOn(addDays(dayOf(instant), 1));

/** The exam is held on the second Sunday of November. */
export function nextExamDay(today: Day): Day {
  const examIn = (year: number): Day => {
    const eighth = makeDay(year, 11, 8);
    return addDays(eighth, (7 - weekdayOf(eighth)) % 7);
  };
  const [year] = partsOf(today);
  return examIn(year) >= today ? examIn(year) : examIn(year + 1);
}
