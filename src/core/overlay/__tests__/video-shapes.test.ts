import { createCanvas } from "@napi-rs/canvas";
import { drawScene } from "@/testing/dancer/draw-dancer";
import { developpe, poseAt } from "@/testing/dancer/timeline";
import { dancerFrames } from "@/testing/tracks";
import { layOutLabel } from "../shapes";
import { parseTrack } from "../track";
import { videoShapes } from "../video-shapes";

const PORTRAIT = { width: 360, height: 640 };
const LANDSCAPE = { width: 640, height: 360 };
const caption = ["В сторону · Лучший 170,0°", "28 сент. 2027 г."];
const style = { caption, showSkeleton: true, angleText: String };

function shapesOf(timeline, size, spoil) {
  const frames = dancerFrames(timeline, { size, spoil });
  const span = { start: 0, end: 99 };
  const shapesAt = videoShapes(parseTrack(Buffer.concat(frames)), span, style);
  return (seconds, target = size) => shapesAt(seconds, target);
}
const captionIn = (shapes) =>
  shapes.filter(({ text }) => caption.includes(text));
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
    expect(labels).toHaveLength(2);
    for (const pill of labels.map(pillOf)) {
      const [her, nobody] = [poseAt(timeline, seconds), null].map((pose) =>
        pixelsOf(size, pose, pill),
      );
      expect(her.equals(nobody)).toBe(true);
    }
  }
});

test.each([
  ["counted", 40],
  ["grey", null],
])(
  "the caption keeps its corner, and hides while she fills the picture in %s frames",
  (_, angleDeg) => {
    const joint = (x, y) => ({ x, y });
    const leg = (x) => ({
      hip: joint(180, 320),
      knee: joint(x, 470),
      ankle: joint(x, 620),
      end: "ankle",
    });
    const spoil = (view, atSec) =>
      atSec > 4 && atSec < 5
        ? { ...view, angleDeg, legs: [leg(60), leg(300)] }
        : view;
    const shapesAt = shapesOf(developpe(90), PORTRAIT, spoil);
    expect(captionIn(shapesAt(4.5))).toEqual([]);
    expect(shapesAt(4.5)).not.toEqual([]);
    expect(captionIn(shapesAt(1))).toHaveLength(2);
    expect(captionIn(shapesAt(8))).toEqual(captionIn(shapesAt(1)));
  },
);

test("nothing is drawn while she is away, whatever the model glimpses", () => {
  const lost = { size: PORTRAIT, legs: null, angleDeg: null };
  const spoil = (view, atSec) => {
    if (atSec < 2) return { ...view, angleDeg: null };
    if (atSec > 3 && atSec < 4.5) return lost;
    return atSec > 6 && atSec !== 8 ? lost : view;
  };
  const shapesAt = shapesOf(developpe(90), PORTRAIT, spoil);
  for (const seconds of [1, 3.7, 7, 8]) expect(shapesAt(seconds)).toEqual([]);
  for (const seconds of [2.5, 5]) expect(shapesAt(seconds)).not.toEqual([]);
});

test("one missed frame does not blink the caption", () => {
  const spoil = (view, atSec) =>
    atSec === 3 ? { ...view, legs: null, angleDeg: null } : view;
  const shapes = shapesOf(developpe(90), PORTRAIT, spoil)(3);
  expect(shapes).toEqual(captionIn(shapes));
  expect(shapes).toHaveLength(2);
});

test("a preview shows the export's caption, scaled into the fitted video", () => {
  const shapesAt = shapesOf(developpe(90), PORTRAIT);
  const [exported] = captionIn(shapesAt(6));
  const [previewed] = captionIn(shapesAt(6, { width: 380, height: 320 }));
  expect(previewed.fontSize).toBeCloseTo(exported.fontSize / 2);
  expect(previewed.center.x).toBeCloseTo(100 + exported.center.x / 2);
  expect(previewed.center.y).toBeCloseTo(exported.center.y / 2);
});
