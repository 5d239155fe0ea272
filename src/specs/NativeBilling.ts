import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoreProduct = {
  productId: string;
  /** The recurring price in units of `currencyCode`. */
  price: number;
  currencyCode: string;
  formattedPrice: string;
};

export type StorePurchase = {
  transactionId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
};

export type StorePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Set when `status` is `purchased`. */
  purchase?: StorePurchase;
};

export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchaseProduct(productId: string, accountId: string): Promise<StorePurchaseResult>;
  /** Refreshes the device's purchase records. The App Store shows a sign-in prompt. */
  syncPurchases(): Promise<void>;
  getActivePurchases(): Promise<StorePurchase[]>;
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  finishPurchase(transactionId: string): Promise<void>;
  /** Fires when a purchase completes outside `purchaseProduct`. `getUnfinishedPurchases` starts it. */
  readonly onPurchaseUpdate: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
