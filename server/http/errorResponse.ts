import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ErrorResponse } from '@contract/common';
import type { Language } from '@contract/enums';
import { getFieldErrors } from '@contract/validation';
import { translateKey } from '../i18n';
import { ApiError, ValidationError } from './errors';
import { getRequestLanguage } from './language';
import { isOutageError } from './outage';

export interface Refusal {
  status: number;
  body: ErrorResponse;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  return isOutageError(error)
    ? new ApiError(503, 'http.errors.unavailable')
    : new ApiError(500, 'http.errors.internal');
}

/** Any error but `ApiError` and `ValidationError` becomes a 500 or 503 without details. */
export function describeError(error: unknown, language: Language): Refusal {
  if (error instanceof ValidationError) {
    const fields = getFieldErrors(error.issues, (key, values) =>
      translateKey(language, key, values),
    );
    return {
      status: 400,
      body: { code: 'invalid', message: Object.values(fields)[0], fields },
    };
  }
  const { status, code, messageKey, options } = toApiError(error);
  const message = translateKey(language, messageKey, options.values);
  const fields = options.field ? { [options.field]: message } : undefined;
  return { status, body: { code, message, fields } };
}

function convertFastifyError(
  error: FastifyError,
  request: FastifyRequest,
): Error {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limitKb = request.routeOptions.bodyLimit / 1024;
    const limit = limitKb < 1024 ? `${limitKb} KB` : `${limitKb / 1024} MB`;
    return new ApiError(413, 'http.errors.too_large', { values: { limit } });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(400, 'http.errors.malformed');
  }
  return error;
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body } = describeError(
    convertFastifyError(error, request),
    getRequestLanguage(request),
  );
  if (status >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  reply.status(status).type('application/json').send(body);
}
