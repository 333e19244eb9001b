// Seeded turnout photos, with corners placed by a finger that slips. Lengths are in
// metres. It knows nothing of how the app straightens them.
import fc from "fast-check";
import type { Point } from "@/core/geometry/point";
import { tiltFromGravity } from "@/core/geometry/tilt";
import { gravityOf, project } from "./floor";

const SENSOR = { width: 3024, height: 4032 };
/** About the room for the photo on a 390×844 screen, in points. */
const STAGE = { width: 366, height: 369 };
const SLIP_POINTS = 2;

export type FloorTrial = NonNullable<ReturnType<typeof drawTrial>>;

const step = ({ x, y }: Point, length: number, degrees: number): Point => ({
  x: x + length * Math.cos((degrees * Math.PI) / 180),
  y: y + length * Math.sin((degrees * Math.PI) / 180),
});

type Between = (min: number, max: number) => number;

const pickWith =
  (between: Between) =>
  <const T>(...options: T[]) =>
    options[Math.floor(between(0, options.length))];

/** Chosen before the geometry, so that what seldom fits in a photo keeps its share. */
function drawKind(between: Between) {
  const pick = pickWith(between);
  const tile = pick(0.3, 0.4, 0.6);
  return {
    source: pick("app", "whole", "whole", "zoomed", "cropped"),
    feet: pick("on", "beside", "far"),
    sides: pick<number[]>([tile, tile], [tile, tile], [0.6, 0.3], [1.2, 0.6]),
    namesLens: pick(true, true, false),
    pinch: pick(1, between(1, 4)),
  };
}

type Kind = ReturnType<typeof drawKind>;

/** Null if the tile or the feet are not in the photo. */
function drawTrial(between: Between, kind: Kind) {
  const { source, feet, namesLens, pinch } = kind;
  const sides = feet === "far" ? [0.4, 0.4] : kind.sides;
  const pick = pickWith(between);
  const within = (limit: number) => between(-limit, limit);

  // The file says 26 mm, whatever the lens, the digital zoom and the crop.
  const zoom = namesLens ? between(1.2, 2) : pick(0.5, between(1.2, 2));
  const camera = {
    size: SENSOR,
    focal35Mm: between(24, 28) * (source === "zoomed" ? zoom : 1),
    tiltDeg: between(10, 60),
    spinDeg: within(15),
  };
  const height = between(1, 1.5);
  const [across, down] = [0, 1].map(() =>
    source === "cropped" ? between(0.5, 1) : 1,
  );
  const [left, top] = [between(0, 1 - across), between(0, 1 - down)];
  const size = { width: across * SENSOR.width, height: down * SENSOR.height };

  const ahead = height * Math.tan((camera.tiltDeg * Math.PI) / 180);
  const middle = { x: within(0.4), y: ahead + between(-0.7, 0.2) };
  const turnDeg = pick(within(5), between(0, 360));
  const [long, short] = sides;
  const corner = (x: number, y: number) =>
    step(step(middle, (x * long) / 2, turnDeg), (y * short) / 2, turnDeg + 90);
  const reach = {
    on: between(0, short / 2),
    beside: short / 2 + 0.15,
    far: 0.9,
  };
  const heels = step(middle, reach[feet], between(0, 360));
  const angleDeg = between(60, 170);
  const facingDeg = pick(90 + within(20), 270 + within(20), between(0, 360));
  const points = [
    heels,
    step(heels, 0.24, facingDeg - angleDeg / 2),
    step(heels, 0.24, facingDeg + angleDeg / 2),
    ...[corner(-1, 1), corner(1, 1), corner(1, -1), corner(-1, -1)],
  ].map((onFloor) => {
    const { x, y } = project(camera, [onFloor.x, onFloor.y, -height]);
    return { x: (x - left) / across, y: (y - top) / down };
  });
  if (!points.every(({ x, y }) => Math.min(x, y, 1 - x, 1 - y) > 0.01)) {
    return null;
  }

  const scale =
    pinch * Math.min(STAGE.width / size.width, STAGE.height / size.height);
  const slipped = points.map(({ x, y }) => ({
    x: x + within(SLIP_POINTS) / scale / size.width,
    y: y + within(SLIP_POINTS) / scale / size.height,
  }));
  const veeOf = ([vertex, armA, armB]: Point[]) => ({ vertex, armA, armB });
  const { pitchDeg, rollDeg } = tiltFromGravity(gravityOf(camera), 0);
  const tilt = { pitchDeg: pitchDeg + within(2), rollDeg: rollDeg + within(2) };
  return {
    ...kind,
    sides,
    angleDeg,
    photo: {
      size,
      focal35Mm: namesLens ? 26 : null,
      tilt: source === "app" ? tilt : null,
    },
    vee: veeOf(points),
    slippedVee: veeOf(slipped),
    corners: slipped.slice(3),
    zoom: scale * Math.max(size.width, size.height),
  };
}

export function floorTrials(
  seed: number,
  count: number,
  fixed: Partial<Kind> = {},
): FloorTrial[] {
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), {
    seed,
    numRuns: 1,
  });
  const between: Between = (min, max) =>
    min + ((max - min) * numbers.next().value) / 2 ** 31;
  return Array.from({ length: count }, () => {
    const kind = { ...drawKind(between), ...fixed };
    for (;;) {
      const trial = drawTrial(between, kind);
      if (trial) return trial;
    }
  });
}
