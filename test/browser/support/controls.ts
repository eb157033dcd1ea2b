import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getDialogButton(page: Page, name: string) {
  return getButton(page.getByRole('dialog'), name);
}

export function getSelect(page: Page, name: string) {
  return page.getByRole('combobox', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string) {
  return getButton(scope, name).click();
}
