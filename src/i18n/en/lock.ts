import { formatCount } from "@/i18n/en/format-number";

export const lockText = {
  title: "App lock",
  changePin: "Change PIN",
  removeLock: "Turn off app lock",
  enterPin: "Enter your PIN",
  enterCurrentPin: "Enter your current PIN",
  choosePin: "Choose a 4-digit PIN",
  chooseHint:
    "Don't reuse your phone's passcode. A forgotten PIN can only be cleared by deleting all data.",
  repeatPin: "Enter it once more",
  mismatch: "Those didn't match. Choose a PIN again.",
  wrongPin: "That's not the PIN.",
  deleteDigit: "Delete last digit",
  forgotPin: "Forgot PIN?",
  forgotHeading: "The only way back in is to delete all data",
  pinSaved: "App lock is on",
  lockRemoved: "App lock is off",
  tooManyTries: "Too many tries.",
  formatDigitCount: (digitCount: number, pinLength: number): string =>
    `${digitCount} of ${pinLength} digits entered`,
  formatRetryDelay: (seconds: number): string =>
    `Try again in ${seconds > 60 ? formatCount(Math.ceil(seconds / 60), "minute") : formatCount(seconds, "second")}.`,
} as const;
