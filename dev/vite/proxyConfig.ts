import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type { InlineConfig, Plugin, ViteDevServer } from 'vite';

const API_PREFIX = '/api';

function isApiRequest(request: IncomingMessage): boolean {
  return request.url?.startsWith(`${API_PREFIX}/`) ?? false;
}

/** `DELETE /dev/connection` drops API requests and sockets until `PUT /dev/connection`. */
function installConnectionSwitch({
  middlewares,
  httpServer,
}: Pick<ViteDevServer, 'middlewares' | 'httpServer'>): void {
  const webSockets = new Set<Duplex>();
  let isConnected = true;

  function dropSocketsIfDisconnected(): void {
    if (!isConnected) {
      webSockets.forEach(socket => socket.destroy());
    }
  }

  middlewares.use('/dev/connection', (request, response) => {
    if (request.method !== 'GET') {
      isConnected = request.method === 'PUT';
      dropSocketsIfDisconnected();
    }
    response.end(JSON.stringify({ isConnected }));
  });
  middlewares.use((request, _response, next) =>
    isApiRequest(request) && !isConnected ? request.socket.destroy() : next(),
  );
  httpServer?.prependListener(
    'upgrade',
    (request: IncomingMessage, socket: Duplex) => {
      if (isApiRequest(request)) {
        webSockets.add(socket);
        socket.once('close', () => webSockets.delete(socket));
        dropSocketsIfDisconnected();
      }
    },
  );
}

const connectionSwitchPlugin: Plugin = {
  name: 'connection-switch',
  configureServer: installConnectionSwitch,
  configurePreviewServer: installConnectionSwitch,
};

/** Serves the API and its socket at `apiUrl` under /api, so that they share the app's origin. */
export function createProxyConfig(apiUrl: string): InlineConfig {
  return {
    plugins: [connectionSwitchPlugin],
    server: {
      proxy: {
        [`${API_PREFIX}/`]: {
          target: apiUrl,
          ws: true,
          rewrite: path => path.slice(API_PREFIX.length),
        },
        '/dev/mail': apiUrl,
        '/dev/sign-in': apiUrl,
      },
    },
  };
}
