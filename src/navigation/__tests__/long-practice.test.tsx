// What a run of takes leaves behind in the native libraries, which free nothing.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { poseModels } from "@/core/device/pose-feed/models.native";
import { loggedErrors } from "@/core/log/error-log";
import { useSettings } from "@/core/records/settings";
import { fakeCamera, nativeResources } from "@/testing/phone/fake-camera";
import { fakeFrame } from "@/testing/phone/fake-frame";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone } from "@/testing/phone/fake-phone";
import { mountApp, settle } from "@/testing/phone/mount-app";
import { skipTime } from "@/testing/phone/skip-time";

// The camera thread is real here. Only inference is replaced: it finds nobody.
jest.mock("@/testing/litert-in-node", () => {
  const real = jest.requireActual("@/testing/litert-in-node");
  return {
    async loadInNode(bytes) {
      const model = await real.loadInNode(bytes);
      let first;
      return { ...model, run: (input) => (first ??= model.run(input)) };
    },
  };
});

const TAKES = 6;
const EMPTY_ROOM = { width: 36, height: 64, rgba: new Uint8Array(36 * 64 * 4) };

/** Presses a control once it is enabled. Record waits for an analysed frame. */
async function press(label) {
  for (;;) {
    await settle(0);
    const control =
      screen.queryByLabelText(label) ?? screen.queryAllByText(label).at(-1);
    if (control && !control.props.accessibilityState?.disabled) {
      return fireEvent.press(control);
    }
    fakeCamera.session?.deliver(fakeFrame(EMPTY_ROOM));
  }
}

/** Returns how often the camera restarted between Record and the recording. */
async function take() {
  await press("Record");
  const before = fakeCamera.configurations;
  while (!screen.queryByRole("timer")) await settle(0);
  const restarts = fakeCamera.configurations - before;
  expect(fakeCamera.recording.withSound).toBe(true);
  // A Stop straight after Record would be taken for a double tap.
  skipTime(2000);
  for (const label of ["Stop", "Done", "Delete video and leave"])
    await press(label);
  while (screen.queryByLabelText("Done")) await settle(0);
  return restarts;
}

test.each([
  ["ios", 1],
  ["android14", 0],
])(
  "on %s, takes, tab changes and flips leak nothing; restarts for sound: %i",
  async (model, restartsForSound) => {
    phone.become(model);
    for (const name of ["CAMERA", "MICROPHONE", "RECORD_AUDIO"])
      fakePermissions.status.set(name, "granted");
    await mountApp();
    await act(poseModels);

    const restarts = [];
    const lenses = new Set();
    for (let index = 0; index < TAKES; index++) {
      restarts.push(await take());
      lenses.add(useSettings.getState().facing);
      if (index % 2) await press("History");
      await press("Measure");
      if (index % 3 === 0) await press("Flip camera");
    }

    expect(lenses.size).toBe(2);
    expect(restarts).toEqual(Array(TAKES).fill(restartsForSound));
    expect(nativeResources.workletRuntimes).toBe(1);
    expect(nativeResources.outputsWithCallbacks.size).toBe(1);
    screen.unmount();
    await settle();
    expect(nativeResources.outputsWithCallbacks.size).toBe(0);
    expect(loggedErrors()).toEqual([]);
  },
  120_000,
);
