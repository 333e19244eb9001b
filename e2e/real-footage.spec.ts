// The app on clips of a real dancer. Skipped unless MOTION_CLIPS names their folder.
import sharp from "sharp";
import { expect, openTab, test } from "./support/app";
import { isLegLine } from "./support/export-frames";
import { expectBestNear, liveAngle, storedSessions } from "./support/measuring";
import {
  hasRealFootage,
  realFootage,
  realPhotos,
} from "./support/real-footage";
import { storedFile } from "./support/storage";

test.skip(!hasRealFootage, "MOTION_CLIPS is not set");

/** The width of the overlay's leg lines over their height: near 1 for a level leg. */
async function legLinesAspect(picture) {
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = Array.from(
    { length: info.width * info.height },
    (_, i) => i,
  ).filter((i) => isLegLine(data.subarray(i * 3)));
  const extent = (values) => Math.max(...values) - Math.min(...values);
  return (
    extent(pixels.map((i) => i % info.width)) /
    extent(pixels.map((i) => Math.floor(i / info.width)))
  );
}

test("pliés leave History empty, and an arabesque adds one session with its picture", async ({
  openApp,
}) => {
  let page = await openApp({
    camera: realFootage("grand_plie"),
    records: { settings: { firstRunDone: true } },
  });
  const reading = () => expect.poll(() => liveAngle(page), { intervals: [50] });
  for (let plie = 0; plie < 3; plie++) {
    await reading().toBeGreaterThan(70);
    await reading().toBeLessThan(50);
  }
  await openTab(page, "History");
  await expect(page.getByText("No sessions yet")).toBeVisible();

  page = await openApp({ camera: realFootage("arabesque_barre") });
  await expectBestNear(page, 86);
  await openTab(page, "History");
  await expect.poll(() => storedSessions(page)).toHaveLength(1);
  const [session] = await storedSessions(page);
  expect(session.mode).toBe("back");
  expect(Math.abs(session.bestAngleDeg - 86)).toBeLessThanOrEqual(6);
  const thumbnail = await storedFile(page, session.thumbnailPath);
  expect(await legLinesAspect(thumbnail)).toBeGreaterThan(0.8);
});

test("a side extension and then a penché are a Side and a Back session", async ({
  openApp,
}) => {
  const page = await openApp({
    camera: realPhotos("extension_030", "extension_063"),
  });
  const filed = async () =>
    (await storedSessions(page)).map(({ mode, split, bestAngleDeg }) => [
      mode,
      split,
      bestAngleDeg,
    ]);
  await expect.poll(filed, { timeout: 60_000 }).toEqual([
    ["side", false, expect.closeTo(138, -1)],
    ["back", false, expect.closeTo(176, -1)],
  ]);
});
