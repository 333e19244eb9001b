// Access to the camera and the microphone. The gallery asks for its own.

export type Sensor = "camera" | "microphone";

/** `denied` can be asked again; `blocked` can be changed only in the settings. */
export type Access = "granted" | "denied" | "blocked";

export interface Permissions {
  /** Never prompts. Not yet asked reads as `denied`, as does any refusal on Android. */
  check(sensor: Sensor): Promise<Access>;
  request(sensor: Sensor): Promise<Access>;
  /** Null in a browser, where a page cannot open the settings. */
  readonly openSettings: (() => Promise<void>) | null;
}

export declare const permissions: Permissions;
