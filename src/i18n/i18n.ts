// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { selectLanguage, useLanguageStore } from './language-store';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  // With inline requires (metro.config.js), a getter evaluates a language's modules when it is first used.
  resources: {
    en,
    get de() {
      return de;
    },
    get es() {
      return es;
    },
  },
  lng: selectLanguage(useLanguageStore.getState()),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

useLanguageStore.subscribe((state) => void i18n.changeLanguage(selectLanguage(state)));
