/** A whole phone in memory, for the Jest tests and the benchmark. */
import type { Services } from '../../src/services';
import { standInBilling } from './billing';
import { NORMAL, type Conditions } from './conditions';
import { standInReminders, type StandInReminders } from './reminders';
import { fillable, memoryStorage } from './storage';

export interface MemoryPhone extends Conditions {
  now: number;
  uptime: number;
  stored: Map<string, string>;
  snapshots: (string | undefined)[];
  /** The last file exported, and the one that the picker gives. Without one, the picker is cancelled. */
  file?: string;
  copied?: string;
  leftFor?: string;
}

export const memoryPhone = (now: number, stored = new Map<string, string>()): MemoryPhone => ({
  ...NORMAL,
  now,
  uptime: 0,
  stored,
  snapshots: [],
});

export function memoryServices(phone: MemoryPhone): Services & { reminders: StandInReminders } {
  const clock = { now: (): number => phone.now, uptime: (): number => phone.uptime };
  const leaveApp = (to: string): void => {
    phone.leftFor = to;
  };
  const keepFile = async (_name: string, text: string): Promise<'done'> => {
    phone.file = text;
    return 'done';
  };
  return {
    clock,
    storage: fillable(memoryStorage(phone.stored), phone),
    billing: standInBilling(phone, clock, leaveApp),
    reminders: standInReminders(phone, leaveApp),
    files: {
      share: keepFile,
      save: keepFile,
      pick: async () => (phone.file === undefined ? 'cancelled' : { text: phone.file }),
      readSnapshot: async slot => phone.snapshots[slot],
      writeSnapshot: async (slot, text) => {
        phone.snapshots[slot] = text;
      },
    },
    clipboard: { copy: text => (phone.copied = text) },
    hideSplash: () => {},
  };
}
