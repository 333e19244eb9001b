import { button, expect, openTab } from "./app";

export const reading = (page) => page.getByTestId("reading");

export const degreesShown = async (page) =>
  parseFloat(await reading(page).innerText());

export const toggle = (page, name) =>
  page.getByRole("switch", { name, exact: true });

/** The file's name and type say nothing, as the app must go by its bytes. */
export async function choosePhoto(page, buffer) {
  await openTab(page, "Protractor");
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose from gallery").click();
  await (
    await chooser
  ).setFiles(
    typeof buffer === "string"
      ? buffer
      : { name: "photo.jpg", mimeType: "image/jpeg", buffer },
  );
}

export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragHandle(page, name, to) {
  const from = await middleOf(button(page, name));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await settled(page);
  await page.mouse.move(to.x, to.y);
  await page.mouse.up();
  await settled(page);
}

export const settled = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) {
      await new Promise(requestAnimationFrame);
    }
  });

/** Real touches: each step lists where the fingers are. */
export async function touch(page, steps) {
  const session = await page.context().newCDPSession(page);
  for (const [index, fingers] of steps.entries()) {
    await session.send("Input.dispatchTouchEvent", {
      type: index === 0 ? "touchStart" : "touchMove",
      touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
    });
    await settled(page);
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
  await session.detach();
  await settled(page);
}

export async function editorOpens(page) {
  await expect(button(page, "Vertex")).toBeVisible();
  await settled(page);
}

/** Makes the fake camera a back camera, and holds the phone as `gravity` says. */
export function heldAt({ x, y, z }) {
  const degrees = 180 / Math.PI;
  const beta = Math.atan2(-y, Math.hypot(x, z)) * degrees;
  const gamma = Math.atan2(x, -z) * degrees;
  return `
    const settings = MediaStreamTrack.prototype.getSettings;
    MediaStreamTrack.prototype.getSettings = function () {
      return { ...settings.call(this), facingMode: "environment" };
    };
    Object.defineProperty(screen.orientation, "angle", { value: 0 });
    addEventListener("deviceorientation", (event) => {
      if (event.isTrusted) event.stopImmediatePropagation();
    });
    setInterval(() => dispatchEvent(new DeviceOrientationEvent(
      "deviceorientation", { alpha: 0, beta: ${beta}, gamma: ${gamma} })), 20);`;
}
