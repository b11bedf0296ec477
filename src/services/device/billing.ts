import { Linking, Platform } from 'react-native';
import type { Billing, BillingFailure, Offer, Ownership } from '..';
import { PRODUCTS, type Product } from '../../data/records';
import {
  isSubscription,
  judgeOwnership,
  judgePurchase,
  judgeRestore,
  PRODUCT_IDS,
  tokensToAcknowledge,
} from './purchases';
import store, { type StorePurchase } from './specs/NativeBilling';
import { failureOf, isAlreadyOwned } from './storeErrors';

const APP_STORE_SUBSCRIPTIONS = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS = 'https://play.google.com/store/account/subscriptions';

/** The store's sheet closing brings the app to the foreground, so a check can start just before a purchase lands. */
let requestsAnswered = 0;

const isOnline = (): Promise<boolean> => store.isOnline().catch(() => false);

/** One that fails is listed again at the next start or foreground. */
function acknowledge(purchases: StorePurchase[]): void {
  tokensToAcknowledge(purchases).forEach(token => store.acknowledge(token).catch(() => {}));
}

async function listAndAcknowledge(): Promise<StorePurchase[]> {
  const purchases = await store.getPurchases();
  acknowledge(purchases);
  return purchases;
}

async function offerOf(product: Product): Promise<Offer> {
  return { product, price: await store.getPrice(PRODUCT_IDS[product], isSubscription(product)) };
}

async function requestOnline(request: () => Promise<Ownership | BillingFailure>): Promise<Ownership | BillingFailure> {
  if (!(await isOnline())) return 'offline';
  try {
    const answer = await request();
    requestsAnswered += 1;
    return answer;
  } catch (error) {
    return failureOf(error, await isOnline());
  }
}

export const billing: Billing = {
  async getProducts() {
    const results = await Promise.allSettled(PRODUCTS.map(offerOf));
    const offers = results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
    if (offers.length) return offers;
    return failureOf(results.find(result => result.status === 'rejected')?.reason, await isOnline());
  },

  buy: product =>
    requestOnline(async () => {
      const made = await store
        .purchase(PRODUCT_IDS[product], isSubscription(product))
        .catch(error => (isAlreadyOwned(error) ? [] : Promise.reject(error)));
      const listed = await store.getPurchases().catch(() => []);
      acknowledge([...made, ...listed]);
      return judgePurchase(product, { made, listed }, Date.now());
    }),

  restore: () =>
    requestOnline(async () => {
      await store.syncAccount();
      return judgeRestore(await listAndAcknowledge(), await isOnline(), Date.now());
    }),

  async getEntitlement() {
    const answeredBefore = requestsAnswered;
    try {
      const [purchases, online] = await Promise.all([listAndAcknowledge(), isOnline()]);
      return requestsAnswered === answeredBefore ? judgeOwnership(purchases, online, Date.now()) : 'unknown';
    } catch {
      return 'unknown';
    }
  },

  onChange(listener) {
    const subscription = store.onPurchasesChanged(listener);
    return () => subscription.remove();
  },

  openSubscriptions: () => Linking.openURL(Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS : PLAY_SUBSCRIPTIONS),
};
