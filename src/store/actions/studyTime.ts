/** Moves measured time into the day's record and the open session. */
import type { Day, StudyDay } from '../../data/records';
import { distinct, sumOf } from '../../study/lists';
import { dayCounts, emptyDay, streakOn } from '../../study/streak';
import type { TimeSlice } from '../../study/studyTime';
import type { Transaction } from '../persistence/transaction';
import type { Thunk } from '../state';
import type { Activity } from '../studyMeter';
import { save, type Change } from './save';

/** Changes a day's record, and moves the streak mark there when the day comes to count. */
export function updateDay(tx: Transaction, date: Day, update: (day: StudyDay) => Partial<StudyDay>): void {
  const before = tx.find('days', date) ?? emptyDay(date);
  const after = { ...before, ...update(before) };
  tx.put('days', after);
  if (dayCounts(before) || !dayCounts(after)) return;
  const totals = tx.get('totals');
  const length = streakOn(
    date,
    day => tx.find('days', day),
    totals.streakMark?.day === date ? null : totals.streakMark,
  );
  tx.set('totals', { ...totals, streakMark: { day: date, length } });
}

/** Kept to the millisecond, so that sums do not drift. */
const plus = (seconds: number, slices: readonly TimeSlice[]): number =>
  Math.round((seconds + sumOf(slices, slice => slice.seconds)) * 1000) / 1000;

function logSessionTime(tx: Transaction, activity: Activity | undefined, slices: readonly TimeSlice[]): void {
  const [practice, quick, mock] = [tx.get('practice'), tx.get('quick'), tx.get('mock')];
  if (activity === 'practice' && practice) {
    const questionSeconds = plus(practice.questionSeconds, slices);
    tx.set('practice', { ...practice, seconds: plus(practice.seconds, slices), questionSeconds });
  } else if (activity === 'quick' && quick) {
    tx.set('quick', { ...quick, seconds: plus(quick.seconds, slices) });
  } else if (activity === 'mock' && mock) {
    const id = mock.questionIds[mock.index];
    const questionSeconds = { ...mock.questionSeconds, [id]: plus(mock.questionSeconds[id] ?? 0, slices) };
    tx.set('mock', { ...mock, seconds: plus(mock.seconds, slices), questionSeconds });
  }
}

/** Like `save`, with the study time so far logged first, in the same commit. */
export const saveWithTime =
  (change?: Change): Thunk<boolean> =>
  (dispatch, _getState, { meter }) => {
    const slices = meter.unsaved();
    if (!change && slices.length === 0) return true;
    const saved = dispatch(
      save((tx, moment) => {
        for (const date of distinct(slices.map(slice => slice.day))) {
          const own = slices.filter(slice => slice.day === date);
          updateDay(tx, date, day => ({ seconds: plus(day.seconds, own) }));
        }
        logSessionTime(tx, meter.turn?.activity, slices);
        change?.(tx, moment);
      }),
    );
    if (saved) meter.markSaved();
    return saved;
  };

export const noteTouch =
  (): Thunk =>
  (_dispatch, _getState, { meter }) =>
    meter.touch();

/** Starts counting, and returns the way to stop. A screen may stop after the next has started, and then does nothing. */
export const beginStudy =
  (activity: Activity): Thunk<() => void> =>
  (dispatch, _getState, { meter }) => {
    const turn = { activity };
    dispatch(saveWithTime());
    meter.setTurn(turn);
    return () => {
      if (meter.turn !== turn) return;
      dispatch(saveWithTime());
      meter.setTurn(undefined);
    };
  };
