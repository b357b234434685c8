import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** With neither field, the user cancelled. */
export type Purchase = {
  /** The id of the verified transaction. */
  token?: string;
  /** It awaits approval, from a parent or a bank. */
  pending?: boolean;
};

/** StoreKit 2. Each promise rejects when StoreKit throws. */
export interface Spec extends TurboModule {
  /** Starts firing `onTransaction`. */
  watch(): void;
  price(productId: string): Promise<string>;
  purchase(productId: string): Promise<Purchase>;
  /** Fetches the account's purchases, and may ask the user to sign in. */
  syncPurchases(): Promise<void>;
  /** Reads the phone's own record of purchases, so it answers offline too. */
  ownedToken(productId: string): Promise<string | null>;
  /** An approval, a refund or a purchase on another device arrived. */
  readonly onTransaction: CodegenTypes.EventEmitter<void>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('AppStore');
