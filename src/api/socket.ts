import { focusManager, onlineManager } from '@tanstack/react-query';
import i18next from 'i18next';

import { getApiUrl } from '@/api/address';
import { checkConnectivity } from '@/api/connectivity';
import { handleUnauthorizedToken } from '@/api/unauthorized';
import type { Unsubscribe } from '@/type/device';
import { getBackoffDelay } from '@/utils/backoff';
import { LANGUAGES } from '@contract/enums';
import {
  SOCKET_CLOSE_CODES,
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
  type ServerFrameData,
  type ServerFrameType,
} from '@contract/socket';
import { SECOND_MS } from '@contract/time';

export const PING_INTERVAL_MS = 25 * SECOND_MS;
export const REPLY_TIMEOUT_MS = 10 * SECOND_MS;

const frameListeners = new Set<(frame: ServerFrame) => void>();
let activeConnection: SocketConnection | undefined;

/** Keeps one authenticated socket open until `close` is called. */
class SocketConnection {
  private socket: WebSocket | undefined;
  private state: 'closed' | 'connecting' | 'idle' | 'awaitingPong' = 'closed';
  private failureCount = 0;
  /** The deadline of the current state: a reconnect, a ping or a timeout. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly token: string) {}

  /** Connects without waiting for the backoff, or pings a socket that may be half-open. */
  checkConnection(): void {
    if (this.state === 'closed') {
      this.connect();
    } else if (this.state === 'idle') {
      this.state = 'awaitingPong';
      this.setTimer(() => this.scheduleReconnect(), REPLY_TIMEOUT_MS);
      this.sendFrame({ type: 'ping' });
    }
  }

  sendFrame(frame: ClientFrame): void {
    if (this.state === 'idle' || this.state === 'awaitingPong') {
      this.socket?.send(JSON.stringify(frame));
    }
  }

  close(): void {
    clearTimeout(this.timer);
    this.state = 'closed';
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private connect(): void {
    const socket = new WebSocket(
      getApiUrl().replace(/^http/, 'ws') + SOCKET_PATH,
    );
    const authFrame: ClientFrame = {
      type: 'auth',
      data: {
        token: this.token,
        language: LANGUAGES.find(language => language === i18next.language),
      },
    };
    socket.onopen = () => socket.send(JSON.stringify(authFrame));
    socket.onmessage = event => this.receiveFrame(JSON.parse(event.data));
    socket.onclose = event => this.handleClose(event.code);
    this.socket = socket;
    this.state = 'connecting';
    this.setTimer(() => this.scheduleReconnect(), REPLY_TIMEOUT_MS);
  }

  private receiveFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      this.failureCount = 0;
    } else if (this.state === 'connecting') {
      return;
    }
    this.state = 'idle';
    this.setTimer(() => this.checkConnection(), PING_INTERVAL_MS);
    frameListeners.forEach(listener => listener(frame));
  }

  private handleClose(code: number | undefined): void {
    if (code === SOCKET_CLOSE_CODES.unauthorized) {
      this.close();
      handleUnauthorizedToken(this.token);
    } else {
      this.scheduleReconnect();
    }
  }

  private scheduleReconnect(): void {
    this.close();
    this.setTimer(() => this.connect(), getBackoffDelay(this.failureCount));
    this.failureCount += 1;
    checkConnectivity();
  }
}

/** Connects as the profile of `token`, and checks the link on each return to the foreground or the network. */
export function openSocket(token: string): Unsubscribe {
  const connection = new SocketConnection(token);
  const subscriptions = [focusManager, onlineManager].map(manager =>
    manager.subscribe(isActive => isActive && connection.checkConnection()),
  );
  activeConnection = connection;
  connection.checkConnection();
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    connection.close();
  };
}

/** Drops `frame` while the socket is down. A caller that needs delivery sends it again on `ready`. */
export function sendFrame(frame: ClientFrame): void {
  activeConnection?.sendFrame(frame);
}

export function checkSocketConnection(): void {
  activeConnection?.checkConnection();
}

export function subscribeToFrames<Type extends ServerFrameType>(
  type: Type,
  handler: (data: ServerFrameData[Type]) => void,
): Unsubscribe {
  const handleFrame = (frame: ServerFrame) => {
    if (frame.type === type) {
      handler(frame.data as ServerFrameData[Type]);
    }
  };
  frameListeners.add(handleFrame);
  return () => {
    frameListeners.delete(handleFrame);
  };
}
