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
