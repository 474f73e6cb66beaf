// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import type { Locale } from "expo-localization";
import { createInstance, type i18n } from "i18next";

import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { ja } from "./ja";
import { zh } from "./zh";

export const RESOURCES = {
  en: { translation: en },
  fr: { translation: fr },
  de: { translation: de },
  es: { translation: es },
  ja: { translation: ja },
  zh: { translation: zh },
};

const DEFAULT_LANGUAGE = "en";
const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)/;

/** Returns the first supported language among `locales`, which are in the user's order of preference. */
export function selectLanguage(locales: Pick<Locale, "languageCode" | "languageTag">[]): string {
  const locale = locales.find(
    ({ languageCode, languageTag }) =>
      languageCode !== null &&
      languageCode in RESOURCES &&
      !TRADITIONAL_CHINESE_PATTERN.test(languageTag),
  );
  return locale?.languageCode ?? DEFAULT_LANGUAGE;
}

export function createI18n(language: string): i18n {
  const options = {
    lng: language,
    resources: RESOURCES,
    keySeparator: false,
    // Text views render no markup, and look names must appear literally.
    interpolation: { escapeValue: false },
  } as const;
  // With a callback, `createInstance` initializes the instance, synchronously for bundled resources.
  return createInstance(options, (error) => {
    if (error) throw error;
  });
}
