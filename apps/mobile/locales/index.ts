// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { announceLanguage } from "@/services/page-language";
import * as common from "./common";
import * as people from "./people";
import * as intro from "./intro";
import * as signIn from "./sign-in";

export type Language = "pt" | "en";

/** The texts that can show before sign-in. The rest arrive with the screens, from signed-in.ts. */
const texts = (language: Language) => ({
  common: common[language],
  people: people[language],
  intro: intro[language],
  signIn: signIn[language],
});

function deviceLanguage(): Language {
  const spoken = getLocales().map((locale) => locale.languageCode);
  return spoken.find((code) => code === "pt" || code === "en") ?? "pt";
}

i18next.on("languageChanged", announceLanguage);
void i18next.use(initReactI18next).init({
  resources: { pt: { translation: texts("pt") }, en: { translation: texts("en") } },
  lng: deviceLanguage(),
  fallbackLng: "pt",
  initAsync: false,
  // React never reads text as markup, and a name such as "{{x}}" must not be expanded.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** `null` follows the device. */
export function setLanguage(language: Language | null): void {
  void i18next.changeLanguage(language ?? deviceLanguage());
}

export const languageOf = ({ language }: { language: string }): Language =>
  language === "en" ? "en" : "pt";

export const currentLanguage = () => languageOf(i18next);
