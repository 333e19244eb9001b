import fc from "fast-check";
import { tiltFromGravity } from "@/core/geometry/tilt";
import { gravityOf, markSpots } from "@/testing/floor";
import { aScene } from "@/testing/floor-photos";
import { pictureFor } from "../draft";
import { isTooSteep } from "../floor-plane";
import { plainPicture, shows, spotAt } from "../picture";
import { broughtIntoView, readingOf, VEE_POINTS } from "../vee";

const between = (min, max) => fc.integer({ min, max });
const BY_TILT = { topDownMethod: "tilt", corners: null, square: false };
const byCorners = (corners, square = false) => ({
  topDownMethod: "fourPoint",
  corners,
  square,
});

const photoOf = ({ camera }) => ({
  ...camera,
  tilt: tiltFromGravity(gravityOf(camera), 0),
});

const scenes = fc
  .record({
    tiltDeg: between(0, 60),
    spinDeg: between(-180, 180),
    focal35Mm: between(13, 30),
    angleDeg: between(1, 359),
    turnDeg: between(0, 359),
    aspect: fc.constantFrom(1, 1.5, 2),
  })
  .map(aScene);

test("both fixes give the floor's angle, with the corners in any order", () => {
  const orders = fc.shuffledSubarray([1, 2, 3, 4], { minLength: 4 });
  fc.assert(
    fc.property(scenes, orders, (scene, order) => {
      const spots = markSpots(scene);
      const corners = order.map((number) => spots[`corner${number}`]);
      for (const fix of [BY_TILT, byCorners(corners)]) {
        const picture = pictureFor(photoOf(scene), fix);
        expect(readingOf(spots, picture)).toBe(scene.angleDeg);
      }
    }),
  );
});

test("a square needs no lens, and an unknown lens is taken as 26 mm", () => {
  const read = (scene, square) => {
    const { corner1, corner2, corner3, corner4, ...vee } = markSpots(scene);
    const fix = byCorners([corner1, corner2, corner3, corner4], square);
    const photo = { ...photoOf(scene), focal35Mm: null };
    return readingOf(vee, pictureFor(photo, fix));
  };
  const ultraWide = aScene({
    focal35Mm: 13,
    aspect: 1,
    turnDeg: 0,
    tiltDeg: 55,
  });
  expect(read(ultraWide, true)).toBe(60);
  expect(Math.abs(read(ultraWide, false) - 60)).toBeGreaterThan(2);
  expect(read(aScene(), false)).toBe(60);
});

test.each([
  ["dented", [0.1, 0.1, 0.9, 0.1, 0.5, 0.3, 0.5, 0.9]],
  ["three in a line", [0.1, 0.1, 0.5, 0.1, 0.9, 0.1, 0.5, 0.9]],
  ["two together", [0.1, 0.1, 0.1, 0.1, 0.9, 0.1, 0.5, 0.9]],
  ["all together", Array(8).fill(0.5)],
])("corners that are %s are refused", (_, numbers) => {
  const corners = [0, 2, 4, 6].map((i) => ({
    x: numbers[i],
    y: numbers[i + 1],
  }));
  expect(pictureFor(photoOf(aScene()), byCorners(corners))).toBeNull();
});

test("too steep means the lens axis is over 60° from straight down", () => {
  expect(isTooSteep({ pitchDeg: 60, rollDeg: 0 })).toBe(false);
  expect(isTooSteep({ pitchDeg: -61, rollDeg: 0 })).toBe(true);
  expect(isTooSteep({ pitchDeg: 50, rollDeg: 50 })).toBe(true);
});

test.each([140, 180])("a photo at %i° shows no floor to fix", (tiltDeg) => {
  expect(pictureFor(photoOf(aScene({ tiltDeg })), BY_TILT)).toBeNull();
});

test("at any tilt the picture is bounded, and every handle is within reach", () => {
  const share = between(0, 100).map((percent) => percent / 100);
  const spot = fc.record({ x: share, y: share });
  const vees = fc.record({ vertex: spot, armA: spot, armB: spot });
  fc.assert(
    fc.property(
      between(0, 110),
      between(-180, 180),
      vees,
      spot,
      (tiltDeg, spinDeg, vee, drop) => {
        const picture = pictureFor(
          photoOf(aScene({ tiltDeg, spinDeg })),
          BY_TILT,
        );
        const { width, height } = picture.size;
        expect(Math.max(width, height)).toBe(1024);

        const moved = broughtIntoView(vee, picture);
        const dropped = spotAt(picture, {
          x: drop.x * width,
          y: drop.y * height,
        });
        for (const at of [...VEE_POINTS.map((key) => moved[key]), dropped]) {
          if (!at) continue;
          expect(shows(picture, at)).toBe(true);
          expect(shows(plainPicture(picture.size), at)).toBe(true);
        }
      },
    ),
    { numRuns: 500 },
  );
});

test("an arm that ends on the far floor is shortened, and keeps its angle", () => {
  const picture = pictureFor(photoOf(aScene({ tiltDeg: 52 })), BY_TILT);
  const vee = {
    vertex: { x: 0.4, y: 0.7 },
    armA: { x: 0.8, y: 0.8 },
    armB: { x: 0.6, y: 0.05 },
  };
  const moved = broughtIntoView(vee, picture);
  expect(moved.armB).not.toEqual(vee.armB);
  expect(readingOf(moved, picture)).toBe(readingOf(vee, picture));
});
