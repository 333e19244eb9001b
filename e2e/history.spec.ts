import sharp from "sharp";
import { aTake } from "@/testing/records";
import { colors } from "@/theme/tokens";
import { button, expect, openTab, test } from "./support/app";

const DAY_MS = 86_400_000;

const daysAgo = (days, angleDeg, rest = {}) =>
  aTake({
    startedAt: `${new Date(Date.now() - days * DAY_MS).toISOString().slice(0, 19)}+00:00`,
    holds: [{ angleDeg, ...rest }],
  });

const rows = (page) => page.getByRole("button", { name: /^[\d.]+°/ });
const chart = (page) => page.getByRole("img", { name: /^Chart/ });
const choose = (page, group, name) =>
  page
    .getByRole("radiogroup", { name: group })
    .getByRole("radio", { name })
    .click();

async function openHistory(openApp, takes, timezoneId = "UTC") {
  const page = await openApp({
    records: { takes },
    context: { timezoneId },
  });
  await openTab(page, "History");
  return page;
}

/** The list shows these angles from the top, and the chart from the right. */
async function expectShown(page, angles) {
  await expect(rows(page)).toContainText(angles);
  await expect(rows(page)).toHaveCount(angles.length);
  const points = await chart(page).getAttribute("aria-label");
  expect(points.match(/[\d.]+°/g).reverse()).toEqual(angles);
}

/** Reads the highest dot off a screenshot, against two of the axis labels. */
async function drawnPeak(page, low, high) {
  const box = await chart(page).boundingBox();
  const [lowY, highY] = await Promise.all(
    [low, high].map(async (angle) => {
      const label = chart(page).getByText(`${angle}°`, { exact: true });
      const { y, height } = await label.boundingBox();
      return y + height / 2 - box.y;
    }),
  );
  const { data, info } = await sharp(await chart(page).screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const ink = colors.text.slice(1).toLowerCase();
  const heights = [];
  for (let at = 0; at < data.length; at += info.channels) {
    if (data.toString("hex", at, at + 3) === ink) {
      heights.push(Math.floor(at / info.channels / info.width) + 0.5);
    }
  }
  const middle = (heights[0] + heights.at(-1)) / 2;
  return low + ((high - low) * (lowY - middle)) / (lowY - highY);
}

test("check 1: a fresh History is empty and leads to Measure", async ({
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, "History");
  await expect(
    page.getByText("No sessions yet — measure your first extension"),
  ).toBeVisible();
  await button(page, "Measure").click();
  await expect(
    page.getByRole("tab", { name: "Measure", selected: true }),
  ).toBeVisible();
});

test("check 7: 70° and 85° on one day are one point at 85, and two rows", async ({
  openApp,
}) => {
  // In UTC, the morning session falls on the day before.
  const takes = [
    aTake({
      startedAt: "2027-01-06T19:00:00+09:00",
      holds: [{ angleDeg: 70, mode: "back" }],
    }),
    aTake({
      startedAt: "2027-01-06T07:30:00+09:00",
      holds: [{ angleDeg: 85 }],
    }),
  ];
  const page = await openHistory(openApp, takes, "Asia/Seoul");
  await expect(rows(page)).toHaveText([
    /^70.0°BackJan 6, 2027, 7:00\sPM$/,
    /^85.0°SideJan 6, 2027, 7:30\sAM$/,
  ]);
  await expect(chart(page)).toHaveAccessibleName("Chart. Jan 6, 2027: 85.0°");
  await expect.poll(() => drawnPeak(page, 80, 90)).toBeCloseTo(85, 0);
});

test("mode and range filter both the chart and the list, and a deletion redraws them", async ({
  openApp,
}) => {
  const page = await openHistory(openApp, [
    daysAgo(400, 61),
    daysAgo(60, 72, { mode: "back" }),
    daysAgo(10, 83, { mode: "front" }),
    daysAgo(0, 94),
  ]);
  await expectShown(page, ["94.0°", "83.0°", "72.0°", "61.0°"]);
  await choose(page, "Range", "90 days");
  await expectShown(page, ["94.0°", "83.0°", "72.0°"]);
  await choose(page, "Range", "30 days");
  await expectShown(page, ["94.0°", "83.0°"]);
  await choose(page, "Mode", "Front");
  await expectShown(page, ["83.0°"]);
  await expect.poll(() => drawnPeak(page, 80, 90)).toBeCloseTo(83, 0);

  await choose(page, "Mode", "Back");
  await expect(page.getByText("No sessions match these filters")).toBeVisible();
  await expect(chart(page)).toBeHidden();
  await button(page, "Show all sessions").click();
  await expectShown(page, ["94.0°", "83.0°", "72.0°", "61.0°"]);

  await rows(page).first().click();
  await button(page, "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await expectShown(page, ["83.0°", "72.0°", "61.0°"]);
  await expect.poll(() => drawnPeak(page, 70, 90)).toBeCloseTo(83, 0);
});

test("after Done the session is in view on a short screen, and a long list scrolls to its end", async ({
  openApp,
}) => {
  const takes = Array.from({ length: 150 }, (_, day) =>
    daysAgo(day + 1, 170 - day),
  );
  const take = { ...daysAgo(0, 99), stage: "review" };
  const page = await openApp({
    records: { takes: [...takes, take] },
    context: { viewport: { width: 844, height: 390 } },
  });
  await button(page, "Done").click();
  await expect(rows(page).first()).toContainText("99.0°");
  await expect(rows(page).first()).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("radio", { name: "Side" })).toBeChecked();
  // No further than needed: the row lies at the foot of the list, under the chart.
  await expect(chart(page)).toBeInViewport();

  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(rows(page).last()).toContainText("21.0°", { timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect.poll(() => rows(page).count()).toBeLessThan(70);
});
