export const settingsText = {
  title: "Settings",
  groups: { daily: "Every day", privacy: "Privacy and data", support: "Support" },
  vibration: "Vibration",
  backupNote: "Your data isn't in any cloud backup. A new phone gets it only through an export.",
  crisisNote: "In a crisis, call your local emergency number.",
  formatVersion: (version: string): string => `Evenfall ${version}`,
  deletion: {
    title: "Delete all data",
    heading: "This can't be undone",
    message:
      "Every anchor, image, orbit, script and check-in is erased from this phone, along with your reminder, PIN and settings. Your purchase stays.",
    confirmationWord: "DELETE",
    confirmationLabel: "Type DELETE to confirm",
    action: "Delete everything",
    incomplete: "The deletion didn't finish, so some data may remain. Please try again.",
  },
} as const;
