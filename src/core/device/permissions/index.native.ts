// Camera and microphone access on a phone, through react-native-permissions.
import { Platform } from "react-native";
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus,
} from "react-native-permissions";
import type { Access, Permissions, Sensor } from "./contract";

function permissionFor(sensor: Sensor) {
  const { IOS, ANDROID } = PERMISSIONS;
  return Platform.OS === "ios"
    ? { camera: IOS.CAMERA, microphone: IOS.MICROPHONE }[sensor]
    : { camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO }[sensor];
}

const ACCESS: Record<PermissionStatus, Access> = {
  granted: "granted",
  limited: "granted",
  denied: "denied",
  blocked: "blocked",
  unavailable: "blocked",
};

export const permissions: Permissions = {
  check: async (sensor) => ACCESS[await check(permissionFor(sensor))],
  request: async (sensor) => ACCESS[await request(permissionFor(sensor))],
  openSettings: () => openSettings("application"),
};
