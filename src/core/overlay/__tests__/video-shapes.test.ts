import { createCanvas } from "@napi-rs/canvas";
import { drawScene } from "@/testing/dancer/draw-dancer";
import { developpe, poseAt, secondsOf } from "@/testing/dancer/timeline";
import { dancerFrames } from "@/testing/tracks";
import { layOutLabel } from "../shapes";
import { parseTrack } from "../track";
import { videoShapes } from "../video-shapes";

const PORTRAIT = { width: 360, height: 640 };
const LANDSCAPE = { width: 640, height: 360 };
const DATE = "28 сент.";
const caption = { parts: ["Назад", "170°", DATE], lifts: [] };

function shapesOf(timeline, size, spoil, style = { caption }) {
  const track = parseTrack(
    Buffer.concat(dancerFrames(timeline, { size, spoil })),
  );
  const shapesAt = videoShapes(
    track,
    { start: 0, end: secondsOf(timeline) },
    { showSkeleton: true, angleText: String, ...style },
  );
  return (seconds, target = size) => shapesAt(seconds, target);
}
const captionIn = (shapes) => shapes.filter(({ text }) => text?.endsWith(DATE));
const pillOf = (label) =>
  layOutLabel(label, 0.5 * label.fontSize * label.text.length).pill;

function pixelsOf(size, pose, { x, y, width, height }) {
  const context = createCanvas(size.width, size.height).getContext("2d");
  drawScene(context, size, pose);
  return Buffer.from(context.getImageData(x, y, width, height).data);
}

test.each([
  ["a side extension", PORTRAIT, developpe(170)],
  ["a penché", PORTRAIT, developpe(165, { direction: "back", facing: "left" })],
  ["a split", LANDSCAPE, developpe(180, { figure: "split" })],
  ["a dancer at the left edge", LANDSCAPE, developpe(90, { across: 0.15 })],
  ["a dancer at the right edge", LANDSCAPE, developpe(90, { across: 0.85 })],
])("the caption shows, and covers no pixel of %s", (_, size, timeline) => {
  const shapesAt = shapesOf(timeline, size);
  for (const seconds of [0, 3, 4, 6]) {
    const labels = captionIn(shapesAt(seconds));
    expect(labels).toHaveLength(1);
    for (const pill of labels.map(pillOf)) {
      const [her, nobody] = [poseAt(timeline, seconds), null].map((pose) =>
        pixelsOf(size, pose, pill),
      );
      expect(her.equals(nobody)).toBe(true);
    }
  }
});

const leg = (hip, ankle) => {
  const [[hipX, hipY], [x, y]] = [hip, ankle];
  const knee = { x: (hipX + x) / 2, y: (hipY + y) / 2 };
  return { hip: { x: hipX, y: hipY }, knee, ankle: { x, y }, end: "ankle" };
};
const posed = (hip, ankles, angleDeg) => (view) => ({
  ...view,
  angleDeg,
  legs: ankles.map((ankle) => leg(hip, ankle)),
});

test("the caption never moves or blinks, even as she fills the picture or leaves it", () => {
  const filling = posed(
    [180, 320],
    [
      [60, 620],
      [300, 620],
    ],
    40,
  );
  function spoil(view, atSec) {
    if (atSec > 4 && atSec < 5) return filling(view);
    return atSec > 6 ? { ...view, legs: null, angleDeg: null } : view;
  }
  const shapesAt = shapesOf(developpe(90), PORTRAIT, spoil);
  expect(captionIn(shapesAt(0))).toHaveLength(1);
  for (let seconds = 0; seconds < 9; seconds += 0.1) {
    expect(captionIn(shapesAt(seconds))).toEqual(captionIn(shapesAt(0)));
  }
});

test("in a penché the caption leaves the floor to her hand", () => {
  const penche = posed(
    [250, 170],
    [
      [250, 345],
      [330, 20],
    ],
    152,
  );
  const [label] = captionIn(shapesOf(developpe(90), LANDSCAPE, penche)(5));
  const { x, y } = pillOf(label);
  expect(y < 100 || x > 400).toBe(true);
});

test.each([
  [
    "an extension",
    posed(
      [150, 340],
      [
        [150, 470],
        [280, 340],
      ],
      90,
    ),
  ],
  [
    "a split on the floor",
    posed(
      [180, 480],
      [
        [30, 490],
        [330, 490],
      ],
      172,
    ),
  ],
])("story apps cover neither the caption nor the number of %s", (_, pose) => {
  const shapes = shapesOf(developpe(90), PORTRAIT, pose)(5);
  const pills = shapes.filter(({ text }) => text).map(pillOf);
  expect(pills).toHaveLength(2);
  for (const { y, height } of pills) {
    expect(y).toBeGreaterThanOrEqual(0.14 * 640);
    expect(y + height).toBeLessThan(0.8 * 640 + 0.01);
  }
});

describe("a caption that follows the lifts", () => {
  const lift = (toDeg) => [
    { kind: "rise", seconds: 1, toDeg },
    { kind: "hold", seconds: 2 },
    { kind: "lower", seconds: 1 },
  ];
  const stand = (seconds) => ({ kind: "stand", seconds });
  /** Lifts at 1–5 s, 6–10 s and 18–22 s. */
  const practice = {
    ...developpe(90),
    steps: [
      stand(1),
      lift(90),
      stand(1),
      lift(110),
      stand(8),
      lift(80),
      stand(1),
    ].flat(),
  };
  /** The first letter of its text in each second. */
  function lettersFor(names) {
    const lifts = Object.entries(names).map(([atSec, name]) => ({
      atSec: Number(atSec),
      parts: name ? [name, DATE] : [DATE],
    }));
    const shapesAt = shapesOf(practice, PORTRAIT, undefined, {
      caption: { parts: [DATE], lifts },
    });
    return Array.from({ length: 23 }, (_, second) => {
      const [{ text }] = captionIn(shapesAt(second + 0.1));
      return text === DATE ? "-" : text[0];
    }).join("");
  }

  test.each([
    [
      "names each, and none in a long rest",
      { 3: "A", 8: "B", 20: "C" },
      /^A{6}B{5}-{6,7}C{5,6}$/,
    ],
    [
      "names none during one that is struck out",
      { 3: "A", 8: null, 20: "C" },
      /^A{6}-+C{5,6}$/,
    ],
    [
      "changes between two holds of one lift",
      { 2: "A", 4: "B" },
      /^A{3}B{3}-+$/,
    ],
  ])("%s", (_, names, letters) => expect(lettersFor(names)).toMatch(letters));
});

test("no lines are drawn while she is away, whatever the model glimpses", () => {
  const lost = { size: PORTRAIT, legs: null, angleDeg: null };
  const spoil = (view, atSec) => {
    if (atSec < 2) return { ...view, angleDeg: null };
    if (atSec > 3 && atSec < 4.5) return lost;
    return atSec > 6 && atSec !== 8 ? lost : view;
  };
  const shapesAt = shapesOf(developpe(90), PORTRAIT, spoil);
  for (const seconds of [1, 3.7, 7, 8])
    expect(shapesAt(seconds)).toHaveLength(1);
  for (const seconds of [2.5, 5])
    expect(shapesAt(seconds).length).toBeGreaterThan(9);
});

test("a preview shows the export's caption, scaled into the fitted video", () => {
  const shapesAt = shapesOf(developpe(90), PORTRAIT);
  const [exported] = captionIn(shapesAt(6));
  const [previewed] = captionIn(shapesAt(6, { width: 380, height: 320 }));
  expect(previewed.fontSize).toBeCloseTo(exported.fontSize / 2);
  expect(previewed.center.x).toBeCloseTo(100 + exported.center.x / 2);
  expect(previewed.center.y).toBeCloseTo(exported.center.y / 2);
});
