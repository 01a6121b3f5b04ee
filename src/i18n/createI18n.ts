import { createInstance, type i18n as I18n } from 'i18next';

import { collectStrings } from './resources';
import type { Language } from '../domain/language';

export function createI18n(language: Language = 'en'): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: {
      en: { translation: collectStrings('en') },
      de: { translation: collectStrings('de') },
    },
    initAsync: false,
    // React Native renders text verbatim, so HTML escaping would corrupt it.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
