import type { Position } from './enums';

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
