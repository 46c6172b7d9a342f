const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor, platforms } =
  require("../app.json").expo;

// Native builds read the root config. This project only serves JavaScript, so it omits the rest.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: [...platforms, "web"],
  web: { output: "single", favicon: "../assets/icon.png" },
  plugins: [["expo-router", { sitemap: false }]],
};
