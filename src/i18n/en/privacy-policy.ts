export const privacyPolicyText = {
  title: "Privacy policy",
  heading: "We collect nothing",
  sections: [
    {
      title: "What stays on this phone",
      body: "Your anchors, orbits, scripts, check-ins and settings, and the times you used SOS and the Void. There's no account and no server, so we can't see any of it.",
    },
    {
      title: "The Void",
      body: "Evenfall never saves, sends or copies what you type there. It keeps only the time and the number of characters. Your keyboard is a separate app and may learn words you type.",
    },
    {
      title: "What leaves this phone",
      body: "Evenfall asks your app store for the price and whether you own Premium. The store handles payment under its own policy. There are no ads, analytics or crash reports.",
    },
    {
      title: "Photos and fingerprints",
      body: "Evenfall sees only the photos you pick, and saves its copy without location data. Your phone checks your fingerprint or face and tells the app only yes or no.",
    },
    {
      title: "Backups and exports",
      body: "Your data is left out of cloud backups. An export is an unencrypted file that goes only where you send it.",
    },
    {
      title: "Deleting",
      body: "“Delete all data” in Settings erases everything except your purchase. Removing the app erases your records too. Neither one reaches the exports you saved elsewhere.",
    },
  ],
} as const;
