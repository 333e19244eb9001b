import { readFileSync } from "node:fs";
import { aTake } from "@/testing/records";
import { button, expect, openTab, test } from "./support/app";
import { storedPaths, storedRecords } from "./support/storage";

const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const toggle = (page, name) => page.getByRole("switch", { name });

function textsIn(language) {
  const file = `src/i18n/locales/${language}.json`;
  const leaves = (tree) =>
    typeof tree === "string" ? [tree] : Object.values(tree).flatMap(leaves);
  return leaves(JSON.parse(readFileSync(file)));
}

function fakeShareSheet() {
  navigator.canShare = () => true;
  navigator.share = async (data) => void (window.shared = data);
}

test("choices take effect and outlast a restart; check 12: Share this app offers the link", async ({
  openApp,
}) => {
  let page = await openApp({ records: { takes: [aTake()] } });
  await openTab(page, "History");
  await expect(page.getByText("92.5°", { exact: true })).toBeVisible();
  await openTab(page, "Settings");
  await radio(page, "Back").click();
  await toggle(page, "Keep session videos").click();
  await toggle(page, "Show skeleton").click();
  await radio(page, "0 (92°)").click();
  await openTab(page, "History");
  await expect(page.getByText("93°", { exact: true })).toBeVisible();

  page = await openApp({ initScript: fakeShareSheet });
  await openTab(page, "Settings");
  await expect(radio(page, "Back")).toBeChecked();
  await expect(toggle(page, "Keep session videos")).not.toBeChecked();
  await expect(toggle(page, "Show skeleton")).not.toBeChecked();
  await expect(radio(page, "0 (92°)")).toBeChecked();

  await button(page, "Share this app").click();
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual({ url: expect.stringMatching(/^https:.*(google|apple)/) });
  await button(page, "Technical details").click();
  await expect(
    page.getByRole("heading", { name: "Technical details" }),
  ).toBeVisible();
});

test("Delete all data asks twice, then leaves no record or file", async ({
  openApp,
}) => {
  const paths = [
    "exports/a/clip.mp4",
    `share/a/${Date.now()}-x/clip.mp4`,
    "thumbs/a.8000.jpg",
    "videos/a.mp4",
  ];
  const page = await openApp({
    records: {
      takes: [aTake({ id: "a", videoPath: "videos/a.mp4" })],
      settings: { decimals: 0 },
    },
    files: Object.fromEntries(paths.map((path) => [path, Uint8Array.of(1)])),
  });
  await openTab(page, "Settings");
  await button(page, "Delete all data").click();
  await button(page, "Delete").click();
  await expect(button(page, "Delete everything")).toBeVisible();
  expect(await storedPaths(page)).toEqual(paths);

  await button(page, "Delete everything").click();
  await expect(page.getByRole("alert")).toHaveText("All data deleted");
  expect(await storedPaths(page)).toEqual([]);
  expect(await storedRecords(page, "takes")).toEqual([]);
  await expect(radio(page, "1 (92.4°)")).toBeChecked();
  await openTab(page, "History");
  await expect(page.getByText("No sessions yet")).toBeVisible();
});

test("check 11: a French device shows French, a German one English", async ({
  openApp,
}) => {
  const french = textsIn("fr");
  const englishOnly = textsIn("en").filter((text) => !french.includes(text));
  let page = await openApp({
    records: { takes: [aTake()] },
    context: { locale: "fr-FR" },
  });
  async function expectFrench(title) {
    await expect(
      page.getByRole("heading", { name: title }).first(),
    ).toBeVisible();
    const shown = await page.evaluate(() =>
      [...document.querySelectorAll("#root *")].flatMap((node) => [
        node.textContent,
        node.ariaLabel,
        node.placeholder,
      ]),
    );
    expect(shown.filter((text) => englishOnly.includes(text))).toEqual([]);
  }
  await expectFrench("Accès à la caméra");
  for (const tab of ["Rapporteur", "Réglages", "Historique"]) {
    await openTab(page, tab);
    await expectFrench(tab);
  }
  await page.getByRole("button", { name: /92,5°.*6 janv\. 2027/ }).click();
  await expect(button(page, "Retour")).toBeVisible();
  await expectFrench(/./);

  page = await openApp({ context: { locale: "de-DE" } });
  await openTab(page, "Settings");
  await expect(page.getByText("English", { exact: true })).toBeVisible();
  await openTab(page, "History");
  await expect(
    page.getByRole("button", { name: /92\.5°.*Jan 6, 2027/ }),
  ).toBeVisible();
});
