import sharp from "sharp";
import { markPoints } from "@/testing/floor";
import {
  aScene,
  findMarks,
  floorPhoto,
  EMPTY_HEIC,
  withExifOrientation,
} from "@/testing/floor-photos";
import { button, expect, openTab, test } from "./support/app";
import { choosePhoto, reading } from "./support/protractor";
import { storedFile, storedPaths, storedRecords } from "./support/storage";

const scene = aScene({ focal35Mm: 24 });

/** Opens and saves a file, and checks the app's copy of it. */
async function expectUprightCopy(page, file, size) {
  const stored = () => storedRecords(page, "measurements");
  const earlier = (await stored()).map(({ id }) => id);
  await choosePhoto(page, file);
  await expect(reading(page)).toHaveText("90.0°");
  await button(page, "Save").click();
  await expect(reading(page)).toBeHidden();

  const saved = (await stored()).find(({ id }) => !earlier.includes(id));
  expect(saved.focal35Mm).toBe(24);
  const copy = await storedFile(page, saved.sourcePath);
  const { width, height, exif } = await sharp(copy).metadata();
  expect({ width, height, exif }).toEqual(size);
  const found = await findMarks(copy);
  for (const [name, { x, y }] of Object.entries(markPoints(scene))) {
    expect(Math.hypot(found[name].x - x, found[name].y - y)).toBeLessThan(
      0.002,
    );
  }
}

test("photos as users save them", async ({ openApp }) => {
  const page = await openApp();

  await test.step("a file that cannot be measured says why, and cancelling says nothing", async () => {
    await openTab(page, "Protractor");
    const chooser = page.waitForEvent("filechooser");
    await button(page, "Choose from gallery").click();
    await (await chooser).element().dispatchEvent("cancel");
    await expect(button(page, "Choose from gallery")).toBeEnabled();
    await expect(page.getByRole("alert")).toBeHidden();

    const jpeg = await floorPhoto(scene).jpeg().toBuffer();
    const avif = await floorPhoto(scene).avif({ effort: 0 }).toBuffer();
    const garbled = Buffer.from(
      "ffd8ffda0002" + "00".repeat(99) + "ffd9",
      "hex",
    );
    for (const [file, message] of [
      [jpeg.subarray(0, jpeg.length / 2), "damaged or incomplete"],
      [Buffer.from("Plié, relevé"), "This file is not a photo"],
      [garbled, "damaged or incomplete"],
      [EMPTY_HEIC, "HEIC photos cannot be opened here"],
      [avif.subarray(0, avif.length - 50), "damaged or incomplete"],
    ]) {
      await choosePhoto(page, file);
      await expect(page.getByText(message)).toBeVisible();
    }
    expect(await storedPaths(page)).toEqual([]);
  });

  await test.step("all eight orientations open upright and alike", async () => {
    const photo = floorPhoto(scene);
    for (let orientation = 1; orientation <= 8; orientation++) {
      const file = await withExifOrientation(photo, orientation);
      await expectUprightCopy(page, file, scene.camera.size);
    }
  });

  await test.step("PNG, WebP and AVIF open, and 48 and 200 MP are scaled to 2048 px", async () => {
    const photo = floorPhoto(scene);
    for (const format of ["png", "webp", "avif"]) {
      const file = await photo
        .clone()
        .toFormat(format, { effort: 1 })
        .toBuffer();
      await expectUprightCopy(page, file, scene.camera.size);
    }
    const sideways = await withExifOrientation(photo, 6);
    for (const width of [8000, 16_320]) {
      const large = await sharp(sideways)
        .resize({ width, kernel: "nearest" })
        .keepExif()
        .jpeg({ optimiseCoding: false })
        .toBuffer();
      await expectUprightCopy(page, large, { width: 1536, height: 2048 });
    }
  });
});
