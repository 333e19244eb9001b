import sharp from "sharp";
import { fitInside } from "@/core/geometry/fit";
import { button, expect, test } from "./support/app";
import { storedRecords } from "./support/storage";
import {
  angleAt,
  dancer,
  openDetail,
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

test("the player's lines and reading keep in step through a jump, a seek and play", async ({
  openApp,
}) => {
  const { session, files } = storedSession();
  const page = await openApp({ records: { sessions: [session] }, files });
  const reading = page.getByTestId("player-reading");
  await openDetail(page);

  await button(page, "Jump to the best moment").click();
  await expect(reading).toHaveText("92.5°");
  await expect(page.getByText("Best 92.5°")).toBeVisible();
  expect(await shownSec(page)).toBeCloseTo(session.bestAtSec);
  await expect.poll(() => marksAnkle(page, session.bestAtSec)).toBe(true);

  const { width } = await page.getByRole("slider").boundingBox();
  await page.getByRole("slider").click({ position: { x: width * 0.4, y: 20 } });
  await expect(page.getByText("Best 92.5°")).toBeHidden();
  const risingSec = await shownSec(page);
  const readingDeg = parseFloat(await reading.textContent());
  expect(Math.abs(readingDeg - angleAt(risingSec))).toBeLessThan(2);
  await expect.poll(() => marksAnkle(page, risingSec)).toBe(true);
  expect(await marksAnkle(page, session.bestAtSec)).toBe(false);

  await button(page, "Play").click();
  await expect(page.getByText("Best 92.5°")).toBeVisible();
  await expect(button(page, "Play")).toBeVisible();
  expect(await shownSec(page)).toBeGreaterThan(8.9);

  await button(page, "Go back").click();
  await expect(page.locator("video")).toHaveCount(0);
});

test("a note is stored key by key", async ({ openApp }) => {
  const { session, files } = storedSession();
  const page = await openApp({ records: { sessions: [session] }, files });
  await openDetail(page);
  await page.getByRole("textbox", { name: "Note" }).pressSequentially("<b>Up");
  await page.reload();
  expect(await storedRecords(page, "sessions")).toMatchObject([
    { note: "<b>Up" },
  ]);
});
