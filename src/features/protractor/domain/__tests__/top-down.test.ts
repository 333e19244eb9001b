import fc from "fast-check";
import { tiltFromGravity } from "@/core/geometry/tilt";
import { gravityOf, markPoints } from "@/testing/floor";
import {
  applyActions,
  placeCorners,
  straighten,
  withVee,
} from "@/testing/floor-editing";
import { aScene } from "@/testing/floor-photos";
import { validateCorners } from "../corner-form";
import { detectCropping } from "../crop-detection";
import { INITIAL_CORNERS, initialDraft } from "../draft";
import { initialEditorState } from "../editor-state";
import { isInView, photoPointAt, plainView } from "../photo-view";
import { fixWarning } from "../reliability";
import { measureAngle, VEE_POINTS } from "../vee";

const ON = { type: "switchFix", on: true };
const OFF = { type: "switchFix", on: false };
const SENSOR = { width: 3024, height: 4032 };

const between = (min, max) => fc.integer({ min, max });
const hundredths = (min, max) => between(min, max).map((n) => n / 100);
const angleOf = ({ draft, view }) => measureAngle(draft, view);
const warningOf = ({ photo, draft }) => fixWarning(photo, draft);
const veeOf = (draft) => VEE_POINTS.map((key) => draft[key]);
const cornersOf = (marks) => [1, 2, 3, 4].map((n) => marks[`corner${n}`]);

const takenInApp = ({ camera }) => ({
  size: camera.size,
  focal35Mm: camera.focal35Mm,
  uncropped: true,
  tilt: tiltFromGravity(gravityOf(camera), 0),
});
const fromGallery = (scene, focal35Mm = scene.camera.focal35Mm) => ({
  ...takenInApp(scene),
  focal35Mm,
  uncropped: false,
  tilt: null,
});

/** Cuts a window out of the photo. The file still names the lens, as editors keep it. */
function crop(scene, namedLens, { left, top, width, height }) {
  const size = { width: Math.round(width), height: Math.round(height) };
  const cropping = detectCropping(size, { size: null, digitalZoom: 1 });
  const marks = Object.entries(markPoints(scene)).map(([name, { x, y }]) => [
    name,
    {
      x: (x * SENSOR.width - left * (SENSOR.width - size.width)) / size.width,
      y:
        (y * SENSOR.height - top * (SENSOR.height - size.height)) / size.height,
    },
  ]);
  const focal35Mm = cropping === "cropped" ? null : namedLens;
  return {
    photo: { size, focal35Mm, uncropped: cropping === "uncropped", tilt: null },
    marks: Object.fromEntries(marks),
  };
}

const isOnPhoto = ({ x, y }) => Math.min(x, y, 1 - x, 1 - y) >= 0;

const scenes = (focal35Mm) =>
  fc
    .record({
      size: fc.constant(SENSOR),
      focal35Mm,
      tiltDeg: between(0, 70),
      spinDeg: fc.oneof(fc.constant(0), between(-180, 180)),
      turnDeg: fc.oneof(fc.constant(0), between(0, 359)),
      angleDeg: between(5, 355),
      aspect: fc.constantFrom(1, 1.5, 2, 3),
      feet: fc.record({ x: hundredths(-100, 100), y: hundredths(-100, 250) }),
    })
    .map(aScene);

/** Applies a fix to each case, checks it, and gives the fraction shown as corrected. */
function expectRightOrWarned(cases, applyFix) {
  let corrected = 0;
  const numRuns = 1000;
  const property = fc.property(fc.noBias(cases), ({ scene, photo, marks }) => {
    const state = applyFix(withVee(photo, marks), marks, scene);
    expect(veeOf(state.draft)).toEqual(veeOf(marks));
    expect(veeOf(marks).every((at) => isInView(state.view, at))).toBe(true);
    const off = applyActions(state, OFF);
    expect(veeOf(off.draft)).toEqual(veeOf(marks));
    expect(off.view).toEqual(plainView(photo.size));

    if (state.draft.topDownMethod === "none" || warningOf(state)) return;
    corrected++;
    expect(Math.abs(angleOf(state) - scene.angleDeg)).toBeLessThanOrEqual(3);
    expect(angleOf(applyActions(off, ON))).toBe(angleOf(state));
  });
  fc.assert(property, { seed: 15, numRuns });
  return corrected / numRuns;
}

test("by corners, at any tilt, crop, zoom and place of the feet, no angle is 3° out and no point moves", () => {
  const side = hundredths(30, 99);
  const fractions = fc.oneof(
    fc.constant([1, 1]),
    fc.tuple(side, side),
    between(300, 990).map((n) => [n / 1000, n / 1000]),
  );
  const cases = fc
    .tuple(
      scenes(between(13, 77)),
      fc.boolean(),
      fractions,
      hundredths(0, 100),
      hundredths(0, 100),
    )
    .map(([scene, namesLens, [across, down], left, top]) => {
      const [width, height] = [across * SENSOR.width, down * SENSOR.height];
      const lens = namesLens ? scene.camera.focal35Mm : null;
      return { scene, ...crop(scene, lens, { left, top, width, height }) };
    })
    .filter(({ marks }) => Object.values(marks).every(isOnPhoto));
  const corrected = expectRightOrWarned(cases, (state, marks, { aspect }) =>
    straighten(state, marks, aspect),
  );
  expect(corrected).toBeGreaterThan(0.75);
});

test("by tilt, through any main lens, no angle is 3° out and no point moves", () => {
  const cases = fc
    .tuple(scenes(between(24, 28)), fc.boolean())
    .map(([scene, namesLens]) => ({
      scene,
      photo: { ...takenInApp(scene), ...(!namesLens && { focal35Mm: null }) },
      marks: markPoints(scene),
    }))
    .filter(({ marks }) => veeOf(marks).every(isOnPhoto));
  const corrected = expectRightOrWarned(cases, (state) =>
    applyActions(state, ON),
  );
  expect(corrected).toBeGreaterThan(0.6);
});

test("exact corners in any order give the exact angle", () => {
  const orders = fc.shuffledSubarray([1, 2, 3, 4], { minLength: 4 });
  const scene = aScene({ angleDeg: 120 });
  const marks = markPoints(scene);
  fc.assert(
    fc.property(orders, (order) => {
      const shuffled = Object.fromEntries(
        order.map((from, to) => [`corner${to + 1}`, marks[`corner${from}`]]),
      );
      const state = straighten(withVee(fromGallery(scene), marks), shuffled, 2);
      expect([angleOf(state), state.draft.sideLengths]).toEqual([120, null]);
    }),
    { seed: 1 },
  );
});

describe("the corner form", () => {
  const scene = aScene();
  const marks = markPoints(scene);
  const form = {
    corners: cornersOf(marks),
    shape: "rectangle",
    sides: ["", ""],
  };
  const noLens = fromGallery(scene, null);

  test.each([
    ["dented", [0.1, 0.1, 0.9, 0.1, 0.5, 0.3, 0.5, 0.9]],
    ["three in a line", [0.1, 0.1, 0.5, 0.1, 0.9, 0.1, 0.5, 0.9]],
    ["two together", [0.1, 0.1, 0.1, 0.1, 0.9, 0.1, 0.5, 0.9]],
    ["all together", Array(8).fill(0.5)],
  ])("refuses corners that are %s", (_, xy) => {
    const corners = [0, 2, 4, 6].map((i) => ({ x: xy[i], y: xy[i + 1] }));
    expect(validateCorners(noLens, { ...form, corners })).toBe("notConvex");
  });

  test("needs every corner moved, and presets no shape", () => {
    const open = applyActions(withVee(noLens, marks), ON);
    const three = applyActions(open, ...placeCorners(marks).slice(1));
    expect(validateCorners(noLens, three.cornerForm)).toBe("notPlaced");
    const four = applyActions(open, ...placeCorners(marks));
    expect(validateCorners(noLens, four.cornerForm)).toBe("noShape");
    const tapped = applyActions(four, { type: "straighten" });
    expect(tapped.draft.topDownMethod).toBe("none");
  });

  test("uses no lens that is missing or that the corners contradict", () => {
    expect(validateCorners(noLens, form)).toBe("noLens");
    expect(validateCorners(fromGallery(scene, 18), form)).toBe("noLens");
  });

  test("uses the lens for a mat seen square on only if the photo is uncropped", () => {
    const squareOn = aScene({ spinDeg: 0, turnDeg: 0 });
    const mat = { ...form, corners: cornersOf(markPoints(squareOn)) };
    expect(validateCorners(fromGallery(squareOn), mat)).toBe("noLens");
    expect(validateCorners(takenInApp(squareOn), mat).sideLengths).toBeNull();
  });

  test.each([
    [["１８０", " 60,5 "], { sideLengths: [180, 60.5] }],
    ...[
      ["180", ""],
      ["0", "0"],
      ["-2", "-1"],
      ["1e3", "90"],
      ["180", "0.6"],
    ].map((sides) => [sides, "invalidSides"]),
  ])("reads the sides %j", (sides, expected) => {
    expect({
      result: validateCorners(noLens, { ...form, sides }),
    }).toMatchObject({ result: expected });
  });

  test("survives switching the fix off and on, and Cancel restores the tilt's fix", () => {
    const tilted = applyActions(withVee(takenInApp(scene), marks), ON);
    const placed = applyActions(
      tilted,
      { type: "openCorners" },
      ...placeCorners(marks),
    );
    const resumed = applyActions(placed, OFF, ON);
    expect(resumed.step).toBe("corners");
    expect(resumed.cornerForm).toEqual(placed.cornerForm);
    expect(applyActions(placed, { type: "cancelCorners" })).toEqual(tilted);
  });

  test("warns of a 2:1 mat called a square, when the lens can tell", () => {
    const state = straighten(withVee(fromGallery(scene), marks), marks, 1);
    expect(warningOf(state)).toBe("checkCorners");
  });

  test.each([1, 2])(
    "warns when a corner of a %i:1 shape is misplaced, and the lens is certain",
    (aspect) => {
      const tile = aScene({ aspect, angleDeg: 120 });
      const exact = markPoints(tile);
      const start = withVee(takenInApp(tile), exact);
      expect(warningOf(straighten(start, exact, aspect))).toBeNull();

      const corner2 = { ...exact.corner2, x: exact.corner2.x - 0.08 };
      const state = straighten(start, { ...exact, corner2 }, aspect);
      expect(Math.abs(angleOf(state) - 120)).toBeGreaterThan(3);
      expect(warningOf(state)).toBe("checkCorners");
    },
  );
});

test("too steep means the lens axis is over 60° from straight down", () => {
  const photo = takenInApp(aScene());
  const draft = { ...initialDraft(photo.size), topDownMethod: "tilt" };
  const warningAt = (pitchDeg, rollDeg) =>
    fixWarning({ ...photo, tilt: { pitchDeg, rollDeg } }, draft);
  expect(warningAt(60, 0)).toBeNull();
  expect(warningAt(-61, 0)).toBe("tooSteep");
  expect(warningAt(50, 50)).toBe("tooSteep");
});

test("far feet are in view also when the fix is turned on before the V is placed", () => {
  const scene = aScene({ tiltDeg: 45, turnDeg: 0, feet: { x: 0, y: 1.2 } });
  const photo = takenInApp(scene);
  const { view } = applyActions(
    initialEditorState(photo, initialDraft(photo.size)),
    ON,
  );
  const feet = veeOf(markPoints(scene));
  expect(Math.max(...feet.map(({ y }) => y))).toBeLessThan(0.3);
  expect(feet.every((at) => isInView(view, at))).toBe(true);
});

test("feet far beyond a small tile get a warning", () => {
  const scene = aScene({ tiltDeg: 60, turnDeg: 0, feet: { x: 0, y: 6 } });
  const marks = markPoints(scene);
  const state = straighten(withVee(fromGallery(scene, null), marks), marks, 2);
  expect(warningOf(state)).toBe("imprecise");
});

test("small errors at all four corners add up to a warning", () => {
  const feet = { x: 0, y: 2.6 };
  const scene = aScene({ tiltDeg: 50, turnDeg: 0, angleDeg: 130, feet });
  const exact = markPoints(scene);
  const start = withVee(fromGallery(scene, null), exact);
  // Each corner is 1 px out each way, on a photo 1024 px high.
  const errors = fc.array(fc.constantFrom(-1, 1), { minLength: 8 });
  const worstDeg = Math.max(
    ...fc.sample(errors, { seed: 1, numRuns: 200 }).map((px) => {
      const corners = cornersOf(exact).map(({ x, y }, index) => [
        `corner${index + 1}`,
        { x: x + px[2 * index] / 768, y: y + px[2 * index + 1] / 1024 },
      ]);
      const state = straighten(start, Object.fromEntries(corners), 2);
      return Math.abs(angleOf(state) - 130);
    }),
  );
  expect(worstDeg).toBeGreaterThan(3);
  expect(warningOf(straighten(start, exact, 2))).toBe("imprecise");
});

test.each([90, 140, 180])(
  "at %i° the V is not on the floor, and the fix stays off",
  (tiltDeg) => {
    const photo = takenInApp(aScene({ tiltDeg }));
    const draft = initialDraft(photo.size);
    expect(applyActions(initialEditorState(photo, draft), ON)).toMatchObject({
      draft,
      step: "vee",
      fixRefused: true,
    });
  },
);

test("at any tilt the view is bounded, holds the V, and keeps a dragged handle", () => {
  const point = fc.record({ x: hundredths(0, 100), y: hundredths(0, 100) });
  const vees = fc.record({ vertex: point, armA: point, armB: point });
  const cameras = fc.record({
    tiltDeg: between(0, 110),
    spinDeg: between(-180, 180),
  });
  fc.assert(
    fc.property(cameras, vees, point, (camera, vee, drop) => {
      const { view } = applyActions(
        withVee(takenInApp(aScene(camera)), vee),
        ON,
      );
      const { width, height } = view.size;
      expect(Math.max(width, height)).toBe(1024);
      const dropped = photoPointAt(view, {
        x: drop.x * width,
        y: drop.y * height,
      });
      for (const at of [...veeOf(vee), dropped ?? vee.vertex]) {
        expect([isInView(view, at), isOnPhoto(at)]).toEqual([true, true]);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe("a measurement of format version 1 opens with the angle that it saved", () => {
  const vee = {
    vertex: { x: 0.5, y: 0.6 },
    armA: { x: 0.8, y: 0.5 },
    armB: { x: 0.25, y: 0.45 },
  };
  const corners = [
    { x: 0.3, y: 0.35 },
    { x: 0.65, y: 0.3 },
    { x: 0.8, y: 0.7 },
    { x: 0.25, y: 0.8 },
  ];
  const byTilt = { topDownMethod: "tilt" };
  const byLens = { topDownMethod: "fourPoint", corners };
  const bySquare = { ...byLens, square: true };
  const steep = { focal35Mm: 24, tilt: { pitchDeg: 68, rollDeg: 3 } };
  const cropped = { focal35Mm: 26, size: { width: 800, height: 900 } };

  // The angles are those that version 1 computed.
  test.each([
    [117.4, null, {}, {}],
    [108.7, null, { tilt: { pitchDeg: 40, rollDeg: -7 } }, byTilt],
    [83, "tooSteep", steep, byTilt],
    [133.5, null, {}, bySquare],
    [114.9, "checkCorners", {}, byLens],
    [120.3, "checkCorners", cropped, byLens],
    [130.6, "checkCorners", {}, { ...bySquare, corners: INITIAL_CORNERS }],
  ])("%d°, warning %s", (angleDeg, warning, info, fix) => {
    const photo = { ...fromGallery(aScene(), null), ...info };
    const draft = { ...initialDraft(photo.size), ...vee, ...fix };
    const state = initialEditorState(photo, draft);
    expect([angleOf(state), warningOf(state)]).toEqual([angleDeg, warning]);
    expect(state.draft).toEqual(draft);
  });
});
