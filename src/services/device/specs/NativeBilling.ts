/** Our module over StoreKit 2 and Play Billing. It reports what the store says; `purchases.ts` decides what follows. */
import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** A verified StoreKit transaction or a Play purchase. Times are milliseconds since 1970, not always whole. */
export type StorePurchase = {
  productId: string;
  token: string;
  /** On Play this is the first purchase, and renewals leave it alone. */
  purchasedAt: number;
  /** False for the App Store's past transactions. */
  isCurrent: boolean;
  /** Acknowledged on Play, finished on the App Store. */
  isAcknowledged: boolean;

  // Play only
  isPending?: boolean;
  isSuspended?: boolean;

  // App Store only
  isRevoked?: boolean;
  isUpgraded?: boolean;
  expiresAt?: number;
  graceEndsAt?: number;
};

/** A rejection's `code` is `play.` and a response code, or `storekit.` and the name of an error or a result. */
export interface Spec extends TurboModule {
  isOnline(): Promise<boolean>;
  getPrice(productId: string, isSubscription: boolean): Promise<string>;
  /** Shows the store's sheet, and resolves to what was bought on it. */
  purchase(productId: string, isSubscription: boolean): Promise<StorePurchase[]>;
  /** Rejects unless every query behind it succeeded. Offline, both stores answer from a cache. */
  getPurchases(): Promise<StorePurchase[]>;
  acknowledge(token: string): Promise<void>;
  /** Has the App Store sign the user in and fetch their transactions again. Play has no such step. */
  syncAccount(): Promise<void>;
  /** Sent only after a first call to the store. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
