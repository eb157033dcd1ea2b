import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

import { LIMITS } from '@contract/limits';
import { SOCKET_PATH } from '@contract/socket';
import type { Context } from '../context';
import { getRequestLanguage } from '../http/language';
import { Connection } from './connection';

export const HEARTBEAT_INTERVAL_MS = 20_000;

const SOCKET_OPTIONS = {
  // Up to this size, a frame over the limit gets an error that names it. ws drops a larger one unread.
  maxPayload: 4 * LIMITS.socketFrameBytes,
  // By default, a client that never answers a close frame delays shutdown by 30 s.
  closeTimeout: 2000,
};

/** Pings every socket, and terminates each that did not answer the previous ping. */
function startHeartbeat(sockets: Set<WebSocket>): NodeJS.Timeout {
  const awaitingPong = new WeakSet<WebSocket>();
  return setInterval(() => {
    for (const socket of sockets) {
      if (awaitingPong.has(socket)) {
        socket.terminate();
      } else {
        awaitingPong.add(socket);
        socket.once('pong', () => awaitingPong.delete(socket));
        socket.ping();
      }
    }
  }, HEARTBEAT_INTERVAL_MS);
}

export async function registerSocketServer(
  app: FastifyInstance,
  context: Context,
): Promise<void> {
  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    // ws has already sent the close code that names the fault, such as 1009 for an oversized frame.
    errorHandler: (error, _socket, request) =>
      request.log.info({ reason: error.message }, 'socket protocol error'),
  });
  app.get(SOCKET_PATH, { websocket: true }, (socket, request) =>
    new Connection(context, socket, getRequestLanguage(request)).startReading(),
  );

  let heartbeatTimer: NodeJS.Timeout | undefined;
  app.addHook('onReady', async () => {
    await context.realtime.startListening();
    heartbeatTimer = startHeartbeat(app.websocketServer.clients);
  });
  app.addHook('onClose', async () => clearInterval(heartbeatTimer));
}
