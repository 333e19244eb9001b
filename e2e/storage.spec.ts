import { aVersion1Session, version1Sample } from "@/testing/version-1";
import { button, expect, openTab, test } from "./support/app";
import { killBrowser } from "./support/chromium";
import { chooseVersion, downloadOf } from "./support/export-app";
import { probe } from "./support/export-frames";
import {
  expectBestNear,
  holding,
  startRecording,
  summary,
  waitForStoredVideo,
  waitForTimer,
} from "./support/measuring";
import { reading } from "./support/protractor";
import { storedPaths, storedRecords } from "./support/storage";

const rows = (page) => page.getByRole("button", { name: /^[\d.]+°/ });
const toast = (page, text) => page.getByRole("alert").filter({ hasText: text });

async function confirmDeletion(page, label, answer = "Delete") {
  await button(page, label).click();
  await button(page.getByRole("dialog"), answer).click();
}

test("a killed browser loses and doubles nothing, and nothing deleted returns", async ({
  openApp,
}) => {
  test.slow();
  const older = Array.from({ length: 2000 }, (_, day) =>
    aVersion1Session({
      startedAt: new Date(Date.UTC(2015, 0, day)).toISOString(),
    }),
  );
  const version1Records = { sessions: older };
  const camera = holding(110).path;
  let page;

  async function recordFor3Seconds() {
    await startRecording(page);
    await expectBestNear(page, 110);
    await waitForTimer(page, 3);
  }

  /** Checks all that is stored, and gives the new takes, oldest first. */
  async function expectStored(takeCount, olderCount = older.length) {
    const stored = (await storedRecords(page, "takes")).sort((a, b) =>
      a.startedAt.localeCompare(b.startedAt),
    );
    const idsOf = (records) => records.slice(0, olderCount).map(({ id }) => id);
    expect(idsOf(stored)).toEqual(idsOf(older));
    const takes = stored.slice(olderCount);
    expect(takes).toHaveLength(takeCount);
    for (const { holds, durationSec } of takes) {
      expect(Math.abs(holds[0].angleDeg - 110)).toBeLessThan(4);
      expect(durationSec).toBeGreaterThanOrEqual(1);
    }
    const videos = (await storedPaths(page)).filter((path) =>
      /\.mp4$/.test(path),
    );
    expect(videos).toEqual(takes.map(({ videoPath }) => videoPath).sort());
    return takes;
  }

  await test.step("during a take", async () => {
    page = await openApp({ camera, version1Records });
    await recordFor3Seconds();
    await waitForStoredVideo(page, 1);
    await killBrowser(page);
    page = await openApp({ camera });
    await expect(summary(page)).toBeVisible();
    await expectStored(1);
    await button(page, "Done").click();
    await openTab(page, "Measure");
  });

  await test.step("after Stop", async () => {
    await recordFor3Seconds();
    await button(page, "Stop").click();
    await expect(summary(page)).toBeVisible();
    await killBrowser(page);
    page = await openApp();
    await expect(summary(page)).toBeVisible();
    await expectStored(2);
  });

  let kept;
  await test.step("after Done", async () => {
    await button(page, "Done").click();
    await expect(rows(page).first()).toBeVisible();
    await killBrowser(page);
    page = await openApp();
    await openTab(page, "History");
    await expect(
      rows(page).getByRole("img", { name: "With video" }),
    ).toHaveCount(2);
    [kept] = await expectStored(2);
  });

  await test.step("after a delete, with 0.1.0's copy back in localStorage", async () => {
    for (const row of [2, 0]) {
      await rows(page).nth(row).click();
      await confirmDeletion(page, "Delete");
      await expect(rows(page).first()).toBeVisible();
    }
    await killBrowser(page);
    page = await openApp({ version1Records });
    await openTab(page, "History");
    expect(await expectStored(1, older.length - 1)).toEqual([kept]);
    expect(
      await page.evaluate(() => localStorage["records\\sessions"]),
    ).toBeUndefined();
  });
});

test("what 0.1.0 stored opens, plays and exports, and its video can go from a full disk", async ({
  openApp,
  baseURL,
}) => {
  const { records, files } = version1Sample();
  const [session] = records.sessions;
  let page = await openApp({ version1Records: records, files });
  const openSession = async () => {
    await openTab(page, "History");
    await rows(page).filter({ hasText: session.note }).click();
  };

  await test.step("the photo and the settings", async () => {
    await openTab(page, "Protractor");
    await rows(page).click();
    await expect(reading(page)).toHaveText("90.0°");
    await button(page, "Go back").click();
    await openTab(page, "Settings");
    await expect(page.getByRole("radio", { name: "Back" })).toBeChecked();
    await expect(page.getByText("Videos and their copies: 1 MB")).toBeVisible();
    await expect(page.getByText(/This browser may clear/)).toHaveCount(1);
    expect(await storedPaths(page)).toEqual(Object.keys(files).sort());
  });

  await test.step("the video", async () => {
    await openSession();
    await button(page, "Play").click();
    await expect
      .poll(() => page.locator("video").evaluate((video) => video.currentTime))
      .toBeGreaterThan(0.5);
    for (const version of ["withAngle", "bestMoment"]) {
      await chooseVersion(page, version);
      const { streams, format } = probe(await downloadOf(page));
      expect(streams).toMatchObject([
        { codec_name: "h264", width: 360, height: 640 },
        { codec_type: "audio" },
      ]);
      expect(Number(format.duration)).toBeGreaterThan(3.9);
    }
  });

  await test.step("a full disk is named, and deleting the videos ends it", async () => {
    // Chromium goes by its last look at the quota for a while, so start afresh.
    page = await openApp();
    const devtools = await page.context().newCDPSession(page);
    const { usage } = await page.evaluate(() => navigator.storage.estimate());
    await devtools.send("Storage.overrideQuotaForOrigin", {
      origin: new URL(baseURL).origin,
      quotaSize: usage - 50_000,
    });
    await openSession();
    await page.getByRole("textbox", { name: "Note" }).fill("Changed");
    await expect(toast(page, "storage is full")).toBeVisible();

    await button(page, "Go back").click();
    await openTab(page, "Settings");
    await confirmDeletion(
      page,
      "Delete all videos, keep results",
      "Delete videos",
    );
    await expect(page.getByText("Videos and their copies: 0 MB")).toBeVisible();
    expect(await storedRecords(page, "takes")).toMatchObject([
      {
        holds: [{ angleDeg: session.bestAngleDeg }],
        note: "Changed",
        videoPath: null,
      },
    ]);
    expect(await storedPaths(page)).toContain(session.thumbnailPath);
  });
});

test("what 0.2.0 stored opens, with its Summary and the other lifts in its videos", async ({
  openApp,
}) => {
  const { values, files } = version1Sample("0.2.0");
  const page = await openApp({ values: Object.fromEntries(values), files });
  await expect(summary(page)).toBeVisible();
  await button(page, "Done").click();
  const history = [/119\.5°/, /93\.6°/, /94\.8°/, /119\.6°/];
  await page.getByRole("radio", { name: "All time" }).click();
  await expect(rows(page)).toHaveText(history);

  await rows(page).filter({ hasText: "Adagio" }).click();
  await page.getByRole("radio", { name: /^Back, 9\d/ }).click();
  const { format } = probe(await downloadOf(page));
  expect(Number(format.duration)).toBeGreaterThan(2.5);
  expect(Number(format.duration)).toBeLessThan(8);
  await button(page, "Go back").click();
  await expect(rows(page)).toHaveText(history);
});
