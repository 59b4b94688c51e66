const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@assets/(.*)$": "<rootDir>/assets/$1",
  "^@(dev|server|test)/(.*)$": "<rootDir>/$1/$2",
};

const commonOptions = {
  modulePathIgnorePatterns: ["/dist/"],
  // A global lookup in Jest's sandbox is slow enough to dominate signal-processing tests.
  sandboxInjectedGlobals: ["Math"],
  setupFilesAfterEnv: ["<rootDir>/test/setup/property-tests.ts"],
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/src/native/**/*.test.ts"],
    // Metro also takes the source of this library; the worklets of its compiled build capture all of react-native.
    moduleNameMapper: { ...moduleNameMapper, "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
    setupFilesAfterEnv: [...commonOptions.setupFilesAfterEnv, "<rootDir>/test/setup/react-native.js"],
    // Lucide ships only .mjs files.
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(lucide-react-native|@shopify/flash-list|@gorhom|"),
    ),
  };
}

module.exports = {
  // Routes compile inside the first screen test of a run with a cold cache.
  testTimeout: 180_000,
  // The default leaves one core idle, which on two cores doubles the run time.
  maxWorkers: "100%",
  projects: [
    {
      ...commonOptions,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/native/"],
      moduleNameMapper,
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
