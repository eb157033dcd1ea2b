import { createServer, mergeConfig } from 'vite';

import { loadDemoData } from '../demo';
import { registerDemoSignInRoute } from '../demo/signInRoute';
import { createAppConfig } from '../vite/appConfig';
import { createErrorLogger } from '../vite/logger';
import { createProxyConfig } from '../vite/proxyConfig';
import { API_URL, createDevApi, HOST } from './devApi';
import { assertPortIsFree } from './preflight';
import { runEntry } from './runEntry';

const APP_PORT = Number(process.env.APP_PORT ?? 5173);
const APP_URL = `http://${HOST}:${APP_PORT}`;

runEntry(async () => {
  await assertPortIsFree(HOST, APP_PORT, 'APP_PORT');
  const api = await createDevApi(`${APP_URL}/api`, `${APP_URL}/`);
  registerDemoSignInRoute(api.server);
  await api.start();
  await loadDemoData(api.server);

  const config = mergeConfig(
    createAppConfig('dev/browser'),
    createProxyConfig(API_URL),
  );
  const viteServer = await createServer(
    mergeConfig(config, {
      customLogger: createErrorLogger(),
      server: {
        host: HOST,
        port: APP_PORT,
        strictPort: true,
        warmup: { clientFiles: ['mountApp.tsx'] },
      },
    }),
  );
  await viteServer.listen();
  console.log(`Full Nine is running at ${APP_URL}`);

  return async () => {
    await viteServer.close();
    await api.stop();
  };
});
