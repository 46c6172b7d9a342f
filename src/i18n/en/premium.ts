export const premiumText = {
  overline: "Evenfall Premium",
  title: "Pay once. Keep it.",
  defaultReason: "More room for everything that helps.",
  reasons: {
    anchors: "You've filled your 3 free anchors.",
    scripts: "You've written your 3 free scripts.",
    orbits: "The free version runs 1 orbit at a time.",
    library: "That script is in the full library.",
    history: "The free version shows your last 30 days.",
    insights: "Mirror Insights are part of Premium.",
  },
  benefits: {
    anchors: "Unlimited Anchors",
    library: "The full Scripts library",
    orbits: "Multiple Orbits",
    history: "Lifetime history",
    insights: "Mirror Insights",
    future: "Future premium features",
  },
  alwaysFree: "SOS and the Void are always free.",
  oneTime: "One-time purchase. No subscription.",
  buy: "Buy",
  formatBuy: (price: string): string => `Buy for ${price}`,
  loadingPrice: "Checking the price…",
  buying: "Waiting for the store…",
  restore: "Restore purchase",
  unlocked: "Premium unlocked",
  owned: {
    title: "Premium is yours",
    message: "Everything is unlocked, with nothing more to pay. Thank you for supporting Evenfall.",
    shortMessage: "Thank you for your support",
    action: "Continue",
  },
  free: { title: "Free version", shortMessage: "See what Premium adds" },
  outcomes: {
    timedOut:
      "The store is taking too long. Please try again. If your purchase does go through, Premium unlocks by itself.",
    pending:
      "Your purchase is waiting for approval. Once it's approved, Premium unlocks the next time you open Evenfall.",
    refused:
      "The store didn't accept this purchase, so nothing has changed. Check your payment method and try again.",
    unreachable: "The store can't be reached right now. Check your connection and try again.",
    nothingToRestore:
      "No earlier purchase was found. Check that you're signed in to the store account you used.",
  },
  statusFailed: "Your Premium status didn't load.",
} as const;
