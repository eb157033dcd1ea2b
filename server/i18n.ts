import { createInstance, type ParseKeys, type TFunction } from 'i18next';

import type { Language } from '@contract/enums';
import en from './locales/en';
import es from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type MessageKey = ParseKeys;

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  fallbackLng: 'en',
  initAsync: false,
  // Messages are plain text. Pages escape them when they render.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}

/** For a `key` that is only known at run time. */
export function translateKey(
  language: Language,
  key: string,
  values: Record<string, unknown> = {},
): string {
  return i18n.t(key, { ...values, lng: language, defaultValue: key });
}
