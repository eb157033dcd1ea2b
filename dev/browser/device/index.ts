import { LANGUAGES, type Language } from '@contract/enums';
import BallfieldMap from '@/components/BallfieldMap';
import type { Device, NetworkMonitor, SecureStorage } from '@/type/device';
import { getDirectionsUrl } from '@/utils/directions';

import { createBannerDisplay } from './notifications';
import { location, permissions } from './permissions';
import { picker, releasePickedFiles } from './picker';
import { sharing } from './sharing';

const network: NetworkMonitor = {
  onChange(handler) {
    const reportState = (): void => handler(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

const secureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(`keychain.${key}`),
  setItem: async (key, value) => localStorage.setItem(`keychain.${key}`, value),
  removeItem: async key => localStorage.removeItem(`keychain.${key}`),
};

function getLanguage(): Language {
  const [preferred] = navigator.languages.flatMap(tag =>
    LANGUAGES.filter(language => language === new Intl.Locale(tag).language),
  );
  return preferred ?? 'en';
}

/** Browser stand-ins. Banners appear at the top of `screenElement`, which must be positioned. */
export function createBrowserDevice(
  screenElement: HTMLElement = document.body,
): Device {
  return {
    notifications: createBannerDisplay(screenElement),
    permissions,
    location,
    network,
    // A browser has no calendar, so the app offers the .ics file.
    calendar: { saveEntry: async () => 'noAccess' },
    picker,
    sharing,
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    secureStorage,
    crashReporter: { reportError: error => window.reportError(error) },
    maps: {
      PinMap: BallfieldMap,
      async openDirections(destination) {
        window.open(getDirectionsUrl(destination), '_blank', 'noopener');
      },
    },
    getLanguage,
    clearCachedFiles: releasePickedFiles,
  };
}
