import {
  API_URL,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
  SENTRY_DSN,
} from '@env';
import { Platform } from 'react-native';

if (!API_URL) {
  throw new Error(
    'API_URL is not set. Copy .env.example to .env, then restart Metro.',
  );
}

/** Babel inlines these values into the bundle, so none of them is secret. */
export const settings = {
  apiUrl: API_URL,
  sentryDsn: SENTRY_DSN,
  hasGoogleMapsKey: Boolean(
    Platform.OS === 'ios' ? GOOGLE_MAPS_IOS_KEY : GOOGLE_MAPS_ANDROID_KEY,
  ),
};
