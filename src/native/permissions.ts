import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type { Permissions, PermissionStatus } from '@/type/device';

const LOCATION_PERMISSIONS: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

/** One grant is enough: for approximate location, Android grants only the coarse permission. */
function getBestStatus(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

/** On Android, only `request` can return `blocked`. */
export const permissions: Permissions = {
  async check(name) {
    return getBestStatus(
      name === 'location'
        ? Object.values(await checkMultiple(LOCATION_PERMISSIONS))
        : [(await checkNotifications()).status],
    );
  },
  async request(name) {
    return getBestStatus(
      name === 'location'
        ? Object.values(await requestMultiple(LOCATION_PERMISSIONS))
        : [(await requestNotifications(['alert', 'sound'])).status],
    );
  },
  openSettings: () => openSettings('application'),
};
