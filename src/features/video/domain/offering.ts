import {
  holdsAngle,
  VIDEO_VERSIONS,
  type Session,
  type VideoVersion,
} from "@/core/records/sessions";

/** A version of the video, or the picture of the best frame. */
export type Keepsake = VideoVersion | "picture";

/** What is wrong with a session's files, as far as is known. */
export type Damage = "video" | "track" | null;

export interface Offering {
  /** What Save and Share act on; null when there is nothing. */
  readonly chosen: Keepsake | null;
  readonly versions: readonly VideoVersion[];
  /** Why some versions are not offered. It is always shown. */
  readonly lack: "noVideo" | "brokenVideo" | "noTrack" | "noAngle" | null;
}

/** What a session can give, and how near that comes to the remembered choice. */
export function offeringOf(
  session: Session,
  damage: Damage,
  wanted: VideoVersion,
): Offering {
  const among = (
    versions: readonly VideoVersion[],
    lack: Offering["lack"],
  ): Offering => ({
    chosen: versions.includes(wanted) ? wanted : "original",
    versions,
    lack,
  });

  if (session.videoPath === null || damage === "video") {
    return {
      chosen: holdsAngle(session) ? "picture" : null,
      versions: [],
      lack: session.videoPath === null ? "noVideo" : "brokenVideo",
    };
  }
  if (damage === "track") return among(["original"], "noTrack");
  return holdsAngle(session)
    ? among(VIDEO_VERSIONS, null)
    : among(["original", "withAngle"], "noAngle");
}
