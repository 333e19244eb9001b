// The whole app on its `.native` files. Only the native libraries are fakes:
// real pixels go through the frame worklet and the real models.
import { act } from "@testing-library/react-native";
import { poseModels } from "@/core/device/pose-feed/models.native";
import { loggedErrors } from "@/core/log/error-log";
import { dancerPicture } from "@/testing/dancer/picture";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { fakeFrame } from "@/testing/phone/fake-frame";
import { phone } from "@/testing/phone/fake-phone";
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
