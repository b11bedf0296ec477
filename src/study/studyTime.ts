/** How time on a study screen becomes minutes on a day. */
import type { Day } from '../data/records';
import { addDays, dayOf, daysFrom, nextMidnight, weekdayOf } from './days';
import { sumOf } from './lists';
import type { DayLookup } from './streak';

const IDLE_MS = 120_000;

export interface TimeSlice {
  day: Day;
  seconds: number;
}

/**
 * The study in a stretch of `length` ms that began at the instant `start`, `idle` ms after the last touch. Only the
 * first 120 s after a touch count, and time on either side of midnight goes to its own day.
 */
export function studyIn(start: number, length: number, idle: number): TimeSlice[] {
  const counted = Math.min(length, IDLE_MS - idle);
  const untilMidnight = nextMidnight(start) - start;
  return [
    { day: dayOf(start), seconds: Math.min(counted, untilMidnight) / 1000 },
    { day: dayOf(start + counted), seconds: (counted - untilMidnight) / 1000 },
  ].filter(slice => slice.seconds > 0);
}

export const wholeMinutes = (seconds = 0): number => Math.floor(seconds / 60);

export interface Period {
  start: Day;
  minutes: number;
}

function minutesBy(span: number, lastStart: Day, count: number, find: DayLookup): Period[] {
  return Array.from({ length: count }, (_, index) => {
    const start = addDays(lastStart, (index - count + 1) * span);
    return { start, minutes: wholeMinutes(sumOf(daysFrom(start, span), day => find(day)?.seconds ?? 0)) };
  });
}

export const minutesByDay = (today: Day, count: number, find: DayLookup): Period[] => minutesBy(1, today, count, find);

/** Weeks start on Monday. */
export const minutesByWeek = (today: Day, count: number, find: DayLookup): Period[] =>
  minutesBy(7, addDays(today, -((weekdayOf(today) + 6) % 7)), count, find);
