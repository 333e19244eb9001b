import js from "@eslint/js";
import prettier from "eslint-config-prettier";
import i18next from "eslint-plugin-i18next";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import reactNative from "eslint-plugin-react-native";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const TESTS = ["**/__tests__/**", "__mocks__/**", "e2e/**", "bench/**"];

const BASE = ["theme", "i18n"];
const PURE = ["core/geometry", "core/pose", "core/overlay"];
const BELOW_FEATURES = [...BASE, "core", "components"];

/** What each folder of `src/` may import, besides itself. */
const MAY_IMPORT = {
  theme: [],
  i18n: [],
  "core/hooks": ["core/log"],
  "core/geometry": [],
  "core/pose": ["core/geometry"],
  "core/overlay": ["core/geometry", "core/pose", "theme"],
  "core/video-file": [],
  "core/video-export": [...PURE, "core/video-file", "theme"],
  "core/device": [
    ...PURE,
    "core/log",
    "core/video-file",
    "core/video-export",
    "theme",
  ],
  "core/log": ["core/device"],
  "core/notices": [...BASE, "core/device", "core/log"],
  "core/records": [
    ...BASE,
    ...PURE,
    "core/video-file",
    "core/device",
    "core/log",
    "core/notices",
  ],
  "core/sharing": [...BASE, "core"],
  "core/takes": [...BASE, "core"],
  components: [...BASE, ...PURE, "core/device", "core/log", "core/notices"],
  "features/video": BELOW_FEATURES,
  "features/protractor": BELOW_FEATURES,
  "features/settings": BELOW_FEATURES,
  "features/measure": BELOW_FEATURES,
  "features/history": BELOW_FEATURES,
  "features/diagnostics": BELOW_FEATURES,
  "features/session": [...BELOW_FEATURES, "features/video"],
  navigation: [...BELOW_FEATURES, "features"],
};

/** Handlers that cannot see their error. Clean-up may disable this, with its reason. */
const DROPPED_ERRORS = [
  "CatchClause[param=null]",
  "CallExpression[callee.property.name='catch'] > :function[params.length=0]",
  "CallExpression[callee.property.name='then'] > :function[params.length=0]:nth-child(2)",
  "ExpressionStatement > AwaitExpression > CallExpression[callee.property.name='allSettled']",
].map((selector) => ({
  selector,
  message: "Keep the cause: pass it to logError, or on as `cause`.",
}));

function importRules(folder, allowed) {
  const reachable = [folder, ...allowed].join("|");
  const patterns = [
    { regex: "^\\.\\./", message: "Import through @/ or @assets/." },
    {
      regex: `^@/(?!(${reachable})(/|$))`,
      message: `Imports run downward: see MAY_IMPORT for ${folder}.`,
    },
  ];
  const platform = {
    name: "react-native",
    importNames: ["Platform"],
    message: "Platform code lives in core/device.",
  };
  const noReact = {
    regex: "^react(-native)?$",
    message: "Rules and maths import no React.",
  };
  const restrict = (files, options) => ({
    files,
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", options] },
  });
  return [
    restrict([`src/${folder}/**`], {
      patterns,
      paths: folder === "core/device" ? [] : [platform],
    }),
    restrict([`src/${folder}/${PURE.includes(folder) ? "" : "domain/"}**`], {
      patterns: [...patterns, noReact],
    }),
  ];
}

export default defineConfig(
  globalIgnores([
    "android/",
    "ios/",
    "web-dist/",
    "coverage/",
    "test-results/",
    "**/*.generated.*",
  ]),
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [
      tseslint.configs.recommendedTypeChecked,
      react.configs.flat.recommended,
      react.configs.flat["jsx-runtime"],
      reactHooks.configs.flat.recommended,
    ],
    plugins: { "react-native": reactNative },
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    settings: { react: { version: "19.2" } },
    rules: {
      "react/prop-types": "off",
      "react-native/no-unused-styles": "error",
      "react-native/no-color-literals": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["src/**/*.tsx"],
    ignores: TESTS,
    extends: [i18next.configs["flat/recommended"]],
  },
  {
    files: ["App.tsx", "{src,web}/**/*.{ts,tsx}"],
    ignores: [...TESTS, "src/testing/**"],
    rules: { "no-restricted-syntax": ["error", ...DROPPED_ERRORS] },
  },
  Object.entries(MAY_IMPORT).flatMap(([folder, allowed]) =>
    importRules(folder, allowed),
  ),
  {
    files: [...TESTS, "jest.setup.js", "playwright.config.ts"],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  prettier,
);
