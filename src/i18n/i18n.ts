// Hermes may lack `Intl.PluralRules`, which i18next needs.
import 'intl-pluralrules';

import { memoize } from 'es-toolkit/function';
import { createInstance } from 'i18next';

import type { Language } from '../domain/account/user';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

export const TRANSLATIONS: Record<Language, typeof en> = { en, es, fr };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const getI18n = memoize((language: Language) => {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
});
