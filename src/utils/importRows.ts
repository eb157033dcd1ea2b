import {
  isSkipped,
  type GameDraft,
  type ImportedGame,
  type ImportItem,
  type ImportPreview,
  type ImportProblem,
  type MissingGame,
} from '@contract/scheduleImport';

/** A line of the import preview, with the user's corrections. */
export interface ImportRow {
  key: string;
  /** Its `startAt` is wall-clock time. */
  game: GameDraft & Pick<ImportedGame, 'importKey' | 'replacesId'>;
  zoneLabel: string | null;
  status: ImportItem['status'];
  movedFrom: MissingGame[];
  /** Null once corrected. */
  problem: ImportProblem | null;
  isSelected: boolean;
}

export function isImportable({ status }: Pick<ImportRow, 'status'>): boolean {
  return status === 'new' || status === 'changed';
}

function convertProblem(problem: ImportProblem): ImportRow {
  return {
    key: `${problem.row}:${problem.importKey}`,
    game: { ...problem.draft, importKey: problem.importKey },
    zoneLabel: null,
    status: problem.movedFrom.length > 0 ? 'ambiguous' : 'new',
    movedFrom: problem.movedFrom,
    problem,
    isSelected: false,
  };
}

function convertItem(item: ImportItem): ImportRow {
  const { opponent, placeName, homeAway, lat, lng, importKey, replacesId } =
    item;
  return {
    key: `${item.row}:${importKey}`,
    game: {
      opponent,
      startAt: item.startLocal,
      placeName,
      homeAway,
      lat,
      lng,
      importKey,
      replacesId,
    },
    zoneLabel: item.zoneLabel,
    status: item.status,
    movedFrom: item.movedFrom,
    problem: null,
    isSelected: isImportable(item),
  };
}

/**
 * Lists what needs correcting first, and practices and cancelled games last.
 * `previousRows` are from an earlier read of the same file: their corrections and selections are kept.
 */
export function buildImportRows(
  { items, problems }: ImportPreview,
  previousRows: ImportRow[],
): ImportRow[] {
  return [
    ...problems.filter(problem => !isSkipped(problem)).map(convertProblem),
    ...items.filter(item => item.status === 'ambiguous').map(convertItem),
    ...items.filter(item => item.status !== 'ambiguous').map(convertItem),
    ...problems.filter(isSkipped).map(convertProblem),
  ].map(
    row =>
      previousRows.find(({ key, problem }) => key === row.key && !problem) ??
      row,
  );
}

export function correctRow(
  row: ImportRow,
  correction: Partial<GameDraft> = {},
): ImportRow {
  const status = row.status === 'repeated' ? 'new' : row.status;
  return {
    ...row,
    game: { ...row.game, ...correction },
    zoneLabel: null,
    status,
    problem: null,
    isSelected: isImportable({ status }),
  };
}

/** Whether the row asks if it moves a stored game. A row with a problem asks once that is corrected. */
export function isAmbiguous({ status, problem }: ImportRow): boolean {
  return status === 'ambiguous' && problem === null;
}

/** Makes an ambiguous row the newer version of `movedGame`, or without it a new game. */
export function resolveRow(row: ImportRow, movedGame?: MissingGame): ImportRow {
  return {
    ...row,
    game: { ...row.game, replacesId: movedGame?.id },
    status: movedGame ? 'changed' : 'new',
    movedFrom: movedGame ? [movedGame] : [],
    isSelected: true,
  };
}

/** Stores `nextRow`, and stops offering the game that it moves to the other rows. */
export function updateRow(rows: ImportRow[], nextRow: ImportRow): ImportRow[] {
  return rows.map(row => {
    if (row.key === nextRow.key) {
      return nextRow;
    }
    const movedFrom = row.movedFrom.filter(
      game => game.id !== nextRow.game.replacesId,
    );
    if (movedFrom.length === row.movedFrom.length) {
      return row;
    }
    return movedFrom.length > 0
      ? { ...row, movedFrom }
      : { ...resolveRow(row), isSelected: row.problem === null };
  });
}
