import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import { permissions } from '@/native/permissions';

describe.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('system status %s', (status, expected) => {
  test(`is ${expected} for location`, async () => {
    const replyToAll = async names =>
      Object.fromEntries(names.map(name => [name, status]));
    checkMultiple.mockImplementationOnce(replyToAll);
    requestMultiple.mockImplementationOnce(replyToAll);

    expect(await permissions.check('location')).toBe(expected);
    expect(await permissions.request('location')).toBe(expected);
  });

  test(`is ${expected} for notifications`, async () => {
    checkNotifications.mockResolvedValueOnce({ status, settings: {} });
    requestNotifications.mockResolvedValueOnce({ status, settings: {} });

    expect(await permissions.check('notifications')).toBe(expected);
    expect(await permissions.request('notifications')).toBe(expected);
  });
});

test('approximate location counts as granted', async () => {
  const grantedName = Platform.select({
    ios: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
    android: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  });
  requestMultiple.mockImplementationOnce(async names =>
    Object.fromEntries(
      names.map(name => [name, name === grantedName ? 'granted' : 'blocked']),
    ),
  );

  expect(await permissions.request('location')).toBe('granted');
});
