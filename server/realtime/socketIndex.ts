import type { WebSocket } from '@fastify/websocket';

/** Groups sockets by a key. A socket leaves the index when it closes. */
export class SocketIndex {
  private readonly socketsByKey = new Map<string, Set<WebSocket>>();

  addSocket(key: string, socket: WebSocket): void {
    const sockets = this.socketsByKey.get(key) ?? new Set();
    this.socketsByKey.set(key, sockets.add(socket));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) {
        this.socketsByKey.delete(key);
      }
    });
  }

  getSockets(key: string): Iterable<WebSocket> {
    return this.socketsByKey.get(key) ?? [];
  }

  getAllSockets(): WebSocket[] {
    return [...this.socketsByKey.values()].flatMap(sockets => [...sockets]);
  }
}
