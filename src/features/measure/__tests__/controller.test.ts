import { setVerifyingHold } from "@/core/device/pose-feed/status";
import { until } from "@/core/device/waiting";
import { takes } from "@/core/records/takes";
import { sessionsOfAll } from "@/core/takes/sessions";
import { launch } from "@/navigation/launch";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { aReport, pause, startController } from "./controller-driver";

jest.mock("@/core/overlay/best-picture", () => ({
  drawThumbnail: (picture) => picture,
  packBestFrame: (picture) => picture,
}));

const sessions = () => sessionsOfAll(takes.all());
const history = () =>
  sessions().map(({ mode, bestAngleDeg }) => `${mode} ${bestAngleDeg}`);

let app;
beforeEach(async () => {
  await launch();
  app = startController();
});
afterEach(() => app.leave());

test("a hold whose direction is recognised late moves, with the chip, and leaves the best", async () => {
  await app.hold(90, "side");
  const hold = aReport(100);
  await app.report(hold);
  await app.report({ ...hold, direction: "back" });
  expect(history()).toEqual(["side 90", "back 100"]);
  expect(app.state().mode).toBe("back");
});

test.each(["back", null])(
  "a chip that is tapped before a lift ends stays, and leaves that hold (%s) alone",
  async (direction) => {
    const hold = aReport(105, direction);
    await app.report(hold);
    await app.choose("front");
    await app.report({ ...hold, liftEndMs: hold.timestampMs + 1000 });
    expect(history()).toEqual([`${direction ?? "side"} 105`]);
    expect(app.state().mode).toBe("front");
  },
);

test("a double tap on Record neither ends the take nor starts another", async () => {
  app.controller.record();
  app.controller.stop();
  await app.record();
  app.controller.stop();
  await pause();
  expect(app.state().phase.kind).toBe("recording");
  expect(takes.all()).toHaveLength(1);
});

test("a session without a video is dated from its hold, not from the tab's opening", async () => {
  const tomorrow = Date.now() + 24 * 3600_000;
  jest.useFakeTimers({ now: tomorrow, advanceTimers: true });
  await app.hold(90).finally(() => jest.useRealTimers());
  const startedMs = Date.parse(sessions()[0].startedAt);
  expect(Math.abs(startedMs - tomorrow)).toBeLessThan(60_000);
});

test("a take that lost its video does not count the wait for a hold's check", async () => {
  await app.record();
  await app.hold(90);
  setVerifyingHold(true);
  fakeCamera.recording.end("diskFull");
  await until(
    app.controller.store,
    ({ phase }) => phase.kind === "stopping" || null,
    5000,
  );
  const later = performance.now() + 600_000;
  const { now } = performance;
  performance.now = () => later;
  setVerifyingHold(false);
  await app.stop().finally(() => (performance.now = now));
  expect(sessions()).toMatchObject([{ videoPath: null }]);
  expect(sessions()[0].durationSec).toBeLessThan(60);
});

test("a change of the system clock does not move a take's best", async () => {
  fakeCamera.videoSeconds = 20;
  await app.record();
  const { zeroMs } = app.state();
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 36e5);
  await app.report({ ...aReport(90), timestampMs: zeroMs + 1500 });
  await app.stop();
  clock.mockRestore();
  expect(sessions()).toMatchObject([{ bestAtSec: 1.5, durationSec: 20 }]);
});
