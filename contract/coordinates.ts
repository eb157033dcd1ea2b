import type { Point } from './geo';

export type CoordinateProblem =
  'shortLink' | 'linkWithoutPoint' | 'outOfRange' | 'unreadable';
type ParsedCoordinates =
  | { point: Point; problem?: never }
  | { point?: never; problem: CoordinateProblem };

const LINK = /https?:\/\/|geo:|\w\.[a-z]{2,5}\//i;
const SHORT_LINK =
  /goo\.gl\/|g\.co\/|share\.google\/|maps\.apple\/p\/|osm\.org\/go\//i;
/** Requires decimals, so that the numbers of a street address do not match. */
const NUMBER = String.raw`([-+]?\d{1,3}\.\d+)`;

/** Each captures a latitude and a longitude. A pin comes before the center of the view. */
const LINK_PATTERNS = [
  // Google Maps keeps places viewed earlier in the link, before the selected one.
  String.raw`^[^]*!3d${NUMBER}!4d${NUMBER}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate|to)=(?:loc:|ll\.)?${NUMBER}[,+\s]+${NUMBER}`,
  String.raw`[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  String.raw`/(?:place|search|dir/[^/]*)/${NUMBER},[+\s]*${NUMBER}`,
  String.raw`[?&](?:ll|center|cp)=${NUMBER}[,~]${NUMBER}`,
  // The view of a route is centered between its ends.
  String.raw`^(?![^]*/dir/)[^@]*@${NUMBER},${NUMBER}`,
  String.raw`geo:${NUMBER},${NUMBER}`,
  String.raw`#map=\d+/${NUMBER}/${NUMBER}`,
].map(pattern => new RegExp(pattern));

/** Degrees, then optional minutes and seconds. */
const ANGLE = String.raw`-?[\d.]+(?: [\d.]+){0,2}`;
const TYPED_PATTERNS = [
  String.raw`^(${ANGLE} ?[NSEW])[ ,]*(${ANGLE} ?[NSEW])$`,
  String.raw`^([NSEW] ?${ANGLE})[ ,]*([NSEW] ?${ANGLE})$`,
  String.raw`^(-?\d+\.\d+)[ ,]+(-?\d+\.\d+)$`,
].map(pattern => new RegExp(pattern));

function findMatch(text: string, patterns: RegExp[]): string[] | undefined {
  return patterns.map(pattern => text.match(pattern)?.slice(1)).find(Boolean);
}

function checkRange(lat: number, lng: number): ParsedCoordinates {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? { point: { lat, lng } }
    : { problem: 'outOfRange' };
}

function parseLink(link: string): ParsedCoordinates {
  // Unlike decodeURIComponent, this accepts a link that was cut off inside an escape.
  const decoded = link.replace(/%([2-7][\da-f])/gi, (_escape, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  const numbers = findMatch(decoded, LINK_PATTERNS);
  if (!numbers) {
    return {
      problem: SHORT_LINK.test(link) ? 'shortLink' : 'linkWithoutPoint',
    };
  }
  return checkRange(Number(numbers[0]), Number(numbers[1]));
}

function parseAngle(angle: string): number {
  const [degrees, minutes = 0, seconds = 0] = angle
    .match(/[\d.]+/g)!
    .map(Number);
  const sign = /[-SW]/.test(angle) ? -1 : 1;
  return minutes < 60 && seconds <= 60
    ? sign * (degrees + minutes / 60 + seconds / 3600)
    : NaN;
}

function parseTypedCoordinates(text: string): ParsedCoordinates {
  const withDecimalPoints = text.includes('.')
    ? text
    : text.replace(/(\d+),(\d+)/g, '$1.$2');
  const normalized = withDecimalPoints
    .toUpperCase()
    .replace(/^\s*LAT[A-Z]*([^L]*)(?:LON[A-Z]*|LNG)/, '$1 ')
    .replace(/[−–]/g, '-')
    // Spanish writes O for west.
    .replace(/O/g, 'W')
    .replace(/[\s°º˚'"′″’”()[\]:;=+/]+/g, ' ')
    .trim();
  const angles = findMatch(normalized, TYPED_PATTERNS);
  const [lat, lng] =
    (angles && /[EW]/.test(angles[0]) ? angles.reverse() : angles) ?? [];
  if (!lat || /[EW]/.test(lat) || /[NS]/.test(lng)) {
    return { problem: 'unreadable' };
  }
  return checkRange(parseAngle(lat), parseAngle(lng));
}

/** Reads decimal degrees, degrees with minutes and seconds, or a maps link. It never follows a link. */
export function parseCoordinates(text: string): ParsedCoordinates {
  return LINK.test(text) ? parseLink(text) : parseTypedCoordinates(text);
}
