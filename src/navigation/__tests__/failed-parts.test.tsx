// A part that fails costs only itself. Failures on import depend on Metro's lazy
// loading, so `check:phone` injects those into the real bundles.
import { Skia } from "@shopify/react-native-skia";
import { act, configure, render, screen } from "@testing-library/react-native";
import { files } from "@/core/device/files";
import { loggedErrors } from "@/core/log/error-log";
import { takes } from "@/core/records/takes";
import { i18n } from "@/i18n/i18n";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone } from "@/testing/phone/fake-phone";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { mountApp, settle, tap } from "@/testing/phone/mount-app";
import { perform } from "@/testing/phone/scripted-output";
import { aTake } from "@/testing/records";
import { lift } from "@/testing/scripted-poses";
import { App } from "../../../App";

jest.mock("@/core/device/pose-feed/frame-output.native", () =>
  require("@/testing/phone/scripted-output"),
);

configure({ asyncUtilTimeout: 30_000 });

const breakCall = (object, name) =>
  jest.spyOn(object, name).mockImplementation(() => {
    throw new Error(`${name} is broken`);
  });

const cameraIsLive = async () => {
  await settle(300);
  act(() => perform([null]));
  await screen.findByRole("button", { name: "Record", disabled: false });
};

beforeEach(() => {
  // React prints each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  fakePermissions.status.set("CAMERA", "granted");
});

// The fonts stay loaded, so their failure comes first.
test("without Skia's fonts, Measure says so and still counts a hold", async () => {
  const broken = breakCall(Skia, "Font");
  await mountApp();
  await cameraIsLive();
  act(() => perform(lift({ angleDeg: 100 })));
  await screen.findByText("The drawing could not be shown.");
  await tap("History", "tab");
  await screen.findByRole("button", { name: /100\.0°/ });
  expect(loggedErrors()).toContainEqual(
    expect.objectContaining({ message: "Error: Font is broken" }),
  );
  broken.mockRestore();
});

test("a tab that fails gives and shares its cause, and the others work", async () => {
  const broken = breakCall(
    require("@/testing/phone/scripted-output"),
    "usePoseOutput",
  );
  await mountApp();
  expect(screen.getByText("Error: usePoseOutput is broken")).toBeTruthy();
  await tap("Share details");

  await tap("History", "tab");
  expect(screen.getByText(/No sessions yet/)).toBeTruthy();
  await tap("Settings", "tab");
  await tap("Technical details");
  await tap("Share");
  const [fromCrash, fromSettings] = fakeShareSheet.offers;
  expect(fromCrash.text).toMatch(/screen.Measure\nError: usePoseOutput is/);
  expect(fromCrash.text).toBe(fromSettings.text);

  broken.mockRestore();
  await tap("Go back");
  await tap("Measure", "tab");
  await tap("Try again");
  await cameraIsLive();
});

test("a pushed screen that fails can be left", async () => {
  const broken = breakCall(require("@/core/device/tilt"), "useTiltReader");
  await mountApp();
  await tap("Protractor", "tab");
  await tap("Take photo");
  await screen.findByText("Error: useTiltReader is broken");
  await tap("Go back");
  expect(screen.getByRole("button", { name: /gallery/ })).toBeTruthy();
  broken.mockRestore();
});

async function recordATake() {
  await mountApp();
  await cameraIsLive();
  await tap("Record");
  await screen.findByRole("button", { name: "Stop", disabled: false });
  act(() => perform(lift({ angleDeg: 100 })));
  await tap("Stop");
}

test("without the player, Summary says so and still saves the video", async () => {
  const broken = breakCall(require("react-native-video"), "Video");
  await recordATake();
  await tap(/^Original/, "radio");
  await screen.findByText(i18n.t("video:player.failed"));
  await tap("Save video to gallery");
  await screen.findByRole("button", { name: "Saved" });
  broken.mockRestore();
});

test("a Summary that fails can be left, and its take is in History", async () => {
  const broken = breakCall(
    require("@/features/session/hooks/use-route-take"),
    "useRouteTake",
  );
  await recordATake();
  await tap("Go back");
  await tap("History", "tab");
  await screen.findByRole("button", { name: /100\.0°/ });
  broken.mockRestore();
});

test("a launch that cannot open the records gives and shares its cause", async () => {
  const broken = breakCall(files, "prepare");
  const mounting = mountApp();
  await settle();
  await screen.findByText(/prepare is broken/);
  await tap("Share details");
  expect(fakeShareSheet.offers[0].text).toMatch(/^App: [^]*prepare is broken/);
  broken.mockRestore();
  await tap("Try again");
  await mounting;
});

test.each([
  [
    "busy",
    () => fakeCamera.session.interrupt("video-device-in-use-by-another-client"),
  ],
  [
    "missing",
    () => {
      fakeCamera.maxOutputs = 0;
      fakeCamera.session.fail();
    },
  ],
])("she can flip back from a %s camera", async (_, spoil) => {
  await mountApp();
  await cameraIsLive();
  const { device } = fakeCamera.session.props;
  await tap("Flip camera");
  await cameraIsLive();
  act(spoil);
  await screen.findByText("Camera unavailable");

  fakeCamera.maxOutputs = 3;
  await tap("Flip camera");
  await cameraIsLive();
  expect(fakeCamera.session.props.device).toBe(device);
});

// As after Try again, or when Android has closed the activity and kept the process.
test("a note that a full disk refused outlives a restart of the screens", async () => {
  await mountApp();
  phone.faultAt = (step) => (/mmkv.set/.test(step) ? "fail" : undefined);
  await takes.put(aTake({ note: "Left leg" }));
  screen.unmount();
  phone.revive();
  render(<App />);
  await screen.findAllByRole("tab");
  expect(takes.all()).toMatchObject([{ note: "Left leg" }]);
});
