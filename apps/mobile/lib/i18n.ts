import type { Language } from "@tsuzuri/shared";
import { createInstance, type i18n } from "i18next";
import * as en from "@/locales/en";
import * as ja from "@/locales/ja";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    resources: { ja: { translation: ja }, en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
