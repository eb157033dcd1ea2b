import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { createTextSchema } from '@contract/common';
import { parseInput } from './parseInput';

const headersSchema = v.object({
  'idempotency-key': v.optional(createTextSchema(1, 200)),
});

export function getIdempotencyKey(request: FastifyRequest): string | undefined {
  return parseInput(headersSchema, request.headers)['idempotency-key'];
}
