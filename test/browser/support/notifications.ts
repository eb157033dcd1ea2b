import type { Page } from '@playwright/test';

export function getBanners(page: Page) {
  return page
    .getByRole('log', { name: 'Device notifications' })
    .getByRole('button');
}

export function getBell(page: Page) {
  return page.getByRole('button', { name: /^Notifications/ });
}

export function getUnreadRows(page: Page) {
  return page.getByRole('button', { name: /^Unread, / });
}
