// Sets up i18next with the five languages, and picks the device's.
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { getLocales } from "react-native-localize";
import en from "./locales/en.json";
import fr from "./locales/fr.json";
import ja from "./locales/ja.json";
import ko from "./locales/ko.json";
import ru from "./locales/ru.json";

// No string has plural forms: Hermes lacks Intl.PluralRules, so i18next would
// get Russian wrong on phones only.
export const STRINGS = { en, fr, ja, ko, ru } satisfies Record<
  string,
  typeof en
>;

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

/** The device's first language that the app has, with its region for dates. */
function deviceLanguageTag(): string {
  const supported = getLocales().find(
    ({ languageCode }) => languageCode in STRINGS,
  );
  return supported?.languageTag ?? "en";
}

void i18next.use(initReactI18next).init({
  resources: STRINGS,
  lng: deviceLanguageTag(),
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Android keeps the app alive while its language is changed. */
export function followDeviceLanguage(): void {
  const tag = deviceLanguageTag();
  if (tag !== i18next.language) void i18next.changeLanguage(tag);
}

/** `language` is the full tag; `resolvedLanguage` is a key of `STRINGS`. */
export const i18n = i18next;
