// Follows RNCCameraRoll.mm and CameraRollModule.java, as patched.
const { Platform } = require("react-native");
const { disk } = require("@/testing/phone/fake-disk");
const { fakeGallery } = require("@/testing/phone/fake-gallery");
const { fakePermissions } = require("@/testing/phone/fake-permissions");
const { phone } = require("@/testing/phone/fake-phone");

const failure = (code, message) => Object.assign(new Error(message), { code });
const photosError = (number) =>
  failure(
    "E_UNABLE_TO_SAVE",
    `The operation couldn’t be completed. (PHPhotosErrorDomain error ${number}.)`,
  );
const granted = (name) => fakePermissions.status.get(name) === "granted";

function saveOnIos({ name, bytes }, { type, album }) {
  const access = fakePermissions.status.get("PHOTO_LIBRARY_ADD_ONLY");
  if (access === "unavailable") {
    throw failure("E_PHOTO_LIBRARY_AUTH_RESTRICTED", "Access is restricted");
  }
  if (access === "blocked") {
    throw failure("E_PHOTO_LIBRARY_AUTH_DENIED", "Access was denied");
  }
  if (album) throw photosError(3311);
  const fits = type === "video" ? /\.(mov|mp4)$/ : /\.jpg$/;
  if (!bytes || !fits.test(name)) throw photosError(3302);
  if (bytes.length > disk.freeBytes()) throw photosError(3305);

  fakeGallery.items.push({ name, kind: type, bytes });
  if (fakeGallery.misreports) throw photosError(3311);
}

function saveOnAndroid({ name, bytes }) {
  const legacy = Platform.Version < 29;
  const ioError = (message) => failure("EUNSPECIFIED", message);
  if (legacy && !granted("WRITE_EXTERNAL_STORAGE")) {
    throw ioError("Permission denied");
  }
  const namesakes = fakeGallery.items.filter((item) => item.name === name);
  if (!legacy && namesakes.length >= 32) {
    throw ioError("Failed to build unique file");
  }
  if (!bytes) throw ioError("ENOENT (No such file or directory)");
  if (bytes.length > disk.freeBytes())
    throw ioError("write failed: ENOSPC (No space left on device)");

  const kind = /\.(mov|mp4)$/.test(name) ? "video" : "photo";
  fakeGallery.items.push({ name, kind, bytes });
  if (legacy && fakeGallery.misreports) {
    throw failure("E_UNABLE_TO_SAVE", "Could not add image to gallery");
  }
}

exports.CameraRoll = {
  async saveAsset(url, options = {}) {
    await fakeGallery.delay;
    phone.step(`gallery.save ${url}`);
    const file = {
      name: url.split("/").at(-1),
      bytes: disk.files.get(url.replace(/^file:\/\//, "")),
    };
    return Platform.OS === "ios"
      ? saveOnIos(file, options)
      : saveOnAndroid(file);
  },
};
