import type { en } from "./en";

export type TranslationKey = keyof typeof en;

export type Translation = Record<TranslationKey, string>;

/** For languages whose only plural category is "other". */
export type TranslationWithoutSingular = Omit<Translation, `${string}_one`>;

declare module "i18next" {
  interface CustomTypeOptions {
    keySeparator: false;
    resources: { translation: Translation };
  }
}
