// camera-roll. Follows RNCCameraRoll.mm and CameraRollModule.java, as patched.
import { basename } from "node:path/posix";
import { disk, pathOf } from "./fake-disk";
import { fakePermissions } from "./fake-permissions";
import { phone } from "./fake-phone";

interface GalleryItem {
  readonly name: string;
  /** Where the system filed it, whatever it holds. */
  readonly kind: "video" | "photo";
  readonly bytes: Buffer;
}

export const fakeGallery = {
  items: [] as GalleryItem[],
  /** The next save adds its item, and then reports an error all the same. */
  misreports: false,
  /** A save waits for this before it reads its file. */
  delay: null as Promise<void> | null,
};

phone.onReset(() => {
  fakeGallery.items = [];
  fakeGallery.misreports = false;
  fakeGallery.delay = null;
});

interface SaveOptions {
  readonly type: GalleryItem["kind"];
  readonly album: string;
}

const failure = (code: string, message: string) =>
  Object.assign(new Error(message), { code });

const photosError = (number: number) =>
  failure(
    "E_UNABLE_TO_SAVE",
    `The operation couldn’t be completed. (PHPhotosErrorDomain error ${number}.)`,
  );

function saveOnIos(
  name: string,
  bytes: Buffer | undefined,
  { type, album }: SaveOptions,
) {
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

function saveOnAndroid(name: string, bytes: Buffer | undefined) {
  const legacy = phone.apiLevel < 29;
  const ioError = (message: string) => failure("EUNSPECIFIED", message);
  const access = fakePermissions.status.get("WRITE_EXTERNAL_STORAGE");
  if (legacy && access !== "granted") throw ioError("Permission denied");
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

const EMITTER = { addListener() {}, removeListeners() {} };

export const RNCCameraRoll = {
  ...EMITTER,
  async saveToCameraRoll(url: string, options: SaveOptions) {
    await fakeGallery.delay;
    phone.step(`gallery.save ${url}`);
    const save = phone.os === "ios" ? saveOnIos : saveOnAndroid;
    save(basename(url), disk.files.get(pathOf(url)), options);
  },
};

export const RNCCameraRollPermission = EMITTER;
