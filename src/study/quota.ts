/** The free quota. It is kept by date, so moving the clock away and back neither refunds nor charges anything. */
import type { Day, Quota } from '../data/records';

export const FREE_QUESTIONS = 20;
const DATES_KEPT = 14;

const usedOn = (quota: Quota, day: Day): number => quota.find(entry => entry.date === day)?.used ?? 0;

export const charge = (quota: Quota, day: Day): Quota =>
  [...quota.filter(entry => entry.date !== day), { date: day, used: usedOn(quota, day) + 1 }].slice(-DATES_KEPT);

/** How many more questions may be answered today. */
export const allowanceOf = (quota: Quota, today: Day, premium: boolean): number =>
  premium ? Infinity : Math.max(0, FREE_QUESTIONS - usedOn(quota, today));
