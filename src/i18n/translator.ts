// Hermes has no Intl.PluralRules, and Arabic has six plural forms.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";
import type { Language } from "../types/settings";
import { clerk } from "./messages/clerk";
import { dates } from "./messages/dates";
import { errors } from "./messages/errors";
import { records } from "./messages/records";
import { roster } from "./messages/roster";
import { rules } from "./messages/rules";
import { settings } from "./messages/settings";
import { vocabulary } from "./messages/vocabulary";

export const MESSAGES = {
  en: {
    ...vocabulary.en,
    ...dates.en,
    ...records.en,
    ...rules.en,
    ...settings.en,
    ...clerk.en,
    ...roster.en,
    ...errors.en,
  },
  ar: {
    ...vocabulary.ar,
    ...dates.ar,
    ...records.ar,
    ...rules.ar,
    ...settings.ar,
    ...clerk.ar,
    ...roster.ar,
    ...errors.ar,
  },
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: (typeof MESSAGES)["en"] };
  }
}

/** Western digits in both languages, whatever the device's locale. */
export const groupDigits = (value: number) =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ",");

const createTranslator = (language: Language) => {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: MESSAGES[language] } },
    initAsync: false,
    // Screens show plain text. Printed pages do their own escaping.
    interpolation: { escapeValue: false },
  });
  translator.services.formatter?.add("grouped", groupDigits);
  return translator;
};

const translators: Partial<Record<Language, i18n>> = {};

export const translatorFor = (language: Language) =>
  (translators[language] ??= createTranslator(language));
