import { readFileSync, writeFileSync } from "node:fs";
import sharp from "sharp";
import { gravityOf } from "@/testing/floor";
import { aScene, findMarks, floorPhoto } from "@/testing/floor-photos";
import { button, expect, openTab, test } from "./support/app";
import {
  choosePhoto,
  chooseShape,
  degreesShown,
  discard,
  dragHandle,
  editorOpens,
  heldAt,
  middleOf,
  reading,
  settled,
  toggle,
  touch,
} from "./support/protractor";
import { storedPaths, storedRecords } from "./support/storage";

const SHARP = { deviceScaleFactor: 2 };

const jpegOf = (scene) => floorPhoto(scene).jpeg({ quality: 92 }).toBuffer();

/** Where the floor's coloured marks are on the page, by looking at the photo. */
async function marksOnScreen(page) {
  const stage = page.getByTestId("stage");
  const photoAlone = `[data-testid=stage] * { visibility: hidden }
    [data-testid=stage] [role=img] > :first-child canvas { visibility: visible }`;
  const box = await stage.boundingBox();
  let marks;
  await expect(async () => {
    marks = await findMarks(await stage.screenshot({ style: photoAlone }));
    expect(marks.vertex.x).not.toBeNaN();
  }).toPass();
  return Object.fromEntries(
    Object.entries(marks).map(([name, { x, y }]) => [
      name,
      { x: box.x + x * box.width, y: box.y + y * box.height },
    ]),
  );
}

async function placeVee(page) {
  const marks = await marksOnScreen(page);
  await dragHandle(page, "Arm B", marks.armB);
  await dragHandle(page, "Arm A", marks.armA);
  await dragHandle(page, "Vertex", marks.vertex);
}

async function takePhoto(openApp, scene, info, context = SHARP) {
  const camera = info.outputPath("floor.mjpeg");
  const frame = await jpegOf(scene);
  writeFileSync(camera, Buffer.concat([frame, frame]));
  const initScript = heldAt(gravityOf(scene.camera));
  const page = await openApp({ camera, initScript, context });
  await openTab(page, "Protractor");
  await button(page, "Take photo").click();
  await expect(page.getByText("point the camera down")).toBeVisible();
  await button(page, "Take photo").click();
  await editorOpens(page);
  return page;
}

test("checks 1 and 8: measuring by hand", async ({ openApp }) => {
  const page = await openApp();

  await test.step("the list starts empty; a right angle reads 90.0, and 270.0 flipped", async () => {
    await openTab(page, "Protractor");
    await expect(page.getByText("No measurements yet")).toBeVisible();
    await expect(button(page, "Take photo")).toBeVisible();
    await choosePhoto(page, await jpegOf(aScene()));
    await editorOpens(page);
    await expect(reading(page)).toHaveText("90.0°");

    const { x, y } = await middleOf(button(page, "Vertex"));
    await dragHandle(page, "Arm B", { x: x - 40, y: y - 90 });
    await dragHandle(page, "Arm A", { x: x + 90, y: y - 40 });
    await expect(reading(page)).toHaveText("90.0°");
    await button(page, "Flip").click();
    await expect(reading(page)).toHaveText("270.0°");
    await button(page, "Flip").click();

    const clip = { x: x - 20, y: y - 104, width: 40, height: 40 };
    await page.mouse.move(x, y);
    const unmagnified = await page.screenshot({ clip });
    const isMagnified = async () =>
      !unmagnified.equals(await page.screenshot({ clip }));
    await page.mouse.down();
    await expect.poll(isMagnified).toBe(true);
    await page.mouse.up();
    await expect.poll(isMagnified).toBe(false);

    // A right angle would survive a stretched picture; these would not.
    await dragHandle(page, "Arm A", { x: x + 100, y });
    await dragHandle(page, "Arm B", { x: x + 80, y: y - 80 });
    await expect(reading(page)).toHaveText("45.0°");
    await dragHandle(page, "Arm B", { x: x - 60, y: y + 60 });
    await expect(reading(page)).toHaveText("225.0°");

    await dragHandle(page, "Arm B", { x: x + 2, y });
    await expect(reading(page)).toHaveText(/Drag the arms longer/);
    await expect(button(page, "Save")).toBeDisabled();
  });
  await discard(page);

  await test.step("fingers, a wheel and the arrow keys zoom the photo and move the handles", async () => {
    await choosePhoto(page, await jpegOf(aScene()));
    await editorOpens(page);
    const at = (name) => middleOf(button(page, name));
    const armLength = async () =>
      (await at("Arm A")).x - (await at("Vertex")).x;
    const whole = await armLength();

    const { x, y } = await middleOf(page.getByTestId("stage"));
    const fingers = (gap) => [-gap, gap].map((dx) => ({ x: x + dx, y }));
    await touch(page, [30, 40, 50, 60, 70, 80, 90].map(fingers));
    const pinched = await armLength();
    expect(pinched / whole).toBeGreaterThan(1.3);
    // The middle of the photo, halfway between the arms' ends, stayed put.
    const ends = [await at("Arm A"), await at("Arm B")];
    expect(Math.abs((ends[0].y + ends[1].y) / 2 - y)).toBeLessThan(3);

    const before = await at("Vertex");
    await touch(
      page,
      [0, 20, 40, 60].map((dy) => [{ x, y: y - dy }]),
    );
    expect((await at("Vertex")).y).toBeLessThan(before.y - 15);
    await expect(reading(page)).toHaveText("90.0°");

    await page.mouse.move(x, y);
    await page.mouse.wheel(0, 3000);
    await expect.poll(armLength).toBeCloseTo(whole, 0);

    const end = await at("Arm A");
    const grip = (dy) => [{ x: end.x + 9, y: end.y + 9 - dy }];
    await touch(page, [0, 30, 60, whole].map(grip));
    expect(await degreesShown(page)).toBeCloseTo(45, 0);

    const vertex = await at("Vertex");
    await button(page, "Vertex").press("Shift+ArrowLeft");
    await button(page, "Vertex").press("ArrowDown");
    const moved = await at("Vertex");
    expect(moved.x - vertex.x).toBeCloseTo(-10, 1);
    expect(moved.y - vertex.y).toBeCloseTo(1, 1);

    // A pinch with one finger on a handle zooms, and leaves the V alone.
    const angle = await degreesShown(page);
    const length = await armLength();
    const onVertex = (gap) => [
      { x: moved.x - gap, y: moved.y },
      { x: moved.x + 50 + 2 * gap, y: moved.y },
    ];
    await touch(page, [[moved], ...[0, 10, 20, 30, 40, 50, 60].map(onVertex)]);
    expect(await degreesShown(page)).toBe(angle);
    expect(await page.evaluate(() => visualViewport.scale)).toBe(1);
    const zoomed = await page.getByLabel("Arm A").boundingBox();
    expect(zoomed.x - (await at("Vertex")).x).toBeGreaterThan(1.5 * length);

    await toggle(page, "Top-down fix").click();
    for (const number of [1, 2, 3, 4]) {
      await expect(button(page, `Corner ${number}`)).toBeInViewport({
        ratio: 1,
      });
    }
  });
});

test("check 9: a tile corner shot at 40° measures 90 with the fix, and not without", async ({
  openApp,
}, info) => {
  const scene = aScene({ angleDeg: 90, aspect: 1 });
  const page = await takePhoto(openApp, scene, info);
  await placeVee(page);
  const slanted = await degreesShown(page);
  expect(Math.abs(slanted - 90)).toBeGreaterThan(5);

  await toggle(page, "Top-down fix").click();
  await expect(page.getByText("Straightened by the phone")).toBeVisible();
  expect(Math.abs((await degreesShown(page)) - 90)).toBeLessThan(1);
  await expect(page.getByText("Too steep")).toBeHidden();
  // The picture was straightened too: its marks are still under the handles.
  await settled(page);
  const { armA } = await marksOnScreen(page);
  const handle = await middleOf(button(page, "Arm A"));
  expect(Math.hypot(handle.x - armA.x, handle.y - armA.y)).toBeLessThan(1.5);

  await toggle(page, "Top-down fix").click();
  expect(await degreesShown(page)).toBe(slanted);

  await discard(page);
  await expect(page.getByText("No measurements yet")).toBeVisible();
  expect(await storedPaths(page)).toEqual([]);
});

test("past 60° the fix warns in sight on a small phone, and offers four corners", async ({
  openApp,
}, info) => {
  const page = await takePhoto(openApp, aScene({ tiltDeg: 68 }), info, {
    viewport: { width: 320, height: 568 },
  });
  await toggle(page, "Top-down fix").click();
  await expect(page.getByText("Too steep for a reliable fix")).toBeInViewport({
    ratio: 1,
  });
  await expect(reading(page)).toHaveText(/^≈/);
  await button(page, "Use four corners instead").click();
  await expect(button(page, "Corner 4")).toBeVisible();
  await button(page, "Cancel").click();
  await expect(page.getByText("Too steep")).toBeVisible();
  await page.setViewportSize({ width: 360, height: 720 });
  await expect(button(page, "Save to gallery")).toBeInViewport({ ratio: 1 });
});

test("check 9: four corners", async ({ openApp }) => {
  const page = await openApp({ context: SHARP });

  await test.step("a gallery photo is straightened by the corners of a 2:1 mat", async () => {
    const scene = aScene({ angleDeg: 120, focal35Mm: 24, turnDeg: -30 });
    await choosePhoto(page, await jpegOf(scene));
    await editorOpens(page);
    await toggle(page, "Top-down fix").click();

    await button(page, "Straighten").click();
    await expect(page.getByRole("alert")).toHaveText(/Drag all four points/);

    const inside = await middleOf(button(page, "Corner 3"));
    await dragHandle(page, "Corner 1", { x: inside.x - 35, y: inside.y - 40 });
    await expect(page.getByText("must form a convex shape")).toBeVisible();

    const marks = await marksOnScreen(page);
    for (const number of [1, 2, 3, 4]) {
      await dragHandle(page, `Corner ${number}`, marks[`corner${number}`]);
    }
    await toggle(page, "Top-down fix").click();
    await toggle(page, "Top-down fix").click();
    await chooseShape(page, "Rectangle");
    await button(page, "Straighten").click();
    await editorOpens(page);
    await placeVee(page);
    expect(Math.abs((await degreesShown(page)) - 120)).toBeLessThan(1);
  });
});

test("check 6: offline, a measurement is saved, shared, reopened and deleted", async ({
  openApp,
}) => {
  const initScript = () => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => void (window.shared = files[0]);
  };
  let page = await openApp({ initScript });
  await openTab(page, "Protractor");
  await page.context().setOffline(true);
  await choosePhoto(page, await jpegOf(aScene()));
  await editorOpens(page);
  await button(page, "Flip").click();
  const label = "<b>En-dehors</b> 턴아웃 🩰";
  await page.getByRole("textbox", { name: "Label" }).fill(label);

  const download = page.waitForEvent("download");
  await button(page, "Save to gallery").click();
  expect((await download).suggestedFilename()).toMatch(/_270deg_\w+\.jpg$/);
  const exported = readFileSync(await (await download).path());
  const { width, height, exif, xmp } = await sharp(exported).metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 768, height: 1024 });
  await button(page, "Share").click();
  await expect
    .poll(() => page.evaluate(() => window.shared?.size))
    .toBe(exported.length);

  await button(page, "Save").click();
  const row = () => page.getByRole("button", { name: label });
  await expect(row()).toContainText("270.0°");

  page = await openApp();
  await openTab(page, "Protractor");
  await row().click();
  await expect(reading(page)).toHaveText("270.0°");
  await button(page, "Flip").click();
  await button(page, "Save").click();
  await expect(row()).toContainText("90.0°");
  expect(await storedRecords(page, "measurements")).toHaveLength(1);

  await row().click();
  await button(page, "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await expect(page.getByText("No measurements yet")).toBeVisible();
  await expect.poll(() => storedPaths(page)).toEqual([]);
});
