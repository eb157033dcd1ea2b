import type { HomeAway } from '@contract/resume';
import { normalizeSearchText } from '@contract/searchText';
import type { Parsed } from './entry';

export type Matchup = Parsed<{
  opponent: string;
  homeAway?: HomeAway;
  placeName?: string;
}>;

const VERSUS = /(?:^|\s)(?:vs\.\s?|(?:vs|v\.?|versus)\s)/i;
const AT = /\s?@\s?|(?:^|\s)at\s/i;
const SIDE_SUFFIX = /\s?[([](home|away|neutral|h|a|n)[)\]]$/i;
const NON_GAME_WORD =
  /\b(practices?|pr[aá]ctica|workouts?|meeting|tryouts?|fundraiser|banquet|no games?)\b/i;
/** These also occur in team names, such as "Party Animals". */
const NON_GAME_LAST_WORD =
  /\b(party|dinner|pictures?|photos?|lessons?|camp|clinic|cages?|tournament|bye)( day| week)?$/i;
const CANCELLED = /\b(cancell?ed|cancelado|postponed|ppd|rain(ed)? ?out)\b/i;

const HOME_AWAY_SPELLINGS: [HomeAway, RegExp][] = [
  ['home', /^(h|home|home game|vs|local|casa)$/],
  ['away', /^(a|away|away game|at|visitor|road|visitante)$/],
  ['neutral', /^(n|neutral|neutral site|t|tournament)$/],
];

/** True for a cell that is empty or stands for "not known yet". */
export function isPlaceholder(text: string): boolean {
  return /^(t\.?b\.?[acd]\.?|n\/?a|null|none|all day|[-–—?]*)$/i.test(text);
}

export function isCancelled(text: string): boolean {
  return CANCELLED.test(text);
}

export function isNonGame(text: string): boolean {
  return NON_GAME_WORD.test(text) || NON_GAME_LAST_WORD.test(text);
}

export function parseHomeAway(text: string): HomeAway | undefined {
  const key = normalizeSearchText(text.replace('@', 'at'));
  return HOME_AWAY_SPELLINGS.find(([, pattern]) => pattern.test(key))?.[0];
}

function splitOnce(text: string, separator: RegExp): [string, string?] {
  const match = separator.exec(text);
  return match
    ? [text.slice(0, match.index), text.slice(match.index + match[0].length)]
    : [text];
}

/** Reads what follows the marker, such as "Storm (Away) at Field 3". */
function parseOpponentSide(text: string, homeAway: HomeAway): Matchup {
  const [team, placeName] = splitOnce(text, /\s?@\s?|\sat\s/i);
  const side = SIDE_SUFFIX.exec(team)?.[1];
  return {
    opponent: team.replace(SIDE_SUFFIX, ''),
    homeAway: side ? parseHomeAway(side) : homeAway,
    placeName,
  };
}

/** The team named first is the user's: it is at home in "A vs. B" and away in "A @ B". */
function findMatchup(text: string): Matchup | undefined {
  const [, afterVersus] = splitOnce(text, VERSUS);
  if (afterVersus) {
    return parseOpponentSide(afterVersus, 'home');
  }
  const [beforeAt, afterAt] = splitOnce(text, AT);
  if (isNonGame(beforeAt)) {
    return { opponent: '', problem: { code: 'not_a_game' } };
  }
  return afterAt ? parseOpponentSide(afterAt, 'away') : undefined;
}

/** `opponent` is empty for a title without "vs." or "@". */
export function parseTitle(title: string): Matchup {
  return findMatchup(title) ?? { opponent: '' };
}

/** An Opponent cell is a team's name, and "at" inside one ("UT at Tyler") is no marker. */
export function parseOpponentCell(text: string): Matchup {
  const hasMarker = VERSUS.test(text) || /@|^at\s/i.test(text);
  return hasMarker || isNonGame(text) ? parseTitle(text) : { opponent: text };
}
