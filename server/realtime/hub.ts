import { randomUUID } from 'node:crypto';
import type { WebSocket } from '@fastify/websocket';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { SOCKET_CLOSE_CODES, type ServerFrame } from '@contract/socket';
import type { Actor } from '../auth/actor';
import {
  Broadcaster,
  FRAMES_CHANNEL,
  type Broadcast,
  type Delivery,
} from './broadcaster';
import { createChunkAssembler } from './chunks';
import { Listener } from './listener';
import { sendFrameJson } from './sendFrame';
import { SocketIndex } from './socketIndex';

/** A trigger on `sessions` sends the id of each deleted row. */
const SESSION_ENDED_CHANNEL = 'session_ended';

/** Routes frames to the sockets of every server process that shares the database. */
export class RealtimeHub {
  private readonly originId = randomUUID();
  private readonly assembleChunk = createChunkAssembler(this.originId);
  private readonly socketsByUser = new SocketIndex();
  private readonly socketsBySession = new SocketIndex();
  private readonly broadcaster: Broadcaster;
  private readonly listener: Listener;

  constructor(pool: Pool, logger: Logger) {
    this.broadcaster = new Broadcaster(pool, logger, this.originId);
    this.listener = new Listener({
      pool,
      logger,
      handlersByChannel: {
        [FRAMES_CHANNEL]: payload => this.receiveChunk(payload),
        [SESSION_ENDED_CHANNEL]: id => this.closeSessionSockets(id),
      },
      onDisconnect: () => this.restartSockets(),
    });
  }

  get isListening(): boolean {
    return this.listener.isConnected;
  }

  /** Sends `frame` to each open socket of `userIds`. Call it after the transaction has committed. */
  publish(userIds: readonly string[], frame: ServerFrame): void {
    const delivery: Delivery = [[...new Set(userIds)], JSON.stringify(frame)];
    this.deliverLocally(delivery);
    this.broadcaster.enqueueDelivery(delivery);
  }

  addSocket(actor: Actor, socket: WebSocket): void {
    this.socketsByUser.addSocket(actor.userId, socket);
    this.socketsBySession.addSocket(actor.sessionId, socket);
  }

  /** Counts the authenticated sockets of this process. */
  countSockets(): number {
    return this.socketsByUser.getAllSockets().length;
  }

  /** A process that only runs jobs publishes without listening. */
  startListening(): Promise<void> {
    return this.listener.connect();
  }

  async close(): Promise<void> {
    await Promise.all([this.broadcaster.close(), this.listener.close()]);
  }

  private deliverLocally([userIds, frameJson]: Delivery): void {
    for (const userId of userIds) {
      for (const socket of this.socketsByUser.getSockets(userId)) {
        sendFrameJson(socket, frameJson);
      }
    }
  }

  private receiveChunk(payload: string): void {
    const json = this.assembleChunk(payload);
    if (json === undefined) {
      return;
    }
    const { deliveries, hasDroppedFrames }: Broadcast = JSON.parse(json);
    deliveries.forEach(delivery => this.deliverLocally(delivery));
    if (hasDroppedFrames) {
      this.restartSockets();
    }
  }

  private closeSessionSockets(sessionId: string): void {
    for (const socket of this.socketsBySession.getSockets(sessionId)) {
      socket.close(SOCKET_CLOSE_CODES.unauthorized);
    }
  }

  /** Reconnecting makes each client fetch missed frames, and rechecks a session that may have ended unnoticed. */
  private restartSockets(): void {
    for (const socket of this.socketsByUser.getAllSockets()) {
      socket.close(SOCKET_CLOSE_CODES.serviceRestart);
    }
  }
}
