/** What a store's facts mean for premium. Pure: the time is an argument. */
import type { BillingFailure, Ownership } from '..';
import { PRODUCTS, type Product } from '../../data/records';
import type { StorePurchase } from './specs/NativeBilling';

export const PRODUCT_IDS: Record<Product, string> = {
  monthly: 'app.akizakura.premium.monthly',
  yearly: 'app.akizakura.premium.yearly',
  lifetime: 'app.akizakura.premium.lifetime',
};

const PERIOD_MONTHS = { monthly: 1, yearly: 12 };

type Subscription = keyof typeof PERIOD_MONTHS;

export const isSubscription = (product: Product): product is Subscription => product in PERIOD_MONTHS;

const isOurs = ({ productId }: StorePurchase): boolean => Object.values(PRODUCT_IDS).includes(productId);

const purchasesOf = (product: Product, purchases: StorePurchase[]): StorePurchase[] =>
  purchases.filter(({ productId }) => productId === PRODUCT_IDS[product]);

/** Dates play no part: the App Store lists a subscription in billing grace with an expiry that has passed. */
const grants = ({ isCurrent, isPending, isSuspended, isRevoked, isUpgraded }: StorePurchase): boolean =>
  isCurrent && !isPending && !isSuspended && !isRevoked && !isUpgraded;

/** The 31st becomes the last day of a shorter month. */
function addMonths(instant: number, months: number): number {
  const date = new Date(instant);
  const month = date.getUTCMonth() + months;
  const lastDay = new Date(Date.UTC(date.getUTCFullYear(), month + 1, 0)).getUTCDate();
  return date.setUTCMonth(month, Math.min(date.getUTCDate(), lastDay));
}

/** Play tells no expiry, so it is estimated as the purchase's first anniversary after now. */
function nextRenewal(purchasedAt: number, periodMonths: number, now: number): number {
  let months = periodMonths;
  while (addMonths(purchasedAt, months) <= now) months += periodMonths;
  return addMonths(purchasedAt, months);
}

function expiryOf(product: Subscription, purchase: StorePurchase, now: number): number {
  const { purchasedAt, expiresAt, graceEndsAt = 0 } = purchase;
  return Math.ceil(Math.max(expiresAt ?? nextRenewal(purchasedAt, PERIOD_MONTHS[product], now), graceEndsAt, now));
}

/** Lifetime wins, then the subscription that runs longest. */
function bestOwned(purchases: StorePurchase[], now: number): Ownership | undefined {
  const owned = purchases.filter(grants);
  if (purchasesOf('lifetime', owned).length) return { premium: true, product: 'lifetime' };
  return PRODUCTS.filter(isSubscription)
    .flatMap(product =>
      purchasesOf(product, owned).map(each => ({ premium: true, product, expiresAt: expiryOf(product, each, now) })),
    )
    .sort((a, b) => b.expiresAt - a.expiresAt)
    .at(0);
}

/** Offline, a store's cache can be empty or miss a renewal, so only a refund of the last purchase ends premium. */
export function judgeOwnership(purchases: StorePurchase[], isOnline: boolean, now: number): Ownership | 'unknown' {
  const [last] = purchases.filter(isOurs).sort((a, b) => b.purchasedAt - a.purchasedAt);
  return bestOwned(purchases, now) ?? (isOnline || last?.isRevoked ? { premium: false } : 'unknown');
}

export function judgeRestore(purchases: StorePurchase[], isOnline: boolean, now: number): Ownership | BillingFailure {
  const ours = purchases.filter(isOurs);
  const isWaiting = ours.some(({ isPending }) => isPending) && !ours.some(grants);
  return isWaiting ? 'pending' : judgeOwnership(ours, isOnline, now);
}

/**
 * Succeeds only on the product that was asked for, since a subscriber who buys lifetime is premium either way.
 * `made` counts because the list can lag behind it, unless it has expired: StoreKit can answer a purchase with an old
 * transaction that was never finished.
 */
export function judgePurchase(
  product: Product,
  { made, listed }: { made: StorePurchase[]; listed: StorePurchase[] },
  now: number,
): Ownership | BillingFailure {
  const purchases = [...made.filter(({ expiresAt = Infinity }) => expiresAt > now), ...listed];
  const asked = purchasesOf(product, purchases);
  if (asked.some(grants)) return judgeOwnership(purchases, true, now);
  return asked.some(({ isPending }) => isPending) ? 'pending' : 'unknown';
}

/** Play refunds a payment that is not acknowledged within three days, and forbids acknowledging a pending one. */
export function tokensToAcknowledge(purchases: StorePurchase[]): string[] {
  const due = purchases.filter(each => isOurs(each) && !each.isAcknowledged && !each.isPending);
  return [...new Set(due.map(({ token }) => token))];
}
