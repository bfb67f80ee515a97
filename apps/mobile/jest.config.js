const UNTRANSPILED = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@react-navigation",
  "standard-navigation",
  "@shopify",
  "@gorhom",
  "@tanstack/(react-)?(pacer|store)",
  "sonner-native",
  "uniwind",
  "d3-.*",
  "internmap",
  "react-error-boundary",
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  testEnvironment: "./src/test/environment.js",
  setupFilesAfterEnv: ["./src/test/set-up.js"],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join("|")})/)`],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
});

// A test runs as an iPhone, unless it is named *.android.test or *.phones.test (both).
module.exports = {
  // Only against a hang: with a cold cache, the first test compiles the whole app.
  testTimeout: 600_000,
  projects: [
    project("ios", ["**/*.test.ts?(x)", "!**/*.android.test.ts?(x)"]),
    project("android", ["**/*.(android|phones).test.ts?(x)"]),
  ],
};
