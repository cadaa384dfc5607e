const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/mobile/src/$1", "^@dev/(.*)$": "<rootDir>/dev/$1" },
  roots: ["<rootDir>/mobile", "<rootDir>/dev"],
};

/** `*.test.ts` files run in plain Node. `*.test.tsx` files and adapter tests run in React Native's environment. */
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "model",
      testEnvironment: "node",
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "/adapters/"],
      transform: { "\\.tsx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
    },
    {
      ...sharedConfig,
      displayName: "native",
      preset: "jest-expo",
      moduleNameMapper: {
        ...sharedConfig.moduleNameMapper,
        // This environment would resolve the ES module build, which Jest does not transform.
        "^uuid$": require.resolve("uuid", { paths: [`${__dirname}/mobile`] }),
        // Metro takes this source too. Babel cannot find the worklets in the CommonJS build.
        "^react-native-gesture-handler/ReanimatedSwipeable$":
          "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      },
      testMatch: ["**/*.test.tsx", "**/adapters/**/*.test.ts"],
      setupFilesAfterEnv: ["<rootDir>/dev/testing/setUpNativeMocks.ts"],
    },
  ],
};
