export const homeText = {
  title: "One breath at a time",
  settings: "Settings",
  sosHint: "Spiraling? Tap to slow it down.",
  tileFailed: "Didn't load",
  formatOverline: (weekday: string, hour: number): string => {
    if (hour < 5) {
      return `Early ${weekday}`;
    }
    if (hour < 12) {
      return `${weekday} morning`;
    }
    if (hour < 17) {
      return `${weekday} afternoon`;
    }
    return hour < 22 ? `${weekday} evening` : `${weekday} night`;
  },
  voidRow: { title: "About to text them?", subtitle: "Write it in the Void instead" },
  anchorRow: { title: "Random Anchor", subtitle: "Something true to hold on to" },
  scriptsRow: { title: "Safe Scripts", subtitle: "Words for a hard message" },
  moodTile: { caption: "Today", invitation: "Log today" },
  orbitTile: { caption: "No contact", invitation: "Start an orbit" },
} as const;
