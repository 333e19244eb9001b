// The fakes in `__mocks__/` behave as the patched libraries do. These tests hold
// the installed sources to that, so a patch cannot go missing unnoticed.
import path from "node:path";
import { list, read } from "./project-files";

const source = (file) => read(`node_modules/${file}`);
const between = (text, start, end) =>
  text.slice(text.indexOf(start), text.indexOf(end, text.indexOf(start)));

const { dependencies, scripts } = JSON.parse(read("package.json"));

test("an install applies the patches, and fails if one does not apply", () => {
  expect(scripts.postinstall).toMatch(/^patch-package .*--error-on-fail/);
});

test.each(list("patches"))(
  "%s is for the pinned version, and has its reason in the docs",
  (file) => {
    const parts = path.basename(file, ".patch").split("+");
    const version = parts.pop();
    const name = parts.join("/");
    expect(dependencies[name]).toBe(version);
    expect(between(read("docs/phone.md"), "## Patches", "\n## ")).toContain(
      `\`${name}\``,
    );
  },
);

test("camera-roll does not read a saved item back", () => {
  const library = "@react-native-camera-roll/camera-roll";
  const ios = between(
    source(`${library}/ios/RNCCameraRoll.mm`),
    "RCT_EXPORT_METHOD(saveToCameraRoll",
    "RCT_EXPORT_METHOD(getAlbums",
  );
  expect(ios).toContain("resolve(nil)");
  expect(ios).not.toContain("fetchAssetsWithLocalIdentifiers");
  const android = between(
    source(
      `${library}/android/src/main/java/com/reactnativecommunity/cameraroll/CameraRollModule.java`,
    ),
    "class SaveToCameraRoll",
    "private WritableMap getSingleAssetInfo",
  );
  expect(android).toContain("catch (IOException | RuntimeException e)");
  expect(android).not.toContain("getSingleAssetInfo");
});

test("react-native-fs counts usable space, and copies in large blocks", () => {
  const library = "@dr.pogodin/react-native-fs";
  expect(source(`${library}/ios/ReactNativeFs.mm`)).toContain(
    "NSURLVolumeAvailableCapacityForImportantUsageKey",
  );
  const android = source(
    `${library}/android/src/main/java/com/drpogodin/reactnativefs/ReactNativeFsModule.kt`,
  );
  expect(android).toContain("val freeSpace: Long = stat.availableBytes");
  const copy = between(android, "class CopyFileTask", "private fun");
  expect(copy).toContain("ByteArray(1024 * 1024)");
  expect(copy).not.toContain("Thread.yield");
});

test("fast-tflite runs on two threads, through XNNPACK", () => {
  const module = source("react-native-fast-tflite/cpp/HybridTfliteModule.cpp");
  expect(module).toContain("kCpuThreads = 2");
  expect(module).toContain("AddDelegate(accelerated, xnnpack)");
});

test("Nitro links no symbol that iOS 16 lacks", () => {
  expect(
    source("react-native-nitro-modules/ios/utils/RuntimeError.hpp"),
  ).not.toContain("std::make_exception_ptr");
});

test("react-native-video leaves iOS's audio session alone", () => {
  const manager = source(
    "react-native-video/ios/Video/AudioSessionManager.swift",
  );
  expect(manager).toContain("isAudioSessionManagementForcedDisabled = true");
  expect(between(manager, "func activateAudioSession", "do {")).toContain(
    "isAudioSessionManagementDisabled",
  );
});
