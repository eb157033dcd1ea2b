import type { FastifyInstance } from 'fastify';

import type { Outbox } from './outbox';

export function registerOutboxRoutes(
  app: FastifyInstance,
  outbox: Outbox,
): void {
  app.get<{ Querystring: { to?: string } }>('/dev/mail', async ({ query }) => ({
    items: await outbox.listMessages('mail', query.to?.trim().toLowerCase()),
    nextCursor: null,
  }));
  app.get<{ Querystring: { token?: string } }>(
    '/dev/push',
    async ({ query }) => ({
      items: await outbox.listMessages('push', query.token),
      nextCursor: null,
    }),
  );
}
