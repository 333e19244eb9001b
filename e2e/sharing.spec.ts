import { execFileSync } from "node:child_process";
import { statSync } from "node:fs";
import { formatISO } from "date-fns/formatISO";
import { button, expect, test } from "./support/app";
import { storedPaths, storedRecords } from "./support/storage";
import { openDetail, storedSession } from "./support/stored-session";

const SAVE = "Save video to gallery";
const NAME = /^Ballet_2027-01-06_18-30-00_side_93deg_\w{4}\.mp4$/;

/** A phone browser's share sheet, which opens only while a tap is fresh. */
function fakeShareSheet() {
  window.shared = [];
  window.staleTaps = 0;
  let isActive = false;
  addEventListener("pointerdown", () => (isActive = window.staleTaps-- <= 0));
  Object.defineProperty(navigator, "userActivation", {
    get: () => ({ isActive }),
  });
  navigator.canShare = () => true;
  navigator.share = async (data) => {
    if (!isActive) throw new DOMException("No tap", "NotAllowedError");
    window.shared.push(data);
    if (window.refusal) throw new DOMException("No", window.refusal);
  };
}

async function downloadAfter(page, tap) {
  const [download] = await Promise.all([page.waitForEvent("download"), tap()]);
  return download;
}

/** Of the coded frames alone, as a browser's Original gets a new container. */
const videoHash = (path) =>
  execFileSync("ffmpeg", [
    "-i",
    path,
    ..."-v error -map 0:v -c copy -f md5 -".split(" "),
  ]).toString();

const isCopyOf = async (download, path) =>
  videoHash(await download.path()) === videoHash(path);

test("Save and Share each send one whole, named file", async ({ openApp }) => {
  const { take, files, video } = storedSession();
  const page = await openApp({
    records: { takes: [take] },
    files,
    initScript: fakeShareSheet,
  });
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await openDetail(page);

  const savedBytes =
    await test.step("Save makes one download, and asks before another", async () => {
      const first = await downloadAfter(page, () =>
        button(page, SAVE).evaluate((save) => [save.click(), save.click()]),
      );
      expect(first.suggestedFilename()).toMatch(NAME);
      expect(await isCopyOf(first, video)).toBe(true);
      await expect(button(page, "Saved")).toBeEnabled();

      await expect
        .poll(() => storedRecords(page, "takes"))
        .toMatchObject([{ savedVersions: ["original"] }]);
      await page.reload();
      await openDetail(page);
      await button(page, "Saved").click();
      await expect(page.getByText("Save another copy?")).toBeVisible();
      expect(downloads).toHaveLength(1);
      await downloadAfter(page, () => button(page, "Save again").click());
      return statSync(await first.path()).size;
    });

  await test.step("Share copes with a cancel, a stale tap and a refusal", async () => {
    const sheetsOpened = () => page.evaluate(() => window.shared.length);
    const share = button(page, "Share").first();
    const toast = page.getByRole("alert");
    await page.evaluate(() => (window.refusal = "AbortError"));
    await share.click();
    await expect.poll(sheetsOpened).toBe(1);
    await expect(share).toBeEnabled();
    await expect(toast.filter({ hasText: /share/i })).toBeHidden();
    expect(
      await page.evaluate(() => {
        const [{ files, ...rest }] = window.shared;
        return [
          rest,
          ...files.map(({ name, type, size }) => [name, type, size]),
        ];
      }),
    ).toEqual([{}, [expect.stringMatching(NAME), "video/mp4", savedBytes]]);

    await page.evaluate(() => (window.staleTaps = 1));
    await share.click();
    await button(toast, "Share").click();
    await expect.poll(sheetsOpened).toBe(2);

    await page.evaluate(() => (window.refusal = "NotAllowedError"));
    const download = await downloadAfter(page, () => share.click());
    expect(await isCopyOf(download, video)).toBe(true);
    await expect(toast).toContainText("went to your downloads");
  });
});

test("with videos not kept, a reload keeps the take, Done asks, and a download is spared", async ({
  openApp,
}) => {
  const { take, files, video } = storedSession({ stage: "review" });
  const page = await openApp({
    records: {
      takes: [take],
      settings: { keepVideos: false },
    },
    files,
  });
  const warning = page.getByText("The video is deleted when you leave");
  await expect(warning).toBeVisible();
  await page.reload();
  await expect(warning).toBeVisible();
  await button(page, "Done").click();
  await expect(
    page.getByText("Leave without saving the whole video?"),
  ).toBeVisible();
  await button(page, "Cancel").click();

  const download = await downloadAfter(page, () =>
    button(page, "Share").click(),
  );
  await button(page, "Done").click();
  await expect(page.getByRole("heading", { name: "History" })).toBeVisible();
  await expect
    .poll(() => storedPaths(page))
    .toEqual([expect.stringMatching(/^share\//), take.holds[0].thumbnailPath]);
  expect(await isCopyOf(download, video)).toBe(true);

  await page.clock.setFixedTime(Date.now() + 25 * 3600_000);
  await page.reload();
  await expect
    .poll(() => storedPaths(page))
    .toEqual([take.holds[0].thumbnailPath]);
});

test("check 10: a deleted session leaves the list, the chart and the disk", async ({
  openApp,
}) => {
  const startedAt = formatISO(new Date());
  const gone = storedSession({ startedAt });
  const kept = storedSession({ id: "kept", startedAt, angleDeg: 70 });
  const page = await openApp({
    records: { takes: [gone.take, kept.take] },
    files: {
      ...gone.files,
      ...kept.files,
      "exports/take/earlier.mp4": gone.video,
    },
  });
  await openDetail(page);
  await downloadAfter(page, () => button(page, "Share").click());
  await button(page, "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();

  await expect(page.getByRole("img", { name: /^Chart/ })).toHaveAccessibleName(
    /^Chart\. [^°]+: 70\.0°$/,
  );
  await expect(page.getByText("92.5°")).toHaveCount(0);
  await expect
    .poll(() => storedPaths(page))
    .toEqual(Object.keys(kept.files).sort());
  expect(await storedRecords(page, "takes")).toEqual([kept.take]);
});
