const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}"];

/** Forbids files under `directories` to import from `forbiddenDirectories`. */
function restrictImports(directories, forbiddenDirectories) {
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${forbiddenDirectories.join("|")})/`,
      message: "Imports point down: app, components, lib, then styles and utils.",
    },
    {
      regex: "^@expo/vector-icons(?!/createIconSet$)",
      message: "Use components/Icon. This import adds a whole icon font to the bundle.",
    },
  ];
  return {
    files: directories,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns }],
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { property: "formatToParts" },
          { object: "Object", property: "groupBy" },
          { object: "Intl", property: "DisplayNames" },
          { object: "Intl", property: "ListFormat" },
          { object: "Intl", property: "PluralRules" },
          { object: "Intl", property: "RelativeTimeFormat" },
        ].map((entry) => ({ ...entry, message: "Hermes does not have it." })),
        { object: "Intl", property: "NumberFormat", message: "Use utils/money." },
        { property: "localeCompare", message: "It is slow on Hermes. Use one Intl.Collator." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "Property[key.name='flexGrow'] ~ Property[key.name='flexShrink'], Property[key.name='flexShrink'] ~ Property[key.name='flexGrow']",
          message: "Yoga gives such a child a basis of 0, so its row never wraps. Use maxWidth.",
        },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ["server/.venv", "dist", "**/.cache", "**/.expo", "lib/api/schema.d.ts"] },
  expoConfig,
  {
    rules: {
      // `tsc` reports the same errors in less time.
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          "newlines-between": "always",
          alphabetize: { order: "asc" },
          groups: ["builtin", "external", "internal", "parent", ["sibling", "index"]],
        },
      ],
    },
    settings: { "import/internal-regex": "^@/" },
  },
  { files: ["*.js", "dev/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  // These files use `require` to load screens on first display, and device adapters only when
  // selected.
  {
    files: ["app/*/screens.ts", "dev/index.tsx", "dev/testing/*", ...TEST_FILES],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  // A Playwright fixture's `use` is not a React hook.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
  restrictImports(["index.ts", "app/**"], ["dev", "e2e"]),
  restrictImports(["components/**"], ["app", "dev", "e2e"]),
  restrictImports(["lib/**"], ["app", "components", "dev", "e2e"]),
  restrictImports(["styles/**", "utils/**"], ["app", "components", "lib", "dev", "e2e"]),
]);
