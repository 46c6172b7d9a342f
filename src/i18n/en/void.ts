import { formatCount } from "@/i18n/en/format-number";

export const voidText = {
  overline: "The Void",
  title: "Say it here instead",
  promise: "Never sent. Never saved.",
  inputLabel: "The message you won't send",
  placeholder: "Everything you want to say to them. It doesn't have to be fair, or finished.",
  hideKeyboard: "Hide keyboard",
  release: "Release",
  releasing: "Letting it go…",
  released: "It's gone. You said it, and you didn't send it.",
  countFailed: "Your count didn't load.",
  formatSaveFailed: (reason: string): string =>
    `Your words are gone, but this release wasn't counted. ${reason}`,
  formatReleaseCount: (count: number): string =>
    count === 0 ? "Only the time and length are kept" : `${formatCount(count, "message")} let go`,
} as const;
