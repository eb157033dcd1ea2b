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

/** Remembers each text that takes no values, because a long page asks for the same label in every row. */
function createTranslator(language: Language): TFunction {
  const translate = i18n.getFixedT(language) as (
    key: string,
    values?: object,
  ) => string;
  const labels = new Map<string, string>();
  return ((key: string, values?: object) => {
    if (values) {
      return translate(key, values);
    }
    const label = labels.get(key) ?? translate(key);
    labels.set(key, label);
    return label;
  }) as TFunction;
}

const TRANSLATORS = { en: createTranslator('en'), es: createTranslator('es') };

export function getTranslator(language: Language): TFunction {
  return TRANSLATORS[language];
}

/** For a `key` that is only known at run time. */
export function translateKey(
  language: Language,
  key: string,
  values: Record<string, unknown> = {},
): string {
  return i18n.t(key, { ...values, lng: language, defaultValue: key });
}
