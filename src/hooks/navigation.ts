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
