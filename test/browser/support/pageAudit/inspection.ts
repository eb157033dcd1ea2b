import type { Page } from '@playwright/test';

import { EVENT_TYPES, POSITIONS, ROLES, SPORTS } from '@contract/enums';
import translations from '../../../../src/locales/en';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR = [
  'a, button, input, select, textarea',
  ...['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'].map(
    role => `[role=${role}]`,
  ),
].join();

const INTERNAL_TEXT_PATTERNS = {
  enumValue: new RegExp(
    `[a-z]_[a-z]|^(${[...EVENT_TYPES, ...POSITIONS, ...ROLES, ...SPORTS].join('|')})$`,
  ),
  id: /[\da-f]{8}(-[\da-f]{4}){3}/,
  translationKey: new RegExp(
    `\\b(${Object.keys(translations).join('|')})\\.\\w|{{`,
  ),
  rawError:
    /\b(undefined|null|NaN)\b|Error:|\[object |Invalid date|status code/,
};

/** Returns the text and controls that cross a side of the window or of their parent, outside horizontal lists. */
export function findHorizontalOverflows(page: Page) {
  return page
    .locator(`[dir=auto], ${TARGET_SELECTOR}`)
    .evaluateAll(elements => {
      function isInHorizontalList(element: Element | null): boolean {
        if (!element) {
          return false;
        }
        const { overflowX, overflowY } = getComputedStyle(element);
        return (
          (overflowX === 'auto' && overflowY === 'hidden') ||
          isInHorizontalList(element.parentElement)
        );
      }
      return elements
        .filter((element: HTMLElement) => {
          const { left, right } = element.getBoundingClientRect();
          const isText = element.dir === 'auto';
          return (
            left < -1 ||
            right > innerWidth + 1 ||
            (isText &&
              element.offsetWidth > element.parentElement.offsetWidth + 1)
          );
        })
        .filter(element => !isInHorizontalList(element))
        .map(element => element.ariaLabel ?? element.textContent);
    });
}

export function findSmallTargets(page: Page) {
  return page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            element =>
              Math.min(element.offsetWidth, element.offsetHeight) < minSize,
          )
          .map(
            element =>
              `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth}x${element.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Returns the lines of text and the accessible names that hold something not meant for users. */
export async function findInternalText(page: Page) {
  const lines = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...Array.from(
      document.querySelectorAll('[aria-label]'),
      element => element.ariaLabel,
    ),
  ]);
  // A share link ends in a random token.
  const proseLines = lines.filter(line => !line.startsWith('http'));
  return Object.entries(INTERNAL_TEXT_PATTERNS).flatMap(([kind, pattern]) =>
    proseLines
      .filter(line => pattern.test(line))
      .map(line => `${kind}: ${line}`),
  );
}
