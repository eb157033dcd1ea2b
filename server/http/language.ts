import type { FastifyRequest } from 'fastify';

import { LANGUAGES, type Language } from '@contract/enums';

/** Reads the first language of the Accept-Language header. */
export function getRequestLanguage(request: FastifyRequest): Language {
  const header = request.headers['accept-language']?.toLowerCase() ?? '';
  return LANGUAGES.find(language => header.startsWith(language)) ?? 'en';
}
