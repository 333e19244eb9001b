// Jest resolves the `.native` files, so every test runs the phone's code.
// The native libraries under it are faked in `__mocks__/`.
const PUBLISHED_UNCOMPILED = [
  "@?react-native[^/]*",
  "@dr.pogodin",
  "@litertjs",
  "@react-navigation",
  "@sayem314",
  "@shopify/react-native-skia",
  "exifreader",
  "lucide-react-native",
  "p-queue",
  "p-timeout",
  "react-error-boundary",
  "uuid",
];

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-worklets/jest/resolver.js",
  roots: ["src", "scripts", "__mocks__"].map((dir) => `<rootDir>/${dir}`),
  testMatch: ["**/__tests__/**/*.test.{ts,tsx}"],
  fakeTimers: { doNotFake: ["queueMicrotask"] },
  // The default would leave one of two cores idle.
  maxWorkers: "100%",
  testTimeout: 60_000,
  setupFilesAfterEnv: ["<rootDir>/jest.setup.js"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    // The ready-built file spares Babel a megabyte of source.
    "^mediabunny$":
      "<rootDir>/node_modules/mediabunny/dist/bundles/mediabunny.cjs",
  },
  transform: {
    "\\.(m?js|tsx?)$": "babel-jest",
    "\\.(ttf|tflite)$": "<rootDir>/__mocks__/asset-transformer.js",
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${PUBLISHED_UNCOMPILED.join("|")})/)`,
  ],
};
