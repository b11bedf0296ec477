import { useClockSync } from '../hooks/useClockSync';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useReminderSync } from '../hooks/useReminderSync';
import { useStorageAlerts } from '../hooks/useStorageAlerts';

/** The work that goes on whichever screen is showing. It draws nothing, so its updates cost no layout. */
export function Upkeep(): null {
  useClockSync();
  useEntitlementSync();
  useReminderSync();
  useStorageAlerts();
  return null;
}
