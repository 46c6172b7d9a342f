import { formatCount } from "@/i18n/en/format-number";

export const errorText = {
  storageFull:
    "Your phone's storage is full, so this wasn't saved. Free up some space and try again.",
  newerDatabase:
    "Your data was saved by a newer version of Evenfall. Update the app to open it. Nothing has been changed.",
  unreadableData:
    "Evenfall couldn't read what's saved on this phone. Nothing has been changed or deleted.",
  unexpected: "Something went wrong. Please try again.",
  loadFailedTitle: "This didn't load",
  formatUnreadableCount: (count: number): string =>
    `${formatCount(count, "saved item")} couldn't be read. Nothing has been deleted.`,
  notFound: {
    title: "There's nothing here",
    message: "This may have been deleted, or the link may be wrong.",
    action: "Go to Home",
  },
} as const;
