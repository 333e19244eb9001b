// The drawn dancer in front of the fake camera, and the real models behind it.
import { createHash } from "node:crypto";
import { dancerPicture } from "@/testing/dancer/picture";
import { poseAt, secondsOf, type Timeline } from "@/testing/dancer/timeline";
import { loadInNode, type NodeModel } from "@/testing/litert-in-node";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { fakeTflite } from "@/testing/phone/fake-tflite";
import { clock } from "../native/clock";
import { memoized } from "../rules/source";
import type { User } from "./user";

const SIZE = { width: 720, height: 1280 };
const STANCE = { direction: "side", facing: "right" } as const;
const STANDING_DEG = 10;
const FRAME_MS = 100;
const SECOND_MODEL_MS = 250;

const pictureAt = memoized((angleDeg: number) =>
  dancerPicture(SIZE, { ...STANCE, angleDeg }),
);

/** Every launch shows the models much the same frames, so equal input is computed once. */
function oncePerContent<Bytes extends NodeJS.ArrayBufferView, T>(
  compute: (bytes: Bytes) => T,
) {
  const results = new Map<string, T>();
  return (bytes: Bytes): T => {
    const hash = createHash("sha1").update(bytes).digest("hex");
    if (!results.has(hash)) results.set(hash, compute(bytes));
    return results.get(hash) as T;
  };
}

fakeTflite.load = oncePerContent(async (file: Buffer): Promise<NodeModel> => {
  const model = await clock.waitFor(loadInNode(file));
  return { ...model, run: oncePerContent(model.run) };
});
fakeTflite.runTime = () =>
  new Promise((done) => clock.timers.setTimeout(done, SECOND_MODEL_MS));

export function standInFrame(): void {
  fakeCamera.scene = () => pictureAt(STANDING_DEG);
  fakeCamera.frameMs = FRAME_MS;
  fakeCamera.videoSeconds = null;
}

/** She lifts her leg to the side, holds it, and lowers it. */
export async function lift(user: User, toDeg: number): Promise<void> {
  const timeline: Timeline = {
    ...STANCE,
    steps: [
      { kind: "stand", seconds: 1 },
      { kind: "rise", seconds: 1, toDeg },
      { kind: "hold", seconds: 1.5 },
      { kind: "lower", seconds: 1 },
      { kind: "stand", seconds: 0.5 },
    ],
  };
  let frames = 0;
  fakeCamera.scene = () =>
    pictureAt(
      Math.round(poseAt(timeline, (frames++ * FRAME_MS) / 1000)!.angleDeg),
    );
  await user.wait(secondsOf(timeline) * 1000);
  standInFrame();
}
