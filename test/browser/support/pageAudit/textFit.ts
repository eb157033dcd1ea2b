import type { Page } from '@playwright/test';

/** A longer run of letters is test data that cannot fit on one line. */
const MAX_WORD_LENGTH = 16;
const TEXT_SELECTOR = '[dir=auto]';

/** Returns the words that start on one line and end on another. */
export function findBrokenWords(page: Page) {
  return page.locator(TEXT_SELECTOR).evaluateAll((elements, maxWordLength) => {
    const range = document.createRange();
    return elements
      .flatMap(element => Array.from(element.childNodes))
      .filter(node => node instanceof Text)
      .flatMap(node =>
        Array.from(node.data.matchAll(/[\p{L}\p{N}@.]+/gu))
          .filter(({ 0: word, index }) => {
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const [first, ...others] = Array.from(range.getClientRects());
            return (
              word.length <= maxWordLength &&
              others.some(({ top }) => top > first.top + first.height / 2)
            );
          })
          .map(([word]) => word),
      );
  }, MAX_WORD_LENGTH);
}

/** Returns the text that ends in an ellipsis. */
export function findTruncatedText(page: Page) {
  return page.locator(TEXT_SELECTOR).evaluateAll(elements =>
    elements
      .filter(element => {
        const { overflow, fontSize } = getComputedStyle(element);
        return (
          overflow !== 'visible' &&
          (element.scrollWidth > element.clientWidth ||
            element.scrollHeight > element.clientHeight + parseFloat(fontSize))
        );
      })
      .map(element => element.textContent),
  );
}

/** Returns the native placeholders that show and are wider than their single-line input. */
export function findClippedPlaceholders(page: Page) {
  return page
    .locator('input[placeholder]')
    .filter({ visible: true })
    .evaluateAll((inputs: HTMLInputElement[]) => {
      const context = document.createElement('canvas').getContext('2d');
      return inputs
        .filter(input => {
          const { font, color } = getComputedStyle(input, '::placeholder');
          context.font = font;
          return (
            color !== 'rgba(0, 0, 0, 0)' &&
            context.measureText(input.placeholder).width > input.clientWidth
          );
        })
        .map(input => input.placeholder);
    });
}
