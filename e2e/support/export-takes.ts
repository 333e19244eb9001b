import { execFileSync } from "node:child_process";
import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { encodeRecord } from "@/core/overlay/track-format";
import { poseAt } from "@/testing/dancer/timeline";
import { aSession } from "@/testing/records";
import { dancerVideo } from "./dancer-video";

export const FPS = 30;

/** Each frame carries its own number along its foot, in cells of this share of its width. */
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
function trackOf(dancer, timeline, { seconds, best, unsure, samplesPerSec }) {
  const half = ({ x, y }) => ({ x: x / 2, y: y / 2 });
  const size = { width: dancer.size.width / 2, height: dancer.size.height / 2 };
  function record(atSec, isBest, swapped) {
    const joints = dancer.jointsAt(atSec);
    const legs =
      joints &&
      [joints.standing, joints.working].map((leg) => ({
        hip: half(leg.hip),
        knee: half(leg.knee),
        ankle: half(leg.ankle),
        end: "ankle",
      }));
    const counts = legs && !(atSec >= unsure?.[0] && atSec <= unsure?.[1]);
    return encodeRecord(
      { atMs: atSec * 1000, isBest },
      {
        size,
        legs: swapped ? legs?.reverse() : legs,
        angleDeg: counts ? poseAt(timeline, atSec).angleDeg : null,
      },
    );
  }
  return Buffer.concat([
    ...Array.from({ length: seconds * samplesPerSec }, (_, index) =>
      record(index / samplesPerSec, false, index % 3 === 0),
    ),
    record(best, true, false),
  ]);
}

/**
 * A session of the drawn dancer with its video and track, as a recorder leaves
 * them. `best` is the time of her best, and `unsure` a span of grey lines.
 */
export function aTake({ id, timeline, size, best, ...options }) {
  const dancer = dancerVideo(timeline, size);
  const take = { seconds: dancer.seconds, samplesPerSec: 15, best, ...options };
  const session = aSession({
    id,
    videoPath: `videos/${id}.${RECORDERS[options.recorder].extension}`,
    durationSec: Math.round(take.seconds),
    bestAtSec: best,
    bestAngleDeg: poseAt(timeline, best).angleDeg,
  });
  const video = videoOf(dancer, take);
  const track = trackOf(dancer, timeline, take);
  const files = {
    [session.videoPath]: video,
    [`videos/${id}.track`]: track,
    [session.thumbnailPath]: made("jpg", [
      ...framesOf(dancer),
      ...["-frames:v", "1", "-vf", "scale=-2:480"],
    ]),
  };
  return { ...take, session, dancer, video, track, files };
}
