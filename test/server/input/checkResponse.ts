import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { isDeepStrictEqual } from 'node:util';
import * as v from 'valibot';

import { errorResponseSchema } from '@contract/common';
import type { Route } from '../../../server/http/route';
import type { RawRequest } from './generateRequests';

const RESPONSE_TIMEOUT_MS = 30_000;

/** A locale key or a placeholder that reached the user. */
export const UNTRANSLATED_MESSAGE = /^$|^\w+(\.\w+)+$|\{\{(?!name)|undefined/;

/** Uses node:http, because fetch normalizes paths and refuses unusual headers. */
export async function sendRawRequest(
  serverUrl: string,
  { body, headers, ...options }: RawRequest,
) {
  const request = http.request(serverUrl, {
    ...options,
    headers: { ...headers, ...(body && { 'content-length': body.length }) },
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  const [response] = await once(request.end(body), 'response');
  const text = await readText(response);
  const isJson = response.headers['content-type']?.includes('json');
  return {
    status: response.statusCode as number,
    json: isJson ? JSON.parse(text) : undefined,
  };
}

function findSchemaViolation(schema: v.GenericSchema, json: unknown) {
  const result = v.safeParse(schema, json);
  if (!result.success) {
    return v.summarize(result.issues);
  }
  // Parsing drops the fields that a schema does not declare.
  return isDeepStrictEqual(result.output, json)
    ? undefined
    : `Undeclared field in ${JSON.stringify(json)}`;
}

/** Describes how a response breaks the contract of `route`, or returns undefined. */
export function findContractViolation(route: Route, { status, json }) {
  if (status >= 500) {
    return `Status ${status}`;
  }
  if (status < 300) {
    return route.response && findSchemaViolation(route.response, json);
  }
  if (json === undefined) {
    // A public page refuses in HTML.
    return route.access === 'public'
      ? undefined
      : `Status ${status} without JSON`;
  }
  return UNTRANSLATED_MESSAGE.test(json.message)
    ? `Untranslated message: ${json.message}`
    : findSchemaViolation(errorResponseSchema, json);
}
