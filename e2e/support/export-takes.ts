// Recorded takes of the drawn dancer, made with ffmpeg as each recorder stores them.
import { execFileSync } from "node:child_process";
import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { dancingSpan, liftSpan } from "@/core/overlay/spans";
import { parseTrack } from "@/core/overlay/track";
import { encodeFrame, encodeHold } from "@/core/overlay/track-format";
import { poseAt } from "@/testing/dancer/timeline";
import { aTake as aRecord } from "@/testing/records";
import { dancerView, version1Best } from "@/testing/tracks";
import { dancerVideo } from "./dancer-video";

export const FPS = 30;

/** Each frame carries its own number along its foot, in cells of this fraction of its width. */
export const STAMP = { bits: 10, cell: 1 / 20, height: 24 };

const cellAt = (bit) =>
  `x=iw*${bit * STAMP.cell}:y=ih-${STAMP.height}:h=${STAMP.height}:t=fill`;
const STAMP_FILTER = [
  `drawbox=${cellAt(0)}:w=iw*${STAMP.bits * STAMP.cell}:c=black`,
  ...Array.from(
    { length: STAMP.bits },
    (_, bit) =>
      `drawbox=${cellAt(bit)}:w=iw*${STAMP.cell}:c=white:enable='mod(floor(n/${2 ** bit}),2)'`,
  ),
].join(",");

/** A beep starts on every whole second. */
const BEEPS = "aevalsrc='0.8*sin(2*PI*1000*t)*lt(mod(t,1),0.1)':s=48000";

/** How each kind of recorder stores an upright picture. */
const RECORDERS = {
  browser: {
    extension: "mp4",
    sound: "libopus",
    flags: [
      "-movflags",
      "frag_keyframe+empty_moov+default_base_moof+skip_trailer",
    ],
  },
  android: { extension: "mp4", sound: "aac" },
  androidFront: {
    extension: "mp4",
    sound: "aac",
    turn: "transpose=cclock_flip",
    matrix: [0, 1, 1, 0],
  },
  iphone: {
    extension: "mov",
    sound: "aac",
    turn: "transpose=cclock",
    matrix: [0, 1, -1, 0],
    flags: ["-metadata", "location=+48.8720+002.3316/"],
  },
};

/** Runs ffmpeg, unless an earlier run has with the same arguments. */
function made(extension, args, finish = (_path) => {}) {
  const hash = createHash("sha256").update(args.join()).digest("hex");
  const path = join(tmpdir(), `take-${hash.slice(0, 16)}.${extension}`);
  if (!fs.existsSync(path)) {
    const draft = `${path}.${randomUUID()}.${extension}`;
    execFileSync("ffmpeg", ["-v", "error", ...args, draft]);
    finish(draft);
    fs.renameSync(draft, path);
  }
  return path;
}

/** Writes the turn and mirroring into the first track's header. */
function setMatrix(path, [a, b, c, d]) {
  const bytes = fs.readFileSync(path);
  const start = bytes.indexOf("tkhd", bytes.lastIndexOf("moov")) + 44;
  [a, b, 0, c, d].forEach((value, index) =>
    bytes.writeInt32BE(value << 16, start + 4 * index),
  );
  fs.writeFileSync(path, bytes);
}

const framesOf = (dancer) => ["-framerate", `${FPS}`, "-i", dancer.path];

/** The drawn dancer with stamped frames, as a file for Chromium's camera. */
export const stampedCamera = (timeline, size) =>
  made("mjpeg", [
    ...framesOf(dancerVideo(timeline, size)),
    ...["-vf", STAMP_FILTER, "-q:v", "3"],
  ]);

function videoOf(dancer, { recorder, silent, noisy, seconds }) {
  const { extension, sound, turn, matrix, flags = [] } = RECORDERS[recorder];
  const filters = [noisy && "noise=alls=6:allf=t", STAMP_FILTER, turn];
  const once = made("mp4", [
    ...framesOf(dancer),
    ...["-vf", filters.filter(Boolean).join(), "-pix_fmt", "yuv420p"],
    ...["-c:v", "libx264", "-preset", "superfast", "-g", `${FPS}`],
    ...(noisy ? ["-b:v", "4M"] : []),
    ...(recorder === "iphone" ? [] : ["-profile:v", "baseline"]),
  ]);
  return made(
    extension,
    [
      ...["-stream_loop", "-1", "-i", once],
      ...(silent ? [] : ["-f", "lavfi", "-i", BEEPS, "-c:a", sound]),
      ...["-c:v", "copy", "-t", `${seconds}`, "-frames:v", `${seconds * FPS}`],
      ...flags,
    ],
    (path) => matrix && setMatrix(path, matrix),
  );
}

/** Her true joints at half the video's size, with left and right often swapped. */
function trackOf(dancer, timeline, take) {
  const { seconds, best, lift, unsure, samplesPerSec } = take;
  const size = { width: dancer.size.width / 2, height: dancer.size.height / 2 };
  const frames = Array.from({ length: seconds * samplesPerSec }, (_, index) => {
    const atSec = index / samplesPerSec;
    const { legs, angleDeg } = dancerView(timeline, atSec, size);
    return encodeFrame(atSec * 1000, {
      size,
      legs: index % 3 === 0 ? legs?.toReversed() : legs,
      angleDeg: atSec >= unsure?.[0] && atSec <= unsure?.[1] ? null : angleDeg,
    });
  });
  const view = dancerView(timeline, best, size);
  const hold = lift
    ? encodeHold({
        id: 1,
        atMs: best * 1000,
        angleDeg: view.angleDeg,
        confidence: 0.8,
        direction: null,
        liftStartMs: lift[0] * 1000,
        liftEndMs: lift[1] * 1000,
      })
    : version1Best(best * 1000, view);
  return Buffer.concat([...frames, hold]);
}

/**
 * A take of the drawn dancer with its video and track, as a recorder leaves
 * them. `best` is the time of her best, and `unsure` a span of grey lines. Without
 * a `lift` the track is version 1's. `span` and `caption` are what `version` shows.
 */
export function aTake({ id, timeline, size, best, ...options }) {
  const dancer = dancerVideo(timeline, size);
  const take = { seconds: dancer.seconds, samplesPerSec: 15, best, ...options };
  const record = aRecord({
    id,
    videoPath: `videos/${id}.${RECORDERS[options.recorder].extension}`,
    durationSec: Math.round(take.seconds),
    holds: [
      ...(options.earlierHolds ?? []),
      { atSec: best, angleDeg: poseAt(timeline, best).angleDeg },
    ],
  });
  const hold = record.holds.at(-1);
  const video = videoOf(dancer, take);
  const track = trackOf(dancer, timeline, take);
  const files = {
    [record.videoPath]: video,
    [`videos/${id}.track`]: track,
    [hold.thumbnailPath]: made("jpg", [
      ...framesOf(dancer),
      ...["-frames:v", "1", "-vf", "scale=-2:480"],
    ]),
  };
  const span =
    take.version === "bestMoment"
      ? liftSpan(parseTrack(track), take.seconds, best)
      : dancingSpan(parseTrack(track), take.seconds, record.holds);
  const caption = ["Side", `held ${hold.angleDeg.toFixed(1)}°`, "Jan 6"];
  return { ...take, record, hold, dancer, video, track, files, span, caption };
}
