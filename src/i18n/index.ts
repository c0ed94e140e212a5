import i18next from 'i18next';
import moment from 'moment';
import 'moment/locale/es';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../api/types';
import { getTranslations, type Translations } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {
    en: { translation: getTranslations('en') },
    es: { translation: getTranslations('es') },
  },
  // React renders text as text.
  interpolation: { escapeValue: false },
});
moment.locale('en');

/** Returns the language of the texts. */
export function getLanguage(): Language {
  return i18next.language.startsWith('es') ? 'es' : 'en';
}

/** Returns the BCP 47 tag that numbers follow, such as `es-MX`. */
export function getLocale(): string {
  return i18next.language;
}

/** Applies `language`, or the device's if it is null. The device's region decides number formats. */
export function applyLanguage(language: Language | null, deviceLocale: string): void {
  const chosenLanguage = language ?? (deviceLocale.startsWith('es') ? 'es' : 'en');
  moment.locale(chosenLanguage);
  void i18next.changeLanguage(
    deviceLocale.startsWith(`${chosenLanguage}-`) ? deviceLocale : chosenLanguage,
  );
}
