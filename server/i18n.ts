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

/**
 * Remembers the template of each key, because a long list asks for the same one
 * in every row. A `count` selects among plural forms, so it takes the full lookup.
 */
function createTranslator(language: Language): TFunction {
  const translate = i18n.getFixedT(language) as (
    key: string,
    options: object,
  ) => string;
  const templates = new Map<string, string>();
  return ((key: string, values?: object) => {
    if (values && 'count' in values) {
      return translate(key, values);
    }
    const template =
      templates.get(key) ?? translate(key, { skipInterpolation: true });
    templates.set(key, template);
    return values
      ? i18n.services.interpolator.interpolate(template, values, language, {})
      : template;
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
