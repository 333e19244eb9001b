// The whole app on its `.native` files. Only the native libraries are fakes:
// real pixels go through the frame worklet and the real models.
import { act, screen } from "@testing-library/react-native";
import sharp from "sharp";
import { files } from "@/core/device/files";
import { poseModels } from "@/core/device/pose-feed/models.native";
import { loggedErrors } from "@/core/log/error-log";
import { openTrack } from "@/core/records/overlay-track";
import { trackPathOf } from "@/core/records/record-files";
import { sessions } from "@/core/records/sessions";
import { dancerPicture } from "@/testing/dancer/picture";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { fakeFrame, undisposed } from "@/testing/phone/fake-frame";
import { fakeGallery } from "@/testing/phone/fake-gallery";
import { phone } from "@/testing/phone/fake-phone";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { mountApp, settle, tap } from "@/testing/phone/mount-app";

const SIZE = { width: 720, height: 1280 };

let nowMs = 0;
beforeEach(() =>
  jest.spyOn(performance, "now").mockImplementation(() => nowMs),
);

async function film(angleDeg, frames) {
  const pose = angleDeg && { angleDeg, direction: "side", facing: "right" };
  const picture = dancerPicture(SIZE, pose);
  for (let left = frames; left > 0; left--) {
    nowMs += 67;
    const mirrored = fakeCamera.session?.props.mirrorMode === "on";
    fakeCamera.session?.deliver(fakeFrame(picture, { mirrored }));
    await settle(5);
  }
}

// The models stay loaded, so their loading comes first.
test.each(["tflite.load", "tflite.run"])(
  "a failure at %s leaves its cause in the log",
  async (call) => {
    phone.faultAt = (step) => (step.startsWith(call) ? "fail" : undefined);
    await mountApp();
    await tap("Allow");
    await act(() => poseModels().catch(() => {}));
    await film(null, 2);
    expect(loggedErrors()).toMatchObject([
      {
        source: "pose.model",
        message: expect.stringContaining(`fail at ${call}`),
      },
    ]);
  },
);

test.each([
  ["ios", /^Ballet_.*_side_1\d\ddeg_\w+\.mov$/, "video/quicktime"],
  ["android14", /^Ballet_.*_side_1\d\ddeg_\w+\.mp4$/, "video/mp4"],
])(
  "on %s, a held leg becomes a session and a saved video",
  async (model, name, type) => {
    phone.become(model);
    await mountApp();
    await tap("Allow");
    await act(poseModels);
    await film(null, 2);

    await tap("Record");
    for (let tries = 0; tries < 50 && !fakeCamera.recording; tries++)
      await film(null, 1);
    await settle();
    await film(110, 18);
    await film(null, 2);
    await tap("Stop");
    await tap("Save video to gallery");
    await screen.findByRole("button", { name: "Saved" });
    await tap("Share");
    await tap("Done");

    screen.unmount();
    await mountApp();
    const [session, ...others] = sessions.all();
    expect(others).toEqual([]);
    expect(Math.abs(session.bestAngleDeg - 110)).toBeLessThan(4);
    await tap("History", "tab");
    expect(
      screen.getByText(`${session.bestAngleDeg.toFixed(1)}°`),
    ).toBeTruthy();

    const thumbnail = sharp(
      Buffer.from(await files.read(session.thumbnailPath)),
    );
    expect(await thumbnail.metadata()).toMatchObject({
      width: 270,
      height: 480,
    });
    const track = await openTrack(trackPathOf(session.id));
    expect(track.at(session.bestAtSec).angleDeg).toBeCloseTo(
      session.bestAngleDeg,
      0,
    );

    expect(fakeGallery.items).toMatchObject([
      { kind: "video", name: expect.stringMatching(name) },
    ]);
    expect(
      fakeGallery.items[0].bytes.equals(await files.read(session.videoPath)),
    ).toBe(true);
    expect(fakeShareSheet.offers).toMatchObject([{ type }]);
    expect(undisposed.size).toBe(0);
    expect(loggedErrors()).toEqual([]);
  },
);
