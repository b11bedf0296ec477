/** Whether the cached word of the store still grants premium. */
import type { Entitlement } from '../data/records';
import { DAY_MS } from './days';

const GRACE_MS = 3 * DAY_MS;

/** Judged at the later of now and the last check, so that setting the clock back does not extend it. */
export const isPremium = ({ premium, expiresAt = Infinity, checkedAt }: Entitlement, now: number): boolean =>
  premium && Math.max(now, checkedAt) <= expiresAt + GRACE_MS;
