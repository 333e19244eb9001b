import plist from "plist";
import { parse as parseProject } from "xcode/lib/parser/pbxproj";
import { exists, list, read } from "./project-files";

const APP = "ios/BalletLegAngle";
const LANGUAGES = ["en", "fr", "ja", "ko", "ru"];

const info = plist.parse(read(`${APP}/Info.plist`));
const usageKeys = Object.keys(info).filter((key) => key.includes("Usage"));

function usageStrings(language) {
  const lines = read(`${APP}/${language}.lproj/InfoPlist.strings`).trim();
  return Object.fromEntries(
    lines
      .split("\n")
      .map((line) => /^"(\w+)" = "([^"]+)";$/.exec(line).slice(1)),
  );
}

describe("permissions", () => {
  test("are only those needed", () => {
    expect(usageKeys).toEqual([
      "NSCameraUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    expect(read("ios/Podfile")).toContain(
      "setup_permissions(['Camera', 'Microphone', 'PhotoLibraryAddOnly'])",
    );
    expect(info).not.toHaveProperty("UIBackgroundModes");
    expect(info).not.toHaveProperty("UIFileSharingEnabled");
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("are explained in five languages", () => {
    expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
    const all = LANGUAGES.map(usageStrings);
    for (const strings of all) expect(Object.keys(strings)).toEqual(usageKeys);
    expect(info).toMatchObject(usageStrings("en"));
    const texts = all.flatMap(Object.values);
    expect(new Set(texts).size).toBe(texts.length);
  });
});

test("Documents is left out of backups at launch", () => {
  expect(read(`${APP}/AppDelegate.swift`)).toMatch(
    /-> Bool \{\s+excludeDocumentsFromBackup\(\)[^]*isExcludedFromBackup = true/,
  );
});

describe("what Xcode 27 requires", () => {
  test("the manifest names a scene delegate that makes the one window", () => {
    const manifest = info.UIApplicationSceneManifest;
    expect(manifest.UIApplicationSupportsMultipleScenes).toBe(false);
    const [scene] =
      manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [module, name] = scene.UISceneDelegateClassName.split(".");
    expect(module).toBe("$(PRODUCT_MODULE_NAME)");

    const delegate = read(`${APP}/${name}.swift`);
    expect(delegate).toContain(
      `class ${name}: UIResponder, UIWindowSceneDelegate`,
    );
    // A window that belongs to no scene is never shown.
    expect(delegate).toMatch(
      /UIWindow\(windowScene: windowScene\)\s+appDelegate.window = window[^]*startReactNative/,
    );
    expect(read(`${APP}/AppDelegate.swift`)).not.toMatch(
      /UIWindow\(|startReactNative/,
    );
  });

  test("every pod target, bundles included, gets the app's iOS version", () => {
    const podfile = read("ios/Podfile");
    const [, version] = /^deployment_target = '(.+)'$/m.exec(podfile);
    expect(Number(version)).toBeGreaterThanOrEqual(15);
    expect(podfile).toContain("platform :ios, deployment_target");
    // After React Native's hook, which sets versions of its own.
    expect(podfile).toMatch(
      /react_native_post_install[^]*pods_project\.targets\.each[^]*\['IPHONEOS_DEPLOYMENT_TARGET'\] = deployment_target/,
    );
  });
});

describe("the privacy manifest", () => {
  const privacy = plist.parse(read(`${APP}/PrivacyInfo.xcprivacy`));
  const categories = ({ NSPrivacyAccessedAPITypes }) =>
    NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType);

  test("says that nothing is collected or tracked", () => {
    expect(privacy).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test("gives a reason for each API that a library declares", () => {
    const libraries = Object.keys(JSON.parse(read("package.json")).dependencies)
      .flatMap((name) =>
        ["ios", "apple", "React/Resources", "third-party-podspecs/boost"].map(
          (folder) => `node_modules/${name}/${folder}/PrivacyInfo.xcprivacy`,
        ),
      )
      .filter(exists)
      .map((file) => plist.parse(read(file)));
    expect(new Set(categories(privacy))).toEqual(
      new Set(libraries.flatMap(categories)),
    );
    for (const api of privacy.NSPrivacyAccessedAPITypes) {
      expect(api.NSPrivacyAccessedAPITypeReasons).not.toEqual([]);
    }
    expect(libraries.filter((it) => it.NSPrivacyTracking)).toEqual([]);
  });
});

describe("the Xcode project", () => {
  const source = read(`${APP}.xcodeproj/project.pbxproj`);
  const { objects } = parseProject(source).project;
  const byId = Object.assign({}, ...Object.values(objects));
  const all = (type) =>
    Object.values(objects[type]).filter((it) => typeof it === "object");
  const pathsOf = ({ path, children }) =>
    path ?? children.map(({ value }) => byId[value].path);

  test("refers only to objects that it defines", () => {
    const ids = source.match(/\b[0-9A-F]{24}\b/g);
    expect(ids.filter((id) => !(id in byId))).toEqual([]);
  });

  test("compiles every Swift file", () => {
    const compiled = all("PBXSourcesBuildPhase")[0].files.map(
      ({ value }) => `ios/${byId[byId[value].fileRef].path}`,
    );
    const onDisk = list(APP).filter((name) => name.endsWith(".swift"));
    expect(compiled.sort()).toEqual(onDisk.map((name) => `${APP}/${name}`));
  });

  test("copies the icon, fonts, privacy manifest and usage strings", () => {
    const copied = all("PBXResourcesBuildPhase")[0].files.flatMap(({ value }) =>
      pathsOf(byId[byId[value].fileRef]),
    );
    expect(copied.sort()).toEqual(
      [
        "../assets/fonts",
        "BalletLegAngle/Images.xcassets",
        "BalletLegAngle/PrivacyInfo.xcprivacy",
        ...LANGUAGES.map(
          (it) => `BalletLegAngle/${it}.lproj/InfoPlist.strings`,
        ),
      ].sort(),
    );
    expect(copied.filter((file) => !exists(`ios/${file}`))).toEqual([]);
    expect(all("PBXProject")[0].knownRegions).toEqual(
      expect.arrayContaining(LANGUAGES),
    );
  });

  test("has Android's id, the package's version and the Podfile's iOS version", () => {
    const gradle = read("android/app/build.gradle");
    const targets = all("XCBuildConfiguration")
      .map(({ buildSettings }) => buildSettings)
      .filter((settings) => settings.PRODUCT_NAME);
    expect(targets).toHaveLength(2);
    for (const settings of targets) {
      expect(gradle).toContain(
        `applicationId "${settings.PRODUCT_BUNDLE_IDENTIFIER}"`,
      );
      expect(gradle).toContain(`versionName "${settings.MARKETING_VERSION}"`);
      expect(gradle).toContain(
        `versionCode ${settings.CURRENT_PROJECT_VERSION}\n`,
      );
      expect(String(settings.MARKETING_VERSION)).toBe(
        JSON.parse(read("package.json")).version,
      );
      expect(read("ios/Podfile")).toContain(
        `deployment_target = '${settings.IPHONEOS_DEPLOYMENT_TARGET}'`,
      );
    }
  });
});

test("every font is registered", () => {
  const fonts = list("assets/fonts").filter((name) => name.endsWith(".ttf"));
  expect(info.UIAppFonts).toEqual(fonts.sort().map((name) => `fonts/${name}`));
});

test("the app starts the component that it registers", () => {
  const { name, displayName } = JSON.parse(read("app.json"));
  expect(read(`${APP}/SceneDelegate.swift`)).toContain(
    `withModuleName: "${name}"`,
  );
  expect(info.CFBundleDisplayName).toBe(displayName);
});
