import { readFileSync } from "node:fs";
import { button, expect, openTab, test } from "./support/app";
import {
  downloadOf,
  openDetail,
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
import { framesIn, isLegLine, lineLagMs, probe } from "./support/export-frames";
import { aTake } from "./support/export-takes";
import { storedFile, storedPaths } from "./support/storage";

test("the app exports each recorder's take", async ({ openApp }) => {
  test.slow();
  const takes = CASES.map(aTake);
  const page = await openApp({
    records: { sessions: takes.map(({ session }) => session) },
    files: Object.assign({}, ...takes.map(({ files }) => files)),
  });
  await openTab(page, "History");
  for (const take of takes) {
    await test.step(take.name, async () => {
      await openDetail(page, take);
      expectFaithfulExport(await downloadOf(page), take);

      // No frame is stored, as in version 1, so the picture comes from the video.
      await page.getByRole("radio", { name: "Picture" }).click();
      const picture = expectBestFrame(
        await downloadOf(page, () => button(page, "Save picture").click()),
        take,
      );
      const { knee } = take.dancer.jointsAt(take.best).working;
      expect(isLegLine(picture.pixel(knee))).toBe(true);
      expectCaption(picture, take.caption);
      await button(page, "Go back").click();
    });
  }
});

test("a take recorded in the app has its lines on her legs", async ({
  openApp,
}) => {
  const { session, path, dancer, lags } = await recordAndExport(openApp);
  expect(probe(path).audio).toBeDefined();
  expect(Math.abs(lags[lags.length >> 1])).toBeLessThan(100);

  const lined = framesIn(path).find(
    (frame) => Math.abs(lineLagMs(frame, dancer) ?? NaN) < 200,
  );
  const date = new Date(`${session.startedAt.slice(0, 10)}T12:00`);
  expectCaption(lined, [
    `Side · Best ${session.bestAngleDeg.toFixed(1)}°`,
    date.toLocaleDateString("en-US", { dateStyle: "medium" }),
  ]);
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
  const video = await storedFile(page, take.session.videoPath);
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
  await expect(button(page, "Use the best-frame picture")).toBeVisible();
  await button(page, "Details").click();
  await expect(page.getByText("No H.264 encoder for 720×1280")).toBeVisible();
  const path = await downloadOf(page, () =>
    button(page, "Use the original video").click(),
  );
  expect(readFileSync(path).equals(readFileSync(take.video))).toBe(true);
});
