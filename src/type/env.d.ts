declare module '@env' {
  export const API_URL: string | undefined;
  export const SENTRY_DSN: string | undefined;
  export const GOOGLE_MAPS_IOS_KEY: string | undefined;
  export const GOOGLE_MAPS_ANDROID_KEY: string | undefined;
}
