import { phone } from "@/testing/phone/fake-phone";
import { formatClock, formatDateAndTime, formatAngle } from "../format";
import { followDeviceLanguage, i18n, STRINGS } from "../i18n";

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const placeholders = (strings) =>
  Object.fromEntries(
    flatten(strings).map(([key, text]) => [
      key,
      text.trim() && (text.match(/{{\w+}}/g) ?? []).sort(),
    ]),
  );

function speak(...languages) {
  phone.languages = languages;
  followDeviceLanguage();
}

test.each(["fr", "ja", "ko", "ru"])(
  "%s has English's keys and placeholders, and no empty text",
  (language) => {
    expect(placeholders(STRINGS[language])).toEqual(placeholders(STRINGS.en));
  },
);

test("no string needs plural rules, which Hermes lacks", () => {
  const plural = ([key, text]) =>
    /_(one|few|many|other)$/.test(key) || text.includes("{{count}}");
  expect(flatten(STRINGS).filter(plural)).toEqual([]);
});

test("follows the device's first supported language, else English", () => {
  speak("fr-CA");
  expect(i18n.t("tabs.History")).toBe("Historique");
  speak("de-DE");
  expect(i18n.t("tabs.History")).toBe("History");
  expect(formatAngle(92.5, 1)).toBe("92.5°");
  speak("de-DE", "ru-RU");
  expect(i18n.resolvedLanguage).toBe("ru");
});

test("French and Russian write a decimal comma", () => {
  for (const language of ["fr-FR", "ru-RU"]) {
    speak(language);
    expect(formatAngle(92.5, 1)).toBe("92,5°");
  }
  speak("ko-KR");
  expect([formatAngle(90, 1), formatAngle(92.5, 0)]).toEqual(["90.0°", "93°"]);
});

test("a time reads as the clock did where it was taken", () => {
  speak("en-GB");
  expect(formatDateAndTime("2027-01-06T07:05:00+09:00")).toMatch(
    /^6 Jan 2027, 0?7:05$/,
  );
  expect(formatClock(605.9)).toBe("10:05");
});
