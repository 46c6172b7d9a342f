export interface NativePurchase {
  /** The Play purchase token, or the StoreKit transaction id. */
  token: string;
  state: "purchased" | "pending" | "revoked" | "unverified";
  /** False until the purchase is acknowledged on Android, or finished on iOS. */
  isAcknowledged: boolean;
}

export interface NativePurchaseList {
  purchases: NativePurchase[];
  /** Android only. Without a validated network, Play answers from its cache. */
  isNetworkValidated?: boolean;
}

/** The interface of modules/store-billing. Each method rejects when its store call fails. */
export interface NativeStore {
  getPrice: (productId: string) => Promise<string>;
  purchase: (productId: string) => Promise<{
    status: "completed" | "already_owned" | "pending" | "cancelled" | "refused";
    purchases: NativePurchase[];
  }>;
  queryPurchases: (productId: string) => Promise<NativePurchaseList>;
  acknowledge: (token: string) => Promise<void>;
  /** iOS only: AppStore.sync(). */
  sync?: () => Promise<"synced" | "cancelled">;
}
