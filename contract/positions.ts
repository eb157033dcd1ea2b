import { POSITIONS, type Position } from './enums';
import { normalizePosition } from './spellings';

const POSITION_SEPARATOR = /[/,&+]|\b(?:or|and)\b/i;

const POSITION_GROUPS: { group: Position; members: Position[] }[] = [
  {
    group: 'infield',
    members: ['first_base', 'second_base', 'third_base', 'shortstop'],
  },
  { group: 'outfield', members: ['left_field', 'center_field', 'right_field'] },
];

/** Returns `position` together with its group, or with its members if it is a group. */
export function listMatchingPositions(position: Position): Position[] {
  for (const { group, members } of POSITION_GROUPS) {
    if (position === group) {
      return [group, ...members];
    }
    if (members.includes(position)) {
      return [position, group];
    }
  }
  return [position];
}

function isPosition(text: string): text is Position {
  return POSITIONS.some(position => position === text);
}

/** Returns the first position that an event's free `text` names, as "catcher" for "C or 1B". */
export function findPosition(text: string | null): Position | null {
  return (
    text?.split(POSITION_SEPARATOR).map(normalizePosition).find(isPosition) ??
    null
  );
}

/** Translates a value of `POSITIONS`. Any other `text` is the host's own and is returned unchanged. */
export function formatPosition(
  text: string,
  translate: (key: `labels.position.${Position}`) => string,
): string {
  return isPosition(text) ? translate(`labels.position.${text}`) : text;
}
