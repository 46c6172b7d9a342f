export const sosText = {
  getHelp: "Get help",
  skip: "Skip",
  phases: {
    inhale: { title: "Breathe in", hint: "Slowly, through your nose" },
    hold: { title: "Hold", hint: "Gently, shoulders loose" },
    exhale: { title: "Breathe out", hint: "Long and slow, through your mouth" },
  },
  firstHoldHint: "If holding is uncomfortable, leave it out",
  formatBreathCount: (cycleNumber: number, cycleCount: number): string =>
    `Breath ${cycleNumber} of ${cycleCount}`,
  formatPosition: (position: number, count: number): string => `${position} of ${count}`,
  groundingPrompts: [
    {
      sense: "sight",
      title: "Name 5 things you see",
      hint: "Small ones count. The edge of a table, a shadow, the color of your sleeve.",
    },
    {
      sense: "touch",
      title: "Name 4 things you can feel",
      hint: "The floor under you, fabric on your skin, the weight of this phone.",
    },
    {
      sense: "hearing",
      title: "Name 3 things you hear",
      hint: "Start far away, then come closer. Your own breath counts.",
    },
    {
      sense: "smell",
      title: "Name 2 things you can smell",
      hint: "Your pillow, soap on your hands. If there's nothing, remember a smell you like.",
    },
    {
      sense: "taste",
      title: "Name 1 thing you can taste",
      hint: "If water is nearby, take a sip and notice how cool it is.",
    },
  ],
  checkInTitle: "Feel calmer?",
  checkInHint: "Any answer is okay.",
  outcomes: { yes: "Yes", somewhat: "Somewhat", no: "No" },
  closings: {
    yes: "You stayed with a hard feeling. You can come back here any time.",
    somewhat: "A little calmer counts. Nothing has to be decided right now.",
  },
  breatheAgain: "Breathe again",
  saveFailed: "This session couldn't be saved to your history.",
} as const;
