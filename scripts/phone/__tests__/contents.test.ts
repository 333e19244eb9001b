import { strayFiles } from "../contents";
import { unlinkedLibraries } from "../linking";
import { bundleOf } from "./bundle-of";

const holding = (...names) =>
  bundleOf(Object.fromEntries(names.map((name) => [name, ""])));

test.each([
  "src/testing/dancer/skeleton.ts",
  "src/core/device/files/index.web.ts",
  "src/core/device/tilt/fake-tilt.ts",
  "src/features/measure/__tests__/poses.ts",
  "src/features/measure/demo.ts",
  "__mocks__/react-native-mmkv.js",
  "web/main.ts",
])("finds %s in a release", (name) => {
  expect(strayFiles(holding("index.js", name))).toEqual([
    `${name} does not belong in a release`,
  ]);
});

test("accepts the app's files and whatever libraries bring", () => {
  const bundle = holding(
    "src/core/device/files/index.native.ts",
    "src/features/history/latest.ts",
    "node_modules/library/mock.js",
  );
  expect(strayFiles(bundle)).toEqual([]);
});

test("finds a library or project that links on one platform only", () => {
  const both = { android: {}, ios: {} };
  const dependencies = {
    whole: { platforms: both },
    half: { platforms: { android: {}, ios: null } },
  };
  expect(unlinkedLibraries({ project: both, dependencies })).toEqual([
    "half does not link on ios",
  ]);
  expect(unlinkedLibraries({ project: { android: {} }, dependencies })).toEqual(
    ["the ios project was not found"],
  );
});
