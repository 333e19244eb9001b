// iOS prompts once. Android prompts twice, and tells of "blocked" only through
// `request`. Asking pauses its app, even when the answer comes with no prompt.
const { Platform } = require("react-native");
const { fakePermissions } = require("@/testing/phone/fake-permissions");
const { phone } = require("@/testing/phone/fake-phone");

const named = (system, names) =>
  Object.fromEntries(
    names.map((name) => [name, `${system}.permission.${name}`]),
  );

/** Long enough for the pause to be rendered, and so to close the camera. */
const RETURN_MS = 30;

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
  const android = Platform.OS === "android";
  const showsPrompt = !before || before === "denied";
  if (!showsPrompt && !(android && before === "blocked")) return before;

  phone.setAppState(android ? "background" : "inactive");
  if (showsPrompt) {
    prompts.push(name);
    await new Promise((resolve) => setTimeout(resolve, 0));
    const refusal = android && !before ? "denied" : "blocked";
    status.set(name, answers.get(name) === "refuse" ? refusal : "granted");
  }
  // The answer reaches the app before it is back in front.
  returning = setTimeout(() => phone.setAppState("active"), RETURN_MS);
  return status.get(name);
};

exports.openSettings = async () => {
  fakePermissions.settingsOpened++;
};
