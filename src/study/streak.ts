/** The run of consecutive study days. Yesterday's run stands through today. */
import type { Day, StudyDay, Totals } from '../data/records';
import { addDays } from './days';

const SECONDS_TO_COUNT = 5 * 60;

export type DayLookup = (day: Day) => StudyDay | undefined;

export const emptyDay = (date: Day): StudyDay => ({ date, seconds: 0, questions: 0, fresh: {} });

export const dayCounts = (day: StudyDay | undefined): boolean =>
  day !== undefined && (day.questions > 0 || day.seconds >= SECONDS_TO_COUNT);

/** Walks back from today, and stops early at `mark`, a day whose streak is already known. */
export function streakOn(today: Day, find: DayLookup, mark: Totals['streakMark']): number {
  let length = 0;
  let day = dayCounts(find(today)) ? today : addDays(today, -1);
  while (dayCounts(find(day))) {
    if (day === mark?.day) return length + mark.length;
    length += 1;
    day = addDays(day, -1);
  }
  return length;
}
