import type { Reminders } from '..';
import type { ReminderKind } from '../../study/reminders';

interface Taps {
  /** The system can report one tap twice. A repeated `key` is dropped. */
  report: (key: string, kind: ReminderKind) => void;
  listen: Reminders['onOpen'];
}

/** Delivers each tap on a reminder once, and holds the latest while nobody listens. */
export function createTaps(): Taps {
  const seen = new Set<string>();
  const listeners = new Set<(kind: ReminderKind) => void>();
  let held: ReminderKind | undefined;

  function deliver(): void {
    const kind = held;
    if (!kind || !listeners.size) return;
    held = undefined;
    listeners.forEach(listener => listener(kind));
  }

  return {
    report(key, kind) {
      if (seen.has(key)) return;
      seen.add(key);
      held = kind;
      deliver();
    },
    listen(listener) {
      listeners.add(listener);
      deliver();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
