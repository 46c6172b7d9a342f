// Reanimated CSS animations. They run on the UI thread and need no JavaScript per frame.

export const fadeInAnimation = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 300,
  animationTimingFunction: "ease-out",
} as const;

export const pulseAnimation = {
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 1.04 }] } },
  animationDuration: 4000,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
} as const;

export const rotationAnimation = {
  animationName: {
    from: { transform: [{ rotate: "0deg" }] },
    to: { transform: [{ rotate: "360deg" }] },
  },
  animationDuration: 40_000,
  animationIterationCount: "infinite",
  animationTimingFunction: "linear",
} as const;
