import { CLASS_LEVELS, POSITIONS, type Position } from './enums';

const POSITION_ABBREVIATIONS: Record<Position, string> = {
  pitcher: 'p',
  catcher: 'c',
  first_base: '1b',
  second_base: '2b',
  third_base: '3b',
  shortstop: 'ss',
  left_field: 'lf',
  center_field: 'cf',
  right_field: 'rf',
  infield: 'if',
  outfield: 'of',
  utility: 'ut',
};

function compactText(text: string): string {
  return text.toLowerCase().replace(/[\s_-]/g, '');
}

/** Maps "14u", "U14" and "14 U" to "14U". Unknown `text` is returned unchanged. */
export function normalizeClassLevel(text: string): string {
  const key = compactText(text).replace(/^u(\d+)$/, '$1u');
  return CLASS_LEVELS.find(level => compactText(level) === key) ?? text;
}

/** Maps "First base" and "1B" to "first_base". Unknown `text` is returned unchanged. */
export function normalizePosition(text: string): string {
  const key = compactText(text);
  return (
    POSITIONS.find(
      position =>
        compactText(position) === key ||
        POSITION_ABBREVIATIONS[position] === key,
    ) ?? text
  );
}
