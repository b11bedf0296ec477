/** Asks the app store, and caches what it says. Where it gives no answer, the cache stands. */
import type { Product } from '../../data/records';
import type { Billing, BillingFailure, Ownership } from '../../services';
import type { Thunk } from '../state';
import { readClock } from './clock';
import { hold } from './save';

export type PurchaseOutcome = BillingFailure | 'premium' | 'notOwned';

const askStore =
  (ask: (billing: Billing) => Promise<Ownership | BillingFailure>): Thunk<Promise<PurchaseOutcome>> =>
  async (dispatch, getState, { services }) => {
    const answer = await ask(services.billing);
    if (typeof answer === 'string') return answer;
    if (answer.premium || getState().records.entitlement.premium) {
      dispatch(readClock());
      dispatch(hold('entitlement', { ...answer, checkedAt: services.clock.now() }));
    }
    return answer.premium ? 'premium' : 'notOwned';
  };

export const refreshEntitlement = (): Thunk<Promise<PurchaseOutcome>> => askStore(billing => billing.getEntitlement());

export const buy = (product: Product): Thunk<Promise<PurchaseOutcome>> => askStore(billing => billing.buy(product));

export const restorePurchases = (): Thunk<Promise<PurchaseOutcome>> => askStore(billing => billing.restore());
