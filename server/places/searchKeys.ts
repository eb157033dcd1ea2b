import { normalizeSearchText } from '@contract/searchText';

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
