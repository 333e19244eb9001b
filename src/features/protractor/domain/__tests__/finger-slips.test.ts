import fc from "fast-check";
import { errorTakenAsExact, straightenTrial } from "@/testing/floor-editing";
import { floorTrials } from "@/testing/floor-trials";
import { fitCamera } from "../camera-fit";
import { isConvex } from "../corners";
import { initialDraft } from "../draft";

const photo = {
  size: { width: 1536, height: 2048 },
  focal35Mm: 26,
  tilt: null,
};

/** On a 390×844 screen, without zooming. */
function floorWith(angleDeg, sides, veeXY, cornersXY) {
  const pointsOf = (xy) =>
    xy.flatMap((x, at) => (at % 2 ? [] : { x, y: xy[at + 1] }));
  const [vertex, armA, armB] = pointsOf(veeXY);
  const vee = { vertex, armA, armB };
  return {
    photo,
    angleDeg,
    sides,
    vee,
    corners: pointsOf(cornersXY),
    zoom: 369,
  };
}

describe("feet 0.9 m beyond a 40 cm tile", () => {
  const floor = floorWith(
    130,
    [1, 1],
    [0.5, 0.17, 0.387, 0.189, 0.613, 0.189],
    [0.5, 0.365, 0.761, 0.365, 0.813, 0.518, 0.5, 0.518],
  );
  const slipped = (points, zoom = floor.zoom) =>
    straightenTrial({
      ...floor,
      zoom,
      corners: floor.corners.map(({ x, y }, at) => ({
        x: x + points[at] / (0.75 * zoom),
        y,
      })),
    });

  test("one corner two points off leaves the angle right", () => {
    expect(slipped([2, 0, 0, 0]).errorDeg).toBeLessThan(3);
  });

  test.each([2, -2])(
    "all four off by turns (%i) are marked, and right once she zooms in",
    (by) => {
      const slips = [by, -by, by, -by];
      expect(slipped(slips)).toMatchObject({
        warning: "imprecise",
        asks: false,
      });
      const zoomed = slipped(slips, 6 * floor.zoom);
      expect(zoomed.warning).toBeNull();
      expect(zoomed.errorDeg).toBeLessThan(3);
    },
  );
});

describe("a 2:1 mat whose photo names its lens", () => {
  const mat = floorWith(
    100,
    [120, 60],
    [0.5, 0.55, 0.56, 0.501, 0.381, 0.53],
    [0.221, 0.571, 0.525, 0.521, 0.586, 0.592, 0.245, 0.657],
  );

  test.each([
    [60, 120],
    [1, 1],
  ])("is asked about when entered as %i by %i", (...sides) => {
    expect(straightenTrial({ ...mat, sides })).toMatchObject({
      asks: true,
      warning: "checkCorners",
    });
  });

  test.each([750, 1536, 3024])(
    "is right at %i px wide, where only the zoom decides the mark",
    (width) => {
      const sized = {
        ...mat,
        photo: { ...photo, size: { width, height: width / 0.75 } },
      };
      const whole = straightenTrial(sized);
      expect(whole).toMatchObject({ asks: false, warning: "imprecise" });
      expect(whole.errorDeg).toBeLessThan(1);
      expect(
        straightenTrial({ ...sized, zoom: 2 * mat.zoom }).warning,
      ).toBeNull();
    },
  );
});

test("with slips of up to 2 points, what is unmarked is right, and little is marked", () => {
  const results = floorTrials(2, 1000).map((trial) => ({
    ...trial,
    ...straightenTrial(trial),
  }));
  const shareOf = (all, counts) => all.filter(counts).length / all.length;

  const unmarked = results.filter(({ warning }) => !warning);
  expect(
    shareOf(unmarked, ({ errorDeg }) => errorDeg <= 3),
  ).toBeGreaterThanOrEqual(0.98);
  const near = results.filter(
    ({ source, feet }) => source !== "cropped" && feet !== "far",
  );
  expect(shareOf(near, ({ warning }) => warning)).toBeLessThan(0.25);
  expect(shareOf(results, ({ asks }) => asks)).toBeLessThan(0.02);
});

test("with far feet in a whole photo, the error is half a free homography's", () => {
  const trials = ["app", "whole"].flatMap((source) =>
    floorTrials(2, 150, { source, feet: "far" }),
  );
  const median = (all) => all.sort((a, b) => a - b)[all.length / 2];
  const errors = trials.map((trial) => straightenTrial(trial).errorDeg);
  expect(median(errors)).toBeLessThan(
    median(trials.map(errorTakenAsExact)) / 2,
  );
});

test("any convex corners, of any stated shape, give a finite fit", () => {
  const place = fc.nat(100).map((n) => n / 100);
  const quads = fc
    .array(fc.record({ x: place, y: place }), { minLength: 4, maxLength: 4 })
    .filter((corners) => isConvex(photo, corners));
  const side = fc.integer({ min: 1, max: 20 });
  fc.assert(
    fc.property(quads, fc.tuple(side, side), (corners, sideLengths) => {
      const fix = {
        ...initialDraft(photo.size),
        topDownMethod: "fourPoint",
        corners,
        sideLengths,
      };
      expect(fitCamera(photo, fix).toFloor.every(Number.isFinite)).toBe(true);
    }),
    { seed: 1, numRuns: 50 },
  );
});
