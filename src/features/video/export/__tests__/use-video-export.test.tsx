import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { SheetHost } from "@/components/sheet-host";
import { files } from "@/core/device/files";
import { openRecords } from "@/core/records/all-records";
import { deleteSession } from "@/core/records/session-actions";
import { sessions } from "@/core/records/sessions";
import { settings } from "@/core/records/settings";
import { i18n } from "@/i18n/i18n";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { disk } from "@/testing/phone/fake-disk";
import { phone, PHONE_MODELS } from "@/testing/phone/fake-phone";
import { fakeWebView } from "@/testing/phone/fake-web-view";
import { aSession } from "@/testing/records";
import { fakeVideoBytes } from "@/testing/video-bytes";
import { useVideoExport } from "../use-video-export";

const session = aSession({ id: "a", videoPath: "videos/a.mp4" });
const TAKE = ["thumbs/a.jpg", "videos/a.mp4", "videos/a.track"];
const WRITTEN = { kind: "written", durationSec: 20, hasSound: true };
let video;
let exporter;
let view;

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
async function prepare(version = "withAngle") {
  const call = {};
  void exporter.prepare(session, version).then((result) => {
    call.result = result;
    call.sheetWasOpen = view.toJSON() !== null;
  });
  for (let turn = 0; turn < 3; turn++) await settle();
  return call;
}

/** Copies the take in pieces, and comes back to its head as the real page does. */
async function copyingPage(host, outcome = WRITTEN) {
  const { videoBytes } = await host.job();
  await host.write(0, Buffer.alloc(100).toString("base64"));
  for (const [start, end] of [
    [100, videoBytes],
    [0, 100],
  ]) {
    await host.write(start, await host.read("video", start, end));
  }
  await host.end(outcome);
}

async function halfwayPage(host) {
  await host.write(0, "AAAA");
  await host.progress(0.5);
}

async function expectOnlyTheTake() {
  expect(disk.appPaths()).toEqual(TAKE);
  expect(Buffer.from(await files.read(session.videoPath))).toEqual(video);
}

beforeAll(async () => {
  video = await fakeVideoBytes({ seconds: 20 });
});

beforeEach(async () => {
  jest.useFakeTimers();
  await i18n.changeLanguage("en");
  await openRecords();
  sessions.put(session);
  for (const path of TAKE) await files.write(path, video);
  fakeWebView.page = copyingPage;
  view = render(
    <SheetHost>
      <Screen expose={(hook) => (exporter = hook)} />
    </SheetHost>,
  );
});

afterEach(() => jest.useRealTimers());

test.each(PHONE_MODELS)(
  "%s: an export is ready once its sheet has closed",
  async (model) => {
    phone.become(model);
    const { result, sheetWasOpen } = await prepare();
    expect({ kind: result.kind, sheetWasOpen }).toEqual({
      kind: "ready",
      sheetWasOpen: false,
    });
    expect(Buffer.from(await files.read(result.path))).toEqual(video);
    expect(disk.appPaths()).toEqual([result.path, ...TAKE]);
  },
);

test("the page is told the session, and writes angles as the app does", async () => {
  await act(() => i18n.changeLanguage("fr"));
  let job;
  fakeWebView.page = async (host) => (job = await host.job());
  await prepare("bestMoment");
  expect(job).toMatchObject({
    part: "bestMoment",
    best: { atSec: 8, angleDeg: 92.5 },
    startedAt: session.startedAt,
    bestLabel: i18n.t("best"),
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
])("a change of %s replaces the export", async (_, change) => {
  await prepare();
  await act(async () => change());
  const { result } = await prepare();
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
  ["a failure", (host) => host.end({ kind: "failed", fault: "failed" })],
])(
  "leaving the screen ends %s, and the session can be deleted",
  async (_, page) => {
    fakeWebView.page = page;
    const call = await prepare();
    const deleted = deleteSession(session);
    screen.unmount();
    await settle();
    await deleted;
    expect(call.result).toEqual({ kind: "cancelled" });
    expect(disk.appPaths()).toEqual([]);
  },
);

const webViewEvent = (name) => () =>
  fireEvent(
    screen.getByTestId("web-view", { includeHiddenElements: true }),
    name,
  );

test.each([
  [
    "a stall",
    () => jest.advanceTimersByTime(20_000),
    /stopped making progress/,
  ],
  ["the background", () => phone.setAppState("background"), /left the app/],
  [
    "Android's lost renderer",
    webViewEvent("renderProcessGone"),
    /could not process/,
  ],
  [
    "iOS's lost process",
    webViewEvent("contentProcessDidTerminate"),
    /could not process/,
  ],
])("%s is named, and trying again works", async (_, strike, cause) => {
  fakeWebView.page = halfwayPage;
  const call = await prepare();
  act(() => void strike());
  await settle();
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(call.result).toBeUndefined();
  await expectOnlyTheTake();

  act(() => phone.setAppState("active"));
  fakeWebView.page = copyingPage;
  await press("Try again");
  await settle();
  expect(call.result.kind).toBe("ready");
});

test.each([
  ["Use the original video", { kind: "instead", choice: "original" }],
  ["Use the best-frame picture", { kind: "instead", choice: "picture" }],
  ["Cancel", { kind: "cancelled" }],
])("a device that cannot export offers: %s", async (label, result) => {
  fakeWebView.page = (host) =>
    host.end({ kind: "failed", fault: "unsupported" });
  const call = await prepare();
  expect(screen.getByText(/cannot draw on this video/)).toBeOnTheScreen();
  await press(label);
  expect(call).toEqual({ result, sheetWasOpen: false });
});

test.each([
  [
    "videos/a.track",
    /leg lines/,
    ["Use the original video", "Use the best-frame picture"],
  ],
  ["videos/a.mp4", /recorded video is missing/, ["Use the best-frame picture"]],
])("without %s, only what is left is offered", async (path, cause, choices) => {
  await files.remove(path);
  await prepare();
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(offered()).toEqual([...choices, "Cancel"]);
});

test("too little space is refused before any work, by the version's size", async () => {
  disk.capacity = 28e6;
  await prepare();
  expect(screen.getByText(/not enough free space/)).toBeOnTheScreen();
  expect(fakeWebView.loads).toBe(0);
  await press("Cancel");
  expect((await prepare("bestMoment")).result.kind).toBe("ready");
});

test("a disk that fills on the way leaves no partial file", async () => {
  fakeWebView.page = (host) => {
    disk.capacity -= disk.freeBytes() - 500;
    return copyingPage(host).catch(() =>
      host.end({ kind: "failed", fault: "failed" }),
    );
  };
  await prepare();
  expect(screen.getByText(/not enough free space/)).toBeOnTheScreen();
  await expectOnlyTheTake();
});

test.each([
  [
    "is too short",
    (host) => copyingPage(host, { ...WRITTEN, durationSec: 25 }),
  ],
  [
    "has other tracks",
    (host) => copyingPage(host, { ...WRITTEN, hasSound: false }),
  ],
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
  fakeWebView.page = (host) =>
    copyingPage(host).catch(() =>
      host.end({ kind: "failed", fault: "failed" }),
    );
  await prepare();
  expect(steps).toBeGreaterThan(10);

  for (let failing = 0; failing < steps; failing++) {
    phone.revive();
    await Promise.all(["exports", "scratch"].map(files.remove));
    let step = 0;
    phone.faultAt = () => (step++ === failing ? "fail" : undefined);
    const call = await prepare();
    if (!call.result) await press("Cancel");
    phone.revive();
    if (call.result.kind === "ready") {
      expect(Buffer.from(await files.read(call.result.path))).toEqual(video);
    } else {
      await expectOnlyTheTake();
    }
  }
});

test("the WebView goes nowhere but its own page", async () => {
  fakeWebView.page = halfwayPage;
  await prepare();
  const { props } = screen.getByTestId("web-view", {
    includeHiddenElements: true,
  });
  const allows = (url) => props.onShouldStartLoadWithRequest({ url });
  expect(allows(props.source.baseUrl)).toBe(true);
  expect(allows("https://example.test/")).toBe(false);
});
