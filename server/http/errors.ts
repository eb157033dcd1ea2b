import type { BaseIssue } from 'valibot';

import type { MessageKey } from '../i18n';

interface ApiErrorOptions {
  /** Interpolation values of the message. */
  values?: Record<string, unknown>;
  /** Request field beside which a form shows the message. */
  field?: string;
  /** The underlying failure, which is logged and never sent. */
  cause?: unknown;
}

/** A refusal. The last segment of `messageKey` is the response's `code`. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly messageKey: MessageKey,
    readonly options: ApiErrorOptions = {},
  ) {
    super(`Request refused with status ${status}: ${messageKey}`, {
      cause: options.cause,
    });
    this.code = messageKey.slice(messageKey.lastIndexOf('.') + 1);
  }
}

/** Input that failed a contract schema. Sent as a 400 with a message for each field. */
export class ValidationError extends Error {
  constructor(readonly issues: readonly BaseIssue<unknown>[]) {
    super('Input does not match its schema');
  }
}

export function createNotFoundError(): ApiError {
  return new ApiError(404, 'http.errors.not_found');
}

export function createForbiddenError(): ApiError {
  return new ApiError(403, 'http.errors.forbidden');
}
