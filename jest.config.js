/** Packages that ship only source that Node cannot load as it is. */
const UNBUILT = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "lucide-react-native",
  "@shopify/flash-list",
  "@exodus/bytes",
  "p-limit",
  "yocto-queue",
  "make-plural",
];

function phone(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, { caller }] = transform["\\.[jt]sx?$"];
  // Components go through the React Compiler, as in the app's bundles.
  const compile = [babel, { caller: { ...caller, supportsReactCompiler: true } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/tests/phone"],
    testMatch: ["**/*.test.tsx"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // The source, as Metro takes it: the built copy's gesture callbacks are not worklets.
      "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
    },
    transform: { "\\.[jt]sx?$": compile, "\\.mjs$": compile },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNBUILT.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: [
      "<rootDir>/tests/phone/support/native-modules.ts",
      "<rootDir>/tests/phone/support/native-views.ts",
    ],
    // Node's sockets, which reach the simulator, need these two to keep running.
    fakeTimers: { doNotFake: ["nextTick", "queueMicrotask"] },
  };
}

module.exports = {
  projects: [phone("ios"), phone("android")],
  maxWorkers: 2,
  // With a cold cache, a file's first test also compiles the whole app.
  testTimeout: 600_000,
};
