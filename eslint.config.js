const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

// Each layer imports only from the layers after it.
const LAYERS = ["app", "components", "hooks", "context", "storage", "utils", "constants"];
const PRODUCTION_DIRECTORIES = [...LAYERS, "design", "services", "modules"];
const PRODUCTION_ROOT_FILES = ["index.js", "AppRoot.js"];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: "design", from: LAYERS },
  { target: "services", from: ["app", "components", "hooks", "context", "storage"] },
  { target: [...LAYERS, "design", "AppRoot.js"], from: ["services", "modules"] },
  { target: "dev/!(index).js", from: "services" },
  { target: [...PRODUCTION_DIRECTORIES, ...PRODUCTION_ROOT_FILES], from: ["dev", "test"] },
];

const builtInsMissingFromHermes = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "crypto", property: "randomUUID" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  ...[
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
].map((builtIn) => ({ ...builtIn, message: "Hermes lacks it on at least one platform." }));

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "coverage/", "test-results/"]),
  expoConfig,
  {
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: [...PRODUCTION_DIRECTORIES.map((name) => `${name}/**`), ...PRODUCTION_ROOT_FILES],
    rules: {
      "no-restricted-globals": ["error", "__DEV__", "document", "localStorage", "window"],
      "no-restricted-properties": ["error", ...builtInsMissingFromHermes],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Property[key.name='notation'][value.value='compact']",
          message: "Hermes on iOS lacks compact number notation.",
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          name: "lucide-react-native",
          message: "Import lucide-react-native/icons/<name>; the root import adds 2 MB.",
        },
      ],
    },
  },
  {
    files: ["__tests__/**", "test/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ["**/*.config.js", "e2e/**", "plugins/**", "scripts/**"],
    languageOptions: { globals: globals.node },
  },
]);
