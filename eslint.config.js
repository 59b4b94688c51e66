const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];
const SHIPPED_FILES = ["index.tsx", "{app,src,server}/**/*.{ts,tsx}"];

/** The directories of `src` that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ["features", "components", "theme"],
  "src/features": ["stores", "services", "core", "components", "theme"],
  "src/components": ["theme"],
  "src/theme": [],
  "src/stores": ["services", "core"],
  "src/services": ["core"],
  "src/native": ["services", "core"],
  "src/core": [],
  server: ["core"],
};

/** The other features whose components a feature may render. The graph has no cycle. */
const ALLOWED_FEATURE_IMPORTS = {
  metronome: [],
  tuner: [],
  library: [],
  backup: [],
  reader: ["metronome", "tuner"],
  sync: ["metronome"],
  settings: ["metronome", "tuner", "backup"],
  shell: ["metronome", "library", "reader"],
};

const DEVICE_LIBRARIES = [
  "@react-native-async-storage/async-storage",
  "expo-clipboard",
  "expo-crypto",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-keep-awake",
  "expo-key-event",
  "expo-navigation-bar",
  "expo-network",
  "expo-screen-orientation",
  "expo-sharing",
  "react-native-audio-api",
  "react-native-blob-util",
  "react-native-pdf",
  "react-native-view-shot",
  "react-native-zip-archive",
];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, allowedDirectories]) => ({
    target,
    from: "src",
    except: [...allowedDirectories, target.replace("src/", "")],
  })),
  ...Object.entries(ALLOWED_FEATURE_IMPORTS).map(([feature, allowedFeatures]) => ({
    target: `src/features/${feature}`,
    from: "src/features",
    except: [feature, ...allowedFeatures],
  })),
  { target: "src/Root.tsx", from: "src/native" },
  { target: ["index.tsx", "app", "src", "server"], from: ["dev", "test", "bench", "scripts"] },
  { target: ["index.tsx", "app", "src"], from: "server" },
];

const platformCheckRestriction = {
  selector: "Literal[value='web']",
  message: "The app has no browser code path. Hand in a stand-in from dev/preview.",
};

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "dev/preview/public/"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      curly: ["error", "multi-line"],
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@{,assets,dev,server,test}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
      // tsc checks these, and the rules parse every dependency to do so.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
      "no-restricted-syntax": ["error", platformCheckRestriction],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: [...TEST_FILES, "src/native/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [{ group: DEVICE_LIBRARIES, message: "Only src/native imports a device library." }],
          paths: [
            {
              name: "lucide-react-native",
              allowTypeImports: true,
              message: "Import lucide-react-native/icons/<name>; the root import adds 2.7 MB.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/core/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(?!\\.|@/core/|zod$)", message: "src/core imports only itself and zod." }] },
      ],
      "no-restricted-globals": ["error", "setTimeout", "setInterval", "performance", "crypto", "process"],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now" },
        { object: "Math", property: "random" },
      ],
      "no-restricted-syntax": [
        "error",
        platformCheckRestriction,
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: "Pass the time in." },
      ],
    },
  },
]);
