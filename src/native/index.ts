// Hermes lacks Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';

import Clipboard from '@react-native-clipboard/clipboard';
import { findBestLanguageTag } from 'react-native-localize';

import { clearCachedFiles } from '@/native/cachedFiles';
import { calendar } from '@/native/calendar';
import { createCrashReporter } from '@/native/crashReporter';
import { location } from '@/native/location';
import { createMaps } from '@/native/maps';
import { createNetworkMonitor } from '@/native/network';
import { createNotificationDisplay } from '@/native/notifications';
import { permissions } from '@/native/permissions';
import { picker } from '@/native/picker';
import { secureStorage } from '@/native/secureStorage';
import { settings } from '@/native/settings';
import { sharing } from '@/native/sharing';
import type { Device } from '@/type/device';
import { LANGUAGES } from '@contract/enums';

/** Call once, while the entry module loads: crash and background tap handlers must exist before any render. */
export function createPhoneDevice(): Device {
  return {
    crashReporter: createCrashReporter(settings.sentryDsn),
    notifications: createNotificationDisplay(),
    permissions,
    location,
    network: createNetworkMonitor(),
    calendar,
    picker,
    sharing,
    clipboard: { copyText: async text => Clipboard.setString(text) },
    secureStorage,
    maps: createMaps(settings.hasGoogleMapsKey),
    getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    clearCachedFiles,
  };
}
