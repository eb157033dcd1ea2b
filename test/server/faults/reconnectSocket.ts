import { once } from 'node:events';

import { openSocket } from '../support/socket';
import type { TestUser } from '../support/users';
import { waitUntil } from './waitUntil';

/** Retries as the app does, because a server refuses sockets until it listens to the database again. */
export function reconnectSocket(server: { url: string }, { token }: TestUser) {
  return waitUntil(async () => {
    const socket = await openSocket(server);
    socket.sendFrame('auth', { token });
    await Promise.race([once(socket.webSocket, 'message'), socket.closeCode]);
    return socket.listFrames('ready').length > 0 && socket;
  });
}
