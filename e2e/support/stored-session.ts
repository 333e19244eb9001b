import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync, renameSync } from "node:fs";
import { encodeFrame } from "@/core/overlay/track-format";
import { developpe, poseAt } from "@/testing/dancer/timeline";
import { aSession } from "@/testing/records";
import { version1Best } from "@/testing/tracks";
import { openTab } from "./app";
import { dancerVideo } from "./dancer-video";

const TIMELINE = developpe(92.5);
const BEST_AT_SEC = 5.5;
const SAMPLES_PER_SEC = 15;

export const angleAt = (seconds) => poseAt(TIMELINE, seconds).angleDeg;
export const dancer = () => dancerVideo(TIMELINE);

/** Runs ffmpeg, unless an earlier run has left its output. */
function made(path, args) {
  if (!existsSync(path)) {
    const draft = path.replace(/\.\w+$/, `.${randomUUID()}$&`);
    execFileSync("ffmpeg", ["-v", "error", ...args.flat(), draft]);
    renameSync(draft, path);
  }
  return path;
}

/** The dancer's loop at the recorder's bit rate, with sound. */
function videoFile(seconds) {
  const { path } = dancer();
  const loop = made(`${path}.loop.mp4`, [
    ["-framerate", "30", "-i", path, "-f", "lavfi", "-i", "sine", "-shortest"],
    ["-c:v", "libx264", "-preset", "ultrafast", "-pix_fmt", "yuv420p"],
    ["-g", "30", "-b:v", "4M", "-minrate", "4M", "-maxrate", "4M"],
    ["-bufsize", "4M", "-x264-params", "filler=1", "-c:a", "aac"],
  ]);
  return made(`${path}.${seconds}s.mp4`, [
    ["-stream_loop", "-1", "-i", loop, "-t", `${seconds}`, "-c", "copy"],
  ]);
}

/** As format version 1 wrote it, with no hold records. */
function trackBytes(seconds) {
  const { size, jointsAt, seconds: loopSec } = dancer();
  const record = (atSec, encode) => {
    const { standing, working } = jointsAt(atSec % loopSec);
    const legs = [standing, working].map((leg) => ({ ...leg, end: "ankle" }));
    const angleDeg = angleAt(atSec % loopSec);
    return encode(atSec * 1000, { size, legs, angleDeg });
  };
  return Buffer.concat([
    ...Array.from({ length: seconds * SAMPLES_PER_SEC }, (_, index) =>
      record(index / SAMPLES_PER_SEC, encodeFrame),
    ),
    record(BEST_AT_SEC, version1Best),
  ]);
}

/** A recorded développé to 92.5°, as a record and its files. Needs ffmpeg. */
export function storedSession(change = {}) {
  const { id = "take", durationSec = 9 } = change;
  const videoPath = `videos/${id}.mp4`;
  const session = aSession({
    id,
    durationSec,
    videoPath,
    bestAtSec: BEST_AT_SEC,
    ...change,
  });
  const video = videoFile(durationSec);
  const thumbnail = made(`${video}.jpg`, [
    ["-ss", `${BEST_AT_SEC}`, "-i", video],
    ["-frames:v", "1", "-vf", "scale=-1:480"],
  ]);
  return {
    session,
    /** The same, as it is while its Summary waits. */
    take: { ...session, stage: "review", earlierId: null },
    video,
    files: {
      [videoPath]: video,
      [`videos/${id}.track`]: trackBytes(durationSec),
      [session.thumbnailPath]: thumbnail,
    },
  };
}

export async function openDetail(page) {
  await openTab(page, "History");
  await page.getByRole("radio", { name: "All time" }).click();
  await page.getByRole("button").filter({ hasText: "92.5°" }).click();
  await page.getByRole("heading", { name: "Session", exact: true }).waitFor();
}
