import fs from "node:fs";
import { expect, test as base } from "@playwright/test";
import {
  CASES,
  expectBestFrame,
  expectFaithfulExport,
} from "./support/export-cases";
import { probe } from "./support/export-frames";
import {
  chromiumWebView,
  exportOnPhonePage,
  launchWebView,
  webKitWebView,
} from "./support/export-phone";
import { aTake } from "./support/export-takes";

const test = base.extend({
  engine: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const context = await launchWebView();
      await provide(context);
      await context.close();
    },
    { scope: "worker" },
  ],
  page: async ({ engine }, provide) => {
    const page = await engine.newPage();
    await provide(page);
    await page.close();
  },
});

const output = () => test.info().outputPath("export.mp4");
const exportIn = (page, take, hooks) =>
  exportOnPhonePage(chromiumWebView(page), take, output(), hooks);
const translated = (options) => ({
  ...aTake(options),
  caption: options.translated,
});
const SHORT = CASES[2];

for (const { name, ...options } of CASES.slice(1)) {
  test(`the phone's page exports ${name}`, async ({ page }) => {
    // As on iOS before 26, which is why the sound is copied.
    await page.addInitScript("delete AudioEncoder; delete AudioDecoder");
    const take = translated(options);
    const { outcome, status, reads, scriptBytes } = await exportIn(page, take);
    expect(outcome).toEqual({ kind: "written" });
    expect(status.encoder).toMatch(/High, variable/);
    expectFaithfulExport(output(), take);
    // Few round trips, and none of the take in a script, which V8 would keep.
    expect(reads.length).toBeLessThan(12);
    expect(scriptBytes).toBeLessThan(100_000);
  });
}

test("the phone's page takes the best frame from a turned and mirrored video", async ({
  page,
}) => {
  const take = aTake(CASES[3]);
  const videoBytes = fs.statSync(take.video).size;
  const job = { kind: "frame", videoBytes, atSec: take.best };
  const path = test.info().outputPath("frame.jpg");
  await exportOnPhonePage(chromiumWebView(page), take, path, { job });
  expectBestFrame(path, take);
});

test("WebKit, the engine of an iPhone's WebView, exports a rotated .mov", async () => {
  test.skip(!process.env.WEBKITGTK, "Optional: set WEBKITGTK=1");
  const take = translated(SHORT);
  const { outcome } = await exportOnPhonePage(webKitWebView, take, output());
  expect(outcome).toEqual({ kind: "written" });
  expectFaithfulExport(output(), take);
});

test("the phone's page steps down to what an old Android's encoder offers", async ({
  page,
}) => {
  await page.addInitScript(() => {
    const ask = VideoEncoder.isConfigSupported;
    VideoEncoder.isConfigSupported = async (config) =>
      config.codec.startsWith("avc1.42") &&
      config.bitrateMode === "constant" &&
      config.height <= 720
        ? ask(config)
        : { supported: false };
  });
  const take = aTake(SHORT);
  const { status } = await exportIn(page, take);
  expect(status.encoder).toBe("H.264 Baseline, constant rate, 960×540");
  expect(probe(output()).video.profile).toMatch(/Baseline/);
  const encodedSize = { width: 960, height: 540 };
  expectFaithfulExport(output(), { ...take, encodedSize });
});

/** Runs in the page: encoders whose codec matches report an error at their 40th frame. */
function breakEncoders(codecs) {
  window.VideoEncoder = class extends VideoEncoder {
    count = 0;
    constructor(init) {
      super(init);
      this.fail = init.error;
    }
    configure(config) {
      this.isBroken = new RegExp(codecs).test(config.codec);
      super.configure(config);
    }
    encode(frame, options) {
      if (!this.isBroken || ++this.count < 40)
        return super.encode(frame, options);
      this.close();
      this.fail(new DOMException("Encoding error.", "EncodingError"));
    }
  };
}

test("the phone's page starts again with the next setting after an encoder error", async ({
  page,
}) => {
  await page.addInitScript(breakEncoders, "avc1.64");
  const take = aTake(SHORT);
  const { status, encoderErrors } = await exportIn(page, take);
  expect(encoderErrors).toEqual([expect.stringMatching(/High.*EncodingError/)]);
  expect(status.encoder).toMatch(/Baseline, variable/);
  expectFaithfulExport(output(), take);
});

function cutOff(take) {
  const video = test.info().outputPath("cut.mp4");
  const bytes = fs.readFileSync(take.video);
  fs.writeFileSync(video, bytes.subarray(0, bytes.length / 3));
  return { ...take, video };
}

for (const [when, fault, cause, script, spoil = (take) => take] of [
  [
    "the WebView has no codecs",
    "unsupported",
    /No decoder for avc1/,
    "delete VideoEncoder; delete VideoDecoder; delete OffscreenCanvas",
  ],
  [
    "it cannot encode",
    "unsupported",
    /No H.264 encoder/,
    "delete VideoEncoder",
  ],
  [
    "every encoder setting fails",
    "failed",
    /EncodingError/,
    `(${breakEncoders})("avc1")`,
  ],
  [
    "the track is unusable",
    "noTrack",
    /no whole frame/,
    "",
    (take) => ({ ...take, track: Buffer.alloc(999, 7) }),
  ],
  ["the video has no index", "failed", /No "moov" box/, "", cutOff],
]) {
  test(`the phone's page says so when ${when}`, async ({ page }) => {
    await page.addInitScript(script);
    const { outcome } = await exportIn(page, spoil(aTake(SHORT)));
    expect(outcome).toEqual({
      kind: "failed",
      fault,
      cause: expect.stringMatching(cause),
    });
  });
}

test("the phone's page may reach no network, and no file outside its folder", async ({
  page,
}) => {
  const requests = [];
  await page.route(/^https?:/, (route) => {
    requests.push(route.request().url());
    return route.abort();
  });
  fs.writeFileSync(test.info().outputPath("note.txt"), "private");
  await exportIn(page, { ...aTake(SHORT), track: Buffer.alloc(1) });
  const tryToRead = (url) =>
    new Promise((resolve) => {
      document.onsecuritypolicyviolation = (event) =>
        resolve(event.effectiveDirective);
      const request = new XMLHttpRequest();
      request.onload = () => resolve(request.response);
      request.open("GET", url);
      request.send();
    });
  for (const url of [test.info().project.use.baseURL, "../note.txt"]) {
    expect(await page.evaluate(tryToRead, url)).toBe("connect-src");
  }
  expect(requests).toEqual([]);
});
