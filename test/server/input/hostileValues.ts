/** JSON text that `JSON.stringify` cannot produce. `serializeJson` inserts it unchanged. */
export class RawJson {
  constructor(readonly text: string) {}
}

export function serializeJson(value: unknown): string {
  if (value instanceof RawJson) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return `[${value.map(serializeJson)}]`;
  }
  if (value === null || typeof value !== 'object') {
    return JSON.stringify(value) ?? 'null';
  }
  const members = Object.entries(value)
    .filter(([, member]) => member !== undefined)
    .map(([key, member]) => `${JSON.stringify(key)}:${serializeJson(member)}`);
  return `{${members}}`;
}

/** Fits in one socket frame. */
const NESTING_DEPTH = 7000;

/** Storable text that has a meaning in SQL, LIKE, HTML, CSV, iCalendar, mail headers or i18next. */
export const SPECIAL_TEXTS = [
  "'); select 1 --",
  '100%_\\',
  '"{a,b}"',
  'a & !b:* | (',
  '<b>&amp;</b>]]>',
  '=1+1,@a;',
  'a\r\nEND:VEVENT',
  '{{name}} $t(a) $&',
  'constructor',
  '__proto__',
  '../..',
  '\u0001\u001b\u007f',
  '\u200b\u200d\u202e',
  '\ufffe\uffff\ufffd',
  '\u0301\u0301\u0301',
  '👩🏽‍🦰⚾🥎',
  'İßﷺ野球',
  'NaN',
];

export const EXTREME_DATES = [
  '0000-01-01',
  '0001-01-01',
  '1000-01',
  '2999-12',
  '1000-01-01',
  '1900-01-01',
  '2025-02-30',
  '2999-12-31',
  '9999-12-31',
  '1000-01-01T00:00',
  '1900-01-01T00:00',
  '1969-12-31T23:59:59.999Z',
  '2038-01-19T03:14:08Z',
  '2090-03-12T02:30',
  '2090-02-30T10:00',
  '2090-06-30T23:59:60Z',
  '2090-06-30T24:00',
  '2090-06-30T10:00+99:99',
  '2090-06-30T10:00:00.123456789-23:59',
  '2090-06-30T:::::',
  '2099-12-31T23:59',
  '2999-12-31T23:59:59-12:00',
  '+275760-09-13T00:00:00Z',
];

export const EXTREME_NUMBERS = [
  0,
  -1,
  0.5,
  1e-50,
  -1e-200,
  Number.MIN_VALUE,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 47,
  2 ** 53,
  2 ** 63,
  1e21,
  Number.MAX_VALUE,
  -Number.MAX_VALUE,
];

export const HOSTILE_VALUE_GROUPS: unknown[][] = [
  [undefined, null, true, false, [], {}, [null], [[]], ['a', 'b'], '', ' '],
  ['\0', 'abc\0def', '\ud83e', 'abc\udd4e', 'a'.repeat(3000), '1'.repeat(30)],
  ['Infinity', '-Infinity', '0x10', '1e3', '-0', '999999999999999999'],
  [{ toString: 1, valueOf: 1 }, { length: 2 ** 32 }, { constructor: null }],
  [
    '1e999',
    '-1e999',
    '-0',
    'NaN',
    '{"__proto__":{"id":1}}',
    '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  ].map(text => new RawJson(text)),
  SPECIAL_TEXTS,
  EXTREME_DATES,
  EXTREME_NUMBERS,
];

export const BROKEN_URL_ESCAPES = [
  '%',
  '%zz',
  '%00',
  '%ff',
  '%c0%af',
  '%e2%82',
  '%ed%a0%80',
  '%2f..%2f',
  '%0d%0a',
];

export const HOSTILE_HEADERS: Record<string, string[]> = {
  'content-type': [
    '',
    ';',
    'text/plain',
    'application/xml',
    'application/json; charset=utf-16',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
  ],
  'content-encoding': ['gzip'],
  accept: ['', 'text/html'],
  'accept-language': ['es', '*', 'constructor', '\xff;q=x'],
  authorization: ['Bearer', 'Bearer \xff', `Bearer ${'a'.repeat(4000)}`],
  'idempotency-key': ['', 'repeated', '\xff\xfe', 'a'.repeat(4000)],
  'if-none-match': ['*', '"'],
  'if-modified-since': ['never'],
  'if-range': ['"a"'],
  range: ['bytes=5-1', 'bytes=-0', 'bytes=0-1,4-5', 'bytes=1e30-', 'a'],
  'x-forwarded-for': [',', 'not an address'],
};
