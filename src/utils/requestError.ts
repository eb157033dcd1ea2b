import i18next from 'i18next';

import type { ErrorResponse } from '@contract/common';

type ClientErrorCode = 'offline' | 'timeout' | 'profileChanged' | 'unexpected';

/** A failed API call. `message` is translated and fit for the screen. */
export class RequestError extends Error {
  readonly code: string;
  /** Messages keyed by request field. Empty unless the server named a field. */
  readonly fields: Record<string, string>;
  /** `null` when no response arrived. */
  readonly status: number | null;

  constructor(response: ErrorResponse, status: number | null) {
    super(response.message);
    this.code = response.code;
    this.fields = response.fields ?? {};
    this.status = status;
  }
}

/** For a failure that has no message from the server. */
export function createClientError(
  code: ClientErrorCode,
  status: number | null = null,
): RequestError {
  return new RequestError(
    { code, message: i18next.t(`app.errors.${code}`) },
    status,
  );
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof RequestError && error.code === code;
}

/** The record was deleted or hidden, so a cached copy must not be shown. */
export function isUnavailableError(error: unknown): boolean {
  return (
    error instanceof RequestError &&
    (error.status === 403 || error.status === 404)
  );
}

/** Never exposes the text of an exception other than a `RequestError`. */
export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError
    ? error.message
    : i18next.t('app.errors.unexpected');
}
