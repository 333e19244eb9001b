// Reads an exported video back with ffmpeg, which shares no code with the app.
import { execFileSync, spawnSync } from "node:child_process";
import { join } from "node:path";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import { bearingDeg, turnDeg } from "@/core/geometry/angles";
import { distance } from "@/core/geometry/point";
import { withCaption } from "@/core/overlay/caption";
import { FONT_FAMILIES, paintOnCanvas } from "@/core/overlay/paint-canvas";
import { FPS, STAMP } from "./export-takes";

["fonts/SourceSans3-Bold", "overlay/caption-ja", "overlay/caption-ko"].forEach(
  (name, index) =>
    GlobalFonts.registerFromPath(
      join(__dirname, `../../assets/${name}.ttf`),
      FONT_FAMILIES[index],
    ),
);

const ffmpeg = (path, ...args) =>
  spawnSync("ffmpeg", ["-copyts", "-i", path, ...args, "-"], {
    maxBuffer: 2 ** 30,
  });

export function probe(path) {
  const args = ["-v", "error", "-of", "json", "-show_streams", "-show_format"];
  const { streams, format } = JSON.parse(
    execFileSync("ffprobe", [...args, path]),
  );
  const stream = (type) => streams.find((s) => s.codec_type === type);
  return { format, streams, video: stream("video"), audio: stream("audio") };
}

/** The names of the file's top-level boxes, in order. */
export function boxesOf(path) {
  const { stderr } = spawnSync("ffprobe", ["-v", "trace", path], {
    maxBuffer: 2 ** 30,
  });
  const boxes = `${stderr}`.matchAll(/type:'(\w+)' parent:'root'/g);
  return [...boxes].map(([, name]) => name).filter((name) => name !== "free");
}

/** A hash of the encoded picture, whatever file holds it. */
export const pictureHash = (path) =>
  `${ffmpeg(path, "-map", "v", "-c", "copy", "-f", "md5").stdout}`.slice(4);

export const isLegLine = ([r, g, b]) => r < 110 && g > 165 && b > 190;
export const isGreyLine = ([r, g, b]) =>
  Math.hypot(r - 163, g - 173, b - 178) < 30;
const isWhite = (rgb) => rgb.every((level) => level > 160);

/** The frames that the filter passes (every fifth), each with its time in the file and the time that its stamp names. */
export function framesIn(path, filter = "select='not(mod(n,5))'") {
  const { stdout, stderr } = ffmpeg(
    path,
    ...["-vf", `${filter},showinfo`, "-vsync", "passthrough"],
    ...["-f", "rawvideo", "-pix_fmt", "rgb24"],
  );
  const [width, height] = `${stderr}`
    .match(/ s:(\d+)x(\d+) /)
    .slice(1)
    .map(Number);
  return [...`${stderr}`.matchAll(/pts_time:(\S+)/g)].map(([, time], index) => {
    const pixel = ({ x, y }) => {
      const at = 3 * ((index * height + Math.round(y)) * width + Math.round(x));
      return [stdout[at], stdout[at + 1], stdout[at + 2]];
    };
    let number = 0;
    for (let bit = 0; bit < STAMP.bits; bit++) {
      const x = (bit + 0.5) * STAMP.cell * width;
      if (pixel({ x, y: height - 6 })[1] > 128) number += 2 ** bit;
    }
    const size = { width, height };
    return { atSec: Number(time), stampSec: number / FPS, size, pixel };
  });
}

/** When each beep starts, in the file's time. */
export function beepsIn(path) {
  const { stdout } = ffmpeg(
    path,
    ...["-af", "aresample=8000:async=1:min_hard_comp=0.001:first_pts=0"],
    ...["-ac", "1", "-f", "s8"],
  );
  const starts = [];
  let lastLoud = 0;
  new Int8Array(stdout).forEach((level, index) => {
    if (Math.abs(level) < 40) return;
    if (index - lastLoud > 2000) starts.push(index / 8000);
    lastLoud = index;
  });
  return starts;
}

/** Her working leg and how fast it turns. Null unless it is well up and moving. */
function movingLegAt(dancer, stampSec) {
  const [before, now, after] = [-0.05, 0, 0.05].map((step) =>
    dancer.jointsAt(Math.max(0, stampSec + step)),
  );
  if (!before || !now || !after) return null;
  const { hip, ankle } = now.working;
  const degPerMs =
    turnDeg(hip, before.working.ankle, after.working.ankle) / 100;
  const lift = Math.abs(turnDeg(hip, now.standing.ankle, ankle));
  return Math.abs(degPerMs) < 0.04 || lift < 40
    ? null
    : { hip, ankle, degPerMs };
}

/**
 * How many ms each analysed frame's ankle trails the leg in the video at the
 * time that the track gives it. This does not depend on the analysis rate.
 */
export function trackLagsMs(path, track, dancer) {
  const stamps = framesIn(path, `crop=iw:${STAMP.height}:0:ih`);
  return track.frames.flatMap(({ atSec, legs }) => {
    const shown = stamps.find((frame) => Math.abs(frame.atSec - atSec) < 0.02);
    const leg =
      shown &&
      legs &&
      movingLegAt(dancer, shown.stampSec + atSec - shown.atSec);
    if (!leg) return [];
    const [offDeg] = legs
      .map(({ ankle }) => turnDeg(leg.hip, leg.ankle, ankle))
      .sort((a, b) => Math.abs(a) - Math.abs(b));
    return [-offDeg / leg.degPerMs];
  });
}

/**
 * How many ms the line on her working shin trails the leg in the same picture.
 * Null unless that leg is well up and moving; NaN when it has no line near it.
 */
export function lineLagMs(frame, dancer) {
  const leg = movingLegAt(dancer, frame.stampSec);
  if (!leg) return null;
  const { hip, ankle, degPerMs } = leg;
  let [sum, count] = [0, 0];
  for (let along = 0.6; along < 0.9; along += 0.01) {
    for (let offDeg = -25; offDeg <= 25; offDeg += 0.25) {
      const radians = ((bearingDeg(hip, ankle) + offDeg) * Math.PI) / 180;
      const reach = along * distance(hip, ankle);
      const x = hip.x + reach * Math.cos(radians);
      const y = hip.y + reach * Math.sin(radians);
      if (isLegLine(frame.pixel({ x, y })))
        [sum, count] = [sum + offDeg, count + 1];
    }
  }
  return -sum / count / degPerMs;
}

/** From 0 to 1: the overlap of the frame's white pixels with this caption's letters. */
function captionMatch({ size, pixel }, caption, corner) {
  const context = createCanvas(size.width, size.height).getContext("2d");
  paintOnCanvas(
    context,
    withCaption([], caption, corner, { size, target: size }),
  );
  const { data } = context.getImageData(0, 0, size.width, size.height);
  let [both, either] = [0, 0];
  for (let at = 0; at < size.width * size.height; at++) {
    if (data[4 * at + 3] < 200) continue;
    const wanted = isWhite(data.subarray(4 * at, 4 * at + 3));
    const found = isWhite(
      pixel({ x: at % size.width, y: Math.floor(at / size.width) }),
    );
    both += Number(wanted && found);
    either += Number(wanted || found);
  }
  return both / either;
}

/** Which of the captions the frame shows in any corner, or null when it is none of them. */
export function captionShownIn(frame, captions) {
  const corners = ["bottom", "top"].flatMap((edge) =>
    ["left", "right"].flatMap((side) =>
      [true, false].map((isStorySafe) => ({ edge, side, isStorySafe })),
    ),
  );
  const corner = corners.find(
    (each) => captionMatch(frame, captions[0], each) > 0.5,
  );
  if (!corner) return null;
  const scores = captions.map((caption) =>
    captionMatch(frame, caption, corner),
  );
  return captions[scores.indexOf(Math.max(...scores))];
}
