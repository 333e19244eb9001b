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
import { fixWarning } from "../angle-error";
import { validateCorners } from "../corner-form";
import { initialDraft } from "../draft";
import { initialEditorState } from "../editor-state";
import { isInView, photoPointAt, plainView } from "../photo-view";
import { measureAngle, VEE_POINTS } from "../vee";

const ON = { type: "switchFix", on: true };
const OFF = { type: "switchFix", on: false };
const SENSOR = { width: 3024, height: 4032 };

const between = (min, max) => fc.integer({ min, max });
const hundredths = (min, max) => between(min, max).map((n) => n / 100);
const angleOf = ({ draft, view }) => measureAngle(draft, view);
const veeOf = (draft) => VEE_POINTS.map((key) => draft[key]);
const cornersOf = (marks) => [1, 2, 3, 4].map((n) => marks[`corner${n}`]);

const takenInApp = ({ camera }) => ({
  size: camera.size,
  focal35Mm: camera.focal35Mm,
  tilt: tiltFromGravity(gravityOf(camera), 0),
});
const fromGallery = (scene, focal35Mm = scene.camera.focal35Mm) => ({
  ...takenInApp(scene),
  focal35Mm,
  tilt: null,
});

/** Cuts a window out of the photo. The file still names the lens, as editors keep it. */
function crop(scene, focal35Mm, { left, top, width, height }) {
  const size = { width: Math.round(width), height: Math.round(height) };
  const marks = Object.entries(markPoints(scene)).map(([name, { x, y }]) => [
    name,
    {
      x: (x * SENSOR.width - left * (SENSOR.width - size.width)) / size.width,
      y:
        (y * SENSOR.height - top * (SENSOR.height - size.height)) / size.height,
    },
  ]);
  return {
    photo: { size, focal35Mm, tilt: null },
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
  const errors = [];
  const numRuns = 500;
  const property = fc.property(fc.noBias(cases), ({ scene, photo, marks }) => {
    const state = applyFix(withVee(photo, marks), marks, scene);
    expect(veeOf(state.draft)).toEqual(veeOf(marks));
    expect(veeOf(marks).every((at) => isInView(state.view, at))).toBe(true);
    const off = applyActions(state, OFF);
    expect(veeOf(off.draft)).toEqual(veeOf(marks));
    expect(off.view).toEqual(plainView(photo.size));

    if (state.draft.topDownMethod === "none" || fixWarning(state)) return;
    errors.push(Math.abs(angleOf(state) - scene.angleDeg));
    expect(angleOf(applyActions(off, ON))).toBe(angleOf(state));
  });
  fc.assert(property, { seed: 15, numRuns });
  expect(errors.filter((error) => error > 3).length).toBeLessThan(
    numRuns / 100,
  );
  expect(Math.max(...errors)).toBeLessThan(5);
  return errors.length / numRuns;
}

test("by corners, at any tilt, crop, zoom and place of the feet, angles are right or marked, and no point moves", () => {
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
  expect(corrected).toBeGreaterThan(0.6);
});

test("by tilt, through any main lens, angles are right or marked, and no point moves", () => {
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
  expect(corrected).toBeGreaterThan(0.5);
});

test("exact corners in any order give the angle", () => {
  const orders = fc.shuffledSubarray([1, 2, 3, 4], { minLength: 4 });
  const scene = aScene({ angleDeg: 120 });
  const marks = markPoints(scene);
  fc.assert(
    fc.property(orders, (order) => {
      const shuffled = Object.fromEntries(
        order.map((from, to) => [`corner${to + 1}`, marks[`corner${from}`]]),
      );
      const state = straighten(withVee(fromGallery(scene), marks), shuffled, 2);
      expect(angleOf(state)).toBeCloseTo(120, 0);
      expect(state.draft.sideLengths).toBeNull();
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

  test("needs a rectangle's sides if the photo names no lens, or is plainly cut", () => {
    const cut = { ...fromGallery(scene), size: { width: 800, height: 900 } };
    expect(validateCorners(noLens, form)).toBe("noLens");
    expect(validateCorners(cut, form)).toBe("noLens");
  });

  test("a mat seen square on cannot show a zoom, so it wants its sides or the tilt", () => {
    const squareOn = aScene({
      spinDeg: 0,
      turnDeg: 0,
      tiltDeg: 55,
      angleDeg: 120,
    });
    const mat = markPoints(squareOn);
    const warningBy = (photo) =>
      fixWarning(straighten(withVee(photo, mat), mat, 2));
    expect(warningBy(fromGallery(squareOn))).toBe("needsSides");
    expect(warningBy(takenInApp(squareOn))).toBeNull();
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

  test("survives switching the fix off and on", () => {
    const placed = applyActions(
      withVee(noLens, marks),
      ON,
      ...placeCorners(marks),
    );
    expect(applyActions(placed, OFF, ON)).toEqual(placed);
  });

  test("gives way to the tilt on Cancel, or when the fix is switched off and on", () => {
    const tilted = applyActions(withVee(takenInApp(scene), marks), ON);
    const placed = applyActions(
      tilted,
      { type: "openCorners" },
      ...placeCorners(marks),
    );
    expect(applyActions(placed, { type: "cancelCorners" })).toEqual(tilted);
    for (const state of [placed, straighten(tilted, marks, 2)]) {
      expect(applyActions(state, OFF, ON)).toMatchObject({
        step: "vee",
        view: tilted.view,
        cornerForm: { corners: cornersOf(marks) },
      });
    }
  });

  test("keeps the typed lengths when Square is chosen, also once saved", () => {
    const square = applyActions(
      straighten(withVee(noLens, marks), marks, 2),
      { type: "editCorners", change: { shape: "square" } },
      { type: "straighten" },
    );
    expect(angleOf(square)).not.toBeCloseTo(scene.angleDeg, 0);
    for (const state of [square, initialEditorState(noLens, square.draft)]) {
      expect(state.cornerForm.sides).toEqual(["2", "1"]);
    }
  });

  test("warns of a 2:1 mat called a square, when the lens can tell", () => {
    const state = straighten(withVee(fromGallery(scene), marks), marks, 1);
    expect(fixWarning(state)).toBe("checkCorners");
  });

  test.each([1, 2])(
    "warns when a corner of a %i:1 shape is misplaced, and the lens is certain",
    (aspect) => {
      const tile = aScene({ aspect, angleDeg: 120 });
      const exact = markPoints(tile);
      const start = withVee(takenInApp(tile), exact);
      expect(fixWarning(straighten(start, exact, aspect))).toBeNull();

      const corner2 = { ...exact.corner2, x: exact.corner2.x - 0.08 };
      const state = straighten(start, { ...exact, corner2 }, aspect);
      expect(Math.abs(angleOf(state) - 120)).toBeGreaterThan(3);
      expect(fixWarning(state)).toBe("checkCorners");
    },
  );
});

test("corners that the stored tilt does not fit, as on a wall, are read without it", () => {
  const scene = aScene({ aspect: 1 });
  const marks = markPoints(scene);
  const photo = { ...takenInApp(scene), tilt: { pitchDeg: 90, rollDeg: 0 } };
  const state = straighten(withVee(photo, marks), marks, 1);
  expect([angleOf(state), fixWarning(state)]).toEqual([60, null]);
});

test("too steep means the lens axis is over 60° from straight down", () => {
  const photo = takenInApp(aScene());
  const draft = initialDraft(photo.size);
  const warningAt = (pitchDeg, rollDeg) =>
    fixWarning(
      applyActions(
        withVee({ ...photo, tilt: { pitchDeg, rollDeg } }, draft),
        ON,
      ),
    );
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

describe("a measurement stored without its view opens with the angle that it saved", () => {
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

  // The angles are those that releases 0.1.0 and 0.2.0 computed.
  test.each([
    [117.4, {}, {}],
    [108.7, { tilt: { pitchDeg: 40, rollDeg: -7 } }, byTilt],
    [83, steep, byTilt],
    [133.5, {}, bySquare],
    [114.9, {}, byLens],
    [120.3, cropped, byLens],
  ])("%d°", (angleDeg, info, fix) => {
    const photo = { ...fromGallery(aScene(), null), ...info };
    const draft = { ...initialDraft(photo.size), ...vee, ...fix };
    const state = initialEditorState(photo, draft);
    expect([angleOf(state), state.draft]).toEqual([angleDeg, draft]);
    const looked = applyActions(
      state,
      { type: "openCorners" },
      { type: "cancelCorners" },
    );
    expect(angleOf(looked)).toBe(angleDeg);
  });
});
