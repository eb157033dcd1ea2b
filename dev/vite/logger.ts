import { createLogger, type Logger } from 'vite';

const CLOSED_SOCKET_CODES = ['ECONNRESET', 'EPIPE'];

/** Logs errors only, except those that the proxy reports whenever a page closes its socket. */
export function createErrorLogger(): Logger {
  const logger = createLogger('error', { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      const { code = '' } = (options?.error ?? {}) as NodeJS.ErrnoException;
      if (!CLOSED_SOCKET_CODES.includes(code)) {
        logger.error(message, options);
      }
    },
  };
}
