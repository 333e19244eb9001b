import { execFileSync } from "node:child_process";
import { expect } from "@playwright/test";
import { sessionsOfAll } from "@/core/takes/sessions";
import { dancerVideo, PORTRAIT } from "./dancer-video";
import { storedFile, storedPaths, storedRecords } from "./storage";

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

/** The sessions of the takes that have committed, oldest first. */
export async function storedSessions(page) {
  const takes = await storedRecords(page, "takes");
  return sessionsOfAll(
    takes.sort((a, b) => a.startedAt.localeCompare(b.startedAt)),
  );
}

/** Resolves with the time at which the timer appeared. */
export async function startRecording(page) {
  await page
    .getByRole("button", { name: "Record", exact: true })
    .click({ timeout: 60_000 });
  await page.getByRole("timer").waitFor();
  return Date.now();
}

export const summary = (page) =>
  page.getByRole("heading", { name: "Session summary" });

/** Waits until the take's timer shows at least this. */
export async function waitForTimer(page, seconds) {
  await expect
    .poll(
      async () => {
        const text = await page.getByRole("timer").innerText();
        const [, minutes, rest] = /(\d+):(\d\d)/.exec(text).map(Number);
        return 60 * minutes + rest;
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBeGreaterThanOrEqual(seconds);
}

/**
 * Waits until more than this much of the only video is on disk. The timer does
 * not tell: a busy Chromium hands over its fragments seconds late.
 */
export async function waitForStoredVideo(page, seconds) {
  const args =
    "-v error -select_streams v -show_entries packet=pts_time -of csv=p=0 -";
  await expect(async () => {
    const path = (await storedPaths(page)).find((each) => /mp4$/.test(each));
    const times = execFileSync("ffprobe", args.split(" "), {
      input: await storedFile(page, path),
      encoding: "utf8",
      stdio: "pipe",
    });
    expect(parseFloat(times.trim().split("\n").at(-1))).toBeGreaterThan(
      seconds,
    );
  }).toPass({ timeout: 60_000 });
}
