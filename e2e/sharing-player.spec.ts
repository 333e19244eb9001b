import sharp from "sharp";
import { fitInside } from "@/core/geometry/fit";
import fr from "@/i18n/locales/fr.json";
import ru from "@/i18n/locales/ru.json";
import { button, expect, test } from "./support/app";
import { LANDSCAPE, PORTRAIT } from "./support/dancer-video";
import { storedRecords } from "./support/storage";
import {
  angleAt,
  dancer,
  openDetail,
  storedPractice,
  storedSession,
} from "./support/stored-session";

const shownSec = (page) =>
  page.locator("video").evaluate((video) => video.currentTime);

/** Whether the overlay's cyan dot lies on her raised ankle, as it is at that time. */
async function marksAnkle(page, atSec) {
  const { size, jointsAt } = dancer();
  const { ankle } = jointsAt(atSec).working;
  const box = await page.locator("video").boundingBox();
  const { x, y, scale } = fitInside(size, box);
  const clip = {
    x: box.x + x + ankle.x * scale - 4,
    y: box.y + y + ankle.y * scale - 4,
    width: 8,
    height: 8,
  };
  const { data, info } = await sharp(await page.screenshot({ clip }))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return data.some(
    (red, at) => at % info.channels === 0 && red < 80 && data[at + 2] > 210,
  );
}

const chip = (page, name) => page.getByRole("radio", { name });

test("the preview draws each version in step with the video, by touch and keys", async ({
  openApp,
}) => {
  const { take, files } = storedSession();
  const [{ atSec: holdSec }] = take.holds;
  const page = await openApp({ records: { takes: [take] }, files });
  const seekBar = page.getByRole("slider");
  const poster = page.getByRole("img", { name: "Picture of this lift" });
  const jumpToHold = () => chip(page, "Side, 92.5°").click();
  await openDetail(page);
  await expect(poster).toBeVisible();

  await test.step("Original has no lines", async () => {
    await expect.poll(() => shownSec(page)).toBeCloseTo(holdSec);
    expect(await marksAnkle(page, holdSec)).toBe(false);
  });

  await test.step("With angle plays at once, and its lines follow a seek", async () => {
    await chip(page, "With angle").click();
    await expect(button(page, "Pause")).toBeVisible();
    await jumpToHold();
    await expect(seekBar).toHaveAttribute("aria-valuetext", /92\.5°$/);
    await expect.poll(() => marksAnkle(page, holdSec)).toBe(true);

    await seekBar.focus();
    await page.keyboard.press("ArrowLeft");
    await page.keyboard.press("ArrowLeft");
    const risingSec = holdSec - 2;
    await expect.poll(() => shownSec(page)).toBeCloseTo(risingSec);
    const [, reading] = (await seekBar.getAttribute("aria-valuetext")).split(
      ",",
    );
    expect(Math.abs(parseFloat(reading) - angleAt(risingSec))).toBeLessThan(2);
    await expect.poll(() => marksAnkle(page, risingSec)).toBe(true);
    expect(await marksAnkle(page, holdSec)).toBe(false);
  });

  await test.step("Best moment survives a turn of the phone, and ends on the poster", async () => {
    await chip(page, "Best moment").click();
    await jumpToHold();
    await page.setViewportSize({ width: 844, height: 390 });
    // Until the new layout, her ankle is off screen and the screenshot throws,
    // which `poll` would not retry.
    await expect(async () =>
      expect(await marksAnkle(page, holdSec)).toBe(true),
    ).toPass({ timeout: 30_000 });
    await button(page, "Play").click();
    await expect(poster).toBeHidden();
    await expect(poster).toBeVisible();
    await expect(button(page, "Play")).toBeVisible();
  });

  await test.step("a note is stored key by key", async () => {
    await page
      .getByRole("textbox", { name: "Note" })
      .pressSequentially("<b>Up");
    await expect
      .poll(() => storedRecords(page, "takes"))
      .toMatchObject([{ note: "<b>Up" }]);
  });

  await test.step("Back shrinks the enlarged video before it leaves", async () => {
    await button(page, "Enlarge").click();
    await expect(button(page, "Share")).toBeHidden();
    await button(page, "Go back").click();
    await expect(button(page, "Share")).toBeVisible();
    await button(page, "Go back").click();
    await expect(page.locator("video")).toHaveCount(0);
  });
});

for (const [locale, { common, session, video }, size] of [
  ["fr", fr, LANDSCAPE],
  ["ru", ru, PORTRAIT],
]) {
  test(`in ${locale}, Summary shows the warning, video and choices without scrolling`, async ({
    openApp,
  }) => {
    const lifts = [[171.5, "side", "straddle"]];
    const { take, files } = storedPractice({ lifts, size, stage: "review" });
    const page = await openApp({
      records: { takes: [take], settings: { keepVideos: false } },
      files,
      context: { locale },
    });
    const { thisLift, ...versions } = video.version;
    const essentials = [
      page.getByText(session.videoGoes),
      page.getByTestId("session-angle"),
      page.locator("video"),
      ...Object.values(versions).map((name) => chip(page, name)),
      ...[video.player.play, video.saveVideo, common.share, common.done].map(
        (name) => button(page, name),
      ),
    ];
    for (const [width, height] of [
      [390, 844],
      [844, 390],
      [320, 568],
    ]) {
      await page.setViewportSize({ width, height });
      for (const part of essentials) {
        await expect(part).toBeInViewport({ ratio: 0.99 });
      }
      const shown = fitInside(size, await page.locator("video").boundingBox());
      if (size === PORTRAIT)
        expect(Math.round(shown.height)).toBeGreaterThanOrEqual(height / 2);
    }
  });
}
