import { expect, type Page, type WebSocketRoute } from '@playwright/test';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function getThread(page: Page) {
  return page.getByRole('log', { name: 'Conversation' });
}

export async function typeAndSend(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Reloads `page` with its socket passing through a proxy that can drop the server's frames or the connection. */
export async function proxySocket(page: Page) {
  let route: WebSocketRoute;
  const proxy = {
    /** The type of each frame that reached the page. */
    frameTypes: [] as string[],
    shouldDropFrame: (_frameJson: string) => false,
    disconnect: () => route.close(),
  };
  await page.routeWebSocket(/\/ws$/, pageRoute => {
    route = pageRoute;
    pageRoute.connectToServer().onMessage(frameJson => {
      if (!proxy.shouldDropFrame(String(frameJson))) {
        proxy.frameTypes.push(JSON.parse(String(frameJson)).type);
        pageRoute.send(frameJson);
      }
    });
  });
  await page.reload();
  await expect.poll(() => proxy.frameTypes).toContain('ready');
  await page.waitForLoadState('networkidle');
  return proxy;
}
