// iOS prompts once. Android prompts twice, pauses the app meanwhile, and tells
// of "blocked" only through `request`.
const { Platform } = require("react-native");
const { fakePermissions } = require("@/testing/phone/fake-permissions");
const { phone } = require("@/testing/phone/fake-phone");

const named = (system, names) =>
  Object.fromEntries(
    names.map((name) => [name, `${system}.permission.${name}`]),
  );

let returning;
afterEach(() => clearTimeout(returning));

function nameOf(permission) {
  const [system, , name] = permission.split(".");
  if (system !== Platform.OS) throw new Error(`No handler for ${permission}`);
  return name;
}

exports.PERMISSIONS = {
  IOS: named("ios", ["CAMERA", "MICROPHONE", "PHOTO_LIBRARY_ADD_ONLY"]),
  ANDROID: named("android", [
    "CAMERA",
    "RECORD_AUDIO",
    "WRITE_EXTERNAL_STORAGE",
  ]),
};

exports.check = async (permission) => {
  const status = fakePermissions.status.get(nameOf(permission)) ?? "denied";
  return Platform.OS === "android" && status === "blocked" ? "denied" : status;
};

exports.request = async (permission) => {
  const name = nameOf(permission);
  const { status, answers, prompts } = fakePermissions;
  if (name === "WRITE_EXTERNAL_STORAGE" && Platform.Version >= 33)
    return "blocked";
  const before = status.get(name);
  if (before && before !== "denied") return before;

  prompts.push(name);
  phone.setAppState(Platform.OS === "ios" ? "inactive" : "background");
  await new Promise((resolve) => setTimeout(resolve, 0));
  const refusal = Platform.OS === "android" && !before ? "denied" : "blocked";
  status.set(name, answers.get(name) === "refuse" ? refusal : "granted");
  // The answer reaches the app before it is back in front.
  returning = setTimeout(() => phone.setAppState("active"), 0);
  return status.get(name);
};

exports.openSettings = async () => {
  fakePermissions.settingsOpened++;
};
