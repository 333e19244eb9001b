import { button, openTab } from "./app";

const CHIPS = { withAngle: "With angle", bestMoment: "Best moment" };

export const chooseVersion = (page, version) =>
  page.getByRole("radio", { name: new RegExp(`^${CHIPS[version]}`) }).click();

/** Opens the app on the take's Detail, with its version chosen. */
export async function openTake(openApp, take, options = {}) {
  const page = await openApp({
    records: { sessions: [take.session] },
    files: take.files,
    ...options,
  });
  await openTab(page, "History");
  await page.getByRole("button", { name: /°/ }).click();
  await chooseVersion(page, take.version);
  return page;
}

export const tapSave = (page) => button(page, "Save video to gallery").click();

/** Does the step, and returns the path of the file that it downloads. */
export async function downloadOf(page, step = tapSave) {
  const download = page.waitForEvent("download", { timeout: 0 });
  await step(page);
  return (await download).path();
}
