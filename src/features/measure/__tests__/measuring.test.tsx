import { Skia } from "@shopify/react-native-skia";
import { act, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { files } from "@/core/device/files";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { disk } from "@/testing/phone/fake-disk";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone } from "@/testing/phone/fake-phone";
import { mountApp, settle, tap } from "@/testing/phone/mount-app";
import { failModel, finishChecks } from "@/testing/phone/scripted-output";
import { lift, STAND } from "@/testing/scripted-poses";
import {
  EMPTY_VIEW,
  framingHintOf,
  nextView,
  readingOf,
} from "../domain/reading";
import {
  dance,
  history,
  hold,
  liftTo,
  sessions,
  openMeasure,
  said,
  shownBest,
} from "./measure-screen-driver";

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
  await openMeasure();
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
  const jpeg = await files.read(sessions()[0].thumbnailPath);
  expect(
    Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg)).height(),
  ).toBe(480);
});

test("check 4: unsure joints grey the reading and leave the best alone", async () => {
  await openMeasure();
  await hold(70);
  await dance(Array(20).fill({ angleDeg: 150, scores: { leftHip: 0.49 } }));
  expect(screen.getByText("Can’t make out your legs")).toBeTruthy();
  expect(screen.getByText(/^Try more light/)).toBeTruthy();
  await dance(Array(30).fill(null));
  expect(screen.getByText("Step fully into frame")).toBeTruthy();
  expect(shownBest()).toBe("70.0°");
});

test("an empty room, a kick, a best under 5° and a reset leave nothing behind", async () => {
  await openMeasure();
  await hold(120);
  await tap("Reset best");
  await dance([null, 20, 80, 140, 80, 20, null]);
  await hold(4.9);
  await tap("History", "tab");
  expect([history(), disk.appPaths()]).toEqual([[], []]);
  expect(said()).toEqual(["Cleared: Side, 120.0°"]);
});

test("every hold shows until the next lift, and only a new best lights up", async () => {
  const lit = () => screen.queryByTestId("new-best") !== null;
  await openMeasure();
  await liftTo(85);
  await dance(Array(10).fill(null));
  expect([!!screen.getByLabelText("Side · held 85.0°"), lit()]).toEqual([
    true,
    true,
  ]);

  await dance([10, 60, 70]);
  expect(screen.getByText("Keep holding")).toBeTruthy();
  expect(screen.getByLabelText("Leg angle 70.0°")).toBeTruthy();
  expect(lit()).toBe(false);
  await liftTo(70);
  expect([!!screen.getByLabelText("Side · held 70.0°"), lit()]).toEqual([
    true,
    false,
  ]);
  expect(shownBest()).toBe("85.0°");

  // A kick is not held, and must not pass for the hold before it.
  await dance([50, 90, 130, 90, 50, ...STAND]);
  expect(screen.getByLabelText("Side · last held 70.0°")).toBeTruthy();
});

test("a leg that rises further after a hold reads live, and is held higher", async () => {
  await openMeasure();
  await hold(85);
  expect(screen.getByRole("status")).toHaveTextContent("Side · held");
  await dance([92, 99]);
  expect(screen.getByRole("status")).toHaveTextContent("Side");
  expect(screen.getByLabelText("Leg angle 99.0°")).toBeTruthy();
  await hold(104);
  await dance(STAND);
  expect(screen.getByLabelText("Side · held 104.0°")).toBeTruthy();
});

test("a kick is not told to keep holding once the leg is down", async () => {
  await openMeasure();
  await dance([10, 60, 90]);
  expect(screen.getByText("Keep holding")).toBeTruthy();
  await dance([0.1]);
  expect(screen.queryByText("Keep holding")).toBeNull();
});

test("a new best lights up though its check ends after another lift has begun", async () => {
  await openMeasure();
  await dance([...lift({ angleDeg: 85, confirmed: false }), 40, 60, ...STAND]);
  act(finishChecks);
  expect(screen.getByLabelText("Side · held 85.0°")).toBeTruthy();
  expect(screen.getByTestId("new-best")).toBeTruthy();
});

test("one lost frame on a very slow phone does not ask her to step in", () => {
  const hintAfter = (...angles) =>
    framingHintOf(
      angles
        .map((angleDeg, second) => ({ angleDeg, timestampMs: 1000 * second }))
        .reduce(nextView, EMPTY_VIEW),
    );
  expect(hintAfter(80, null)).toBeNull();
  expect(hintAfter(80, null, null)).toBe("stepIn");
});

test.each([
  [{ angleDeg: null, isInView: true }, "unread"],
  [{ angleDeg: null, isInView: false }, "stepIn"],
  [{ angleDeg: null, footOutside: true }, "stepBack"],
  [{ angleDeg: 80, footOutside: true }, "stepBack"],
  [{ angleDeg: 80, isInView: true }, null],
])("frames of %j give the hint %s", (frame, hint) => {
  const view = [0, 500, 1000]
    .map((timestampMs) => ({ ...frame, timestampMs }))
    .reduce(nextView, EMPTY_VIEW);
  expect(framingHintOf(view)).toBe(hint);
});

test("Step back comes with neither New best nor Keep holding", () => {
  const read = (lift, footOutside) => {
    const sample = { angleDeg: 150, lift, footOutside };
    const best = { angleDeg: 150, isBest: true };
    return readingOf({ ...EMPTY_VIEW, sample, counted: sample }, best);
  };
  expect(read("held", false).isNewBest).toBe(true);
  expect(read("held", true).isNewBest).toBe(false);
  expect(read("unheld", false).status).toBe("keepHolding");
  expect(read("unheld", true).status).toBe("live");
});

test.each([
  ["leaving", () => tap("History", "tab")],
  ["a chip", () => tap("Back", "radio")],
])("%s waits for a hold that is still being checked", async (_name, leave) => {
  await openMeasure();
  await dance(lift({ angleDeg: 120, confirmed: false }));
  await leave();
  expect(history()).toEqual([]);
  finishChecks();
  await settle();
  expect(history()).toEqual(["side 120"]);
});

test("the mode outlives a revoked camera permission", async () => {
  await openMeasure();
  await tap("Back", "radio");
  for (const status of ["blocked", "granted"]) {
    await setAppState("background");
    fakePermissions.status.set("CAMERA", status);
    await setAppState("active");
    expect(screen.queryByText("Camera access") !== null).toBe(
      status === "blocked",
    );
  }
  expect(screen.getByRole("radio", { name: "Back" })).toBeChecked();
});

test("when frames stop, the reading goes and Try again brings it back", async () => {
  await openMeasure();
  await dance([88]);
  fakeCamera.frozen = true;
  await screen.findByText(/picture has stopped/, {}, { timeout: 15_000 });
  const hidden = { includeHiddenElements: true };
  expect(screen.queryByText("88", hidden)).toBeNull();
  expect(screen.getByLabelText("Record", hidden)).toBeDisabled();
  fakeCamera.frozen = false;
  await tap("Try again");
  await hold(45);
  expect(await screen.findByLabelText("Best angle 45.0°")).toBeTruthy();
}, 30_000);

test("a tab change retries a failed model, and takes its message away", async () => {
  await openMeasure();
  act(failModel);
  await tap("History", "tab");
  await tap("Measure", "tab");
  expect(screen.queryByText(/pose model/)).toBeNull();
});

test("the camera and keep-awake run only while the screen is focused and in front", async () => {
  const running = () => [fakeCamera.session !== null, fakeCamera.screenAwake];
  await openMeasure();
  expect(running()).toEqual([true, true]);
  await setAppState("background");
  expect(running()).toEqual([false, false]);
  await setAppState("active");
  expect(running()).toEqual([true, true]);
  await tap("Settings", "tab");
  expect(running()).toEqual([false, false]);
});

test("flipping the camera keeps the best, and is remembered", async () => {
  await openMeasure();
  await hold(88);
  await tap("Flip camera");
  await hold(50);
  expect(shownBest()).toBe("88.0°");
  expect(fakeCamera.session.props).toMatchObject({
    device: "back",
    mirrorMode: "off",
  });
  expect(JSON.parse(disk.values.get("setting.facing")).data).toBe("back");
});

test("a busy camera says so, and comes back by itself", async () => {
  await openMeasure();
  act(() =>
    fakeCamera.session.interrupt("video-device-in-use-by-another-client"),
  );
  expect(screen.getByText(/another app is using the camera/)).toBeTruthy();
  act(() => fakeCamera.session.resume());
  expect(screen.queryByText("Camera unavailable")).toBeNull();
});

test("a camera that cannot start links to the Protractor", async () => {
  fakeCamera.maxOutputs = 0;
  await openMeasure();
  await screen.findByText("Camera unavailable", {}, { timeout: 30_000 });
  await tap("Open Protractor");
  expect(screen.getByRole("tab", { name: "Protractor" })).toBeSelected();
});

test("a model that fails says so, and can be tried again", async () => {
  await openMeasure();
  act(failModel);
  expect(screen.getByText(/pose model did not load/)).toBeTruthy();
  await tap("Try again");
  await hold(45);
  expect(shownBest()).toBe("45.0°");
});

test("frames redraw the reading, and not the screen", async () => {
  await openMeasure();
  const { previewRenders } = fakeCamera;
  await dance([20, 50, 80]);
  expect(screen.getByLabelText("Leg angle 80.0°")).toBeTruthy();
  expect(fakeCamera.previewRenders).toBe(previewRenders);
});

test("the reading's line is high enough that iOS does not cut its top", async () => {
  await openMeasure();
  await dance([88]);
  const { style } = screen.getByText("88").props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  // The font's descent, 0.400 em, under its degree sign, 0.688 em.
  expect(lineHeight).toBeGreaterThanOrEqual(1.088 * fontSize);
});
