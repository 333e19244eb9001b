import { button, expect, openTab, test } from "./support/app";
import { downloadOf } from "./support/export-app";
import { probe } from "./support/export-frames";
import {
  expectBestNear,
  holding,
  startRecording,
  storedSessions,
  summary,
  waitForStoredVideo,
  waitForTimer,
} from "./support/measuring";
import { storedPaths, storedRecords } from "./support/storage";

/** Saves the video, and returns what ffprobe makes of the download. */
async function savedVideo(page) {
  const { video, audio, format } = probe(await downloadOf(page));
  return { picture: video, sound: audio, seconds: Number(format.duration) };
}

/** Notes when the timer comes and when Stop is pressed, free of the driver's delays. */
function timeTheTake() {
  new MutationObserver(() => {
    if (document.querySelector("[role=timer]")) window.takeBegan ??= Date.now();
  }).observe(document, { subtree: true, childList: true });
  addEventListener("click", () => (window.lastClick = Date.now()), true);
}

test("checks 5 and 6: a 20 s take, made offline, is one session and an upright H.264 file with sound", async ({
  openApp,
}) => {
  const page = await openApp({
    camera: holding(110).path,
    initScript: timeTheTake,
  });
  await expectBestNear(page, 110);
  await page.context().setOffline(true);
  await openTab(page, "Settings");
  await openTab(page, "Measure");
  await expectBestNear(page, 110);
  await startRecording(page);
  await expect(page.getByRole("radio")).toHaveCount(0);
  await expect(page.getByRole("tab")).toHaveCount(0);
  const { width, height } = await page.locator("video").boundingBox();
  expect((width * height) / (390 * 844)).toBeGreaterThan(0.5);
  await waitForTimer(page, 20);
  await expectBestNear(page, 110);
  await button(page, "Stop").click();
  const takeSeconds = await page.evaluate(
    () => (window.lastClick - window.takeBegan) / 1000,
  );

  await expect(summary(page)).toBeVisible();
  const session = (await storedSessions(page)).find((each) => each.videoPath);
  const angle = `${session.bestAngleDeg.toFixed(1)}°`;
  await expect(page.getByTestId("session-angle")).toHaveText(angle);
  await expect(
    page.getByRole("radio", { name: /, best$/ }).locator("img"),
  ).toBeVisible();

  const { picture, sound, seconds } = await savedVideo(page);
  expect(picture).toMatchObject({
    codec_name: "h264",
    width: 720,
    height: 1280,
  });
  expect(picture.side_data_list).toBeUndefined();
  expect(sound.codec_name).toMatch(/aac|opus/);
  expect(Math.abs(seconds - takeSeconds)).toBeLessThan(0.5);

  await button(page, "Done").click();
  await expect(page.getByRole("button", { name: angle }).first()).toBeVisible();
  // The other is from leaving for Settings.
  await expect
    .poll(() => storedRecords(page, "takes"))
    .toMatchObject([{ stage: "closed" }, { stage: "closed" }]);
});

test("a reload in the middle of a take recovers it, silent if the microphone was refused", async ({
  openApp,
}) => {
  const page = await openApp({
    camera: holding(90).path,
    microphone: "denied",
  });
  await startRecording(page);
  await expectBestNear(page, 90);
  await waitForStoredVideo(page, 3);
  await page.reload();

  await expect(summary(page)).toBeVisible();
  const { picture, sound, seconds } = await savedVideo(page);
  expect([picture.codec_name, sound]).toEqual(["h264", undefined]);
  expect(seconds).toBeGreaterThan(3);
  await button(page, "Done").click();
  await expect.poll(() => storedSessions(page)).toHaveLength(1);
  const sessions = await storedSessions(page);
  expect(Math.abs(sessions[0].bestAngleDeg - 90)).toBeLessThanOrEqual(4);
});

test("a disk that fills during a take keeps what was written", async ({
  openApp,
}) => {
  const page = await openApp({ camera: holding(90).path });
  await startRecording(page);
  await expectBestNear(page, 90);
  await waitForStoredVideo(page, 1);
  const browser = await page.context().newCDPSession(page);
  const origin = new URL(page.url()).origin;
  await browser.send("Storage.overrideQuotaForOrigin", {
    origin,
    quotaSize: 1,
  });

  await expect(summary(page)).toBeVisible();
  await expect(
    page.getByRole("alert").filter({ hasText: /full/ }),
  ).toBeVisible();
  const session = (await storedSessions(page)).find((each) => each.videoPath);
  expect(await storedPaths(page)).toContain(session.videoPath);
  expect(session.durationSec).toBeGreaterThanOrEqual(1);
});
