import { expect, type Page } from '@playwright/test';

import type { TestServer } from '../../server/support/testServer';
import { PLANO } from '../../server/support/users';

/** A home 10 km north of Plano, with alerts for tryouts. */
export const TRYOUT_ALERT_SETTINGS = {
  homeLat: PLANO.lat + 0.09,
  homeLng: PLANO.lng,
  alertTypes: ['tryout'],
};

export async function waitForSocket(server: TestServer) {
  await expect
    .poll(() => server.context.realtime.countSockets())
    .toBeGreaterThan(0);
}

export function getBanners(page: Page) {
  return page
    .getByRole('log', { name: 'Device notifications' })
    .getByRole('button');
}

export function getBell(page: Page) {
  return page.getByRole('button', { name: /^Notifications/ });
}

export function getUnreadRows(page: Page) {
  return page.getByRole('button', { name: /^Unread / });
}
