import { router } from "expo-router";
import { Keyboard } from "react-native";

import type { PaywallReason } from "@/types/premium";

// These use router.navigate, which ignores the route that is already on top. With router.push, a
// double tap would open a screen twice.

export function openSos(): void {
  Keyboard.dismiss();
  router.navigate("/sos");
}

export function openCrisisHelp(): void {
  router.navigate("/crisis");
}

export function openPaywall(reason?: PaywallReason): void {
  router.navigate({ pathname: "/paywall", params: reason && { reason } });
}

/** Returns to the previous screen, or to Home when a link opened the current screen. */
export function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

/** Closes any pushed screens and shows the tab at `href`. */
export function returnToTab(href: "/" | "/rhythm"): void {
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}
