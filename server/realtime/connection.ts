import type { WebSocket } from '@fastify/websocket';
import * as v from 'valibot';

import type { Language } from '@contract/enums';
import { LIMITS } from '@contract/limits';
import {
  clientFrameSchema,
  SOCKET_CLOSE_CODES,
  type ClientFrame,
} from '@contract/socket';
import { hasProfile, type Actor } from '../auth/actor';
import { findSession } from '../auth/sessions';
import { markRead } from '../chat/markRead';
import { sendMessage } from '../chat/sendMessage';
import type { Context } from '../context';
import { describeError } from '../http/errorResponse';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/parseInput';
import { countWrite } from '../http/writeLimit';
import { sendFrame } from './sendFrame';

export const AUTH_TIMEOUT_MS = 8000;
const MAX_QUEUED_FRAMES = 16;

const jsonSchema = v.pipe(v.string(), v.parseJson());
const clientIdSchema = v.object({ data: v.object({ clientId: v.string() }) });

/** Handles the frames of one socket, one at a time, so that its messages keep their order. */
export class Connection {
  private actor: Actor | undefined;
  private authTimer: NodeJS.Timeout | undefined;
  private queueTail = Promise.resolve();
  private queuedFrameCount = 0;

  constructor(
    private readonly context: Context,
    private readonly socket: WebSocket,
    private language: Language,
  ) {}

  startReading(): void {
    this.authTimer = setTimeout(
      () => this.socket.close(SOCKET_CLOSE_CODES.authTimeout),
      AUTH_TIMEOUT_MS,
    );
    this.socket.once('close', () => clearTimeout(this.authTimer));
    this.socket.on('message', data => this.enqueueFrame(data as Buffer));
  }

  private get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Pausing the socket applies TCP backpressure to a client that writes too fast. */
  private enqueueFrame(data: Buffer): void {
    if (data.length > LIMITS.socketFrameBytes) {
      const limit = `${LIMITS.socketFrameBytes / 1024} KB`;
      this.sendError(
        new ApiError(413, 'http.errors.too_large', { values: { limit } }),
      );
      this.socket.close(SOCKET_CLOSE_CODES.frameTooLarge);
    }
    if (!this.isOpen) {
      return;
    }
    this.queuedFrameCount += 1;
    if (this.queuedFrameCount >= MAX_QUEUED_FRAMES) {
      this.socket.pause();
    }
    this.queueTail = this.queueTail.then(async () => {
      await this.processFrame(data.toString());
      this.queuedFrameCount -= 1;
      if (this.queuedFrameCount === 0 && this.socket.isPaused) {
        this.socket.resume();
      }
    });
  }

  private async processFrame(text: string): Promise<void> {
    let json: unknown;
    try {
      json = parseInput(jsonSchema, text);
      const frame = parseInput(clientFrameSchema, json);
      await (this.actor
        ? this.dispatchFrame(this.actor, frame)
        : this.authenticate(frame));
    } catch (error) {
      const clientId = v.is(clientIdSchema, json)
        ? json.data.clientId
        : undefined;
      this.sendError(error, clientId);
    }
  }

  private sendError(error: unknown, clientId?: string): void {
    const { status, body } = describeError(error, this.language);
    sendFrame(this.socket, {
      type: 'error',
      data: { code: body.code, message: body.message, clientId },
    });
    if (status === 401) {
      this.socket.close(SOCKET_CLOSE_CODES.unauthorized);
    } else if (status >= 500) {
      this.context.logger.error({ err: error }, 'socket frame failed');
    }
  }

  private async requireActor(token: string): Promise<Actor> {
    const session = await findSession(this.context, token, this.language);
    if (!session || !hasProfile(session)) {
      throw new ApiError(401, 'auth.errors.unauthorized');
    }
    return session;
  }

  private async authenticate(frame: ClientFrame): Promise<void> {
    if (frame.type !== 'auth' || !this.isOpen) {
      throw new ApiError(401, 'auth.errors.unauthorized');
    }
    this.language = frame.data.language ?? this.language;
    const actor = await this.requireActor(frame.data.token);
    if (!this.context.realtime.isListening) {
      this.socket.close(SOCKET_CLOSE_CODES.serviceRestart);
    }
    if (!this.isOpen) {
      return;
    }
    clearTimeout(this.authTimer);
    this.actor = actor;
    this.context.realtime.addSocket(actor, this.socket);
    sendFrame(this.socket, { type: 'ready', data: { userId: actor.userId } });
    // The session may have ended between the first lookup and `addSocket`.
    await this.requireActor(frame.data.token);
  }

  private async dispatchFrame(actor: Actor, frame: ClientFrame): Promise<void> {
    switch (frame.type) {
      case 'auth':
        throw new ApiError(409, 'chat.errors.already_authenticated');
      case 'ping':
        return sendFrame(this.socket, { type: 'pong', data: {} });
      case 'message.read':
        // Counted separately, so that read receipts cannot exhaust the reader's write limit.
        await countWrite(`${actor.accountId}:read`);
        return markRead(this.context, actor, frame.data);
      case 'message.send': {
        await countWrite(actor.accountId);
        const { message, isDuplicate } = await sendMessage(
          this.context,
          actor,
          frame.data,
        );
        if (isDuplicate) {
          sendFrame(this.socket, { type: 'message.new', data: message });
        }
      }
    }
  }
}
