export interface NativePurchase {
  /** The Play purchase token, or the StoreKit transaction id. */
  token: string;
  state: "purchased" | "pending" | "revoked" | "unverified";
  /** Android only. */
  isAcknowledged?: boolean;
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
    status: "completed" | "already_owned" | "pending" | "canceled" | "refused";
    purchases: NativePurchase[];
  }>;
  queryPurchases: (productId: string) => Promise<NativePurchaseList>;
  /** Android only. The iOS module finishes each verified transaction itself. */
  acknowledge?: (token: string) => Promise<void>;
  /** iOS only: AppStore.sync(). */
  sync?: () => Promise<"synced" | "canceled">;
}
