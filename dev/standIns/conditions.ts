import type { Ownership } from '../../src/services';

/** The pretended state of the phone and its app store, which the dev panel and the tests set. */
export interface Conditions {
  daysAhead: number;
  offline: boolean;
  notificationsDenied: boolean;
  storageFull: boolean;
  purchase: 'succeeds' | 'cancelled' | 'pending';
  owned: Ownership;
}

export const NORMAL: Conditions = {
  daysAhead: 0,
  offline: false,
  notificationsDenied: false,
  storageFull: false,
  purchase: 'succeeds',
  owned: { premium: false },
};
