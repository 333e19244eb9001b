import { act, renderHook } from "@testing-library/react-native";
import sharp from "sharp";
import { distance } from "@/core/geometry/point";
import { dancerPicture } from "@/testing/dancer/picture";
import { jointsIn } from "@/testing/dancer/skeleton";
import { nativeResources } from "@/testing/phone/fake-camera";
import { disk } from "@/testing/phone/fake-disk";
import { FakeImage, fakeFrame, undisposed } from "@/testing/phone/fake-frame";
import { phone } from "@/testing/phone/fake-phone";
import { usePoseOutput } from "../frame-output.native";
import { poseModels } from "../models.native";
import { holdsVerified, poseStats } from "../status";

const PORTRAIT = { width: 720, height: 1280 };
const LANDSCAPE = { width: 1280, height: 720 };
const side = (angleDeg) => ({ angleDeg, direction: "side", facing: "right" });

let nowMs = 1_000_000;
beforeEach(() =>
  jest.spyOn(performance, "now").mockImplementation(() => nowMs),
);
afterEach(() => jest.restoreAllMocks());

const listener = (resetToken = 0) => ({
  resetToken,
  onSample: jest.fn(),
  onHold: jest.fn(),
  onModelFailure: jest.fn(),
});

const flush = () => new Promise(setImmediate);

async function mount(feed) {
  const onFrame = jest.fn();
  const hook = renderHook(
    ({ camera = "back", ...props }) => usePoseOutput(props, onFrame, camera),
    {
      initialProps: feed,
    },
  );
  const loaded = () => act(() => poseModels().then(flush, flush));
  await loaded();
  const deliver = (frame) => hook.result.current.onFrame(frame);
  async function show(size, pose, frames, options?) {
    const picture = dancerPicture(size, pose);
    for (let i = 0; i < frames; i++) {
      nowMs += 67;
      deliver(fakeFrame(picture, options));
      await flush();
    }
  }
  return { ...hook, onFrame, loaded, deliver, show };
}

// The models stay loaded, so this comes first.
test("a model that fails to load is reported with its cause, and a new reset token loads it", async () => {
  phone.become("android14");
  phone.faultAt = (step) =>
    step.startsWith("tflite.load") ? "fail" : undefined;
  const feed = listener();
  const { show, onFrame, rerender, loaded } = await mount(feed);
  await show(PORTRAIT, null, 1);
  expect(feed.onModelFailure).toHaveBeenCalledTimes(1);
  expect(String(feed.onModelFailure.mock.lastCall[0])).toMatch("Injected");
  expect(onFrame).toHaveBeenCalledTimes(1);
  expect(feed.onSample).not.toHaveBeenCalled();

  phone.revive();
  rerender({ ...feed, resetToken: 1 });
  await loaded();
  await show(PORTRAIT, null, 1);
  expect(feed.onSample).toHaveBeenCalledTimes(1);
  expect(disk.appPaths()).toEqual([]);
});

test.each([
  ["ios", false],
  ["ios", true],
  ["android14", false],
  ["android14", true],
])(
  "on %s, mirrored %s, a hold and its picture match the preview",
  async (model, mirrored) => {
    phone.become(model);
    const feed = listener();
    const { show } = await mount(feed);
    await show(PORTRAIT, side(110), 7, { mirrored });

    expect(feed.onSample).toHaveBeenCalledTimes(7);
    const [best, picture] = feed.onHold.mock.lastCall;
    expect(Math.abs(best.angleDeg - 110)).toBeLessThan(4);
    const shown = { ...side(110), facing: mirrored ? "left" : "right" };
    const { ankle, knee } = jointsIn(PORTRAIT, shown).working;
    expect(
      Math.min(...best.legs.map((leg) => distance(leg.ankle, ankle))),
    ).toBeLessThan(25);

    const { data, info } = await sharp(Buffer.from(picture))
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject(PORTRAIT);
    const [x, y] = [knee.x, knee.y].map(Math.round);
    const redOfTights = data[(y * 720 + x) * 3];
    expect(redOfTights).toBeGreaterThan(210);
    expect(best.direction).toBe("side");
    expect(feed.onSample.mock.lastCall[0].timestampMs).toBeCloseTo(nowMs, 1);
    expect(poseStats()).toMatchObject({
      size: PORTRAIT,
      fps: expect.closeTo(15, 0),
    });

    await show(PORTRAIT, null, 1, { mirrored });
    await show(PORTRAIT, null, 1, { mirrored });
    expect(undisposed.size).toBe(0);
  },
);

test.each([false, true])(
  "mirrored %s, a hold is verified and delivered after the frames have stopped",
  async (mirrored) => {
    phone.become("android14");
    const feed = listener();
    const { deliver } = await mount(feed);
    const picture = dancerPicture(PORTRAIT, side(110));
    // With no pause between these frames, BlazePose answers after the last.
    for (let i = 0; i < 6; i++) {
      nowMs += 67;
      deliver(fakeFrame(picture, { mirrored }));
    }
    await Promise.resolve();
    expect(feed.onHold).not.toHaveBeenCalled();
    await holdsVerified();

    const [hold] = feed.onHold.mock.lastCall;
    expect(Math.abs(hold.angleDeg - 110)).toBeLessThan(4);
    const shown = { ...side(110), facing: mirrored ? "left" : "right" };
    const { ankle } = jointsIn(PORTRAIT, shown).working;
    expect(
      Math.min(...hold.legs.map((leg) => distance(leg.ankle, ankle))),
    ).toBeLessThan(50);
  },
);

test("a new reset token starts the hold again, and drops one that was on its way", async () => {
  const { show, rerender, deliver } = await mount(listener());
  await show(LANDSCAPE, side(45), 6);
  nowMs += 67;
  deliver(fakeFrame(dancerPicture(LANDSCAPE, side(45))));
  const next = listener(1);
  rerender(next);
  await flush();
  expect(next.onSample).toHaveBeenCalledTimes(1);
  await show(LANDSCAPE, side(45), 4);
  expect(next.onHold).not.toHaveBeenCalled();
  await show(LANDSCAPE, side(45), 1);
  expect(next.onHold).toHaveBeenCalledTimes(1);
});

test("mounting again makes no new runtime, and unmounting leaves no callback or picture", async () => {
  const first = await mount(listener());
  const output = first.result.current;
  first.unmount();
  const runtimes = nativeResources.workletRuntimes;
  const second = await mount(listener());
  await second.show(PORTRAIT, side(90), 3);
  expect(second.result.current).toBe(output);
  expect(nativeResources.workletRuntimes).toBe(runtimes);
  second.unmount();
  await flush();
  expect(nativeResources.outputsWithCallbacks.size).toBe(0);
  expect(undisposed.size).toBe(0);
});

test("a frame that is not RGB is skipped, and a model that stops is reported once", async () => {
  const feed = listener();
  const { deliver, show, onFrame } = await mount(feed);
  const frame = fakeFrame(dancerPicture(PORTRAIT, null));
  deliver(Object.assign(frame, { pixelFormat: "yuv-420-8-bit-full" }));
  phone.faultAt = (step) =>
    step.startsWith("tflite.run") ? "fail" : undefined;
  await show(PORTRAIT, null, 2);
  expect(feed.onSample).not.toHaveBeenCalled();
  expect(feed.onModelFailure.mock.calls).toEqual([
    [expect.stringMatching("Injected")],
  ]);
  expect(onFrame).toHaveBeenCalledTimes(2);
  expect(undisposed.size).toBe(0);
});

test("on iOS, where no frame says which camera it is from, a flip ends the lift", async () => {
  phone.become("ios");
  const feed = listener();
  const { show, rerender, loaded } = await mount(feed);
  await show(PORTRAIT, side(90), 7);
  expect(feed.onHold.mock.lastCall[0].liftEndMs).toBeNull();
  rerender({ ...feed, camera: "front" });
  await loaded();
  await show(PORTRAIT, side(90), 1);
  expect(feed.onHold.mock.lastCall[0].liftEndMs).toBeCloseTo(nowMs - 67, 1);
});

test("a picture that cannot be encoded is still released", async () => {
  jest
    .spyOn(FakeImage.prototype, "toEncodedImageData")
    .mockImplementation(() => {
      throw new Error("Out of memory");
    });
  const feed = listener();
  const { show } = await mount(feed);
  await show(PORTRAIT, side(90), 7);
  expect(feed.onModelFailure).toHaveBeenCalledTimes(1);
  expect(undisposed.size).toBe(0);
});
