/** What the app needs of the device. The entry point hands an implementation of each to `App`. */
import type { Entitlement, Product } from '../data/records';
import type { Occurrence, ReminderKind } from '../study/reminders';

export interface Storage {
  get: (key: string) => string | undefined;
  /** Throws when the value could not be written, leaving the old one. */
  set: (key: string, value: string) => void;
  /** May fail without a word. */
  remove: (key: string) => void;
  keys: () => string[];
  /** Gives back the space of removed keys. */
  compact: () => void;
}

export interface Clock {
  now: () => number;
  /** Milliseconds on a clock that the user cannot set, for measuring durations. */
  uptime: () => number;
}

export type Ownership = Omit<Entitlement, 'checkedAt'>;
export type BillingFailure = 'cancelled' | 'pending' | 'offline' | 'unavailable' | 'unknown';

export interface Offer {
  product: Product;
  /** As the store words it. */
  price: string;
}

/** No method rejects. `unknown` means that the store gave no answer, which is not the same as "not premium". */
export interface Billing {
  getProducts: () => Promise<Offer[] | BillingFailure>;
  buy: (product: Product) => Promise<Ownership | BillingFailure>;
  restore: () => Promise<Ownership | BillingFailure>;
  getEntitlement: () => Promise<Ownership | 'unknown'>;
  /** Returns the way to stop listening. */
  onChange: (listener: () => void) => () => void;
  openSubscriptions: () => void;
}

export type Permission = 'granted' | 'denied';

export interface Reminders {
  /** Replaces whatever is waiting for that kind. */
  schedule: (kind: ReminderKind, occurrences: Occurrence[]) => Promise<void>;
  cancel: (kind: ReminderKind) => Promise<void>;
  permission: (options: { ask: boolean }) => Promise<Permission>;
  openSettings: () => void;
  /** Reports taps on reminders, one that launched the app included. Returns the way to stop listening. */
  onOpen: (listener: (kind: ReminderKind) => void) => () => void;
}

export type SnapshotSlot = 0 | 1;

/** Each method rejects when the device fails it. */
export interface Files {
  share: (name: string, text: string) => Promise<'done' | 'cancelled'>;
  save: (name: string, text: string) => Promise<'done' | 'cancelled'>;
  pick: (mostBytes: number) => Promise<{ text: string } | 'cancelled' | 'tooLarge'>;
  /** Calls `beforeChunk` before each partial write. If that throws, the write rejects and the file is incomplete. */
  writeSnapshot: (slot: SnapshotSlot, text: string, beforeChunk?: () => void) => Promise<void>;
  readSnapshot: (slot: SnapshotSlot) => Promise<string | undefined>;
}

export interface Clipboard {
  copy: (text: string) => void;
}

export interface Services {
  storage: Storage;
  clock: Clock;
  billing: Billing;
  reminders: Reminders;
  files: Files;
  clipboard: Clipboard;
  hideSplash: () => void;
}
