/** What the billing module's rejections mean. */
import type { BillingFailure } from '..';

const FAILURES: Partial<Record<string, BillingFailure>> = {
  'play.-2': 'unavailable', // FEATURE_NOT_SUPPORTED
  'play.1': 'cancelled', // USER_CANCELED
  'play.2': 'offline', // SERVICE_UNAVAILABLE
  'play.3': 'unavailable', // BILLING_UNAVAILABLE
  'play.4': 'unavailable', // ITEM_UNAVAILABLE
  'play.12': 'offline', // NETWORK_ERROR
  'storekit.userCancelled': 'cancelled',
  'storekit.pending': 'pending',
  'storekit.networkError': 'offline',
  'storekit.notAvailableInStorefront': 'unavailable',
  'storekit.productUnavailable': 'unavailable',
  'storekit.purchaseNotAllowed': 'unavailable',
};

const ITEM_ALREADY_OWNED = 'play.7';

const codeOf = (error: unknown): string => String((error as { code?: unknown } | undefined)?.code);

export const isAlreadyOwned = (error: unknown): boolean => codeOf(error) === ITEM_ALREADY_OWNED;

/** With no connection the stores fail under many names, so only what the user did is taken at its word. */
export function failureOf(error: unknown, isOnline: boolean): BillingFailure {
  const failure = FAILURES[codeOf(error)] ?? 'unknown';
  return isOnline || failure === 'cancelled' || failure === 'pending' ? failure : 'offline';
}
