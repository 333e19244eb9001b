// Reads an exported video back with ffmpeg, which shares no code with the app.
import { execFileSync, spawnSync } from "node:child_process";
import { join } from "node:path";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import { bearingDeg, turnDeg } from "@/core/geometry/angles";
import { distance } from "@/core/geometry/point";
import { paintOnCanvas } from "@/core/overlay/paint-canvas";
import { videoShapes } from "@/core/overlay/video-shapes";
import { fonts } from "@/theme/tokens";
import { FPS, STAMP } from "./export-takes";

GlobalFonts.registerFromPath(
  join(__dirname, `../../assets/fonts/${fonts.bold}.ttf`),
  fonts.bold,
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
  return { format, video: stream("video"), audio: stream("audio") };
}

export const isLegLine = ([r, g, b]) => r < 110 && g > 165 && b > 190;
export const isGreyLine = ([r, g, b]) =>
  Math.hypot(r - 163, g - 173, b - 178) < 30;
const isYellow = ([r, g, b]) => r > 150 && g > 135 && r - b > 50;

/** Every fifth frame, with its time in the file and the time that its stamp names. */
export function framesIn(path) {
  const { width, height } = probe(path).video;
  const { stdout, stderr } = ffmpeg(
    path,
    ...["-vf", "select='not(mod(n,5))',showinfo", "-vsync", "passthrough"],
    ...["-f", "rawvideo", "-pix_fmt", "rgb24"],
  );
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

/**
 * How many ms the line on her working shin trails the leg in the same picture.
 * Null unless that leg is well up and moving; NaN when it has no line near it.
 */
export function lineLagMs(frame, dancer) {
  const [before, now, after] = [-0.05, 0, 0.05].map((step) =>
    dancer.jointsAt(Math.max(0, frame.stampSec + step)),
  );
  if (!before || !now || !after) return null;
  const { hip, ankle } = now.working;
  const degPerMs =
    turnDeg(hip, before.working.ankle, after.working.ankle) / 100;
  const lift = Math.abs(turnDeg(hip, now.standing.ankle, ankle));
  if (Math.abs(degPerMs) < 0.04 || lift < 40) return null;

  let [sum, count] = [0, 0];
  for (let share = 0.6; share < 0.9; share += 0.01) {
    for (let offDeg = -25; offDeg <= 25; offDeg += 0.25) {
      const radians = ((bearingDeg(hip, ankle) + offDeg) * Math.PI) / 180;
      const reach = share * distance(hip, ankle);
      const x = hip.x + reach * Math.cos(radians);
      const y = hip.y + reach * Math.sin(radians);
      if (isLegLine(frame.pixel({ x, y })))
        [sum, count] = [sum + offDeg, count + 1];
    }
  }
  return -sum / count / degPerMs;
}

/** Which of the texts the frame shows as its best, or null when it is none of them. */
export function bestShownIn(frame, texts) {
  const { width, height } = frame.size;
  const scores = texts.map((text) => {
    const context = createCanvas(width, height).getContext("2d");
    const view = { size: frame.size, legs: null, angleDeg: null };
    const style = { target: frame.size, angleText: () => "", bestLabel: "" };
    const label = videoShapes({ view, bestDeg: 0 }, style).at(-1);
    paintOnCanvas(context, [{ ...label, text }]);
    const { data } = context.getImageData(0, 0, width, height);
    let [both, either] = [0, 0];
    for (let at = 0; at < width * height; at++) {
      if (data[4 * at + 3] === 0) continue;
      const wanted = isYellow(data.subarray(4 * at));
      const found = isYellow(
        frame.pixel({ x: at % width, y: Math.floor(at / width) }),
      );
      both += Number(wanted && found);
      either += Number(wanted || found);
    }
    return both / either;
  });
  const top = Math.max(...scores);
  return top > 0.6 ? texts[scores.indexOf(top)] : null;
}
