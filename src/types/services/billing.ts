/** The store's answer about ownership. Only "owned" and "not_owned" are definite. */
export type Ownership =
  { status: "owned"; purchaseToken: string } | { status: "not_owned" | "pending" | "unknown" };

export type StoreResult = Ownership | { status: "canceled" | "refused" };

/** Each method rejects, or reports "unknown", when the store is unreachable. */
export interface Billing {
  /** The price as the store formats it for the user's storefront. */
  getPrice: () => Promise<string>;
  buy: () => Promise<StoreResult>;
  /** Can prompt for sign-in, so only the Restore button calls it. */
  restore: () => Promise<StoreResult>;
  currentEntitlement: () => Promise<Ownership>;
}
