// Every color literal in the app. tailwind.config.js turns these tokens into class names.

export const colors = {
  transparent: "transparent",
  canvas: "#1A1030",
  canvasDeep: "#120B22",
  canvasDim: "#0C0A1C",
  card: "#24173F",
  crisisCard: "#131D3B",
  strong: "#F5EEFF",
  regular: "#D0C2EA",
  muted: "#AE9DD0",
  inverse: "#1A1030",
  accent: "#C4B5FD",
  vivid: "#A855F7",
  cyan: "#A5E8F3",
  premium: "#FFD9A8",
  destructive: "#FDA4AF",
  violetGlow: "#7C3AED",
  blueGlow: "#3B82F6",
  indigoGlow: "#2B3A8C",
} as const;

export type ColorName = keyof typeof colors;

export const moodColors = {
  1: "#8FA2FF",
  2: "#B197FC",
  3: "#DDB8F5",
  4: "#F7B9CF",
  5: "#FFD9A8",
} as const;

export const gradients = {
  primary: ["#DDD0FF", "#B99BFF"],
  sos: ["#B8F1F7", "#7CC4FF"],
  violetCard: ["#40247E", "#271849"],
  blueCard: ["#1F3D70", "#1E1C4C"],
  plumCard: ["#5C2864", "#32194A"],
} as const;

export type GradientName = keyof typeof gradients;

export const spherePalettes = {
  violet: { light: "#FBF0FF", middle: "#BE9CFF", deep: "#6A35D8", rim: "#7FE3F5" },
  sos: { light: "#E4FBFF", middle: "#8FD0F5", deep: "#4A55C9", rim: "#B99BFF" },
} as const;

export const fontFamilies = {
  sans: "Figtree_400Regular",
  semibold: "Figtree_600SemiBold",
  extrabold: "Figtree_800ExtraBold",
  serif: "Newsreader_400Regular",
} as const;

export const typeScale = {
  timer: { fontSize: 40, lineHeight: 44, letterSpacing: -0.8 },
  affirmation: { fontSize: 35, lineHeight: 43, letterSpacing: -0.3 },
  title: { fontSize: 30, lineHeight: 35, letterSpacing: -0.6 },
  quote: { fontSize: 24, lineHeight: 31, letterSpacing: 0 },
  subtitle: { fontSize: 23, lineHeight: 29, letterSpacing: -0.4 },
  note: { fontSize: 20, lineHeight: 27, letterSpacing: 0 },
  heading: { fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 23, letterSpacing: 0 },
  caption: { fontSize: 14, lineHeight: 19, letterSpacing: 0 },
  overline: { fontSize: 12, lineHeight: 16, letterSpacing: 2.4 },
  micro: { fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const;

export const radii = { card: 24, control: 18 } as const;

export const layout = { gutter: 20, touch: 48, control: 56, column: 480, tabBar: 64 } as const;
