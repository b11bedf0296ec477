/** Puts the browser's stand-ins together, seeding the scenario in the address if it is not the one already stored. */
import type { Clock, Services } from '../../src/services';
import { isScenario, LARGE_SCENARIOS, seed } from '../scenarios';
import { standInBilling } from '../standIns/billing';
import { standInReminders, type StandInReminders } from '../standIns/reminders';
import { fillable } from '../standIns/storage';
import { conditions } from './conditions';
import { clearSnapshots, files } from './files';
import { clearLargeStorage, openLargeStorage, smallStorage } from './storage';

export const SEEDED = 'dev/scenario';

export const clock: Clock = {
  now: () => {
    const date = new Date();
    return conditions.daysAhead ? date.setDate(date.getDate() + conditions.daysAhead) : date.getTime();
  },
  uptime: () => performance.now(),
};

const leaveApp = (to: string): void => console.info(`A phone would now open ${to}.`);

export async function browserServices(): Promise<Services & { reminders: StandInReminders }> {
  const wanted = new URLSearchParams(location.search).get('scenario');
  if (wanted !== null && !isScenario(wanted)) throw new Error(`There is no scenario named "${wanted}".`);
  const toSeed = wanted !== localStorage.getItem(SEEDED) && wanted;
  if (toSeed) {
    localStorage.clear();
    await Promise.all([clearLargeStorage(), clearSnapshots()]);
  }

  const isLarge = LARGE_SCENARIOS.some(name => name === (wanted ?? localStorage.getItem(SEEDED)));
  const large = isLarge ? await openLargeStorage() : undefined;
  const services = {
    storage: fillable(large ?? smallStorage, conditions),
    clock,
    billing: standInBilling(conditions, clock, leaveApp),
    reminders: standInReminders(conditions, leaveApp),
    files,
    clipboard: { copy: (text: string) => navigator.clipboard.writeText(text) },
    hideSplash: () => {},
  };
  if (toSeed) {
    await seed(toSeed, services);
    await large?.flush();
    localStorage.setItem(SEEDED, toSeed);
  }
  return services;
}
