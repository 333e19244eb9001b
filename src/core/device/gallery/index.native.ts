import { CameraRoll } from "@react-native-camera-roll/camera-roll";
import { Platform } from "react-native";
import {
  check,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from "react-native-permissions";
import { fileUrl } from "@/core/device/files/paths.native";
import type { Gallery, GalleryAccess, GalleryAnswer } from "./contract";

/**
 * Android 10 and later need none, and 13 refuses these outright. Up to 9 the
 * library also reads the new item back; one prompt grants the pair.
 */
function neededPermissions(): Permission[] {
  const { IOS, ANDROID } = PERMISSIONS;
  if (Platform.OS === "ios") return [IOS.PHOTO_LIBRARY_ADD_ONLY];
  return Number(Platform.Version) <= 28
    ? [ANDROID.WRITE_EXTERNAL_STORAGE, ANDROID.READ_EXTERNAL_STORAGE]
    : [];
}

const ACCESS: Record<PermissionStatus, GalleryAccess> = {
  granted: "granted",
  limited: "granted",
  denied: "denied",
  blocked: "blocked",
  unavailable: "restricted",
};

function answerIn(error: Error & { code?: string }): GalleryAnswer {
  const { code, message } = error;
  if (code === "E_PHOTO_LIBRARY_AUTH_DENIED") return "blocked";
  if (code === "E_PHOTO_LIBRARY_AUTH_RESTRICTED") return "restricted";
  if (code !== "E_UNABLE_TO_SAVE") throw error;
  // Android gives this code once the file is in place but was not indexed.
  if (Platform.OS === "android") return "unsure";
  // Having saved, the library reads the item back, which add-only access
  // forbids. That rejection alone carries no error from Photos.
  if (message === "Unknown error from a native module") return "saved";
  if (/\b3311\b/.test(message)) return "unsure";
  throw error;
}

export const gallery: Gallery = {
  async hasAccess() {
    const statuses = await Promise.all(neededPermissions().map(check));
    return statuses.every((status) => ACCESS[status] === "granted");
  },

  async requestAccess() {
    for (const permission of neededPermissions()) {
      const access = ACCESS[await request(permission)];
      if (access !== "granted") return access;
    }
    return "granted";
  },

  // No album: on iOS, finding one needs access to the whole library.
  add: (path, type) =>
    CameraRoll.saveAsset(fileUrl(path), { type }).then(() => "saved", answerIn),
};
