import { expect, test } from 'vitest';

import { parseSettings } from '../../../deploy/settings';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://app@db.example/full_nine',
  PUBLIC_URL: 'https://fullnine.example',
  SERVER_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'mail@fullnine.example',
  CONTACT_EMAIL: 'help@fullnine.example',
  MODERATOR_EMAILS: 'moderator@fullnine.example',
  MEDIA_DIR: '/srv/media',
};

test.each(Object.keys(VALID_ENVIRONMENT))('%s has no default', name => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, [name]: ' ' })).toThrow(
    new RegExp(`${name}.* is not set`),
  );
});

test.each([
  ['DATABASE_URL', 'mysql://db.example', 'must be a URL'],
  ['PUBLIC_URL', 'fullnine.example', 'must be a URL'],
  ['PUBLIC_URL', 'https://fullnine.example/api', 'must have no path'],
  ['SERVER_SECRET', 's'.repeat(31), 'must have at least 32'],
  ['MODERATOR_EMAILS', 'a@fullnine.example, nobody', 'must hold only email'],
  ['PORT', 'http', 'must be an integer'],
  ['SERVER_ROLE', 'worker', 'must be one of'],
  ['TRUSTED_PROXIES', 'true', 'must hold only IP'],
])('refuses %s=%s', (name, value, reason) => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(
    `${name} ${reason}`,
  );
});

test('does not repeat an invalid value, which can hold a password', () => {
  expect(() =>
    parseSettings({
      ...VALID_ENVIRONMENT,
      SMTP_URL: 'user:hunter2@mail.example',
    }),
  ).toThrow(
    expect.objectContaining({
      problems: ['SMTP_URL must be a URL that starts with smtp:// or smtps://'],
    }),
  );
});

test('requires explicit keys with S3_ENDPOINT', () => {
  expect(() =>
    parseSettings({
      ...VALID_ENVIRONMENT,
      MEDIA_DIR: '',
      S3_ENDPOINT: 'https://s3.example',
    }),
  ).toThrow(
    expect.objectContaining({
      problems: [
        'S3_BUCKET is not set',
        'S3_ACCESS_KEY is not set',
        'S3_SECRET_KEY is not set',
      ],
    }),
  );
});

test('refuses two media stores', () => {
  expect(() =>
    parseSettings({ ...VALID_ENVIRONMENT, S3_ENDPOINT: 'https://s3.example' }),
  ).toThrow('MEDIA_DIR must not be set together with S3_ENDPOINT');
});

test('normalizes a trailing slash, letter case and list separators', () => {
  const settings = parseSettings({
    ...VALID_ENVIRONMENT,
    PUBLIC_URL: 'https://fullnine.example/',
    MODERATOR_EMAILS: 'Ana@FullNine.example, bo@fullnine.example,',
    TRUSTED_PROXIES: '10.0.0.0/8 ::1',
  });
  expect(settings).toMatchObject({
    PUBLIC_URL: 'https://fullnine.example',
    MODERATOR_EMAILS: ['ana@fullnine.example', 'bo@fullnine.example'],
    TRUSTED_PROXIES: ['10.0.0.0/8', '::1'],
  });
});
