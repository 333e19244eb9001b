// Recorded takes of the drawn dancer, each as a record and its files. Needs ffmpeg.
import { execFileSync } from "node:child_process";
import { hash, randomUUID } from "node:crypto";
import { existsSync, renameSync } from "node:fs";
import { encodeFrame, encodeHold } from "@/core/overlay/track-format";
import { developpe, poseAt, secondsOf } from "@/testing/dancer/timeline";
import { aTake } from "@/testing/records";
import { dancerView } from "@/testing/tracks";
import { openTab } from "./app";
import { dancerVideo, PORTRAIT } from "./dancer-video";

const TIMELINE = developpe(92.5);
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

/** The lifts in a row, at the recorder's bit rate and with sound. */
function loopFile(lifts, size) {
  const paths = lifts.map((lift) => dancerVideo(lift, size).path);
  return made(`${paths[0]}.${hash("md5", paths.join())}.mp4`, [
    ["-f", "mjpeg", "-framerate", "30", "-i", `concat:${paths.join("|")}`],
    [
      "-f",
      "lavfi",
      "-i",
      "sine",
      "-t",
      `${lifts.length * secondsOf(lifts[0])}`,
    ],
    ["-c:v", "libx264", "-preset", "ultrafast", "-pix_fmt", "yuv420p"],
    ["-g", "30", "-b:v", "4M", "-minrate", "4M", "-maxrate", "4M"],
    ["-bufsize", "4M", "-x264-params", "filler=1", "-c:a", "aac"],
  ]);
}

/** Lifts of one length, looped to fill the take. Each is held `holdSec` into it. */
function storedTake(
  lifts,
  holdSec,
  { size = PORTRAIT, holdCount, angleDeg, ...change },
) {
  const liftSec = secondsOf(lifts[0]);
  const { id = "take", durationSec = lifts.length * liftSec } = change;
  const liftAt = (atSec) => lifts[Math.floor(atSec / liftSec) % lifts.length];
  const length = holdCount ?? Math.floor(durationSec / liftSec);
  const take = aTake({
    id,
    durationSec,
    videoPath: `videos/${id}.mp4`,
    holds: Array.from({ length }, (_, index) => {
      const atSec = index * liftSec + holdSec;
      const pose = poseAt(liftAt(atSec), atSec);
      const kind = { mode: pose.direction, split: Boolean(pose.figure) };
      return { atSec, angleDeg: angleDeg ?? pose.angleDeg, ...kind };
    }),
    ...change,
  });

  const track = Buffer.concat([
    ...Array.from({ length: durationSec * SAMPLES_PER_SEC }, (_, index) => {
      const atSec = index / SAMPLES_PER_SEC;
      return encodeFrame(atSec * 1000, dancerView(liftAt(atSec), atSec, size));
    }),
    ...take.holds.map((hold, index) =>
      encodeHold({
        ...hold,
        id: index,
        atMs: hold.atSec * 1000,
        direction: hold.mode,
        isSplit: hold.split,
        liftStartMs: (index + 0.25) * liftSec * 1000,
        liftEndMs: (index + 0.95) * liftSec * 1000,
      }),
    ),
  ]);
  const loop = loopFile(lifts, size);
  const video = made(`${loop}.${durationSec}s.mp4`, [
    ["-stream_loop", "-1", "-i", loop, "-t", `${durationSec}`, "-c", "copy"],
  ]);
  const files = { [take.videoPath]: video, [`videos/${id}.track`]: track };
  for (const hold of take.holds) {
    const atSec = (hold.atSec % (lifts.length * liftSec)).toFixed(1);
    files[hold.thumbnailPath] = made(`${loop}.${atSec}.jpg`, [
      ["-ss", atSec, "-i", loop, "-frames:v", "1"],
      ["-vf", "scale=480:480:force_original_aspect_ratio=decrease"],
    ]);
  }
  return { take, video, files };
}

/** One développé to 92.5°. `angleDeg` changes what its record says. */
export const storedSession = (change = {}) =>
  storedTake([TIMELINE], 5.5, { holdCount: 1, ...change });

const PRACTICE = [
  ...[38, 121.4, 138.2, 112.7, 117.3].map((deg) => [deg, "side"]),
  ...[104.6, 118.1, 96.2, 101.5, 110].map((deg) => [deg, "front"]),
  ...[85, 98.4, 109, 82.3, 91.6].map((deg) => [deg, "back"]),
  ...[164.2, 171.5, 168].map((deg) => [deg, "side", "straddle"]),
];

/** Lifts of 3 s, each `[angle, direction, figure of a split]`: 18 unless given. */
export function storedPractice({ lifts = PRACTICE, ...change } = {}) {
  const timelines = lifts.map(([toDeg, direction, figure], index) => ({
    direction,
    figure,
    facing: index % 5 < 3 ? "right" : "left",
    steps: [
      { kind: "stand", seconds: 0.5 },
      { kind: "rise", seconds: 1, toDeg },
      { kind: "hold", seconds: 1 },
      { kind: "lower", seconds: 0.5 },
    ],
  }));
  return storedTake(timelines, 2, change);
}

export async function openDetail(page, angle = "92.5°") {
  await openTab(page, "History");
  await page.getByRole("radio", { name: "All time" }).click();
  await page.getByRole("button").filter({ hasText: angle }).click();
  await page.getByRole("heading", { name: "Session", exact: true }).waitFor();
}
