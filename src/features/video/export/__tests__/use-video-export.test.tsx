import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SheetHost } from "@/components/sheet-host";
import { files } from "@/core/device/files";
import { clearErrorLog, loggedErrors } from "@/core/log/error-log";
import { openRecords } from "@/core/records/all-records";
import { settings } from "@/core/records/settings";
import { takes } from "@/core/records/takes";
import { deleteTake } from "@/core/takes/deletion";
import { i18n } from "@/i18n/i18n";
import { developpe } from "@/testing/dancer/timeline";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { disk } from "@/testing/phone/fake-disk";
import { phone, PHONE_MODELS } from "@/testing/phone/fake-phone";
import { fakeWebView } from "@/testing/phone/fake-web-view";
import { aTake } from "@/testing/records";
import { dancerFrames } from "@/testing/tracks";
import { fakeVideoBytes } from "@/testing/video-bytes";
import { useVideoExport } from "../use-video-export";

const record = aTake({
  id: "a",
  videoPath: "videos/a.mp4",
  holds: [{ atSec: 6 }],
});
const [hold] = record.holds;
const TAKE = [hold.thumbnailPath, "videos/a.mp4", "videos/a.track"];
const WRITTEN = { kind: "written" };
const FAILED = { kind: "failed", fault: "failed", cause: "EncodingError" };
const ENCODER = "H.264 Baseline, constant rate, 1280×720";
let video;
let clip;
let silent;
let exporter;

function Screen({ expose }) {
  const hook = useVideoExport();
  expose(hook);
  return hook.sheet;
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(10));
const press = (name) => {
  fireEvent.press(screen.getByRole("button", { name }));
  return settle();
};
const offered = () =>
  screen
    .getAllByRole("button")
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);

/** The result appears on the returned object once `prepare` has resolved. */
async function prepare(version = "withAngle", take = record) {
  const call = {};
  void exporter
    .prepare({ take, hold: take.holds[0], version })
    .then((result) => (call.result = result));
  for (let turn = 0; turn < 3; turn++) await settle();
  return call;
}

/** Writes the file in pieces, and comes back to its head as the real page does. */
async function writeOut(host, bytes, outcome = WRITTEN) {
  await host.truncate();
  await host.write(0, Buffer.alloc(100).toString("base64"));
  await host.write(100, bytes.toString("base64", 100));
  await host.write(0, bytes.toString("base64", 0, 100));
  await host.end(outcome);
}

/** Reads the take in two pieces. "With angle" is all of it here, and is copied. */
async function copyingPage(host, loadFile) {
  const { videoBytes, span } = await host.job();
  const piece = async (start, end) =>
    Buffer.from(await loadFile(await host.read("video", start, end)), "base64");
  const take = Buffer.concat([await piece(0, 50), await piece(50, videoBytes)]);
  await writeOut(host, span.end - span.start > 15 ? take : clip);
}

/** As the real page, which reports whatever made it stop. */
const reportingPage = (host, loadFile) =>
  copyingPage(host, loadFile).catch(() => host.end(FAILED));

async function halfwayPage(host) {
  await host.truncate();
  await host.write(0, "AAAA");
  await host.onStatus({ stage: "encoding", encoder: ENCODER, progress: 0.5 });
}

async function expectOnlyTheTake() {
  expect(disk.appPaths()).toEqual(TAKE);
  expect(Buffer.from(await files.read(record.videoPath))).toEqual(video);
}

beforeAll(async () => {
  video = await fakeVideoBytes({ seconds: 20 });
  silent = await fakeVideoBytes({ seconds: 20, sound: false });
  clip = await fakeVideoBytes({ seconds: 8 });
});

beforeEach(async () => {
  jest.useFakeTimers();
  await i18n.changeLanguage("en");
  await openRecords();
  clearErrorLog();
  await takes.put(record);
  for (const path of TAKE) await files.write(path, video);
  const frames = dancerFrames(developpe(92.5), { seconds: 20 });
  await files.write("videos/a.track", Buffer.concat(frames));
  fakeWebView.page = copyingPage;
  render(
    <SheetHost>
      <Screen expose={(hook) => (exporter = hook)} />
    </SheetHost>,
  );
});

afterEach(() => jest.useRealTimers());

test.each(PHONE_MODELS)(
  "%s: the page reads the take from disk, and only the export is left",
  async (model) => {
    phone.become(model);
    const { result } = await prepare();
    expect(Buffer.from(await files.read(result.path))).toEqual(video);
    expect(disk.appPaths()).toEqual([result.path, ...TAKE]);
  },
);

test("the page is told the hold, and writes angles as the app does", async () => {
  await act(() => i18n.changeLanguage("fr"));
  let job;
  fakeWebView.page = async (host) => (job = await host.job());
  await prepare("bestMoment");
  expect(job).toMatchObject({
    span: { start: expect.closeTo(1.3, 0), end: expect.closeTo(9.5, 0) },
    startedAt: record.startedAt,
    caption: { parts: ["Seconde", "tenu à 92,5°", "6 janv."], lifts: [] },
  });
  expect([0, 925, 1800].map((at) => job.angleTexts[at])).toEqual([
    "0,0°",
    "92,5°",
    "180,0°",
  ]);
});

test("a finished export is reused, and each version has its own", async () => {
  const whole = await prepare();
  const moment = await prepare("bestMoment");
  expect((await prepare()).result).toEqual(whole.result);
  expect(moment.result.path).not.toBe(whole.result.path);
  expect(fakeWebView.loads).toBe(2);
});

test.each([
  ["decimals", () => settings.change({ decimals: 0 })],
  ["skeleton", () => settings.change({ showSkeleton: false })],
  ["language", () => i18n.changeLanguage("ko")],
  ["mode", () => {}, { mode: "back" }],
  ["what counts", () => {}, { struck: true }],
])("a change of %s replaces the export", async (...[, change, edit]) => {
  await prepare();
  await act(async () => change());
  const { result } = await prepare("withAngle", {
    ...record,
    holds: [{ ...hold, ...edit }],
  });
  expect(fakeWebView.loads).toBe(2);
  expect(disk.appPaths()).toEqual([result.path, ...TAKE]);
});

test("progress shows and the screen stays awake, until Cancel leaves nothing", async () => {
  fakeWebView.page = halfwayPage;
  const call = await prepare();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 50 });
  expect(fakeCamera.screenAwake).toBe(true);
  await press("Cancel");
  expect(call.result).toEqual({ kind: "cancelled" });
  expect(fakeCamera.screenAwake).toBe(false);
  await expectOnlyTheTake();
});

test("a second tap starts no second export", async () => {
  fakeWebView.page = halfwayPage;
  await prepare();
  expect((await prepare()).result).toEqual({ kind: "cancelled" });
  expect(fakeWebView.loads).toBe(1);
});

test.each([
  ["an export", halfwayPage],
  ["a failure", (host) => host.end(FAILED)],
])(
  "leaving the screen ends %s, and the take can be deleted",
  async (_, page) => {
    fakeWebView.page = page;
    const call = await prepare();
    const deleted = deleteTake(record.id);
    screen.unmount();
    await settle();
    await deleted;
    expect(call.result).toEqual({ kind: "cancelled" });
    expect(disk.appPaths()).toEqual([]);
  },
);

const webViewEvent = (name, nativeEvent) => () =>
  fireEvent(
    screen.getByTestId("web-view", { includeHiddenElements: true }),
    name,
    { nativeEvent },
  );

test.each([
  [
    "a stall",
    () => jest.advanceTimersByTime(20_000),
    /stopped making progress/,
    "No progress for 20 s",
  ],
  [
    "the background",
    () => phone.setAppState("background"),
    /left the app/,
    "The app left the screen",
  ],
  [
    "Android's lost renderer",
    webViewEvent("renderProcessGone", { didCrash: false }),
    /could not process/,
    "process was killed",
  ],
  [
    "iOS's lost process",
    webViewEvent("contentProcessDidTerminate"),
    /could not process/,
    "process ended",
  ],
  [
    "a page that does not load",
    webViewEvent("error", { code: -6, description: "net::ERR_FAILED" }),
    /could not process/,
    "(-6): net::ERR_FAILED",
  ],
])(
  "%s is named and logged, and trying again works",
  async (_, strike, message, cause) => {
    fakeWebView.page = halfwayPage;
    const call = await prepare();
    act(() => void strike());
    await settle();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(call.result).toBeUndefined();
    await press("Details");
    const details = screen.getByText(/^Stage: encoding/).props.children;
    for (const text of [details, JSON.stringify(loggedErrors())]) {
      expect(text).toContain("encoding");
      expect(text).toContain(ENCODER);
      expect(text).toContain(cause);
    }
    await expectOnlyTheTake();

    act(() => phone.setAppState("active"));
    fakeWebView.page = copyingPage;
    await press("Try again");
    await settle();
    expect(call.result.kind).toBe("ready");
  },
);

test.each([
  ["Use the original video", { kind: "instead", choice: "original" }],
  ["Use the picture", { kind: "instead", choice: "picture" }],
  ["Cancel", { kind: "cancelled" }],
])("a device that cannot export offers: %s", async (label, result) => {
  fakeWebView.page = (host) => host.end({ ...FAILED, fault: "unsupported" });
  const call = await prepare();
  expect(screen.getByText(/cannot draw on this video/)).toBeOnTheScreen();
  await press(label);
  expect(call).toEqual({ result });
});

test.each([
  [
    "videos/a.track",
    /leg lines/,
    ["Use the original video", "Use the picture"],
  ],
  ["videos/a.mp4", /recorded video is missing/, ["Use the picture"]],
])("without %s, only what is left is offered", async (path, cause, choices) => {
  await files.remove(path);
  await prepare();
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(offered()).toEqual([...choices, "Details", "Cancel"]);
});

test("too little space is refused before any work, by the version's size", async () => {
  disk.capacity = 28e6;
  await prepare();
  expect(screen.getByText(/not enough free space/)).toBeOnTheScreen();
  expect(fakeWebView.loads).toBe(0);
  await press("Cancel");
  expect((await prepare("bestMoment")).result.kind).toBe("ready");
});

test("a write that fails on a disk with room is not called no space", async () => {
  fakeWebView.page = (host, loadFile) => {
    phone.faultAt = (step) => (/^fs.write\b/.test(step) ? "fail" : undefined);
    return reportingPage(host, loadFile);
  };
  await prepare();
  expect(screen.getByText(/could not be read or written/)).toBeOnTheScreen();
  await expectOnlyTheTake();
});

test("an encoder error is logged though the next setting works", async () => {
  fakeWebView.page = async (host, loadFile) => {
    await host.truncate();
    await host.write(0, Buffer.alloc(video.length + 999).toString("base64"));
    await host.onEncoderError("H.264 High: EncodingError");
    await copyingPage(host, loadFile);
  };
  const { result } = await prepare();
  expect(Buffer.from(await files.read(result.path))).toEqual(video);
  expect(loggedErrors()).toMatchObject([{ source: "export.encoder" }]);
});

test("the page's folder holds one piece of the take at a time", async () => {
  fakeWebView.page = async (host) => {
    for (const start of [0, 10, 20])
      await host.read("video", start, start + 10);
  };
  await prepare();
  expect(disk.appPaths().filter((path) => path.endsWith(".bin"))).toHaveLength(
    1,
  );
});

test("a disk that fills on the way leaves no partial file", async () => {
  fakeWebView.page = (host, loadFile) => {
    disk.capacity -= disk.freeBytes() - 500;
    return reportingPage(host, loadFile);
  };
  await prepare();
  expect(screen.getByText(/not enough free space/)).toBeOnTheScreen();
  await expectOnlyTheTake();
});

test.each([
  ["is too short", (host) => writeOut(host, clip)],
  ["has lost its sound", (host) => writeOut(host, silent)],
  ["does not open", (host) => halfwayPage(host).then(() => host.end(WRITTEN))],
])("a file that %s is never handed over", async (_, page) => {
  fakeWebView.page = page;
  await prepare();
  expect(screen.getByText(/could not process/)).toBeOnTheScreen();
  await expectOnlyTheTake();
});

test("a failure at any step gives a whole export or none", async () => {
  let steps = 0;
  phone.faultAt = () => void steps++;
  fakeWebView.page = reportingPage;
  await prepare();
  expect(steps).toBeGreaterThan(10);

  for (let failing = 0; failing < steps; failing++) {
    phone.revive();
    await Promise.all(["exports", "scratch"].map(files.remove));
    clearErrorLog();
    let step = 0;
    phone.faultAt = () => (step++ === failing ? "fail" : undefined);
    const call = await prepare();
    if (!call.result) await press("Cancel");
    phone.revive();
    if (call.result.kind === "ready") {
      expect(Buffer.from(await files.read(call.result.path))).toEqual(video);
    } else {
      await expectOnlyTheTake();
      expect(loggedErrors().at(-1).source).toMatch(/^export|^files/);
    }
  }
});

test.each(PHONE_MODELS)(
  "%s: the page may read only its own folder",
  async (model) => {
    phone.become(model);
    fakeWebView.page = halfwayPage;
    await prepare();
    const { props } = screen.getByTestId("web-view", {
      includeHiddenElements: true,
    });
    const folder = props.source.uri.replace("index.html", "");
    const page = disk.appPaths().find((path) => path.endsWith(".html"));
    const allowed =
      Platform.OS === "android" ? folder.replace("//", "//*") : "file:";
    expect(Buffer.from(await files.read(page)).toString()).toContain(
      `connect-src ${allowed};`,
    );
    expect(props.allowingReadAccessToURL).toBe(folder);
  },
);

test("the WebView goes nowhere but its own page", async () => {
  fakeWebView.page = halfwayPage;
  await prepare();
  const { props } = screen.getByTestId("web-view", {
    includeHiddenElements: true,
  });
  const allows = (url) => props.onShouldStartLoadWithRequest({ url });
  expect(allows(props.source.uri)).toBe(true);
  expect(allows(props.source.uri.replace("///", "///private/"))).toBe(true);
  expect(allows("file:///elsewhere/index.html")).toBe(false);
  expect(allows("https://example.test/")).toBe(false);
});
