import path from "node:path";
import { XMLParser } from "fast-xml-parser";
import { colors } from "@/theme/tokens";
import { exists, list, read } from "./project-files";

const MAIN = "android/app/src/main";

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true,
  isArray: (name) => /^(uses-|exclude$|include$|locale$)/.test(name),
});
const xml = (file) => parser.parse(read(file), true);

const main = xml(`${MAIN}/AndroidManifest.xml`).manifest;
const release = xml("android/app/src/release/AndroidManifest.xml").manifest;

/** The manifests of every package in the lock file, used directly or not. */
const libraries = Object.keys(JSON.parse(read("package-lock.json")).packages)
  .filter((folder) => folder !== "")
  .flatMap((folder) =>
    ["android", "ReactAndroid"].flatMap((project) =>
      ["AndroidManifest.xml", "AndroidManifestNew.xml"].map(
        (name) => `${folder}/${project}/src/main/${name}`,
      ),
    ),
  )
  .filter(exists)
  .map((file) => xml(file).manifest);

/** Each permission's last Android version, merged from the lowest priority up. */
function mergePermissions(manifests) {
  const merged = {};
  for (const manifest of manifests) {
    const entries = ["uses-permission", "uses-permission-sdk-23"].flatMap(
      (tag) => manifest[tag] ?? [],
    );
    for (const { name, node, maxSdkVersion = Infinity } of entries) {
      const key = name.replace("android.permission.", "");
      const inherited = node === "replace" ? 0 : (merged[key] ?? 0);
      if (node === "remove") delete merged[key];
      else merged[key] = Math.max(inherited, Number(maxSdkVersion));
    }
  }
  return merged;
}

const NEEDED = {
  CAMERA: Infinity,
  RECORD_AUDIO: Infinity,
  WRITE_EXTERNAL_STORAGE: 28,
};

test("a release holds only the permissions needed, whatever libraries ask", () => {
  expect(libraries.length).toBeGreaterThan(20);
  expect(mergePermissions([...libraries, main, release])).toEqual(NEEDED);
});

test("a release drops what Maven libraries are known to add", () => {
  const maven = {
    "uses-permission": [
      "INTERNET",
      "ACCESS_NETWORK_STATE",
      "READ_PHONE_STATE",
      "READ_EXTERNAL_STORAGE",
    ].map((name) => ({ name })),
  };
  expect(mergePermissions([maven, main, release])).toEqual(NEEDED);
});

test("a debug build can reach Metro", () => {
  expect(mergePermissions([...libraries, main])).toHaveProperty("INTERNET");
});

test("nothing is backed up or moved to another phone", () => {
  expect(main.application).toMatchObject({
    allowBackup: "false",
    fullBackupContent: "false",
    dataExtractionRules: "@xml/data_extraction_rules",
  });
  const exclude = ["root", "file", "database", "sharedpref", "external"].map(
    (domain) => ({ domain, path: "." }),
  );
  expect(
    xml(`${MAIN}/res/xml/data_extraction_rules.xml`)["data-extraction-rules"],
  ).toEqual({ "cloud-backup": { exclude }, "device-transfer": { exclude } });
});

test("the system offers the app's five languages", () => {
  expect(main.application.localeConfig).toBe("@xml/locale_config");
  const { locale } = xml(`${MAIN}/res/xml/locale_config.xml`)["locale-config"];
  expect(locale.map(({ name }) => name)).toEqual([
    "en",
    "fr",
    "ja",
    "ko",
    "ru",
  ]);
});

test("every resource that is named exists", () => {
  const files = list(MAIN, { recursive: true }).filter((file) =>
    file.endsWith(".xml"),
  );
  const defined = files.flatMap((file) => {
    const [, folder, name] = file.replace(".xml", "").split(path.sep);
    if (folder !== "values") return `@${folder?.split("-")[0]}/${name}`;
    return Object.entries(xml(`${MAIN}/${file}`).resources).flatMap(
      ([type, entries]) => [entries].flat().map((it) => `@${type}/${it.name}`),
    );
  });
  const named = files
    .flatMap((file) => read(`${MAIN}/${file}`).match(/@\w+\/\w+/g) ?? [])
    .filter((name) => !name.startsWith("@drawable/abc_"))
    .filter((name) => !name.startsWith("@dimen/abc_"));
  expect(named).toContain("@mipmap/ic_launcher");
  expect(defined).toEqual(expect.arrayContaining(named));
});

test("the activity starts the component that the app registers", () => {
  const { name, displayName } = JSON.parse(read("app.json"));
  expect(read(`${MAIN}/java/com/balletlegangle/app/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${name}"`,
  );
  const { string } = xml(`${MAIN}/res/values/strings.xml`).resources;
  expect(string["#text"]).toBe(displayName);
});

test("the launch screen and icon have the theme's colours", () => {
  const { color } = xml(`${MAIN}/res/values/colors.xml`).resources;
  expect(color).toEqual([
    { name: "page", "#text": colors.page },
    { name: "accent", "#text": colors.action },
  ]);
});
