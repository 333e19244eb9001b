import { expect } from "@playwright/test";
import { midpoint } from "@/core/geometry/point";
import {
  beepsIn,
  bestShownIn,
  framesIn,
  isGreyLine,
  isLegLine,
  lineLagMs,
  probe,
} from "./export-frames";

const UPRIGHT = { width: 540, height: 960 };
const WIDE = { width: 960, height: 540 };

const rise = (toDeg, seconds = 1.5) => ({ kind: "rise", seconds, toDeg });
const [stand, hold, lower, away] = ["stand", "hold", "lower", "away"].map(
  (kind) => (seconds) => ({ kind, seconds }),
);
const dance = (facing, ...steps) => ({ direction: "side", facing, steps });

/** `span` is the part of the take that the export must hold. */
export const CASES = [
  {
    name: "a whole portrait take from a browser",
    id: "browser",
    recorder: "browser",
    version: "withAngle",
    size: { width: 720, height: 1280 },
    timeline: dance(
      "right",
      away(1),
      stand(1),
      rise(112.5),
      hold(1),
      lower(1.5),
    ),
    unsure: [1, 1.8],
    best: 4,
    span: [0, 6],
  },
  {
    name: "a silent landscape take with its best in the first second",
    id: "landscape",
    recorder: "android",
    silent: true,
    version: "bestMoment",
    size: WIDE,
    timeline: dance(
      "right",
      rise(131.4, 0),
      hold(1),
      lower(2),
      rise(100),
      lower(3.5),
    ),
    best: 0.4,
    span: [0, 6],
  },
  {
    name: "a rotated .mov with its best in the last second",
    id: "iphone",
    recorder: "iphone",
    version: "bestMoment",
    size: UPRIGHT,
    timeline: dance(
      "right",
      stand(2.5),
      rise(90),
      lower(1.5),
      rise(104.2, 2),
      hold(1),
    ),
    best: 8.3,
    span: [2.5, 8.5],
  },
  {
    name: "a front-camera take that is stored turned and mirrored",
    id: "front",
    recorder: "androidFront",
    version: "bestMoment",
    size: UPRIGHT,
    timeline: dance(
      "left",
      stand(2),
      rise(126.8, 2),
      hold(1),
      lower(2),
      stand(2),
    ),
    best: 4.37,
    span: [1.37, 7.37],
  },
];

/** The mean lag cancels a pose model's steady error, which has opposite signs up and down. */
export function lagsIn(frames, dancer) {
  const lags = frames
    .map((frame) => lineLagMs(frame, dancer))
    .filter((lag) => lag !== null);
  expect(lags.length).toBeGreaterThan(5);
  return lags;
}

export function expectBest(frame, degrees) {
  const texts = [0, -0.1, 0.1, -1, 10].map(
    (error) => `Best ${(degrees + error).toFixed(1)}°`,
  );
  expect(bestShownIn(frame, texts)).toBe(texts[0]);
}

function expectFile(path, take) {
  const { format, video, audio } = probe(path);
  expect(video).toMatchObject({ codec_name: "h264", ...take.dancer.size });
  expect(video.side_data_list).toBeUndefined();
  expect(format.tags.major_brand).toBe("isom");
  expect(Date.parse(format.tags.creation_time)).toBe(
    Date.parse(take.session.startedAt),
  );
  expect(format.tags.location).toBeUndefined();
  expect(audio?.codec_name).toBe(probe(take.video).audio?.codec_name);
  const [start, end] = take.span;
  expect(Math.abs(video.duration - (end - start))).toBeLessThan(0.1);
}

function expectColours(frames, { dancer, unsure = [] }) {
  for (const { stampSec, pixel } of frames) {
    const near = (edge) => Math.abs(stampSec - edge) < 0.1;
    if (unsure.some(near)) continue;
    const joints = dancer.jointsAt(stampSec);
    const { hip, knee } = (joints ?? dancer.jointsAt(3)).standing;
    const grey = stampSec > unsure[0] && stampSec < unsure[1];
    if (grey) expect(isGreyLine(pixel(midpoint(hip, knee)))).toBe(true);
    else expect(isLegLine(pixel(knee))).toBe(joints !== null);
  }
}

/** All that an export of the drawn dancer must be, whichever way it was made. */
export function expectFaithfulExport(path, take) {
  expectFile(path, take);

  // The stamps read true only in an upright, unmirrored picture.
  const frames = framesIn(path);
  for (const { atSec, stampSec } of frames) {
    expect(Math.abs(stampSec - atSec - take.span[0])).toBeLessThan(0.04);
  }
  const lags = lagsIn(frames, take.dancer);
  for (const lag of lags) expect(Math.abs(lag)).toBeLessThan(100);
  expectColours(frames, take);

  const { bestAtSec, bestAngleDeg } = take.session;
  expectBest(
    frames.find(({ stampSec }) => stampSec >= bestAtSec),
    bestAngleDeg,
  );
  expect(bestShownIn(frames[0], [`Best ${bestAngleDeg}°`])).toBeNull();

  const { stampSec, atSec } = frames[1];
  const soundErrors = (take.silent ? [] : beepsIn(path))
    .map((beep) => beep + stampSec - atSec)
    .map((inTake) => 1000 * (inTake - Math.round(inTake)));
  expect(soundErrors.length).toBeGreaterThanOrEqual(take.silent ? 0 : 5);
  for (const error of soundErrors) expect(Math.abs(error)).toBeLessThan(50);
}
