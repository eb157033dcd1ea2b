import { CsvError, parse, type Info, type Options } from 'csv-parse/sync';

import { normalizeSearchText } from '@contract/searchText';
import { ApiError } from '../../http/errors';
import { assertEntryCount, cleanText } from './entry';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_RECORDS_BEFORE_HEADER = 30;
/** Leaves room for the rows of empty cells that a spreadsheet appends. */
const MAX_RECORDS = 20_000;

/** Header names without spaces or punctuation, the preferred one first. */
const COLUMN_NAMES = {
  date: 'date gamedate startdate eventdate datetime dateandtime daydate startdatetime startat fecha when start day',
  weekday: 'day weekday dayofweek',
  time: 'starttime gametime time firstpitch eventtime hora start',
  timeZone: 'timezone tz',
  opponent:
    'opponent opponentname opponents opposingteam opponentteam opponenteventtitle opp vs versus against rival oponente',
  title: 'matchup title subject summary eventname event game',
  homeTeam: 'hometeam home',
  awayTeam: 'awayteam visitingteam visitor visitors away',
  place:
    'location locationname venue place site ballpark park facility where lugar field campo address',
  homeAway: 'homeaway homeoraway ha homevisitor localvisitante',
  type: 'eventtype type',
  status: 'status gamestatus',
};

type ColumnName = keyof typeof COLUMN_NAMES;
type Cells = Record<ColumnName, string>;

export interface CsvRow {
  line: number;
  /** The non-empty cells, in the file's order. */
  values: string[];
  /** Empty for a column that the file lacks. */
  cells: Cells;
  hasExtraCells: boolean;
}

interface CsvRecord {
  line: number;
  values: string[];
}

function parseRecords(file: Buffer, options: Options): CsvRecord[] {
  // The library's types do not reflect the `info` option.
  const records = parse(file, {
    bom: true,
    info: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ...options,
  }) as unknown as { record: string[]; info: Info }[];
  return records.map(({ record, info }) => ({
    line: info.lines,
    values: record.map(cleanText),
  }));
}

/** Reduces "Start Time (CT)" to "starttime". */
function normalizeHeaderName(text: string): string {
  return normalizeSearchText(text.split('(')[0]).replaceAll(' ', '');
}

/** Returns a function that names the values of a row after the columns of `header`. */
function createCellReader(header: string[]): (values: string[]) => Cells {
  const headerNames = header.map(normalizeHeaderName);
  const indexesByColumn = new Map<string, number>();
  for (const [column, names] of Object.entries(COLUMN_NAMES)) {
    const usedIndexes = [...indexesByColumn.values()];
    const freeIndex = names
      .split(' ')
      .map(name => headerNames.indexOf(name))
      .find(index => index >= 0 && !usedIndexes.includes(index));
    indexesByColumn.set(column, freeIndex ?? -1);
  }
  return values => {
    const cells: Record<string, string> = {};
    for (const [column, index] of indexesByColumn) {
      cells[column] = index < 0 ? '' : (values[index] ?? '');
    }
    return cells as Cells;
  };
}

function isHeader({ values }: CsvRecord): boolean {
  const { date, opponent, title, homeTeam, awayTeam } =
    createCellReader(values)(values);
  return Boolean(date && (opponent || title || (homeTeam && awayTeam)));
}

/** The file's delimiter is the one under which it has a header. */
function findHeader(file: Buffer): { delimiter: string; header: CsvRecord } {
  for (const delimiter of DELIMITERS) {
    const header = parseRecords(file, {
      delimiter,
      to: MAX_RECORDS_BEFORE_HEADER,
      skip_records_with_error: true,
    }).find(isHeader);
    if (header) {
      return { delimiter, header };
    }
  }
  throw new ApiError(400, 'resume.errors.no_header');
}

function parseAllRecords(file: Buffer, delimiter: string): CsvRecord[] {
  try {
    return parseRecords(file, { delimiter, to: MAX_RECORDS });
  } catch (error) {
    if (error instanceof CsvError) {
      throw new ApiError(400, 'resume.errors.unclosed_quote', {
        values: { row: Number(error.records) + Number(error.empty_lines) + 1 },
      });
    }
    throw error;
  }
}

/** Returns the rows below the header, without empty rows and repeats of the header. */
export function readCsvRows(file: Buffer): CsvRow[] {
  const { delimiter, header } = findHeader(file);
  const records = parseAllRecords(file, delimiter);
  const headerText = header.values.join();
  const dataRecords = records.filter(
    ({ line, values }) =>
      line > header.line &&
      values.some(Boolean) &&
      values.join() !== headerText,
  );
  assertEntryCount(
    records.length < MAX_RECORDS ? dataRecords.length : MAX_RECORDS,
  );
  const readCells = createCellReader(header.values);
  return dataRecords.map(({ line, values }) => ({
    line,
    values: values.filter(Boolean),
    cells: readCells(values),
    hasExtraCells: values.slice(header.values.length).some(Boolean),
  }));
}
