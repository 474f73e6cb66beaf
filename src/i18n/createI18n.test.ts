import { mapValues, pick } from "es-toolkit";

import { createI18n, RESOURCES, selectLanguage } from "./createI18n";
import { en } from "./en";

function createLocales(...languageTags: string[]) {
  return languageTags.map((languageTag) => ({
    languageTag,
    languageCode: languageTag.split("-")[0],
  }));
}

function getPlaceholders(translation: Record<string, string>) {
  return mapValues(translation, (text) => new Set(text.match(/\{\{.*?\}\}/g)));
}

test.each([
  [["de-AT"], "de"],
  [["pt-BR", "es-MX", "en-US"], "es"],
  [["zh-Hans-CN"], "zh"],
  [["zh-Hant-TW", "ja-JP"], "ja"],
  [["pt-BR"], "en"],
])("the locales %j select %s", (languageTags, expectedLanguage) => {
  expect(selectLanguage(createLocales(...languageTags))).toBe(expectedLanguage);
});

test.each(Object.entries(RESOURCES))(
  "%s has the placeholders of English",
  (_language, { translation }) => {
    expect(getPlaceholders(translation)).toEqual(
      pick(getPlaceholders(en), Object.keys(translation)),
    );
  },
);

test.each([
  ["en", 1, "X · 1 colour"],
  ["en", 2, "X · 2 colours"],
  ["de", 1, "X · 1 Farbe"],
  ["fr", 3, "X · 3 couleurs"],
  ["es", 6, "X · 6 colores"],
  ["ja", 1, "X · 1色"],
  ["zh", 1, "X · 1 种颜色"],
])("%s has the plural form for %i", (language, count, expectedText) => {
  expect(createI18n(language).t("look.summary", { effect: "X", count })).toBe(expectedText);
});

test("numbers use the language's decimal separator", () => {
  expect(createI18n("de").t("unit.dp", { value: 2.5 })).toBe("2,5 dp");
});

test.each(["<b>&amp;", "{{name}}", "{{total}}", "$t(app.name)", "$& $1"])(
  "the name %s appears literally",
  (name) => {
    const text = createI18n("en").t("home.lookPosition", { name, position: 1, total: 2 });

    expect(text).toBe(`${name}, 1 of 2`);
  },
);
