import { crisisText } from "@/i18n/en/crisis";

export const onboardingText = {
  helpNow: "I need help now",
  start: "Start",
  purpose: {
    title: "For the moment before you hit send",
    message: "Slow a spiral, let go of the text you'd regret, and keep the distance you chose.",
  },
  privacy: {
    title: "What you write stays on this phone",
    message:
      "No account, no ads, no cloud backup. A new phone gets your data only when you export and import it in Settings.",
  },
  disclaimer: {
    title: "Here for you, but not therapy",
    message: `${crisisText.disclaimer} In a crisis, call your local emergency number or a helpline.`,
  },
} as const;
