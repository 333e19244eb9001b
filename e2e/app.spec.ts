import { formatISO } from "date-fns/formatISO";
import { aTake } from "@/testing/records";
import { expect, openTab, test } from "./support/app";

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
