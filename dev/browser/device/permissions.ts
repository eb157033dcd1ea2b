import type {
  LocationProvider,
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@/type/device';

/** Set this localStorage key to any value to simulate blocked notifications. */
const NOTIFICATIONS_BLOCKED_KEY = 'device.notificationsBlocked';
const POSITION_TIMEOUT_MS = 15_000;

const STATUS_BY_BROWSER_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

export const location: LocationProvider = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyMeters: coords.accuracy,
          }),
        error => reject(new Error(error.message)),
        { timeout: POSITION_TIMEOUT_MS, maximumAge: POSITION_TIMEOUT_MS },
      ),
    ),
};

async function checkPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  if (name === 'notifications') {
    return localStorage.getItem(NOTIFICATIONS_BLOCKED_KEY)
      ? 'blocked'
      : 'granted';
  }
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return STATUS_BY_BROWSER_STATE[state];
}

export const permissions: Permissions = {
  check: checkPermission,
  async request(name) {
    if (name === 'location') {
      // A browser prompts only when a position is read.
      await Promise.allSettled([location.getCurrentPosition()]);
    }
    return checkPermission(name);
  },
  async openSettings() {
    localStorage.removeItem(NOTIFICATIONS_BLOCKED_KEY);
  },
};
