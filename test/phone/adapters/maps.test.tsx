import { render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { createMaps } from '@/native/maps';

const POINT = { lat: 33.02, lng: -96.7 };

test('shows a pin on a Google map', () => {
  const { PinMap } = createMaps(true);
  render(<PinMap point={POINT} label="Heritage Yards" />);

  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual({
    latitude: 33.02,
    longitude: -96.7,
  });
});

test('creates no Google map without a key', () => {
  const { PinMap } = createMaps(false);
  render(<PinMap point={POINT} label="Heritage Yards" />);

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(screen.getByRole('img', { name: 'Heritage Yards' })).toBeVisible();
});

test('opens directions in the maps app of the platform', async () => {
  await createMaps(false).openDirections('33.02,-96.7');
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=33.02%2C-96.7',
      android:
        'https://www.google.com/maps/dir/?api=1&destination=33.02%2C-96.7',
    }),
  );
});
