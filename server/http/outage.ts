import { DatabaseError } from 'pg';

/** Connection failures, a shutdown or start-up, exhausted resources, and a read-only standby. */
const OUTAGE_SQLSTATE = /^(08|57P|53|25006)/;

/** node-postgres gives these errors no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

const OUTAGE_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOSPC',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** True if `error` means that PostgreSQL or the media store is unreachable or full, so a retry can succeed. */
export function isOutageError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '' } = error as NodeJS.ErrnoException;
  return error instanceof DatabaseError
    ? error.severity === 'FATAL' || OUTAGE_SQLSTATE.test(code)
    : OUTAGE_ERROR_CODES.has(code) || OUTAGE_MESSAGE.test(error.message);
}
