import { CLASS_LEVELS, POSITIONS, type Position } from './enums';

/** In the form that `compactText` returns. */
const POSITION_ALIASES: Record<Position, string[]> = {
  pitcher: ['p', 'rhp', 'lhp', 'sp', 'rp'],
  catcher: ['c'],
  first_base: ['1b', '1st', '1stbase', 'firstbaseman'],
  second_base: ['2b', '2nd', '2ndbase', 'secondbaseman'],
  third_base: ['3b', '3rd', '3rdbase', 'thirdbaseman'],
  shortstop: ['ss'],
  left_field: ['lf', 'leftfielder'],
  center_field: ['cf', 'centerfielder'],
  right_field: ['rf', 'rightfielder'],
  infield: ['if', 'inf', 'infielder', 'mif', 'middleinfield'],
  outfield: ['of', 'outfielder'],
  utility: ['ut', 'util'],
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
        POSITION_ALIASES[position].includes(key),
    ) ?? text
  );
}
