// Hermes has no plural rules of its own.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { groupDigits } from '@/lib/domain/money';

import { getStrings, type Language, type Strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

/** The first of the device's languages that the app speaks. */
export const pickLanguage = (codes: (string | null)[]): Language =>
  codes.find((code) => code === 'en' || code === 'ja') ?? 'en';

const instances: Partial<Record<Language, i18n>> = {};

function createI18n(lng: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng,
    initAsync: false,
    resources: { [lng]: { translation: getStrings(lng) } },
    // Nothing is drawn as HTML.
    interpolation: { escapeValue: false },
  });
  translator.services.formatter?.add('grouped', groupDigits);
  return translator;
}

export const getI18n = (language: Language): i18n => (instances[language] ??= createI18n(language));
