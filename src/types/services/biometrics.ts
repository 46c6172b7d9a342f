/** "unavailable" covers no sensor, no enrollment, a lockout and every other failure. */
export type BiometricResult = "success" | "canceled" | "unavailable";

export interface Biometrics {
  authenticate: (prompt: {
    promptMessage: string;
    cancelLabel: string;
  }) => Promise<BiometricResult>;
}
