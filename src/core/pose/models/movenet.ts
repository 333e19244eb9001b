// Decodes MoveNet Lightning's maps. Positions here are in cells of its grid.
import { distance, midpoint, type Point } from "@/core/geometry/point";
import {
  type Body,
  buildLegs,
  keypoint,
  type LegPoints,
  type Legs,
} from "@/core/pose/body";
import { type Crop, toFrame } from "@/core/pose/crop";
import type { Keypoint } from "@/core/pose/pose-frame";

export const MOVENET_SIDE = 192;

/** Body centres, joint heat, the way from a centre to each joint, and offsets. */
export type MoveNetMaps = readonly Float32Array[];

const GRID = 48;
const JOINTS = 17;
// Each is the left joint, and the right one follows it.
const SHOULDER = 5;
const HIP = 11;
const KNEE = 13;
const ANKLE = 15;
const SEARCH_RADIUS = 12;

/** The cell with the most heat for its distance from `near`, as in MoveNet's own decoder. */
function strongestCell(
  map: Float32Array,
  channels: number,
  channel: number,
  near: Point,
  radius: number,
): number {
  "worklet";
  const nearX = Math.min(GRID - 1, Math.max(0, near.x));
  const nearY = Math.min(GRID - 1, Math.max(0, near.y));
  const left = Math.max(0, Math.round(nearX) - radius);
  const right = Math.min(GRID - 1, Math.round(nearX) + radius);
  const bottom = Math.min(GRID - 1, Math.round(nearY) + radius);
  let cell = Math.round(nearY) * GRID + Math.round(nearX);
  let top = 0;
  let floor = 0.01;
  for (let y = Math.max(0, Math.round(nearY) - radius); y <= bottom; y++) {
    let at = (y * GRID + left) * channels + channel;
    for (let x = left; x <= right; x++, at += channels) {
      if (map[at] <= floor) continue;
      const weighed = map[at] / (Math.hypot(x - nearX, y - nearY) + 1.8);
      if (weighed <= top) continue;
      top = weighed;
      floor = Math.max(floor, top * 1.8);
      cell = y * GRID + x;
    }
  }
  return cell;
}

/** A cell's position, moved by a map that holds a y and an x for each joint. */
function offsetCell(map: Float32Array, cell: number, joint: number): Point {
  "worklet";
  const at = (cell * JOINTS + joint) * 2;
  return {
    x: (cell % GRID) + map[at + 1],
    y: Math.floor(cell / GRID) + map[at],
  };
}

/** The angle does not care which leg is left, so both sides' heat counts. */
function pairHeatAround(heat: Float32Array, cell: number, pair: number) {
  "worklet";
  const x = cell % GRID;
  const y = Math.floor(cell / GRID);
  let top = 0;
  for (let v = Math.max(0, y - 1); v <= Math.min(GRID - 1, y + 1); v++) {
    for (let u = Math.max(0, x - 1); u <= Math.min(GRID - 1, x + 1); u++) {
      const at = (v * GRID + u) * JOINTS + pair;
      top = Math.max(top, heat[at] + heat[at + 1]);
    }
  }
  return top;
}

function jointOf(
  maps: MoveNetMaps,
  centre: number,
  pair: number,
  side: number,
): Keypoint {
  "worklet";
  const joint = pair + side;
  const expected = offsetCell(maps[2], centre, joint);
  const cell = strongestCell(maps[1], JOINTS, joint, expected, SEARCH_RADIUS);
  const score = Math.min(1, pairHeatAround(maps[1], cell, pair));
  return keypoint(offsetCell(maps[3], cell, joint), score);
}

/** The highest peak of either side's heat above `floor`, among those that fit. */
function peakOf(
  maps: MoveNetMaps,
  pair: number,
  floor: number,
  fits: (at: Point) => boolean,
): Keypoint | null {
  "worklet";
  const heat = maps[1];
  const end = heat.length;
  let peak = null;
  let top = floor;
  for (let at = pair; at < end; at += JOINTS) {
    const sum = heat[at] + heat[at + 1];
    if (sum <= top) continue;
    const cell = (at - pair) / JOINTS;
    if (sum < pairHeatAround(heat, cell, pair) - 1e-6) continue;
    const point = offsetCell(
      maps[3],
      cell,
      heat[at] > heat[at + 1] ? pair : pair + 1,
    );
    if (!fits(point)) continue;
    top = sum;
    peak = keypoint(point, Math.min(1, sum));
  }
  return peak;
}

/** The leg between a hip and an ankle, with the best knee near its middle. */
function legTo(maps: MoveNetMaps, hip: Keypoint, ankle: Keypoint): LegPoints {
  "worklet";
  const halfway = midpoint(hip, ankle);
  const limit = 0.35 * distance(hip, ankle);
  const knee = peakOf(maps, KNEE, 0.04, (at) => distance(at, halfway) < limit);
  return { hip, knee: knee ?? keypoint(halfway, 0), ankle };
}

/** In an arabesque both ankles often land on the standing foot. Looks again. */
function recoverLostLeg(
  maps: MoveNetMaps,
  sure: LegPoints,
  other: LegPoints,
): LegPoints {
  "worklet";
  const hips = midpoint(sure.hip, other.hip);
  const length = distance(hips, sure.knee) + distance(sure.knee, sure.ankle);
  const collapsed = distance(sure.ankle, other.ankle) < 0.12 * length;
  if (!collapsed && other.ankle.score >= 0.3) return other;
  const ankle = peakOf(
    maps,
    ANKLE,
    collapsed ? 0.1 : Math.max(0.04, other.ankle.score),
    (at) =>
      distance(at, sure.ankle) > 0.25 * length &&
      distance(at, hips) > 0.4 * length &&
      distance(at, hips) < 1.35 * length,
  );
  if (!ankle) return other;
  return legTo(maps, other.hip, ankle);
}

/** Knees and ankles are found apart, so a knee can land on the wrong leg. */
function reassignKnees(maps: MoveNetMaps, a: LegPoints, b: LegPoints): Legs {
  "worklet";
  const shinOf = (leg: LegPoints) => distance(leg.knee, leg.ankle);
  const crossed =
    distance(a.knee, b.ankle) + distance(b.knee, a.ankle) <
    shinOf(a) + shinOf(b);
  const first = crossed ? { hip: a.hip, knee: b.knee, ankle: a.ankle } : a;
  const second = crossed ? { hip: b.hip, knee: a.knee, ankle: b.ankle } : b;
  const withOwnKnee = (leg: LegPoints, other: LegPoints) =>
    shinOf(leg) > 1.5 * Math.max(shinOf(other), distance(other.hip, other.knee))
      ? legTo(maps, leg.hip, leg.ankle)
      : leg;
  return [withOwnKnee(first, second), withOwnKnee(second, first)];
}

/** The body nearest the middle of the crop, or null if there is none. */
export function decodeMoveNet(maps: MoveNetMaps, crop: Crop): Body | null {
  "worklet";
  const centre = strongestCell(
    maps[0],
    1,
    0,
    { x: GRID / 2, y: GRID / 2 },
    GRID,
  );
  const legOf = (side: number) => ({
    hip: jointOf(maps, centre, HIP, side),
    knee: jointOf(maps, centre, KNEE, side),
    ankle: jointOf(maps, centre, ANKLE, side),
  });
  const a = legOf(0);
  const b = legOf(1);
  const left = jointOf(maps, centre, SHOULDER, 0);
  const right = jointOf(maps, centre, SHOULDER, 1);
  const neck = keypoint(
    midpoint(left, right),
    Math.max(left.score, right.score),
  );
  const seen = [
    left,
    right,
    a.hip,
    a.knee,
    a.ankle,
    b.hip,
    b.knee,
    b.ankle,
  ].filter((joint) => joint.score > 0.2);
  if (seen.length < 4) return null;
  const legs =
    a.ankle.score >= b.ankle.score
      ? reassignKnees(maps, a, recoverLostLeg(maps, a, b))
      : reassignKnees(maps, recoverLostLeg(maps, b, a), b);
  const place = ({ x, y, score }: Keypoint) =>
    keypoint(toFrame(crop, x / GRID, y / GRID), score);
  return {
    legs: buildLegs((side, joint) => place(legs[side][joint])),
    neck: place(neck),
  };
}
