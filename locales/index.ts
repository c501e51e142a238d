import i18next, { type i18n } from 'i18next';
import en from './en.json';

export function startI18n(): i18n {
  void i18next.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React draws text as text, so escaping would show "&amp;" to people.
    interpolation: { escapeValue: false },
  });
  return i18next;
}
