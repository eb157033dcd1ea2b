import Fastify, { type FastifyInstance } from 'fastify';
import {
  collectDefaultMetrics,
  Gauge,
  Histogram,
  Registry,
  type Metric,
} from 'prom-client';

import type { Server } from '../server/app';
import { getRoutePattern } from '../server/http/requestLog';
import { countJobs } from '../server/jobs/statistics';

function createRequestHistogram({ app }: Server): Metric {
  const histogram = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from a request to the end of its response',
    labelNames: ['method', 'route', 'status'],
  });
  app.addHook('onResponse', (request, reply, done) => {
    histogram
      .labels(
        request.method,
        getRoutePattern(request),
        String(reply.statusCode),
      )
      .observe(reply.elapsedTime / 1000);
    done();
  });
  return histogram;
}

function createGauges({ app, context }: Server): Metric[] {
  return [
    new Gauge({
      name: 'websocket_connections',
      help: 'Open sockets of this process',
      collect() {
        this.set(app.websocketServer.clients.size);
      },
    }),
    new Gauge({
      name: 'database_pool_clients',
      help: 'Busy and idle connections, and queries that wait for one',
      labelNames: ['state'],
      collect() {
        const { totalCount, idleCount, waitingCount } = context.pool;
        this.set({ state: 'busy' }, totalCount - idleCount);
        this.set({ state: 'idle' }, idleCount);
        this.set({ state: 'waiting' }, waitingCount);
      },
    }),
    new Gauge({
      name: 'background_jobs',
      help: 'Jobs of all processes. Absent while the database is unreachable',
      labelNames: ['task', 'state'],
      async collect() {
        const jobCounts = await countJobs(context.db).catch(() => []);
        this.reset();
        jobCounts.forEach(({ count, ...labels }) => this.set(labels, count));
      },
    }),
  ];
}

/** A separate HTTP server for GET /metrics. Call this before `server.app` listens. */
export function createMetricsServer(server: Server): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  for (const metric of [
    createRequestHistogram(server),
    ...createGauges(server),
  ]) {
    registry.registerMetric(metric);
  }
  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
