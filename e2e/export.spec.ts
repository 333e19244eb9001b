import { readFileSync } from "node:fs";
import { button, expect, test } from "./support/app";
import {
  downloadOf,
  openTake,
  recordAndExport,
  tapSave,
} from "./support/export-app";
import {
  CASES,
  expectBestFrame,
  expectCaption,
  expectFaithfulExport,
} from "./support/export-cases";
import {
  boxesOf,
  framesIn,
  isLegLine,
  lineLagMs,
  pictureHash,
  probe,
} from "./support/export-frames";
import { aTake } from "./support/export-takes";
import { storedFile, storedPaths } from "./support/storage";

test("With angle's caption follows the lifts, and each has its own clip and picture", async ({
  openApp,
}) => {
  const take = aTake({
    ...CASES[0],
    earlierHolds: [{ atSec: 4.5, angleDeg: 90 }],
  });
  const caption = ["Side", "held 90.0°", "Jan 6"];
  const page = await openTake(openApp, take);
  const whole = await downloadOf(page);
  expectFaithfulExport(whole, { ...take, caption });
  expectCaption(framesIn(whole, "select='eq(n,150)'")[0], take.caption);

  await page.getByRole("radio", { name: "Side, 90.0°" }).click();
  await page.getByRole("radio", { name: /^This lift/ }).click();
  const clip = framesIn(await downloadOf(page));
  expect(clip[0].stampSec).toBeLessThan(3.5);
  expect(clip.at(-1).stampSec).toBeGreaterThan(5.4);
  expect(clip.at(-1).stampSec).toBeLessThan(6.5);
  expectCaption(clip.at(-1), caption);

  // No frame is stored, so the picture comes from the video.
  await page.getByRole("radio", { name: "Picture" }).click();
  const picture = expectBestFrame(
    await downloadOf(page, () => button(page, "Save picture").click()),
    { ...take, best: 4.5 },
  );
  const { knee } = take.dancer.jointsAt(4.5).standing;
  expect(isLegLine(picture.pixel(knee))).toBe(true);
  expectCaption(picture, caption);
});

test("a take recorded in the app has its lines on her legs, and its Original is an ordinary MP4", async ({
  openApp,
}) => {
  const { page, record, original, path, dancer, lags } =
    await recordAndExport(openApp);
  expect(probe(path).audio).toBeDefined();
  expect(Math.abs(lags[lags.length >> 1])).toBeLessThan(100);

  expect(
    framesIn(path).some(
      (frame) => Math.abs(lineLagMs(frame, dancer) ?? NaN) < 200,
    ),
  ).toBe(true);

  await page.getByRole("radio", { name: /^Original/ }).click();
  const saved = await downloadOf(page);
  expect(boxesOf(original)).toContain("moof");
  expect(boxesOf(saved)).toEqual(["ftyp", "moov", "mdat"]);
  expect(pictureHash(saved)).toBe(pictureHash(original));
  const { format, audio } = probe(saved);
  for (const { duration } of [format, audio]) {
    expect(Math.abs(duration - record.durationSec)).toBeLessThan(1);
  }
  const filedMs = Date.parse(format.tags.creation_time);
  expect(Math.abs(filedMs - Date.parse(record.startedAt))).toBeLessThan(1000);
});

test("the app finds the best moment deep in a browser's long take", async ({
  openApp,
}) => {
  const take = aTake({
    ...CASES[3],
    recorder: "browser",
    noisy: true,
    seconds: 54,
    best: 49.37,
  });
  const page = await openTake(openApp, take);
  // The take is one round of 9 s played six times, and its stamps start anew each time.
  const frames = framesIn(await downloadOf(page));
  expect(frames.at(-1).stampSec).toBeGreaterThan(7);
  for (const { atSec, stampSec } of frames) {
    expect(Math.abs(take.span.start + atSec - 45 - stampSec)).toBeLessThan(
      0.04,
    );
  }
  expectCaption(frames.at(-1), take.caption);
});

async function expectOnlyTheTake(page, take) {
  expect(await storedPaths(page)).toEqual(Object.keys(take.files).sort());
  const video = await storedFile(page, take.record.videoPath);
  expect(video.equals(readFileSync(take.video))).toBe(true);
}

test("neither Cancel nor a disk that fills leaves a partial file", async ({
  openApp,
}) => {
  const take = aTake({ ...CASES[0], seconds: 120 });
  const page = await openTake(openApp, take);
  async function startExport() {
    await tapSave(page);
    await expect(
      page.getByRole("progressbar", { name: "Progress" }),
    ).toHaveAttribute("aria-valuenow", /^([3-9]|\d\d)$/);
  }

  await startExport();
  expect(await storedPaths(page)).toContainEqual(
    expect.stringMatching(/^scratch\//),
  );
  await button(page, "Cancel").click();
  await expect(button(page, "Save video to gallery")).toBeEnabled();
  await expectOnlyTheTake(page, take);

  await startExport();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Storage.overrideQuotaForOrigin", {
    origin: new URL(page.url()).origin,
    quotaSize: 1,
  });
  await expect(page.getByText("There is not enough free space")).toBeVisible();
  await expectOnlyTheTake(page, take);
});

test("a browser without an encoder says so, and offers the original", async ({
  openApp,
}) => {
  const take = aTake(CASES[0]);
  const page = await openTake(openApp, take, {
    initScript: "delete VideoEncoder",
  });
  await tapSave(page);
  await expect(
    page.getByText("This device cannot draw on this video"),
  ).toBeVisible();
  await expect(button(page, "Use the picture")).toBeVisible();
  await button(page, "Details").click();
  await expect(page.getByText("No H.264 encoder for 720×1280")).toBeVisible();
  const path = await downloadOf(page, () =>
    button(page, "Use the original video").click(),
  );
  expect(pictureHash(path)).toBe(pictureHash(take.video));
});

test("if the remux fails, she still gets the recording", async ({
  openApp,
}) => {
  const take = aTake(CASES[0]);
  const page = await openTake(openApp, take);
  await page.evaluate("delete window.WritableStream");
  await page.getByRole("radio", { name: /^Original/ }).click();
  const saved = readFileSync(await downloadOf(page));
  expect(saved.equals(readFileSync(take.video))).toBe(true);
});
