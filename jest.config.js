/** Dependencies that React Native's module resolution finds only as source or as ES modules. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  "@?react-native",
  "@?expo",
  "@reduxjs",
  "@shopify/flash-list",
  "immer",
  "react-redux",
  "standard-navigation",
  "uuid",
  "victory-(?!vendor)",
];

function createProject(platform) {
  const babelOptions = {
    presets: ["babel-preset-expo"],
    caller: { name: "metro", bundler: "jest", platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/native"],
    transform: { "\\.[jt]sx?$": ["babel-jest", babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`],
    moduleNameMapper: { "^@/(.*)": "<rootDir>/apps/mobile/$1" },
    setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.ts"],
    fakeTimers: { enableGlobally: true, now: Date.parse("2027-01-07T12:00:00+09:00") },
    clearMocks: true,
  };
}

export default {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: 2,
  // On a cold cache, the first test of a file also compiles the screens.
  testTimeout: 180_000,
};
