import { planReminders, REMINDER_KINDS } from '../../study/reminders';
import { dayCounts } from '../../study/streak';
import { selectStreak, selectStudyToday } from '../selectors/progress';
import { selectCards } from '../selectors/review';
import { statusChanged, type Thunk } from '../state';
import { readClock } from './clock';
import { changeSettings } from './preferences';

export type ReminderSwitch = 'remindOn' | 'reviewRemindOn' | 'streakWarn';

/** Makes the waiting notifications match the present state. A kind that fails is tried again at the next sync. */
export const syncReminders =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { services: { reminders } }) => {
    dispatch(readClock());
    const state = getState();
    const plan = planReminders({
      now: state.status.now,
      settings: state.records.settings,
      cards: selectCards(state),
      todayCounts: dayCounts(selectStudyToday(state)),
      streak: selectStreak(state),
    });
    await Promise.allSettled(
      REMINDER_KINDS.map(kind => (plan[kind].length ? reminders.schedule(kind, plan[kind]) : reminders.cancel(kind))),
    );
  };

export const checkPermission =
  (ask: boolean): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    dispatch(statusChanged({ permission: await services.reminders.permission({ ask }) }));
  };

export const switchReminder =
  (name: ReminderSwitch, isOn: boolean): Thunk<Promise<void>> =>
  async dispatch => {
    if (dispatch(changeSettings({ [name]: isOn })) && isOn) await dispatch(checkPermission(true));
  };
