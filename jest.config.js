module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      roots: ["<rootDir>/test"],
      testMatch: ["**/*.test.ts"],
    },
    {
      displayName: "phone",
      preset: "jest-expo/android",
      roots: ["<rootDir>/test"],
      testMatch: ["**/*.test.tsx"],
      resolver: "react-native-worklets/jest/resolver",
      setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "<rootDir>/test/phone/nativeModules.ts",
      ],
      transformIgnorePatterns: [
        "node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|standard-navigation))",
      ],
    },
  ],
};
