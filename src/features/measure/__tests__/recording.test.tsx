import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { permissions } from "@/core/device/permissions";
import { settings } from "@/core/records/settings";
import { probeVideo } from "@/core/records/probe-video";
import { picturesOf, takes } from "@/core/records/takes";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { disk } from "@/testing/phone/fake-disk";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone, PHONE_MODELS } from "@/testing/phone/fake-phone";
import { mountApp, settle, tap } from "@/testing/phone/mount-app";
import { failModel, finishChecks } from "@/testing/phone/scripted-output";
import { lift, STAND } from "@/testing/scripted-poses";
import {
  dance,
  history,
  hold,
  openMeasure,
  said,
  sessions,
  shownBest,
  startTake,
  summary,
} from "./measure-screen-driver";

jest.mock("@/core/device/pose-feed/frame-output.native", () =>
  require("@/testing/phone/scripted-output"),
);

// Android opens the microphone only for a recorder, and iOS for the output.
const microphoneIsOpen = () =>
  Platform.OS === "android"
    ? fakeCamera.recording?.withSound === true
    : fakeCamera.session.props.outputs.some((output) => output.withSound);
const onlyVideo = () => probeVideo(sessions()[0].videoPath);
const lastingFiles = () =>
  disk.appPaths().filter((path) => !path.startsWith("exports/"));
const picturesOnly = () => picturesOf(takes.all()[0].holds).sort();

async function takeWith(degrees) {
  await openMeasure();
  await startTake();
  await hold(degrees);
}

describe.each(PHONE_MODELS)("on %s", (model) => {
  const ios = model === "ios";
  const microphone = ios ? "MICROPHONE" : "RECORD_AUDIO";
  beforeEach(() => phone.become(model));

  test("check 5: a take is H.264 with sound, and adds one session", async () => {
    await openMeasure();
    await hold(40);
    expect([fakePermissions.prompts, microphoneIsOpen()]).toEqual([[], false]);
    await startTake();
    expect(fakePermissions.prompts).toEqual([microphone]);
    expect(shownBest()).toBe("–");
    expect(screen.queryByRole("radio")).toBeNull();
    expect(fakeCamera.session.props.allowBackgroundAudioPlayback).toBe(true);
    expect(fakeCamera.recording).toMatchObject({
      codec: "h264",
      path: expect.stringMatching(
        ios ? /^\/documents\/.*\.mov$/ : /^\/documents\/.*\.mp4$/,
      ),
      settings: { maxDuration: 600 },
    });

    await hold(101);
    await tap("Stop");
    await dance(STAND);
    await summary();
    await tap("Done");
    expect(history()).toEqual(["side 101"]);
    expect(sessions()[0].durationSec).toBe(2);
    expect(await onlyVideo()).toMatchObject({
      kind: "playable",
      hasSound: true,
    });
    expect(takes.all()).toMatchObject([{ stage: "closed" }]);
    expect(disk.appPaths()).toHaveLength(4);
  });

  test.each([
    ["refused", () => fakePermissions.answers.set(microphone, "refuse")],
    ["blocked", () => fakePermissions.status.set(microphone, "blocked")],
  ])("a %s microphone gives a silent video", async (_name, arrange) => {
    arrange();
    await takeWith(90);
    await tap("Stop");
    await summary();
    expect(await onlyVideo()).toMatchObject({
      kind: "playable",
      hasSound: false,
    });
  });

  test.each([
    ["the background", () => phone.setAppState("background"), /interrupted/],
    [
      "a call",
      () =>
        fakeCamera.session.interrupt("audio-device-in-use-by-another-client"),
      /interrupted/,
    ],
    ["a lost camera", () => fakeCamera.session.fail(), /interrupted/],
    ["ten minutes", () => fakeCamera.recording.end("duration"), /10-minute/],
    ["the size limit", () => fakeCamera.recording.end("size"), /almost full/],
  ])("%s ends the take and keeps it", async (_name, happen, message) => {
    await takeWith(90);
    act(() => void happen());
    await summary();
    expect(history()).toEqual(["side 90"]);
    expect((await onlyVideo()).kind).toBe("playable");
    expect(said()).toEqual([expect.stringMatching(message)]);
  });

  test("a failed write keeps the session without its video", async () => {
    await takeWith(90);
    act(() => void fakeCamera.recording.end("diskFull"));
    await summary();
    expect(sessions()).toMatchObject([{ bestAngleDeg: 90, videoPath: null }]);
    expect(said()).toEqual([expect.stringMatching(/could not be written/)]);
    expect(lastingFiles()).toEqual(picturesOnly());
  });

  test("after a kill the take gets its Summary, with its video", async () => {
    await takeWith(90);
    act(() => settings.change({ keepVideos: false }));
    phone.dead = true;
    screen.unmount();
    await settle(100);
    phone.revive();
    await mountApp();
    await summary();
    expect(history()).toEqual(["side 90"]);
    expect((await onlyVideo()).kind).toBe("playable");
    await tap("Done");
    await tap("Delete video and leave");
    expect(lastingFiles()).toEqual(picturesOnly());
  });
});

test.each([
  [103, ["side 100"]],
  [103.1, ["side 103.1", "side 100"]],
])(
  "a best of %s° before a take of 100° gives %j",
  async (earlier, expected) => {
    await openMeasure();
    await hold(earlier);
    await startTake();
    await hold(100);
    await tap("Stop");
    await summary();
    await tap("Done");
    expect(history()).toEqual(expected);
  },
);

test("the tab bar is hidden during a take, and is back after it", async () => {
  await takeWith(90);
  expect(screen.queryByRole("tab")).toBeNull();
  await tap("Stop");
  await summary();
  await tap("Done");
  await tap("Measure", "tab");
  expect(screen.getAllByRole("tab")).toHaveLength(4);
});

test("the best is in History while the microphone prompt is unanswered", async () => {
  await openMeasure();
  await hold(90);
  let answer;
  jest
    .spyOn(permissions, "request")
    .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await tap("Record");
  await tap("History", "tab");
  expect(screen.getByRole("button", { name: /^90.0°/ })).toBeOnTheScreen();

  answer("granted");
  await settle();
  expect([history(), fakeCamera.recording]).toEqual([["side 90"], null]);
});

test("a take without a held angle offers its video, then leaves nothing", async () => {
  await takeWith(null);
  await settle(800);
  await tap("Stop");
  await summary();
  expect(
    screen.getByRole("button", { name: "Save video to gallery" }),
  ).toBeEnabled();
  await tap("Done");
  await tap("Delete video and leave");
  expect([history(), disk.appPaths()]).toEqual([[], []]);
});

test("Stop waits for a hold that is still being checked", async () => {
  await takeWith(60);
  await dance([...STAND, ...lift({ angleDeg: 120, confirmed: false })]);
  await tap("Stop");
  expect(screen.queryByText("Session summary")).toBeNull();
  finishChecks();
  await summary();
  expect(history()).toEqual(["side 120"]);
});

test("a model failure during a take is shown, and the video goes on", async () => {
  await takeWith(90);
  act(failModel);
  expect(screen.getByText(/video is still recording/)).toBeTruthy();
  expect(screen.queryByLabelText("Leg angle 90.0°")).toBeNull();
  await tap("Try again");
  await hold(100);
  await tap("Stop");
  await summary();
  expect(history()).toEqual(["side 100"]);
});

test("a full disk is named when it ends a take", async () => {
  await takeWith(90);
  disk.capacity = 1e6;
  act(() => void fakeCamera.recording.end("diskFull"));
  await summary();
  expect(said()).toEqual([expect.stringMatching(/Storage is full/)]);
});

test("Record waits while frames have stopped", async () => {
  await openMeasure();
  await settle(1100);
  await tap("Record");
  await settle(300);
  expect([fakeCamera.recording, takes.all()]).toEqual([null, []]);
  await dance([null]);
  expect(await screen.findByRole("button", { name: "Stop" })).toBeEnabled();
});

test("Record is disabled under 200 MB", async () => {
  disk.capacity = 199e6;
  await openMeasure();
  expect(screen.getByText(/Less than 200 MB free/)).toBeTruthy();
  expect(screen.getByRole("button", { name: "Record" })).toBeDisabled();
});

test("a take stops cleanly when something else fills the disk", async () => {
  disk.capacity = 250e6;
  await takeWith(90);
  expect(fakeCamera.recording.settings.maxFileSize).toBe(150e6);
  disk.capacity = 99e6;
  await summary();
  expect(said()).toEqual([expect.stringMatching(/almost full/)]);
});

test("a phone that cannot run three streams still measures", async () => {
  fakeCamera.maxOutputs = 1;
  await openMeasure();
  await screen.findByText(/but not record/, {}, { timeout: 30_000 });
  await hold(77);
  expect(shownBest()).toBe("77.0°");
  expect(screen.getByRole("button", { name: "Record" })).toBeDisabled();
});

test("a recording that cannot start says so, and keeps the best from before", async () => {
  phone.faultAt = (step) => (step === "recorder.start" ? "fail" : undefined);
  await openMeasure();
  await hold(90);
  await tap("Record");
  await hold(20);
  await hold(20);
  expect(said()).toEqual([expect.stringMatching(/could not start/)]);
  expect([shownBest(), microphoneIsOpen()]).toEqual(["90.0°", false]);
  expect(takes.all()).toMatchObject([{ stage: "open", videoPath: null }]);
});
