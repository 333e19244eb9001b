// The pipeline against scripted models, which make the mistakes that the real ones do.
import { midpoint } from "@/core/geometry/point";
import { jointsIn } from "@/testing/dancer/skeleton";
import { buildLegs, keypoint } from "../body";
import { acceptFrame, acceptVerification, createPipeline } from "../pipeline";
import { frameFromRgba } from "../pose-frame";
import { cropsFor } from "../tracking/estimator";

const SIZE = { width: 1280, height: 720 };
const STEP_MS = 100;
const SQUARE = { yawDeg: 0, shoulderWidth: 0.4, noseOffset: 0 };

function body(angleDeg, { score = 0.9, across = 0.5 } = {}) {
  const pose = { angleDeg, across, direction: "side", facing: "right" };
  const joints = Object.values(jointsIn(SIZE, pose));
  const { x, y } = midpoint(joints[0].hip, joints[1].hip);
  return {
    legs: buildLegs((side, joint) => keypoint(joints[side][joint], score)),
    neck: { x, y: y - 150, score },
  };
}

/**
 * `show` plays a scene for so many frames, and gives their samples. In a scene each model
 * finds a body. BlazePose answers a frame later, and its result lasts while the scene does.
 */
function camera() {
  const pipeline = createPipeline(1);
  const rgba = new Uint8Array(SIZE.width * SIZE.height * 4);
  const holds = new Map();
  const runs = { blazePose: 0 };
  let [nowMs, brightness, answer] = [0, 0, null];

  function show(frames, moveNet, blazePose = moveNet, facing = SQUARE) {
    brightness = (brightness + 50) % 250;
    rgba.fill(brightness);
    const pixel = [9, 9, brightness];
    const patch = { samples: pixel, core: pixel, spacing: 1, contrast: 20 };
    const handle = ({ report, request }) => {
      for (const { hold } of report.holds) holds.set(hold.id, hold);
      if (!request) return report.sample;
      runs.blazePose++;
      const { timestampMs, crop: nextCrop } = request;
      answer = {
        timestampMs,
        body: blazePose,
        facing,
        nextCrop,
        patches: [patch, patch, patch],
      };
      return report.sample;
    };
    return Array.from({ length: frames }, () => {
      const due = answer;
      answer = null;
      if (due) handle(acceptVerification(pipeline, due));
      const frame = frameFromRgba({ ...SIZE, rgba }, (nowMs += STEP_MS), "");
      const found = cropsFor(pipeline.estimator, frame).map(() => moveNet);
      return handle(acceptFrame(pipeline, frame, found, () => true));
    });
  }
  return { show, runs, holds: () => [...holds.values()] };
}

const near = (deg) => expect.closeTo(deg, -0.5);

describe("when MoveNet is sure that she stands, though a leg is by her head", () => {
  test("a dancer who is found so is read and held", () => {
    const { show, holds } = camera();
    expect(show(10, body(8), body(170)).at(-1).angleDeg).toEqual(near(170));
    expect(holds()).toMatchObject([{ angleDeg: near(170) }]);
  });

  test("one who did stand is read within two seconds", () => {
    const { show } = camera();
    show(5, body(8));
    expect(show(20, body(8), body(170)).at(-1).angleDeg).toEqual(near(170));
  });
});

test("standing still, she is checked only every few seconds", () => {
  const { show, runs } = camera();
  show(100, body(8));
  expect(runs.blazePose).toBe(3);
});

test("a high leg whose direction is unclear takes that of its way up", () => {
  const named = (wayUp) => {
    const { show, holds } = camera();
    for (const deg of wayUp) show(1, body(deg));
    show(12, body(170), body(170), { ...SQUARE, yawDeg: 42 });
    return holds().map(({ direction }) => direction);
  };
  expect(named([])).toEqual([null]);
  expect(named([10, 10, 50, 90, 120, 135, 150])).toEqual(["side"]);
});

test("furniture that looks like a body is never shown, and seldom checked", () => {
  const { show, runs } = camera();
  const samples = show(90, body(60, { score: 0.3 }), body(60, { score: 0 }));
  expect(samples.filter(({ legs, isInView }) => legs || isInView)).toEqual([]);
  expect(runs.blazePose).toBeLessThanOrEqual(3);
});

test("when she leaves, a small thing beside her place is not taken for her", () => {
  const { legs, neck } = body(8, { score: 0.6 });
  const shrink = (at) => ({ ...at, y: 500 + at.y / 4 });
  const small = {
    legs: buildLegs((side, joint) => shrink(legs[side][joint])),
    neck: shrink(neck),
  };
  const { show } = camera();
  show(10, body(8));
  const samples = show(20, small, body(8, { score: 0 }));
  expect(samples.filter((sample) => sample.legs)).toEqual([]);
});

test("someone whose legs cannot be made out stays in view", () => {
  const { legs, neck } = body(60);
  const faint = buildLegs((side, joint) =>
    keypoint(legs[side][joint], joint === "hip" ? 0.9 : 0.1),
  );
  for (const sample of camera().show(80, { legs: faint, neck }).slice(10))
    expect(sample).toMatchObject({
      angleDeg: null,
      isInView: true,
      footOutside: false,
    });
});

test("cut off at the thigh, she is told to step back, and squeezed legs give no reading", () => {
  const heights = { hip: 650, knee: 712, ankle: 700 };
  const squeezed = {
    legs: buildLegs((side, joint) => ({
      x: 620 + 40 * side,
      y: heights[joint],
      score: 0.8,
    })),
    neck: { x: 640, y: 450, score: 0.9 },
  };
  for (const sample of camera().show(80, squeezed).slice(10))
    expect(sample).toMatchObject({
      angleDeg: null,
      footOutside: true,
      lift: "none",
    });
});

test("an ankle that is found beside the hips gives no reading", () => {
  const { legs, neck } = body(90);
  const ankle = { ...legs[1].hip, x: legs[1].hip.x + 10 };
  const found = { legs: [legs[0], { ...legs[1], ankle }], neck };
  expect(camera().show(8, found).at(-1).angleDeg).toBeNull();
});

test("away from her last place, only someone who has walked there sets a best", () => {
  const bestsAfter = (path) => {
    const { show, holds } = camera();
    show(10, body(8));
    show(10, null, body(8, { score: 0 }));
    for (const across of path) show(1, body(8, { across }));
    show(15, body(45, { across: 0.27 }));
    return holds().length;
  };
  expect(bestsAfter([])).toBe(0);
  expect(bestsAfter([0.04, 0.08, 0.12, 0.16, 0.2, 0.24])).toBe(1);
});
