import type { WebSocket } from '@fastify/websocket';

import type { ServerFrame } from '@contract/socket';

const MAX_BUFFERED_BYTES = 512 * 1024;

/** Disconnects a reader that is `MAX_BUFFERED_BYTES` behind. It catches up over REST. */
export function sendFrameJson(socket: WebSocket, frameJson: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else if (socket.readyState === socket.OPEN) {
    socket.send(frameJson);
  }
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  sendFrameJson(socket, JSON.stringify(frame));
}
