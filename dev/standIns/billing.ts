/** A store with fixed prices that grants premium on `buy`. Its subscriptions do not renew. */
import type { Billing, Clock, Offer, Ownership } from '../../src/services';
import { DAY_MS } from '../../src/study/days';
import type { Conditions } from './conditions';

const OFFERS: Offer[] = [
  { product: 'monthly', price: '￥600' },
  { product: 'yearly', price: '￥4,800' },
  { product: 'lifetime', price: '￥9,800' },
];
const PERIOD_DAYS = { monthly: 30, yearly: 365 };

export function standInBilling(conditions: Conditions, clock: Clock, leaveApp: (to: string) => void): Billing {
  const owned = (): Ownership =>
    clock.now() <= (conditions.owned.expiresAt ?? Infinity) ? conditions.owned : { premium: false };
  return {
    // Real stores serve prices from a cache while offline.
    getProducts: async () => OFFERS,
    buy: async product => {
      if (conditions.offline) return 'offline';
      if (conditions.purchase !== 'succeeds') return conditions.purchase;
      const expiresAt = product === 'lifetime' ? undefined : clock.now() + PERIOD_DAYS[product] * DAY_MS;
      conditions.owned = { premium: true, product, expiresAt };
      return owned();
    },
    restore: async () => (conditions.offline ? 'offline' : owned()),
    getEntitlement: async () => (conditions.offline ? 'unknown' : owned()),
    onChange: () => () => {},
    openSubscriptions: () => leaveApp("the store's subscriptions page"),
  };
}
