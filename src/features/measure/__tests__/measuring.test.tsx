import { Skia } from "@shopify/react-native-skia";
import { act, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { files } from "@/core/device/files";
import { sessions } from "@/core/records/sessions";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { disk } from "@/testing/phone/fake-disk";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone } from "@/testing/phone/fake-phone";
import { mountApp, settle, tap } from "@/testing/phone/mount-app";
import { failModel } from "@/testing/phone/scripted-output";
import { dance, history, hold, openStudio, said, shownBest } from "./studio";

jest.mock("@/core/device/pose-feed/frame-output.native", () =>
  require("@/testing/phone/scripted-output"),
);

const setAppState = async (state) => {
  act(() => phone.setAppState(state));
  await settle();
};

describe.each(["ios", "android14"])("the gate on %s", (model) => {
  beforeEach(() => phone.become(model));

  test("check 2: a refusal offers Open Settings, and allowing it there opens the camera", async () => {
    fakePermissions.answers.set("CAMERA", "refuse");
    await mountApp();
    expect(fakePermissions.prompts).toEqual([]);
    await tap("Allow");
    await tap("Open Settings");
    expect(fakePermissions.settingsOpened).toBe(1);
    expect(fakeCamera.session).toBeNull();

    await setAppState("background");
    fakePermissions.status.set("CAMERA", "granted");
    await setAppState("active");
    expect(fakeCamera.session.props).toMatchObject({
      device: "front",
      mirrorMode: "on",
    });
  });
});

test("a held best is saved once on leaving, with a 480 px thumbnail", async () => {
  await openStudio();
  await hold(92.5);
  await hold(60);
  expect(screen.getByLabelText("Leg angle 60.0°")).toBeTruthy();
  expect(shownBest()).toBe("92.5°");

  await tap("History", "tab");
  await tap("Measure", "tab");
  expect(shownBest()).toBe("–");
  await tap("History", "tab");
  expect(history()).toEqual(["side 92.5"]);
  expect(said()).toEqual(["Saved to History: Side, 92.5°"]);
  const jpeg = await files.read(sessions.all()[0].thumbnailPath);
  expect(
    Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg)).height(),
  ).toBe(480);
});

test("check 4: unsure joints grey the reading and leave the best alone", async () => {
  await openStudio();
  await hold(70);
  await hold({ angleDeg: 150, scores: { leftHip: 0.49 } });
  expect(screen.getByText("Step fully into frame")).toBeTruthy();
  expect(shownBest()).toBe("70.0°");
});

test("an empty room, a kick, a best under 5° and a reset leave nothing behind", async () => {
  await openStudio();
  await hold(120);
  await tap("Reset best");
  await dance([null, 20, 80, 140, 80, 20, null]);
  await hold(4.9);
  await tap("History", "tab");
  expect([history(), disk.appPaths(), said()]).toEqual([[], [], []]);
});

test("changing mode saves the best and starts anew", async () => {
  await openStudio();
  await hold(100);
  await tap("Back", "radio");
  expect(screen.getByText(/Stand side-on/)).toBeTruthy();
  await hold(80);
  await setAppState("background");
  expect(history()).toEqual(["side 100", "back 80"]);
});

test("a correction takes the best with it, and the mode never changes unasked", async () => {
  await openStudio();
  await hold({ angleDeg: 95, direction: "back" });
  expect(screen.getByRole("radio", { name: "Side" })).toBeChecked();
  await tap("Switch to Back");
  expect(screen.getByRole("radio", { name: "Back" })).toBeChecked();
  await tap("History", "tab");
  expect(history()).toEqual(["back 95"]);
});

test("a correction leaves a best of the chosen direction where it was", async () => {
  await openStudio();
  await hold({ angleDeg: 120, direction: "side" });
  await dance([null]);
  await hold({ angleDeg: 80, direction: "front" });
  await tap("Switch to Front");
  expect(history()).toEqual(["side 120"]);
  expect(shownBest()).toBe("–");
});

test("the camera and keep-awake run only while the screen is focused and in front", async () => {
  const running = () => [fakeCamera.session !== null, fakeCamera.screenAwake];
  await openStudio();
  expect(running()).toEqual([true, true]);
  await setAppState("background");
  expect(running()).toEqual([false, false]);
  await setAppState("active");
  expect(running()).toEqual([true, true]);
  await tap("Settings", "tab");
  expect(running()).toEqual([false, false]);
});

test("flipping the camera keeps the best, and is remembered", async () => {
  await openStudio();
  await hold(88);
  await tap("Flip camera");
  await hold(50);
  expect(shownBest()).toBe("88.0°");
  expect(fakeCamera.session.props).toMatchObject({
    device: "back",
    mirrorMode: "off",
  });
  expect(JSON.parse(disk.values.get("settings")).data.facing).toBe("back");
});

test("a busy camera says so, and comes back by itself", async () => {
  await openStudio();
  act(() =>
    fakeCamera.session.interrupt("video-device-in-use-by-another-client"),
  );
  expect(screen.getByText(/another app is using the camera/)).toBeTruthy();
  act(() => fakeCamera.session.resume());
  expect(screen.queryByText("Camera unavailable")).toBeNull();
});

test("a camera that cannot start links to the Protractor", async () => {
  fakeCamera.maxOutputs = 0;
  await openStudio();
  await screen.findByText("Camera unavailable");
  await tap("Open Protractor");
  expect(screen.getByRole("tab", { name: "Protractor" })).toBeSelected();
});

test("a model that fails says so, and can be tried again", async () => {
  await openStudio();
  act(failModel);
  expect(screen.getByText(/pose model did not load/)).toBeTruthy();
  await tap("Try again");
  await hold(45);
  expect(shownBest()).toBe("45.0°");
});

test("frames redraw the reading, and not the screen", async () => {
  await openStudio();
  const { props } = fakeCamera.session;
  await dance([20, 50, 80]);
  expect(screen.getByLabelText("Leg angle 80.0°")).toBeTruthy();
  expect(fakeCamera.session.props).toBe(props);
});

test("the reading's line is high enough that iOS does not cut its top", async () => {
  await openStudio();
  await dance([88]);
  const { style } = screen.getByText("88").props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  // The font's descent, 0.400 em, under its degree sign, 0.688 em.
  expect(lineHeight).toBeGreaterThanOrEqual(1.088 * fontSize);
});
