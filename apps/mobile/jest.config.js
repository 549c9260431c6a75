/** Libraries that ship untranspiled or as ES modules. */
const transformedLibraries = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@tamagui",
  "@shopify/flash-list",
  "lucide-react-native",
  "standard-navigation",
];

function projectFor(platform) {
  const caller = { name: "metro", bundler: "jest", platform };
  const babel = ["babel-jest", { presets: ["babel-preset-expo"], caller }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.[jt]sx?$": babel, "\\.mjs$": babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${transformedLibraries.join("|")})`,
      "/plugin/",
      "/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  // On a cold cache, more workers would only compile the same libraries side by side.
  maxWorkers: 2,
  testTimeout: 180_000,
};
