import * as v from 'valibot';

import { ValidationError } from './errors';

export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (!result.success) {
    throw new ValidationError(result.issues);
  }
  return result.output;
}
