// The protractor's camera: a preview and a shutter.
import type { ReactNode } from "react";
import type { CameraFault } from "@/core/device/camera";

export type PhotoCameraState =
  | { readonly kind: "opening" }
  | { readonly kind: "unavailable"; readonly fault: CameraFault }
  | {
      readonly kind: "ready";
      /** False where the lens may face the user, as a laptop's does. */
      readonly isBackCamera: boolean;
      /** Gives a JPEG, upright as on screen, and calls back as it is exposed. */
      readonly shoot: (onExposure: () => void) => Promise<Uint8Array>;
    };

export interface PhotoCameraProps {
  /** Must keep its identity. */
  readonly onState: (state: PhotoCameraState) => void;
}

/**
 * The main back lens at 1×, showing its whole picture in its parent. It runs
 * for as long as it is mounted; mount one camera at a time.
 */
export declare function PhotoCamera(props: PhotoCameraProps): ReactNode;
