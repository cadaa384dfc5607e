const { readdirSync } = require("node:fs");
const path = require("node:path");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const SOURCE_DIRECTORY = path.join(__dirname, "mobile/src");
const LAYERS = ["app", "widgets", "features", "entities", "shared"];
const SLICED_LAYERS = ["widgets", "features", "entities"];
const TEST_FILES = ["**/__tests__/**", "dev/testing/**", "e2e/**"];

const upwardImportZones = LAYERS.slice(1).map((layer, index) => ({
  target: path.join(SOURCE_DIRECTORY, layer),
  from: LAYERS.slice(0, index + 1).map(higherLayer => path.join(SOURCE_DIRECTORY, higherLayer)),
  message: `Imports point down: ${LAYERS.join(" → ")}.`,
}));

const sidewaysImportZones = SLICED_LAYERS.flatMap(layer =>
  readdirSync(path.join(SOURCE_DIRECTORY, layer)).map(slice => ({
    target: path.join(SOURCE_DIRECTORY, layer, slice),
    from: path.join(SOURCE_DIRECTORY, layer),
    except: [`./${slice}`],
    message: "A slice does not import another slice of its layer. Compose them one layer up.",
  })),
);

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/.cache/", "**/*.gen.ts", "mobile/ios/", "mobile/android/"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: path.join(__dirname, "tsconfig.json") } } },
    rules: {
      // TypeScript checks these, and the rules parse every imported package.
      "import/default": "off",
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-explicit-any": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          pathGroups: [{ pattern: "@{,dev}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: ["builtin"],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["mobile/{app,src}/**/*.{ts,tsx}", "mobile/index.ts"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...upwardImportZones, ...sidewaysImportZones] }],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "react-native",
              importNames: ["Alert", "Modal"],
              message: "Use useSheets(): a native modal hides toasts and cannot open over another one.",
            },
          ],
          patterns: [
            { regex: "^@dev/", message: "Only tests import from dev/." },
            { regex: "^@/(widgets|features)/[^/]+/", message: "Import a slice through its index." },
            { regex: "^@/entities/[^/]+/(?!ui$)", message: "Import an entity through its index or its ui index." },
          ],
        },
      ],
      "no-restricted-globals": ["error", "crypto", "document", "localStorage", "window"],
      "no-restricted-properties": [
        "error",
        ...["RelativeTimeFormat", "ListFormat", "Segmenter"].map(property => ({
          object: "Intl",
          property,
          message: "Hermes lacks it.",
        })),
        { property: "localeCompare", message: "It builds a collator per call on Hermes. Use shared/lib/text." },
      ],
    },
  },
]);
