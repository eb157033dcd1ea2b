/** Letters that Unicode normalization does not reduce to ASCII. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/**
 * Lowercases `text`, drops accents and apostrophes, and turns other
 * punctuation into single spaces: "José O’Brien-Peña" gives "jose obrien pena".
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(/['`´‘’ʻʼ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđðþı]/g, letter => LETTER_FOLDS[letter])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
