import { execFileSync } from "node:child_process";
import { button, expect, openTab, test } from "./support/app";
import { holding, startRecording, waitForTimer } from "./support/measuring";
import { storedFile, storedPaths } from "./support/storage";

/** Replaces the camera with a canvas, which `window.camera` can stop and turn. */
function canvasCamera() {
  const canvas = document.createElement("canvas");
  const camera = (window.camera = {
    opens: false,
    draws: true,
    resize: (width, height) => Object.assign(canvas, { width, height }),
  });
  camera.resize(180, 320);
  setInterval(() => {
    if (!camera.draws) return;
    const brush = canvas.getContext("2d");
    brush.fillStyle = `hsl(${performance.now() / 10} 50% 50%)`;
    brush.fillRect(0, 0, canvas.width, canvas.height);
  }, 100);
  navigator.mediaDevices.getUserMedia = async ({ video }) => {
    if (!video) throw new DOMException("Refused", "NotAllowedError");
    return camera.opens ? canvas.captureStream() : new Promise(() => {});
  };
}

/** The size of each decoded frame. */
const frameSizes = (input) =>
  execFileSync(
    "ffprobe",
    "-v error -show_entries frame=width,height -of csv=p=0 -".split(" "),
    { input, encoding: "utf8" },
  ).match(/^\d+,\d+/gm);

test("a camera that never opens, stops or turns says so, and Technical details gives the causes", async ({
  openApp,
}) => {
  const page = await openApp({
    camera: holding(90).path,
    microphone: "denied",
    initScript: canvasCamera,
  });
  const message = (text) => page.getByText(text, { exact: false });
  const slowly = { timeout: 60_000 };

  await test.step("never opens", async () => {
    await expect(message("The camera did not open.")).toBeVisible(slowly);
    await page.evaluate(() => (window.camera.opens = true));
    await button(page, "Try again").click();
    await expect(button(page, "Record")).toBeEnabled(slowly);
  });

  await test.step("stops, and comes back by itself", async () => {
    await page.evaluate(() => (window.camera.draws = false));
    await expect(message("picture has stopped")).toBeVisible(slowly);
    await expect(button(page, "Try again")).toBeVisible();
    await page.evaluate(() => (window.camera.draws = true));
    await expect(message("picture has stopped")).toBeHidden(slowly);
  });

  await test.step("turns during a take, which ends and is kept", async () => {
    await startRecording(page);
    await waitForTimer(page, 3);
    await page.evaluate(() => void window.camera.resize(320, 180));
    await expect(message("Recording was interrupted")).toBeVisible(slowly);
    await expect(message("Session summary")).toBeVisible();

    const paths = await storedPaths(page);
    const video = paths.find((path) => path.startsWith("videos/"));
    const sizes = frameSizes(await storedFile(page, video));
    const upright = sizes.filter((size) => size === "180,320");
    expect(upright.length).toBeGreaterThan(sizes.length / 2);
    expect(sizes.slice(0, upright.length)).toEqual(upright);
  });

  await test.step("the causes outlast a reload", async () => {
    await page.reload();
    await button(page, "Done").click();
    await button(page, "Delete video and leave").click();
    await openTab(page, "Settings");
    await page.getByRole("button", { name: "Technical details" }).click();
    await expect(message("camera.neverOpened")).toBeVisible();
    await expect(message("camera.stalled")).toBeVisible();

    await page
      .context()
      .grantPermissions(["clipboard-read", "clipboard-write"]);
    await button(page, "Share").click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toMatch(/^App: \d[^]*camera.stalled.*\nNo frame for 3000 ms/);
  });
});
