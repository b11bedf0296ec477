import type { Reminders } from '../../src/services';
import type { Occurrence, ReminderKind } from '../../src/study/reminders';
import type { Conditions } from './conditions';

export interface StandInReminders extends Reminders {
  waiting: Record<ReminderKind, Occurrence[]>;
  tap: (kind: ReminderKind) => void;
}

/** Records the schedule in memory. */
export function standInReminders(conditions: Conditions, leaveApp: (to: string) => void): StandInReminders {
  const waiting: StandInReminders['waiting'] = { daily: [], review: [], streak: [] };
  const listeners = new Set<(kind: ReminderKind) => void>();
  return {
    waiting,
    tap: kind => listeners.forEach(listener => listener(kind)),
    schedule: async (kind, occurrences) => {
      waiting[kind] = occurrences;
    },
    cancel: async kind => {
      waiting[kind] = [];
    },
    permission: async () => (conditions.notificationsDenied ? 'denied' : 'granted'),
    openSettings: () => leaveApp("the system's notification settings"),
    onOpen: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
