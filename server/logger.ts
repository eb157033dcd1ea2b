import { DatabaseError } from 'pg';
import pino, { type DestinationStream, type Logger } from 'pino';

import { redactText } from '@contract/redaction';

/** PostgreSQL quotes the offending value in the messages of this SQLSTATE class. */
const DATA_EXCEPTION_CLASS = '22';

function getSafeMessage(error: Error): string {
  const quotesValue =
    error instanceof DatabaseError &&
    error.code?.startsWith(DATA_EXCEPTION_CLASS);
  return redactText(
    quotesValue ? error.message.replace(/".*"/s, '[value]') : error.message,
  );
}

/** Copies only named fields: libraries attach rows, recipients and command lines to their errors. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: redactText(String(error)) };
  }
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    message: getSafeMessage(error),
    stack: error.stack?.match(/^ {4}at .*/gm)?.join('\n'),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** JSON logger that redacts each message and the `err` and `reason` fields. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      formatters: { level: label => ({ level: label }) },
      serializers: {
        err: serializeError,
        msg: message => redactText(String(message)),
        reason: reason => redactText(String(reason)),
        // Fastify's own serializer logs the URL and the client's address.
        req: request => ({ method: request.method }),
      },
    },
    destination,
  );
}
