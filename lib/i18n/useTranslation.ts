import type { i18n } from 'i18next';
import { createContext, use } from 'react';

export const I18nContext = createContext<i18n | null>(null);

/** Each language has its own translator, so there is nothing to subscribe to and a row pays nothing. */
export function useTranslation(): Pick<i18n, 't' | 'language'> {
  const translator = use(I18nContext);
  if (!translator) throw new Error('Text was drawn outside the translator');
  return translator;
}
