const path = require("node:path");

const { colors, fontFamilies, layout, radii, typeScale } = require("./src/design-system/tokens");

const toPixels = (value) => `${value}px`;

function mapValues(record, mapValue) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value)]));
}

/** @type {import("tailwindcss").Config} */
module.exports = {
  darkMode: "class",
  content: ["app/**/*.tsx", "src/**/*.tsx"].map((glob) => path.join(__dirname, glob)),
  presets: [require("nativewind/preset")],
  theme: {
    colors,
    fontSize: mapValues(typeScale, ({ fontSize, lineHeight, letterSpacing }) => [
      toPixels(fontSize),
      { lineHeight: toPixels(lineHeight), letterSpacing: toPixels(letterSpacing) },
    ]),
    extend: {
      fontFamily: fontFamilies,
      borderRadius: mapValues(radii, toPixels),
      spacing: mapValues(layout, toPixels),
    },
  },
  // Each weight is its own font family, because Android ignores fontWeight on a bundled font.
  corePlugins: { fontWeight: false },
  plugins: [
    ({ addUtilities }) =>
      addUtilities({ ".pressed": { opacity: "0.8", transform: "scale(0.98)" } }),
  ],
};
