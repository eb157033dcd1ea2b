import Geolocation from 'react-native-geolocation-service';

import type { LocationProvider } from '@/type/device';
import { MINUTE_MS, SECOND_MS } from '@contract/time';

export const location: LocationProvider = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyMeters: coords.accuracy,
          }),
        ({ code, message }) =>
          reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
        {
          enableHighAccuracy: true,
          timeout: 15 * SECOND_MS,
          maximumAge: MINUTE_MS,
        },
      ),
    ),
};
