const expo = require("jest-expo/android/jest-preset");

const COMPILED_PACKAGES = "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@gorhom|hucre";

/** hucre, which writes the report, ships only as .mjs files. */
const transform = { "\\.(m?js|tsx?)$": "babel-jest" };

/** Plain TypeScript, with no React Native in sight. */
const plain = { testEnvironment: "node", transform, transformIgnorePatterns: ["/node_modules/(?!hucre/)"] };

/** The app as an Android phone loads it, with its native modules replaced. */
const native = {
  preset: "jest-expo/android",
  resolver: "react-native-worklets/jest/resolver.js",
  transform: {
    ...expo.transform,
    "\\.mjs$": "babel-jest",
    "\\.md$": "<rootDir>/scripts/markdown-as-text.js",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${COMPILED_PACKAGES}))`,
    ...expo.transformIgnorePatterns.slice(1),
  ],
  // The sources that Metro takes. The precompiled worklets capture all of react-native, which Jest cannot load.
  moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/nativeSetup.ts"],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...plain, displayName: "engine", testMatch: ["<rootDir>/tests/engine/*.test.ts"] },
    { ...native, displayName: "native", testMatch: ["<rootDir>/tests/{bluetooth,screens}/*.test.{ts,tsx}"] },
  ],
};
