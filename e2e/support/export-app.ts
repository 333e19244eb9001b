// Drives the browser build's exports.
import { writeFileSync } from "node:fs";
import { parseTrack } from "@/core/overlay/track";
import { button, expect, openTab, test } from "./app";
import { dancerVideo, PORTRAIT } from "./dancer-video";
import { trackLagsMs } from "./export-frames";
import { stampedCamera } from "./export-takes";
import { waitForTimer } from "./measuring";
import { storedFile, storedRecords } from "./storage";

const CHIPS = { withAngle: "With angle", bestMoment: "Best moment" };

export const chooseVersion = (page, version) =>
  page.getByRole("radio", { name: new RegExp(`^${CHIPS[version]}`) }).click();

/** From History. Takes are told apart by their best angle. */
export async function openDetail(page, { hold, version }) {
  const name = `${hold.angleDeg.toFixed(1)}°`;
  await page.getByRole("button", { name }).click();
  await chooseVersion(page, version);
}

/** Opens the app on the take's Detail, with its version chosen. */
export async function openTake(openApp, take, options = {}) {
  const page = await openApp({
    records: { takes: [take.record] },
    files: take.files,
    ...options,
  });
  await openTab(page, "History");
  await openDetail(page, take);
  return page;
}

export const tapSave = (page) => button(page, "Save video to gallery").click();

/** Does the step, and returns the path of the file that it downloads. */
export async function downloadOf(page, step = tapSave) {
  const download = page.waitForEvent("download", { timeout: 0 });
  await step(page);
  return (await download).path();
}

/** Records the drawn dancer, exports With angle, and reads how far its track trails her leg. */
export async function recordAndExport(openApp) {
  const timeline = {
    direction: "side",
    facing: "right",
    steps: [
      { kind: "rise", seconds: 2, toDeg: 115 },
      { kind: "hold", seconds: 3 },
      { kind: "lower", seconds: 2 },
    ],
  };
  const page = await openApp({
    camera: stampedCamera(timeline, PORTRAIT),
    records: { settings: { firstRunDone: true } },
  });
  await expect(page.getByRole("img", { name: /^Leg angle \d/ })).toBeVisible();
  await button(page, "Record").click();
  await waitForTimer(page, 8);
  await expect(
    page.getByRole("img", { name: /^Best angle 1\d\d/ }),
  ).toBeVisible();
  await button(page, "Stop").click();
  await chooseVersion(page, "withAngle");
  const path = await downloadOf(page);

  // A hold from before Record is a take too.
  const takes = await storedRecords(page, "takes");
  const record = takes.find((take) => take.videoPath);
  const original = test.info().outputPath("original.mp4");
  writeFileSync(original, await storedFile(page, record.videoPath));
  const track = parseTrack(await storedFile(page, `videos/${record.id}.track`));
  const dancer = dancerVideo(timeline, PORTRAIT);
  const lags = trackLagsMs(original, track, dancer).sort((a, b) => a - b);
  return { page, record, original, path, dancer, lags };
}
