import { normalizeSearchText } from '@contract/searchText';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

const WORDS_BY_ABBREVIATION = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['hts', 'heights'],
  ['spgs', 'springs'],
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
]);

export function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

export function expandAbbreviation(word: string): string {
  return WORDS_BY_ABBREVIATION.get(word) ?? word;
}

/** A key has no spaces, so that "La Crosse" equals "Lacrosse": "St. Louis" gives "saintlouis". */
export function buildSearchKey(text: string): string {
  return splitWords(text).map(expandAbbreviation).join('');
}

/** Lists the strings that are one deletion, transposition, substitution or insertion away from `key`. */
export function listTypoVariants(key: string): string[] {
  const variants = new Set<string>();
  const letters = [...key];
  for (let index = 0; index <= letters.length; index += 1) {
    const head = letters.slice(0, index).join('');
    const [current = '', next = '', ...rest] = letters.slice(index);
    const tail = rest.join('');
    variants.add(head + next + tail).add(head + next + current + tail);
    for (const letter of ALPHABET) {
      variants.add(head + letter + next + tail);
      variants.add(head + letter + current + next + tail);
    }
  }
  variants.delete(key);
  return [...variants];
}
