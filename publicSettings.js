const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');

const envPath = join(__dirname, '.env');
const { API_URL, SENTRY_DSN, GOOGLE_MAPS_IOS_KEY, GOOGLE_MAPS_ANDROID_KEY } = {
  ...(existsSync(envPath) && parseEnv(readFileSync(envPath, 'utf8'))),
  ...process.env,
};

// Only these variables can reach the bundle.
module.exports = {
  API_URL,
  SENTRY_DSN,
  GOOGLE_MAPS_IOS_KEY,
  GOOGLE_MAPS_ANDROID_KEY,
};
