import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { usePreferences } from "@/lib/preferences";

import { en } from "./en";
import { tr } from "./tr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof tr };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: usePreferences.getState().language,
  resources: { tr: { translation: tr }, en: { translation: en } },
  // React does not interpret HTML, so escaping would display `&amp;` literally.
  interpolation: { escapeValue: false },
  initAsync: false,
});

usePreferences.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
