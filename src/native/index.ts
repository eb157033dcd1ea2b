// Hermes lacks Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';

import Clipboard from '@react-native-clipboard/clipboard';
import { findBestLanguageTag } from 'react-native-localize';

import type { Device } from '@/type/device';
import { LANGUAGES } from '@contract/enums';
import { clearCachedFiles } from './cachedFiles';
import { calendar } from './calendar';
import { createCrashReporter } from './crashReporter';
import { location } from './location';
import { createMaps } from './maps';
import { createNetworkMonitor } from './network';
import { createNotificationDisplay } from './notifications';
import { permissions } from './permissions';
import { picker } from './picker';
import { secureStorage } from './secureStorage';
import { settings } from './settings';
import { sharing } from './sharing';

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
