import type { StudyDay } from '../../data/records';
import { accuracyOf, weakestSubjects } from '../../study/accuracy';
import { streakOn } from '../../study/streak';
import { minutesByDay, minutesByWeek } from '../../study/studyTime';
import type { RootState } from '../state';
import { derived, record, selectToday } from './base';

export const selectStudyToday = ({ records, status }: RootState): StudyDay | undefined =>
  records.days.find(status.today);

export const selectStreak = derived(
  [selectToday, record('days'), state => state.records.totals.streakMark],
  (today, days, mark) => streakOn(today, days.find, mark),
);

export const selectWeakest = derived([state => state.records.totals.firstAttempts], weakestSubjects);

export const selectAnalysis = derived([record('totals'), record('days'), selectToday], (totals, days, today) => ({
  accuracy: accuracyOf(totals.firstAttempts),
  daily: minutesByDay(today, 14, days.find),
  weekly: minutesByWeek(today, 8, days.find),
}));

/** Whether any day has ever counted for the streak. */
export const selectHasStudied = derived([record('totals')], totals => totals.streakMark !== null);
