// Hermes has no plural rules of its own.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { groupDigits } from '@/lib/domain/money';

import { stringsIn, type Language, type Strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

/** The first of the device's languages that the app speaks. */
export const languageFor = (codes: (string | null)[]): Language =>
  codes.find((code) => code === 'en' || code === 'ja') ?? 'en';

const translators: Partial<Record<Language, i18n>> = {};

function createTranslator(lng: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng,
    initAsync: false,
    resources: { [lng]: { translation: stringsIn(lng) } },
    // Nothing is drawn as HTML.
    interpolation: { escapeValue: false },
  });
  translator.services.formatter?.add('grouped', groupDigits);
  return translator;
}

export const translatorFor = (language: Language): i18n =>
  (translators[language] ??= createTranslator(language));
