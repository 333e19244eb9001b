import { formatISO } from "date-fns/formatISO";
import { aTake } from "@/testing/records";
import { button, expect, openTab, test } from "./support/app";
import { killBrowser } from "./support/chromium";

test("a second tab waits, so that it cannot write over the first", async ({
  openApp,
}) => {
  const first = await openApp();
  await openTab(first, "History");
  const second = await first.context().newPage();
  await second.goto(first.url());
  await expect(
    second.getByText("The app is open in another tab"),
  ).toBeVisible();
  await first.close();
  await expect(second.getByRole("tab", { name: "History" })).toBeVisible();
});

test("without WebGL, the chart is still drawn", async ({ openApp }) => {
  const page = await openApp({
    records: { takes: [aTake({ startedAt: formatISO(new Date()) })] },
    initScript: () => {
      const { getContext } = HTMLCanvasElement.prototype;
      HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
        return /webgl/.test(kind) ? null : getContext.call(this, kind, ...rest);
      };
    },
  });
  await openTab(page, "History");
  const paintedPixels = () =>
    page
      .locator("canvas")
      .last()
      .evaluate((canvas) => {
        if (!canvas.width) return 0;
        const { data } = canvas
          .getContext("2d")
          .getImageData(0, 0, canvas.width, canvas.height);
        return data.filter((value, at) => at % 4 === 3 && value > 0).length;
      });
  await expect.poll(paintedPixels).toBeGreaterThan(500);
});

test("it starts without its fonts and logs why, and a kill does not bring a deleted log back", async ({
  openApp,
}) => {
  async function openDetails(options) {
    const opened = await openApp(options);
    await openTab(opened, "Settings");
    await button(opened, "Technical details").click();
    return opened;
  }
  await openDetails({
    initScript: () => {
      FontFace.prototype.load = () => Promise.reject(new Error("No font"));
    },
  });

  let page = await openDetails();
  await expect(page.getByText("No font")).toBeVisible();
  await button(page, "Go back").click();
  for (const name of ["Delete all data", "Delete", "Delete everything"])
    await button(page, name).click();
  await expect(page.getByRole("alert")).toHaveText("All data deleted");
  await killBrowser(page);

  page = await openDetails();
  await expect(page.getByText("No errors have been recorded.")).toBeVisible();

  await test.step("a toast lies between the header and the actions", async () => {
    await page.setViewportSize({ width: 568, height: 320 });
    await button(page, "Share").click();
    const edges = async (part) => {
      const { y, height } = await part.boundingBox();
      return { top: y, bottom: y + height };
    };
    await expect(async () => {
      const toast = await edges(page.getByRole("alert"));
      const back = await edges(button(page, "Go back"));
      const action = await edges(button(page, "Share"));
      expect(toast.top).toBeGreaterThan(back.bottom);
      expect(toast.bottom).toBeLessThan(action.top);
    }).toPass({ timeout: 10_000 });
  });
});
