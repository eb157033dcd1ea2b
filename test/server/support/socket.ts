import { once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';

import {
  SOCKET_PATH,
  type ServerFrame,
  type ServerFrameData,
  type ServerFrameType,
} from '@contract/socket';

const FRAME_TIMEOUT_MS = 10_000;

/** Opens a socket without authenticating it. */
export async function openSocket(
  server: { url: string },
  options?: ClientOptions,
) {
  const webSocket = new WebSocket(server.url + SOCKET_PATH, options);
  const frames: ServerFrame[] = [];
  const consumedCounts = new Map<ServerFrameType, number>();
  webSocket.on('message', data => frames.push(JSON.parse(data.toString())));
  // A reset connection also emits 'close', which is what tests assert on.
  webSocket.on('error', () => {});
  const closeCode = new Promise<number>(resolve =>
    webSocket.once('close', resolve),
  );
  await once(webSocket, 'open');

  function sendFrame(type: string, data?: unknown) {
    webSocket.send(JSON.stringify({ type, data }));
  }

  /** The data of every frame of `type` received so far. */
  function listFrames<Type extends ServerFrameType>(type: Type) {
    return frames
      .filter(frame => frame.type === type)
      .map(frame => frame.data as ServerFrameData[Type]);
  }

  /** Resolves with the data of the first frame of `type` that no earlier call returned. */
  async function waitForFrame<Type extends ServerFrameType>(type: Type) {
    const index = consumedCounts.get(type) ?? 0;
    consumedCounts.set(type, index + 1);
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    while (listFrames(type).length <= index) {
      await once(webSocket, 'message', { signal }).catch(() => {
        throw new Error(
          `No ${type} frame. Last frames: ${JSON.stringify(frames.slice(-3))}`,
        );
      });
    }
    return listFrames(type)[index];
  }

  /** Resolves once the server has handled every frame sent so far. */
  async function flushFrames() {
    sendFrame('ping');
    await waitForFrame('pong');
  }

  async function close() {
    webSocket.close();
    await closeCode;
  }

  return {
    webSocket,
    frames,
    closeCode,
    sendFrame,
    listFrames,
    waitForFrame,
    flushFrames,
    close,
  };
}

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

/** Opens a socket as `user` and waits for `ready`. It closes when the server stops. */
export async function connectSocket(
  server: { url: string },
  user: { token: string },
  options?: ClientOptions,
) {
  const socket = await openSocket(server, options);
  socket.sendFrame('auth', { token: user.token });
  await socket.waitForFrame('ready');
  return socket;
}
