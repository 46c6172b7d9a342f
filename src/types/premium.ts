import { z } from "zod";

import { timestampSchema } from "@/types/fields";

export const PREMIUM_PRODUCT_ID = "app.evenfall.premium";

export const entitlementSchema = z.object({
  premium: z.boolean(),
  productId: z.string(),
  purchaseToken: z.string().nullable(),
  verifiedAt: timestampSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** A record type whose count the free tier limits. */
export type LimitedResource = "anchors" | "scripts" | "orbits";

/** The limit or locked feature that opened the paywall. */
export const paywallReasonSchema = z.enum([
  "anchors",
  "scripts",
  "orbits",
  "library",
  "history",
  "insights",
]);
export type PaywallReason = z.infer<typeof paywallReasonSchema>;
