import type { ReactNode } from "react";
import type { Session, VideoVersion } from "@/core/records/sessions";

export type DrawnVersion = Exclude<VideoVersion, "original">;

export type Prepared =
  | { readonly kind: "ready"; readonly path: string }
  | { readonly kind: "cancelled" }
  /** The export failed, and the dancer chose this in its place. */
  | { readonly kind: "instead"; readonly choice: "original" | "picture" };

export interface VideoExport {
  /** Never rejects. Resolves once `sheet` has closed, or the screen has gone. */
  readonly prepare: (
    session: Session,
    version: DrawnVersion,
  ) => Promise<Prepared>;
  /** Progress, or the cause of a failure. Render it anywhere in the screen. */
  readonly sheet: ReactNode;
}

export function useVideoExport(): VideoExport {
  return { prepare: () => Promise.resolve({ kind: "cancelled" }), sheet: null };
}
