// Camera and microphone access in a browser, which asks by opening the device.
import { logError } from "@/core/log/error-log";
import type { Access, Permissions } from "./contract";

const ACCESS: Record<PermissionState, Access> = {
  granted: "granted",
  prompt: "denied",
  denied: "blocked",
};

/** Browsers that grant for one visit only still report `prompt` afterwards. */
const grantedThisVisit = new Set<string>();

export const permissions: Permissions = {
  async check(sensor) {
    const { state } = await navigator.permissions.query({ name: sensor });
    const granted = state === "prompt" && grantedThisVisit.has(sensor);
    return granted ? "granted" : ACCESS[state];
  },

  async request(sensor) {
    try {
      const stream = await navigator.mediaDevices.getUserMedia(
        sensor === "camera" ? { video: true } : { audio: true },
      );
      stream.getTracks().forEach((track) => track.stop());
    } catch (error) {
      if ((error as Error).name === "NotAllowedError") return "denied";
      logError(`permissions.${sensor}`, error);
      // A camera that is missing or busy was not refused; opening it says why.
      if (sensor === "microphone") return "blocked";
    }
    grantedThisVisit.add(sensor);
    return "granted";
  },

  openSettings: null,
};
