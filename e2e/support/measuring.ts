import { expect } from "@playwright/test";
import { dancerVideo, PORTRAIT } from "./dancer-video";

export const timeline = (steps, stance = {}) => ({
  direction: "side",
  facing: "right",
  ...stance,
  steps,
});

export const holdAt = (toDeg, seconds = 1) => [
  { kind: "rise", seconds: 0, toDeg },
  { kind: "hold", seconds },
];

/** A camera file of the drawn dancer, who never lowers her leg. */
export const holding = (degrees, size = PORTRAIT, stance = {}) =>
  dancerVideo(timeline(holdAt(degrees), stance), size);

async function shown(page, label) {
  const figure = page.getByRole("img", { name: new RegExp(`^${label} \\d`) });
  const name = await figure.getAttribute("aria-label", { timeout: 60_000 });
  return parseFloat(name.slice(label.length));
}

/** Each waits until there is a number. */
export const liveAngle = (page) => shown(page, "Leg angle");
export const bestAngle = (page) => shown(page, "Best angle");

export async function expectBestNear(page, degrees) {
  await expect
    .poll(async () => Math.abs((await bestAngle(page)) - degrees), {
      timeout: 60_000,
    })
    .toBeLessThanOrEqual(4);
}

/** Resolves with the time at which the timer appeared. */
export async function startRecording(page) {
  await page
    .getByRole("button", { name: "Record", exact: true })
    .click({ timeout: 60_000 });
  await page.getByRole("timer").waitFor();
  return Date.now();
}
