import { act, render } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { PhotoCamera } from "@/core/device/photo-camera";
import { loggedErrors } from "@/core/log/error-log";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone } from "@/testing/phone/fake-phone";
import { CameraFactory } from "@/testing/phone/fake-vision-camera";
import { fakeVideoBytes } from "@/testing/video-bytes";
import { LiveCamera } from "..";
import { OPEN_TIMEOUT_MS, STALL_MS } from "../camera-monitor";

jest.mock("@/core/device/pose-feed/frame-output.native", () =>
  require("@/testing/phone/scripted-output"),
);
jest.mock("@/testing/video-bytes");

const FEED = { resetToken: 0, onSample() {}, onHold() {}, onModelFailure() {} };

let state;
let history;
const nameOf = ({ kind, fault }) => fault ?? kind;
function onState(next) {
  state = next;
  if (history.at(-1) !== nameOf(next)) history.push(nameOf(next));
}

const camera = (props = {}) => (
  <LiveCamera active facing="back" feed={FEED} onState={onState} {...props} />
);

/** In small steps, as each render and each answer of the library takes a turn. */
async function wait(ms = 500) {
  for (let left = ms; left > 0; left -= 50) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}

async function open() {
  const view = render(camera());
  await wait();
  return view;
}

const request = (withSound) => ({
  path: "videos/a.mp4",
  withSound,
  maxSeconds: 600,
  maxBytes: 1e9,
});

async function record(withSound = true) {
  let starting;
  act(() => void (starting = state.recorder.start(request(withSound))));
  await wait();
  return starting;
}

const logged = () =>
  loggedErrors().map(({ source, message }) => `${source} ${message}`);

function turnScreen(width, height) {
  const size = { width, height, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

beforeEach(() => {
  jest.useFakeTimers();
  history = [];
  fakeVideoBytes.mockResolvedValue(new Uint8Array(100));
  fakePermissions.status.set("MICROPHONE", "granted");
  fakePermissions.status.set("RECORD_AUDIO", "granted");
});
afterEach(() => jest.useRealTimers());

describe.each(["ios", "android14"])("on %s", (model) => {
  beforeEach(() => phone.become(model));

  test("it runs only while active, and comes back after another camera", async () => {
    const view = await open();
    view.rerender(camera({ active: false }));
    await wait(OPEN_TIMEOUT_MS + 1000);
    expect(fakeCamera.session).toBeNull();

    const inactive = camera({ active: false });
    const both = (other) => (
      <>
        {inactive}
        {other}
      </>
    );
    view.rerender(both(<PhotoCamera onState={() => {}} />));
    await wait();
    view.rerender(<>{camera()}</>);
    await wait();
    expect(history).toEqual(["starting", "live", "off", "starting", "live"]);
    expect(logged()).toEqual([]);
  });

  test("a session that stops silently ends the take, and is restarted", async () => {
    await open();
    const recording = await record();
    fakeCamera.session.freeze();
    await wait(STALL_MS - 1000);
    expect(state.kind).toBe("live");
    await wait(2000);
    expect(await recording.ended).toBe("interrupted");
    expect(history.slice(-3)).toEqual(["live", "stalled", "live"]);
    expect(logged()).toEqual(["camera.stalled No frame for 3000 ms"]);
  });

  test("frames that stay away leave it stalled until a retry works", async () => {
    await open();
    fakeCamera.frozen = true;
    await wait(STALL_MS + OPEN_TIMEOUT_MS + 1000);
    expect(state.fault).toBe("stalled");
    act(() => state.retry());
    await wait();
    expect(state.kind).toBe("starting");
    fakeCamera.frozen = false;
    await wait();
    expect(state.kind).toBe("live");
  });

  test("a session that starts but gives no frame never counts as live", async () => {
    fakeCamera.frozen = true;
    await open();
    await wait(3 * OPEN_TIMEOUT_MS);
    expect(history).toEqual(["starting", "neverOpened"]);
    expect(logged()).toEqual(["camera.neverOpened No first frame"]);

    fakeCamera.frozen = false;
    await wait();
    expect(state.kind).toBe("live");
  });

  test("a phone whose three streams stay silent measures without video", async () => {
    fakeCamera.frozen = true;
    await open();
    for (let seconds = 0; seconds < 25; seconds++) {
      fakeCamera.frozen = fakeCamera.session?.props.outputs.length !== 1;
      await wait(1000);
    }
    expect(state).toEqual({ kind: "live", recorder: null });
  });

  test("an error that is reported again and again does not cost the recorder", async () => {
    await open();
    const { session } = fakeCamera;
    fakeCamera.frozen = true;
    for (let reports = 0; reports < 4; reports++) {
      act(() => session.reportError());
      await wait(200);
    }
    fakeCamera.frozen = false;
    await wait();
    expect(state).toMatchObject({ kind: "live", recorder: expect.anything() });
  });

  test("one error at start-up does not cost the recorder", async () => {
    fakeCamera.configureErrors = 1;
    await open();
    expect(state).toMatchObject({ kind: "live", recorder: expect.anything() });
    expect(logged()).toEqual(["camera.failed Error: ERROR_STREAM_CONFIG"]);
  });

  test("a phone that refuses three streams measures, and tries video again later", async () => {
    fakeCamera.maxOutputs = 1;
    const view = await open();
    await wait(STALL_MS);
    expect(state).toEqual({ kind: "live", recorder: null });

    fakeCamera.maxOutputs = 3;
    view.rerender(camera({ facing: "front" }));
    await wait();
    expect(state.recorder).not.toBeNull();
  });

  test("a camera that cannot start says so, and a retry brings video back", async () => {
    fakeCamera.maxOutputs = 0;
    await open();
    await wait(2 * STALL_MS);
    expect(state.fault).toBe("neverOpened");
    expect(logged()[0]).toMatch(/^camera.failed .*No supported surface/);

    fakeCamera.maxOutputs = 3;
    act(() => state.retry());
    await wait();
    expect(state).toMatchObject({ kind: "live", recorder: expect.anything() });
  });

  test("a retry creates the session that could not be created, and keeps one that works", async () => {
    const create = jest.spyOn(CameraFactory, "createCameraSession");
    create.mockRejectedValueOnce(new Error("The camera service is down"));
    await open();
    await wait(2 * OPEN_TIMEOUT_MS);
    expect(state.fault).toBe("neverOpened");
    expect(logged()[0]).toMatch(/^camera.failed .*service is down/);

    act(() => state.retry());
    await wait();
    expect(state).toMatchObject({ kind: "live", recorder: expect.anything() });

    const { session } = fakeCamera;
    act(() => session.interrupt("video-device-in-use-by-another-client"));
    act(() => state.retry());
    await wait();
    expect(create).toHaveBeenCalledTimes(2);
    create.mockRestore();
  });

  test("an interruption is busy for as long as it lasts", async () => {
    await open();
    const { session } = fakeCamera;
    act(() => session.interrupt("video-device-in-use-by-another-client"));
    await wait(OPEN_TIMEOUT_MS + 1000);
    act(() => session.resume());
    await wait();
    expect(history.slice(-4)).toEqual(["live", "busy", "starting", "live"]);
    expect(logged()).toEqual([
      expect.stringMatching(/^camera.busy Interrupted/),
    ]);
  });

  test("a recording's zero ignores the system clock", async () => {
    await open();
    jest.setSystemTime(Date.now() + 3_600_000);
    const before = performance.now();
    const { zeroMs } = await record();
    expect(zeroMs).toBeGreaterThanOrEqual(before);
    expect(zeroMs).toBeLessThanOrEqual(performance.now());
  });

  test("a failed recording gives and logs its error", async () => {
    await open();
    const recording = await record();
    void fakeCamera.recording.end("diskFull");
    await wait();
    expect(await recording.ended).toBe("failed");
    expect(recording.failure().message).toMatch(/diskFull/);
    expect(logged()).toEqual([
      "camera.record Error: Recording error: diskFull",
    ]);
  });

  test("it records in silence without the microphone", async () => {
    fakePermissions.status.clear();
    await open();
    await record(false);
    expect(fakeCamera.recording.withSound).toBe(false);
  });
});

describe("on an iPhone", () => {
  const microphoneIsOpen = () =>
    fakeCamera.session.props.outputs.some((output) => output.withSound);

  test("the microphone is open only during a take, and the camera stays live", async () => {
    await open();
    expect(microphoneIsOpen()).toBe(false);
    const recording = await record();
    expect(fakeCamera.recording).toMatchObject({
      withSound: true,
      codec: "h264",
    });
    recording.stop();
    await wait();
    expect(microphoneIsOpen()).toBe(false);
    expect(history).toEqual(["starting", "live"]);
  });

  test("a take during a call is silent", async () => {
    await open();
    fakeCamera.onCall = true;
    await record();
    await wait();
    expect(fakeCamera.recording.withSound).toBe(false);
    expect(state.recorder).not.toBeNull();
    expect(logged()).toEqual([expect.stringContaining("-11800")]);
  });

  test("a call that is reported after its take has ended leaves the camera live", async () => {
    await open();
    await record();
    void fakeCamera.recording.end("cameraLost");
    await wait();
    act(() =>
      fakeCamera.session.interrupt("audio-device-in-use-by-another-client"),
    );
    await wait();
    expect(history).toEqual(["starting", "live"]);
  });

  test("a take that is left while the microphone opens does not begin on return", async () => {
    const view = await open();
    const failed = jest.fn();
    act(() => void state.recorder.start(request(true)).catch(failed));
    view.rerender(camera({ active: false }));
    await wait();
    expect(String(failed.mock.lastCall)).toMatch("The camera closed");

    view.rerender(camera());
    await wait();
    expect(state.kind).toBe("live");
    expect(fakeCamera.recording).toBeNull();
    expect(microphoneIsOpen()).toBe(false);
  });

  test("frames follow a screen that turns by itself, or behind a prompt", async () => {
    turnScreen(844, 390);
    phone.setAppState("inactive");
    await open();
    act(() => phone.setAppState("active"));
    expect(fakeCamera.session.wide).toBe(true);
    turnScreen(390, 844);
    expect(fakeCamera.session.wide).toBe(false);
    expect(fakeCamera.configurations).toBe(1);
  });
});
