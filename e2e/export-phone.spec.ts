import fs from "node:fs";
import { expect, test as base } from "@playwright/test";
import { launchChromium } from "./support/chromium";
import { CASES, expectFaithfulExport } from "./support/export-cases";
import { exportOnPhonePage } from "./support/export-phone";
import { aTake } from "./support/export-takes";

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  page: async ({}, provide) => {
    const context = await launchChromium("");
    await provide(context.pages()[0]);
    await context.close();
  },
});

const output = () => test.info().outputPath("export.mp4");
const failed = (fault) => ({ kind: "failed", fault });

for (const { name, ...options } of CASES) {
  test(`the phone's page exports ${name}`, async ({ page }) => {
    // As on iOS before 26, which is why the sound is copied.
    await page.addInitScript("delete AudioEncoder; delete AudioDecoder");
    const take = aTake(options);
    const result = await exportOnPhonePage(page, take, take.version, output());
    expect(result).toEqual({
      outcome: {
        kind: "written",
        durationSec: expect.closeTo(6, 0),
        hasSound: !take.silent,
      },
      requests: [],
    });
    expectFaithfulExport(output(), take);
  });
}

test("the phone's page writes nothing after Cancel", async ({ page }) => {
  let writes = 0;
  const take = aTake(CASES[0]);
  const { outcome } = await exportOnPhonePage(
    page,
    take,
    "withAngle",
    output(),
    {
      beforeWrite: () => writes++,
      onProgress: (_share, run) => run.end({ kind: "cancelled" }),
    },
  );
  await page.waitForTimeout(1000);
  expect({ outcome, writes }).toEqual({
    outcome: { kind: "cancelled" },
    writes: 0,
  });
});

test("the phone's page names a full disk", async ({ page }) => {
  const take = aTake(CASES[0]);
  const { outcome } = await exportOnPhonePage(
    page,
    take,
    "withAngle",
    output(),
    {
      beforeWrite() {
        throw new Error("ENOSPC");
      },
    },
  );
  expect(outcome).toEqual(failed("noSpace"));
});

function cutOff(take) {
  const video = test.info().outputPath("cut.mp4");
  const bytes = fs.readFileSync(take.video);
  fs.writeFileSync(video, bytes.subarray(0, bytes.length / 3));
  return { ...take, video };
}

for (const [when, fault, spoil, script = ""] of [
  [
    "the WebView has no codecs",
    "unsupported",
    (take) => take,
    "delete VideoEncoder; delete VideoDecoder; delete OffscreenCanvas",
  ],
  ["it cannot encode", "unsupported", (take) => take, "delete VideoEncoder"],
  [
    "the track is unusable",
    "noTrack",
    (take) => ({ ...take, track: Buffer.alloc(999, 7) }),
  ],
  ["the video has no index", "noVideo", () => cutOff(aTake(CASES[2]))],
  ["the video ends before the best", "noMoment", cutOff],
]) {
  test(`the phone's page says so when ${when}`, async ({ page }) => {
    await page.addInitScript(script);
    const take = spoil(aTake(CASES[0]));
    const { outcome } = await exportOnPhonePage(
      page,
      take,
      "bestMoment",
      output(),
    );
    expect(outcome).toEqual(failed(fault));
  });
}

test("the phone's page may load nothing", async ({ page }) => {
  const take = { ...aTake(CASES[0]), track: Buffer.alloc(1) };
  const { requests } = await exportOnPhonePage(
    page,
    take,
    "withAngle",
    output(),
  );
  const refused = await page.evaluate(
    () =>
      new Promise((resolve) => {
        document.addEventListener("securitypolicyviolation", (event) =>
          resolve(event.effectiveDirective),
        );
        fetch("/anything").catch(() => {});
      }),
  );
  expect({ refused, requests }).toEqual({
    refused: "connect-src",
    requests: [],
  });
});
