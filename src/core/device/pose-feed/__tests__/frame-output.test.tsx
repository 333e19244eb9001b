import { act, renderHook } from "@testing-library/react-native";
import sharp from "sharp";
import { distance } from "@/core/geometry/point";
import { dancerPicture } from "@/testing/dancer/picture";
import { jointsIn } from "@/testing/dancer/skeleton";
import { disk } from "@/testing/phone/fake-disk";
import { fakeFrame, undisposed } from "@/testing/phone/fake-frame";
import { phone } from "@/testing/phone/fake-phone";
import { usePoseOutput } from "../frame-output.native";
import { poseModels } from "../models.native";

const PORTRAIT = { width: 720, height: 1280 };
const LANDSCAPE = { width: 1280, height: 720 };
const side = (angleDeg) => ({ angleDeg, direction: "side", facing: "right" });

let nowMs = 1_800_000_000_000;
beforeEach(() => jest.spyOn(Date, "now").mockImplementation(() => nowMs));
afterEach(() => jest.restoreAllMocks());

const listener = (round = 0) => ({
  round,
  onSample: jest.fn(),
  onBest: jest.fn(),
  onDirection: jest.fn(),
  onModelFailure: jest.fn(),
});

async function mount(feed) {
  const hook = renderHook(usePoseOutput, { initialProps: feed });
  await act(() => poseModels().catch(() => {}));
  const deliver = (frame) => hook.result.current.onFrame(frame);
  async function show(size, pose, frames, options?) {
    const picture = dancerPicture(size, pose);
    for (let i = 0; i < frames; i++) {
      nowMs += 67;
      deliver(fakeFrame(picture, options));
      await new Promise(setImmediate);
    }
  }
  return { ...hook, deliver, show };
}

// The models stay loaded, so this comes first.
test("a model that fails to load is reported, and the next mount loads it", async () => {
  phone.become("android14");
  phone.faultAt = (step) =>
    step.startsWith("tflite.load") ? "fail" : undefined;
  const feed = listener();
  const broken = await mount(feed);
  expect(feed.onModelFailure).toHaveBeenCalledTimes(1);
  expect(broken.result.current.onFrame).toBeUndefined();

  phone.revive();
  const { result } = await mount(listener());
  expect(result.current.onFrame).toBeDefined();
  expect(disk.appPaths()).toEqual([]);
});

test.each([
  ["ios", false],
  ["ios", true],
  ["android14", false],
  ["android14", true],
])(
  "on %s, mirrored %s, the best and its still match the preview",
  async (model, mirrored) => {
    phone.become(model);
    const feed = listener();
    const { show } = await mount(feed);
    await show(PORTRAIT, side(110), 7, { mirrored });

    expect(feed.onSample).toHaveBeenCalledTimes(7);
    const [best, still] = feed.onBest.mock.lastCall;
    expect(Math.abs(best.angleDeg - 110)).toBeLessThan(4);
    const shown = { ...side(110), facing: mirrored ? "left" : "right" };
    const { ankle, knee } = jointsIn(PORTRAIT, shown).working;
    expect(
      Math.min(...best.legs.map((leg) => distance(leg.ankle, ankle))),
    ).toBeLessThan(25);

    const { data, info } = await sharp(Buffer.from(still))
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 270, height: 480 });
    const [x, y] = [knee.x, knee.y].map((value) => Math.round(value * 0.375));
    const redOfTights = data[(y * 270 + x) * 3];
    expect(redOfTights).toBeGreaterThan(210);
    expect(feed.onDirection.mock.calls).toEqual([["side"]]);

    await show(PORTRAIT, null, 1, { mirrored });
    await show(PORTRAIT, null, 1, { mirrored });
    expect(undisposed.size).toBe(0);
  },
);

test("turning the phone keeps the best, and a new round drops it", async () => {
  const first = listener();
  const { show, rerender, result } = await mount(first);
  const { onFrame } = result.current;
  await show(PORTRAIT, side(90), 7);
  first.onBest.mockClear();
  await show(LANDSCAPE, side(45), 7);
  expect(Math.abs(first.onSample.mock.lastCall[0].angleDeg - 45)).toBeLessThan(
    4,
  );
  expect(first.onBest).not.toHaveBeenCalled();

  const second = listener(1);
  rerender(second);
  await show(LANDSCAPE, side(45), 4);
  expect(second.onBest).not.toHaveBeenCalled();
  await show(LANDSCAPE, side(45), 1);
  expect(second.onBest).toHaveBeenCalledTimes(1);
  expect(result.current.onFrame).toBe(onFrame);
});

test("a best that was on its way when the round changed is not delivered", async () => {
  const { show, rerender, deliver } = await mount(listener());
  await show(PORTRAIT, side(90), 5);
  nowMs += 67;
  deliver(fakeFrame(dancerPicture(PORTRAIT, side(90))));
  const next = listener(1);
  rerender(next);
  await new Promise(setImmediate);
  expect(next.onSample).toHaveBeenCalledTimes(1);
  expect(next.onBest).not.toHaveBeenCalled();
});

test("a frame that is not RGB is skipped, and a model that stops is reported once", async () => {
  const feed = listener();
  const { deliver, show } = await mount(feed);
  const frame = () => fakeFrame(dancerPicture(PORTRAIT, null));
  deliver(Object.assign(frame(), { pixelFormat: "yuv-420-8-bit-full" }));
  phone.faultAt = (step) =>
    step.startsWith("tflite.run") ? "fail" : undefined;
  expect(() => deliver(frame())).toThrow("Injected");
  await show(PORTRAIT, null, 2);
  expect(feed.onSample).not.toHaveBeenCalled();
  expect(feed.onModelFailure).toHaveBeenCalledTimes(1);
  expect(undisposed.size).toBe(0);
});
