import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/type/device';
import { redactText } from '@contract/redaction';

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    message: event.message && redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({
        ...exception,
        value: exception.value && redactText(exception.value),
      })),
    },
  };
}

/** Without `dsn`, Sentry never starts and discards every report. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold URLs with coordinates, and native crash reports bypass `beforeSend`.
      maxBreadcrumbs: 0,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableAutoSessionTracking: false,
      beforeSend: redactEvent,
    });
  }
  return {
    reportError(error, componentStack) {
      Sentry.captureException(error, {
        contexts: { react: { componentStack } },
      });
    },
  };
}
