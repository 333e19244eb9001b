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

// She holds 4.1 s after Record has answered, and Stop comes at 10 s.
test.each([
  ["began 0.3 s late", "android14", 9.7, 3.8],
  ["began 0.2 s early", "android14", 10.2, 4.3],
  ["lost its end", "android14", 7, 4.1],
  ["is an iPhone's, which may end before Stop", "ios", 9.7, 4.1],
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
    nowMs += 4100;
    await app.hold(100);
    nowMs += 5900;
    await app.stop();
    clock.mockRestore();

    const [{ id, holds }] = takes.all();
    const track = await openTrack(trackPathOf(id));
    expect(holds).toMatchObject([{ atSec }]);
    expect(track.holds).toMatchObject([
      { atSec, lift: { start: atSec, end: atSec } },
    ]);
    expect(track.frames).toMatchObject([{ atSec, angleDeg: 100 }]);
  },
);
