import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import Geolocation from 'react-native-geolocation-service';
import * as Keychain from 'react-native-keychain';
import { findBestLanguageTag } from 'react-native-localize';

import { createPhoneDevice } from '@/native';

describe('location', () => {
  test('converts a position', async () => {
    Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
      onSuccess({ coords: { latitude: 33, longitude: -96, accuracy: 2000 } }),
    );
    expect(await createPhoneDevice().location.getCurrentPosition()).toEqual({
      lat: 33,
      lng: -96,
      accuracyMeters: 2000,
    });
  });

  test('rejects with an Error when the library reports a failure', async () => {
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({ code: 3, message: 'timed out' }),
    );
    await expect(
      createPhoneDevice().location.getCurrentPosition(),
    ).rejects.toThrow('code 3: timed out');
  });
});

describe('network', () => {
  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %p as %p', (isConnected, expected) => {
    const handler = jest.fn();
    createPhoneDevice().network.onChange(handler);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
    expect(handler).toHaveBeenCalledWith(expected);
  });

  test('probes no third-party address', () => {
    createPhoneDevice();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
      false,
    );
  });
});

describe('secure storage', () => {
  test.each([
    [{ username: 'session', password: 'token' }, 'token'],
    [false, null],
  ])('reads the reply %j as %p', async (reply, expected) => {
    Keychain.getGenericPassword.mockResolvedValueOnce(reply);
    expect(await createPhoneDevice().secureStorage.getItem('session')).toBe(
      expected,
    );
  });

  test('stores a value on this device only', async () => {
    Keychain.setGenericPassword.mockResolvedValue({ service: 'session' });
    await createPhoneDevice().secureStorage.setItem('session', 'token');
    expect(Keychain.setGenericPassword.mock.lastCall).toMatchObject([
      'session',
      'token',
      {
        service: 'session',
        accessible: expect.stringContaining('ThisDeviceOnly'),
      },
    ]);
  });

  test('rejects when the keychain stores nothing', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);
    await expect(
      createPhoneDevice().secureStorage.setItem('session', 'token'),
    ).rejects.toThrow('did not store');
  });

  test('removes a value by its key', async () => {
    await createPhoneDevice().secureStorage.removeItem('session');
    expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({
      service: 'session',
    });
  });
});

test.each([
  [{ languageTag: 'es', isRTL: false }, 'es'],
  [undefined, 'en'],
])('the best language tag %j selects %s', (reply, expected) => {
  findBestLanguageTag.mockReturnValueOnce(reply);
  expect(createPhoneDevice().getLanguage()).toBe(expected);
});

test('copies text to the clipboard', async () => {
  await createPhoneDevice().clipboard.copyText('link');
  expect(Clipboard.setString).toHaveBeenCalledWith('link');
});
