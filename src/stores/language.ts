import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';

import en from '@/locales/en';
import es from '@/locales/es';
import type { Device } from '@/type/device';
import { LANGUAGES, type Language } from '@contract/enums';

const STORAGE_KEY = 'language';

/** `chosenLanguage` is null while the app follows the device. */
export const useLanguageStore = create<{ chosenLanguage: Language | null }>(
  () => ({ chosenLanguage: null }),
);

async function applyLanguage(
  device: Device,
  chosenLanguage: Language | null,
): Promise<void> {
  useLanguageStore.setState({ chosenLanguage });
  await i18next.changeLanguage(chosenLanguage ?? device.getLanguage());
}

export async function initializeLanguage(device: Device): Promise<void> {
  await i18next.use(initReactI18next).init({
    resources: { en: { translation: en }, es: { translation: es } },
    lng: device.getLanguage(),
    fallbackLng: 'en',
    // React renders strings as text, so they need no HTML escaping.
    interpolation: { escapeValue: false },
  });
  const storedLanguage = await AsyncStorage.getItem(STORAGE_KEY);
  await applyLanguage(
    device,
    LANGUAGES.find(language => language === storedLanguage) ?? null,
  );
}

export async function chooseLanguage(
  device: Device,
  language: Language | null,
): Promise<void> {
  await applyLanguage(device, language);
  await (language
    ? AsyncStorage.setItem(STORAGE_KEY, language)
    : AsyncStorage.removeItem(STORAGE_KEY));
}
