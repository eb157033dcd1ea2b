import { expect, type Page } from '@playwright/test';

import { getButton, getSelect } from './controls';

/** The tickets on the current page. Those of inactive tabs have no accessible role. */
export function getEventCards(page: Page) {
  return page.getByRole('button').and(page.getByTestId('event-card'));
}

export function getEventCard(page: Page, title: string) {
  return getEventCards(page).filter({ hasText: title });
}

export async function openSchedule(
  page: Page,
  segment: 'Hosting' | 'Attending',
) {
  await page.getByRole('tab', { name: 'My Events' }).click();
  await page.getByRole('tab', { name: segment }).click();
}

export async function selectFilter(
  page: Page,
  filterName: string,
  optionName: string,
) {
  await getButton(page, new RegExp(`^${filterName}($|:)`)).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function selectPlace(page: Page, placeName: string) {
  await getButton(page, /^Place:/).click();
  await page.getByRole('searchbox').fill(placeName);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: placeName })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function selectHour(
  page: Page,
  fieldName: 'Starts' | 'Ends',
  hour: string,
) {
  await getButton(page, new RegExp(`^${fieldName}:`)).click();
  await getSelect(page, 'Hour').selectOption({ label: hour });
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function fillRequiredFields(
  page: Page,
  title: string,
  placeName = 'Plano, TX',
) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await selectPlace(page, placeName);
}
