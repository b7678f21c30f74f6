import 'dayjs/locale/ko';

import dayjs from 'dayjs';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { english } from './en';
import { korean } from './ko';
import type { Language } from '../services/api/generated';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: english }, ko: { translation: korean } },
  lng: 'en',
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
});

export function applyLanguage(language: Language): void {
  dayjs.locale(language);
  void i18next.changeLanguage(language);
}

export function getCurrentLanguage(): Language {
  return i18next.language === 'ko' ? 'ko' : 'en';
}
