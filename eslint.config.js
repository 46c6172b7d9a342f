const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}"];
const DEV_AND_TEST = ["@dev/*", "@test/*", "**/dev/*", "**/test/*"];
const UI_PACKAGES = ["react", "react-native*", "@react-native*/*", "/expo*", "@expo/*"];
const UI_LAYERS = ["@/components/*", "@/hooks/*", "@/store/*"];

/** Limits the imports of `files`. Imports run app → components → hooks → lib → types. */
function restrictImports(files, patterns) {
  const restrictions = {
    paths: [{ name: "date-fns", message: "Import each function by its subpath." }],
    patterns: [
      {
        group: [...DEV_AND_TEST, ...patterns],
        message: "This import violates the layer order in docs/architecture.md.",
      },
      { regex: "^\\.", message: "Import through the @/ alias." },
    ],
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", restrictions] },
  };
}

// These type-check and run under Node, but Hermes does not implement them.
const HERMES_MESSAGE = "Hermes does not implement this API.";
const HERMES_MISSING_PROPERTIES = [
  ...["toSorted", "toBase64", "fromBase64", "setFromBase64", "formatRange"].map((property) => ({
    property,
  })),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Iterator" },
  ...[
    "Segmenter",
    "PluralRules",
    "RelativeTimeFormat",
    "ListFormat",
    "DisplayNames",
    "DurationFormat",
  ].map((property) => ({ object: "Intl", property })),
];
const ITERATOR_HELPER_SELECTOR =
  "MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]" +
  "[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']";

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "ios", "android", "test-results"] },
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          pathGroups: [{ pattern: "@{,dev,test}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: ["builtin"],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "@typescript-eslint/switch-exhaustiveness-check": "error",
    },
  },
  {
    files: ["index.tsx", "{app,src,dev}/**/*.{ts,tsx}"],
    rules: {
      "no-console": "error",
      "no-restricted-properties": [
        "error",
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  restrictImports(["index.tsx"], []),
  restrictImports(["app/**", "src/*/**"], ["@/services/*"]),
  restrictImports(["src/hooks/**", "src/store/**"], ["@/services/*", "@/components/*"]),
  restrictImports(
    ["src/{lib,i18n,design-system}/**"],
    ["@/services/*", ...UI_LAYERS, ...UI_PACKAGES],
  ),
  restrictImports(["src/types/**"], ["@/services/*", "@/lib/*", ...UI_LAYERS]),
  restrictImports(["src/services/**"], UI_LAYERS),
  {
    files: ["src/app-root.tsx"],
    rules: { "no-restricted-imports": ["error", { patterns: [...DEV_AND_TEST, "@/services/*"] }] },
  },
]);
