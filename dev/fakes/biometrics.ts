import type { Biometrics } from "@/types/services/biometrics";
import type { LaunchOption } from "@dev/launch-options";

export function createFakeBiometrics(mode: LaunchOption<"biometrics">): Biometrics {
  return { authenticate: () => Promise.resolve(mode === "cancel" ? "canceled" : mode) };
}
