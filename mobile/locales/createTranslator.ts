import type { Language } from '@carreta/domain/api/auth';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    showSupportNotice: false,
    // React Native renders text literally, so HTML escaping would only garble names.
    interpolation: { escapeValue: false },
  });
  return translator;
}
