// A week of practice, by touch, through every screen in each language.
// It leaves a picture of each screen in test-results/.
import { createCanvas } from "@napi-rs/canvas";
import en from "@/i18n/locales/en.json";
import fr from "@/i18n/locales/fr.json";
import ja from "@/i18n/locales/ja.json";
import ko from "@/i18n/locales/ko.json";
import ru from "@/i18n/locales/ru.json";
import { drawScene } from "@/testing/dancer/draw-dancer";
import { aTake } from "@/testing/records";
import { button, expect, test } from "./support/app";
import { holding, waitForTimer } from "./support/measuring";

function photoOf(angleDeg, width, height) {
  const canvas = createCanvas(width, height);
  const pose = { angleDeg, direction: "side", facing: "right" };
  drawScene(canvas.getContext("2d"), { width, height }, pose);
  return canvas.toBuffer("image/jpeg");
}

function earlierDays() {
  const takes = [88, 91.5, 90.2, 97.4, 103].map((angleDeg, index) => {
    const day = new Date(Date.now() - [6, 5, 3, 2, 1][index] * 86_400_000);
    const startedAt = `${day.toISOString().slice(0, 10)}T18:30:00+00:00`;
    return aTake({ holds: [{ angleDeg }], startedAt });
  });
  const files = Object.fromEntries(
    takes.map(({ holds: [kept] }) => [
      kept.thumbnailPath,
      photoOf(kept.angleDeg, 270, 480),
    ]),
  );
  return { records: { takes }, files };
}

const textsOf = (tree) =>
  Object.values(tree).flatMap((value) =>
    typeof value === "string" ? [value] : textsOf(value),
  );

/** Runs in the page: the texts on show, and what is cut off, too small or unnamed. */
function inspect() {
  const shown = (element) =>
    element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const texts = [...document.querySelectorAll("[dir=auto]")].filter(
    (element) =>
      shown(element) &&
      element.innerText.length > 1 &&
      !element.matches("input, textarea"),
  );
  const isCutOff = (element) => {
    const { left, right } = element.getBoundingClientRect();
    const control = element
      .closest("[role]:not([dir])")
      ?.getBoundingClientRect() ?? { left, right };
    return (
      element.scrollWidth > element.clientWidth + 1 ||
      left < Math.max(0, control.left) - 1 ||
      right > Math.min(innerWidth, control.right) + 1
    );
  };
  const controls = [
    ...document.querySelectorAll(
      "[role=button], [role=radio], [role=tab], [role=switch]",
    ),
  ].filter(shown);
  const nameOf = (element) => element.ariaLabel || element.innerText;
  return {
    texts: texts.map((element) => element.innerText),
    faults: [
      ...texts.filter(isCutOff).map((text) => `cut off: ${text.innerText}`),
      ...controls
        .filter((control) => !nameOf(control))
        .map((control) => `unnamed: ${control.outerHTML.slice(0, 80)}`),
      ...controls
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map((control) => `too small: ${nameOf(control)}`),
    ],
  };
}

for (const [locale, words] of Object.entries({
  "fr-FR": fr,
  "ja-JP": ja,
  "ko-KR": ko,
  "ru-RU": ru,
})) {
  test(`check 11: every screen is in ${locale}, and whole at 360 px`, async ({
    openApp,
  }, info) => {
    const { common, measure, session, video, protractor, settings } = words;
    const english = textsOf(en).filter(
      (text) => !textsOf(words).includes(text),
    );
    const context = { locale, viewport: { width: 360, height: 720 } };
    let page = await openApp({ context });
    let count = 0;

    const tap = (name) => button(page, name).last().tap();
    const tab = (name) => page.getByRole("tab", { name, exact: true }).tap();
    async function look(name, landmark) {
      await expect(
        page.getByText(landmark).filter({ visible: true }).last(),
      ).toBeVisible();
      // Pictures come from the disk a moment after the words.
      await page.waitForTimeout(300);
      await page.screenshot({
        path: info.outputPath(
          `${String(++count).padStart(2, "0")}-${name}.png`,
        ),
      });
      const { texts, faults } = await page.evaluate(inspect);
      expect.soft(faults, name).toEqual([]);
      expect
        .soft(
          texts.filter((text) => english.includes(text)),
          name,
        )
        .toEqual([]);
    }

    await look("gate", common.openSettings);
    await tab(common.tabs.History);
    await look("history-empty", words.history.empty.title);
    await tab(common.tabs.Protractor);
    await look("protractor-empty", protractor.empty.title);
    await page.context().grantPermissions(["camera"]);
    await page.reload();
    await look("first-hint", measure.firstHint);

    page = await openApp({
      context,
      camera: holding(110).path,
      ...earlierDays(),
    });
    const best = page.getByRole("img", {
      name: new RegExp(`^${common.bestAngle} \\d`),
    });
    await best.waitFor();
    await look("measure", measure.resetBest);
    await tap(measure.record);
    await waitForTimer(page, 2);
    await best.waitFor();
    await look("recording", /^\d:\d\d$/);
    await tap(measure.stop);
    await look("summary", video.version.bestMoment);
    await page.getByTestId("session-angle").tap();
    await look("correction", session.correct.title);
    await tap(common.cancel);
    await tap(session.method.title);
    await look("method", session.method.vertex);
    await tap(common.close);
    await tap(common.done);
    await look("history", words.history.chart.title);

    await page.getByRole("button", { name: /°/ }).first().tap();
    await page.getByRole("textbox").fill("Left leg 🩰");
    await look("detail", session.note.label);
    await tap(common.delete);
    await look("delete", session.delete.title);
    await tap(common.cancel);
    await tap(common.goBack);

    await tab(common.tabs.Protractor);
    await tap(protractor.takePhoto);
    await look("photo", protractor.camera.hint);
    await tap(common.goBack);
    const chooser = page.waitForEvent("filechooser");
    await tap(protractor.choosePhoto);
    await (
      await chooser
    ).setFiles({
      name: "photo.jpg",
      mimeType: "image/jpeg",
      buffer: photoOf(100, 900, 1200),
    });
    await look("editor", protractor.flip);
    for (const name of [words.sharing.saveToGallery, common.share])
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    const fix = page.getByRole("switch", { name: protractor.topDown.label });
    await fix.tap();
    await look("corners", protractor.corners.square);
    await fix.tap();
    await tap(protractor.save);
    await look("protractor", protractor.choosePhoto);

    await tab(common.tabs.Settings);
    await look("settings", settings.defaultMode);
    await tap(words.diagnostics.title);
    await look("technical-details", words.diagnostics.errors);
    await tap(common.goBack);
    await tap(settings.deleteAll.label);
    await look("delete-all", settings.deleteAll.first.title);
  });
}
