import type { Clock } from '..';

// React Native provides this global and leaves it out of its types.
declare const performance: { now: () => number };

export const clock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
};
