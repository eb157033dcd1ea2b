import { describe, expect, it } from 'vitest';

import { SOCKET_CLOSE_CODES } from '@contract/socket';
import { setUpTestServer } from '../support/setUpTestServer';
import { openSocket } from '../support/socket';

const server = setUpTestServer();

describe('socket authentication', () => {
  it('closes a socket that presents an unknown token', async () => {
    const socket = await openSocket(server);
    socket.sendFrame('auth', { token: 'unknown' });
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });
});
