/** "unavailable" covers no sensor, no enrolment, a lockout and every other failure. */
export type BiometricResult = "success" | "cancelled" | "unavailable";

export interface Biometrics {
  authenticate: (prompt: {
    promptMessage: string;
    cancelLabel: string;
  }) => Promise<BiometricResult>;
}
