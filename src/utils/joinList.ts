import { t } from 'i18next';

/** "A, B and C". Hermes has no Intl.ListFormat. */
export function joinList(items: readonly string[]): string {
  if (items.length < 2) {
    return items.join('');
  }
  return t('app.list', {
    firstItems: items.slice(0, -1).join(', '),
    lastItem: items[items.length - 1],
  });
}
