import fc from "fast-check";
import { midpoint } from "@/core/geometry/point";
import { buildLegs, keypoint } from "@/core/pose/body";
import { classifyPose } from "@/core/pose/classify/classify-pose";
import { readFacing } from "@/core/pose/classify/facing";
import { BLAZEPOSE_SIDE, LANDMARK } from "@/core/pose/models/blazepose";

const sin = (deg) => Math.sin((deg * Math.PI) / 180);
const cos = (deg) => Math.cos((deg * Math.PI) / 180);

/**
 * Landmarks as BlazePose gives them, for a leg raised on the picture's right.
 * Each yaw is 0 towards the camera, 90 towards that leg and -90 away from it.
 */
function landmarks(pose, { flip = 1, tiltDeg = 0, scale = 4, y = 500 } = {}) {
  const { yawDeg, headDeg = yawDeg, leanDeg = 0 } = pose;
  const { liftDeg = 90, shinDeg = liftDeg } = pose;
  const place = (across, down, z = 0, turnDeg = 0) => {
    const deg = turnDeg + tiltDeg;
    return {
      x: 500 + flip * scale * (across * cos(deg) - down * sin(deg)),
      y: y + scale * (across * sin(deg) + down * cos(deg)),
      z: 3 * scale * z,
    };
  };
  const pair = (left, right) => (flip > 0 ? [left, right] : [right, left]);
  const onTorso = (half, deg, height) =>
    pair(
      place(half * cos(deg), -height, half * sin(deg), -leanDeg),
      place(-half * cos(deg), -height, -half * sin(deg), -leanDeg),
    );
  const knee = [25 * sin(liftDeg), 25 * cos(liftDeg)];
  const foot = place(knee[0] + 24 * sin(shinDeg), knee[1] + 24 * cos(shinDeg));
  return {
    nose: place(5 * sin(headDeg), -40, 0, -leanDeg),
    ear: onTorso(4, headDeg, 40),
    shoulder: onTorso(9, yawDeg, 30),
    hip: onTorso(5, yawDeg, 0),
    knee: pair(place(...knee), place(0, 25)),
    ankle: pair(foot, place(0, 49)),
  };
}

function classifyDirection(points) {
  const tensor = new Float32Array(39 * 5);
  for (const [name, found] of Object.entries(points))
    tensor.set(
      [found].flat().flatMap(({ x, y, z }) => [x, y, z, 0, 0]),
      5 * LANDMARK[name],
    );
  const side = BLAZEPOSE_SIDE;
  const crop = { x: side / 2, y: side / 2, side, turn: 0, mirrored: false };
  const body = {
    legs: buildLegs((leg, joint) => keypoint(points[joint][leg], 1)),
    neck: midpoint(...points.shoulder),
  };
  const size = { width: 1000, height: 1000 };
  return (
    classifyPose(body, size, [readFacing([tensor], crop)])?.direction ?? null
  );
}

const cameras = fc.record({
  flip: fc.constantFrom(1, -1),
  tiltDeg: fc.integer({ min: -10, max: 10 }),
  scale: fc.integer({ min: 1, max: 8 }),
});

test.each([
  ["à la seconde", "side", { yawDeg: 0 }],
  ["the same, seen from behind", "side", { yawDeg: 180 }],
  ["the same, looking at the foot", "side", { yawDeg: 20, headDeg: 80 }],
  ["the same, looking away from it", "side", { yawDeg: 0, headDeg: -80 }],
  ["the same, beside the ear", "side", { yawDeg: 0, liftDeg: 175 }],
  ["devant", "front", { yawDeg: 85, leanDeg: 10 }],
  ["devant by the head", "front", { yawDeg: 85, liftDeg: 165, leanDeg: 30 }],
  ["an arabesque", "back", { yawDeg: -85, leanDeg: 35 }],
  ["an open arabesque", "back", { yawDeg: -30, headDeg: -70, leanDeg: 30 }],
  [
    "an open attitude, facing the camera",
    "back",
    { yawDeg: -30, headDeg: 0, shinDeg: 170 },
  ],
  ["a penché past 180°", "back", { yawDeg: -85, liftDeg: 185, leanDeg: 110 }],
  [
    "a standing split, whichever way the model turns her",
    "back",
    { yawDeg: 85, liftDeg: 160, leanDeg: 150 },
  ],
  ["halfway from side to front", null, { yawDeg: 42 }],
  ["halfway from side to back", null, { yawDeg: -38, headDeg: 0 }],
  ["a face that contradicts the body", null, { yawDeg: -85, headDeg: 85 }],
  ["a knee that contradicts the body", null, { yawDeg: -85, shinDeg: 10 }],
  ["a torso laid over sideways", null, { yawDeg: 0, leanDeg: 90 }],
  ["a leg that hides the torso", null, { yawDeg: 85, liftDeg: 175 }],
  ["a low leg", null, { yawDeg: 0, liftDeg: 25 }],
])("%s gives %s from any camera", (_name, expected, pose) => {
  fc.assert(
    fc.property(cameras, (camera) => {
      expect(classifyDirection(landmarks(pose, camera))).toBe(expected);
    }),
    { seed: 1 },
  );
});

test("with the head at the picture's edge, only a clear profile is named", () => {
  const cropped = (yawDeg) =>
    classifyDirection(landmarks({ yawDeg }, { y: 170 }));
  expect([0, -85, 85].map(cropped)).toEqual([null, "back", "front"]);
});

test.each([
  ["lying on her back", "front", { yawDeg: 85 }, -85],
  ["lying on her side", "side", { yawDeg: 0 }, -85],
  ["a straddle", "side", { yawDeg: 0, liftDeg: 160, leanDeg: 80 }, 80],
  ["a front split", "front", { yawDeg: 80, liftDeg: 160, leanDeg: 80 }, 80],
  [
    "the same, facing the other leg",
    "front",
    { yawDeg: -80, liftDeg: 160, leanDeg: 80 },
    80,
  ],
  [
    "a split at an angle to the phone",
    null,
    { yawDeg: 40, liftDeg: 160, leanDeg: 80 },
    80,
  ],
])("on the floor, %s gives %s", (_name, expected, pose, tiltDeg) => {
  for (const flip of [1, -1])
    expect(classifyDirection(landmarks(pose, { tiltDeg, flip }))).toBe(
      expected,
    );
});
