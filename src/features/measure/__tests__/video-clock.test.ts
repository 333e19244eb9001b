// A recorder does not say when its first frame was, so the track is anchored on the end.
import { openRecords } from "@/core/records/all-records";
import { openTrack } from "@/core/records/overlay-track";
import { trackPathOf } from "@/core/records/record-files";
import { takes } from "@/core/records/takes";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { phone } from "@/testing/phone/fake-phone";
import { startController } from "./controller-driver";

jest.mock("@/core/overlay/best-picture", () => ({
  ...jest.requireActual("@/core/overlay/best-picture"),
  drawThumbnail: (picture) => picture,
}));

// She holds 4 s after Record has answered, and Stop comes 6 s after that.
test.each([
  ["began 0.3 s late", "android14", 9.7, 3.7],
  ["began 0.2 s early", "android14", 10.2, 4.2],
  ["lost its end", "android14", 7, 4],
  ["is an iPhone's, which may end before Stop", "ios", 9.7, 4],
])(
  "when the video %s, hold and lines are at her moment",
  async (_, model, videoSeconds, atSec) => {
    let nowMs = 50_000;
    const clock = jest
      .spyOn(performance, "now")
      .mockImplementation(() => nowMs);
    phone.become(model);
    fakeCamera.videoSeconds = videoSeconds;
    await openRecords();
    const app = startController();
    await app.record();
    nowMs += 4000;
    await app.hold(100);
    nowMs += 6000;
    await app.stop();
    clock.mockRestore();

    const [{ id, holds }] = takes.all();
    const track = await openTrack(trackPathOf(id));
    const moment = expect.closeTo(atSec);
    expect(holds).toMatchObject([{ atSec: moment }]);
    expect(track.holds).toMatchObject([
      { atSec: moment, lift: { start: moment, end: moment } },
    ]);
    expect(track.frames).toMatchObject([{ atSec: moment, angleDeg: 100 }]);
  },
);
