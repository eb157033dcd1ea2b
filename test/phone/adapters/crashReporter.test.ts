import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '@/native/crashReporter';

function getSentryOptions() {
  createCrashReporter('https://key@sentry.example/1');
  return Sentry.init.mock.lastCall[0];
}

test.each([undefined, ''])('does not start Sentry when the DSN is %p', dsn => {
  createCrashReporter(dsn);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('keeps no breadcrumbs, which native crash reports would carry unredacted', () => {
  expect(getSentryOptions().maxBreadcrumbs).toBe(0);
});

test('reports an error with its component stack', () => {
  const error = new Error('render failed');
  createCrashReporter('https://key@sentry.example/1').reportError(
    error,
    'at Discover',
  );
  expect(Sentry.captureException).toHaveBeenCalledWith(error, {
    contexts: { react: { componentStack: 'at Discover' } },
  });
});

test('sends the stack trace, but no token, address, message or coordinate', () => {
  const token = 'q3Zr8-Yx1LmN0pQsT7uVw2AbCdEfGh4IjKl5MnOp6Rs';
  const stacktrace = { frames: [{ function: 'joinEvent', lineno: 123456 }] };
  const event = getSentryOptions().beforeSend({
    user: { email: 'maya@example.com' },
    request: { headers: { Authorization: `Bearer ${token}` } },
    extra: { __serialized__: { text: 'See you at practice' } },
    breadcrumbs: [{ data: { url: '/events?lat=33.01984' } }],
    exception: {
      values: [
        {
          value: `maya@example.com at 33.01984,-96.69889 with ${token}`,
          stacktrace,
        },
      ],
    },
  });

  expect(event).toEqual({
    exception: {
      values: [
        { value: '[email] at [number],[number] with [token]', stacktrace },
      ],
    },
  });
});
