// Takes to export, and all that their exports must be.
import { expect } from "@playwright/test";
import { midpoint } from "@/core/geometry/point";
import { withWalks } from "@/testing/dancer/timeline";
import {
  beepsIn,
  boxesOf,
  captionShownIn,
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

/**
 * The export must open and close within `opens` and `closes`, in seconds of the
 * take. The browser build exports the first. The phone's page exports the others,
 * which have version 1 tracks, each under its `translated` caption.
 */
export const CASES = [
  {
    name: "two lifts between walks, from a browser",
    id: "browser",
    recorder: "browser",
    version: "withAngle",
    size: { width: 720, height: 1280 },
    timeline: withWalks(
      dance(
        "right",
        stand(1),
        rise(90, 1),
        lower(1),
        rise(112.5),
        hold(1),
        lower(1),
      ),
      2.5,
    ),
    unsure: [7.2, 7.7],
    best: 7.9,
    lift: [5.7, 8.8],
    opens: [1, 3.5],
    closes: [9, 10.5],
  },
  {
    name: "a silent landscape take that she leaves for a while",
    id: "landscape",
    recorder: "android",
    silent: true,
    version: "withAngle",
    size: WIDE,
    timeline: dance(
      "right",
      rise(131.4, 0),
      hold(1),
      lower(2),
      away(1.5),
      rise(100),
      away(2),
    ),
    best: 0.4,
    opens: [0, 0],
    closes: [5.8, 6],
    translated: ["В сторону", "удержано 131,4°", "6 янв."],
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
    opens: [4, 5.5],
    closes: [8.3, 8.5],
    translated: ["프론트 스플릿", "104.2° 유지", "1월 6일"],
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
    opens: [1, 2],
    closes: [7, 8],
    translated: ["後ろ", "126.8°キープ", "1月6日"],
  },
];

function lagsIn(frames, dancer) {
  const lags = frames
    .map((frame) => lineLagMs(frame, dancer))
    .filter((lag) => lag !== null);
  expect(lags.length).toBeGreaterThan(3);
  return lags;
}

/** The frame shows this caption, and not one that is a digit off. */
export function expectCaption(frame, caption) {
  const [kind, held, date] = caption;
  const others = [/\d(?=°)/, /\d/].map((place) => [
    kind,
    held.replace(place, (digit) => (Number(digit) + 3) % 10),
    date,
  ]);
  expect(captionShownIn(frame, [caption, ...others])).toBe(caption);
}

function expectFile(path, take) {
  const { format, video, audio } = probe(path);
  expect(video).toMatchObject({
    codec_name: "h264",
    ...(take.encodedSize ?? take.dancer.size),
  });
  if (!take.encodedSize) expect(video.side_data_list).toBeUndefined();
  expect(boxesOf(path)).toEqual(["ftyp", "moov", "mdat"]);
  expect(format.tags.major_brand).toBe("isom");
  expect(Date.parse(format.tags.creation_time)).toBe(
    Date.parse(take.record.startedAt),
  );
  expect(format.tags.location).toBeUndefined();
  expect(audio?.codec_name).toBe(probe(take.video).audio?.codec_name);
  const { start, end } = take.span;
  for (const [seconds, [earliest, latest]] of [
    [start, take.opens],
    [end, take.closes],
  ]) {
    expect(seconds).toBeGreaterThanOrEqual(earliest);
    expect(seconds).toBeLessThanOrEqual(latest);
  }
  expect(Math.abs(video.duration - (end - start))).toBeLessThan(0.1);
}

/** Her lines are blue, or grey where the model was unsure; an empty room has none. */
function expectDrawing(frames, { dancer, unsure = [], best }) {
  for (const frame of frames) {
    const { stampSec, pixel } = frame;
    const [before, joints, after] = [-0.35, 0, 0.35].map((step) =>
      dancer.jointsAt(Math.max(0, stampSec + step)),
    );
    const near = (edge) => Math.abs(stampSec - edge) < 0.1;
    if (unsure.some(near) || !before !== !joints || !after !== !joints)
      continue;
    const { hip, knee } = (joints ?? dancer.jointsAt(best)).standing;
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
    expect(Math.abs(stampSec - atSec - take.span.start)).toBeLessThan(0.04);
  }
  const lags = lagsIn(frames, take.dancer);
  for (const lag of lags) expect(Math.abs(lag)).toBeLessThan(100);
  expectDrawing(frames, take);
  // A chat shows the first frame as the video's picture.
  expectCaption(frames[0], take.caption);

  const { stampSec, atSec } = frames[1];
  const soundErrors = (take.silent ? [] : beepsIn(path))
    .map((beep) => beep + stampSec - atSec)
    .map((inTake) => 1000 * (inTake - Math.round(inTake)));
  expect(soundErrors.length).toBeGreaterThanOrEqual(take.silent ? 0 : 3);
  for (const error of soundErrors) expect(Math.abs(error)).toBeLessThan(50);
}

/** The JPEG is the frame of her best, upright and at the video's size. Returns it. */
export function expectBestFrame(path, { dancer, best }) {
  const [frame] = framesIn(path);
  expect(frame.size).toEqual(dancer.size);
  expect(Math.abs(frame.stampSec - best)).toBeLessThan(0.04);
  return frame;
}
