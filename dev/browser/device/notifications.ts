import type {
  NotificationData,
  NotificationDisplay,
  PushPayload,
} from '@/type/device';

import './notifications.css';
import { permissions } from './permissions';

const BANNER_DURATION_MS = 6000;

function createBanner({ title, body }: PushPayload): HTMLButtonElement {
  const titleElement = document.createElement('strong');
  titleElement.textContent = title;
  const banner = document.createElement('button');
  banner.append(titleElement, body);
  return banner;
}

/** Shows each notification as a clickable banner at the top of `screenElement`. */
export function createBannerDisplay(
  screenElement: HTMLElement,
): NotificationDisplay {
  const bannersByKey = new Map<string, HTMLButtonElement>();
  const pressHandlers = new Set<(data: NotificationData) => void>();
  const container = document.createElement('div');
  container.className = 'device-notifications';
  container.role = 'log';
  container.ariaLabel = 'Device notifications';

  return {
    async show(payload) {
      if ((await permissions.check('notifications')) !== 'granted') {
        return;
      }
      const banner = createBanner(payload);
      banner.addEventListener('click', () => {
        banner.remove();
        pressHandlers.forEach(handler => handler(payload.data));
      });
      bannersByKey.get(payload.collapseKey)?.remove();
      bannersByKey.set(payload.collapseKey, banner);
      container.prepend(banner);
      if (!container.isConnected) {
        screenElement.append(container);
      }
      setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    },
    async dismiss(collapseKey) {
      bannersByKey.get(collapseKey)?.remove();
    },
    async dismissAll() {
      container.replaceChildren();
    },
    onPress(handler) {
      pressHandlers.add(handler);
      return () => pressHandlers.delete(handler);
    },
  };
}
