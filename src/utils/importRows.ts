import type {
  GameDraft,
  ImportedGame,
  ImportItem,
  ImportPreview,
  ImportProblem,
} from '@contract/scheduleImport';

/** A line of the import preview, with the user's corrections. */
export interface ImportRow {
  key: string;
  /** Its `startAt` is wall-clock time. */
  game: GameDraft & Pick<ImportedGame, 'importKey' | 'replacesId'>;
  zoneLabel: string | null;
  status: ImportItem['status'];
  /** Null once corrected. */
  problem: ImportProblem | null;
  isSelected: boolean;
}

export function isImportable({ status }: Pick<ImportRow, 'status'>): boolean {
  return status === 'new' || status === 'changed';
}

/** True for an entry that was read correctly and is left out on purpose. */
export function isSkipped({ code }: ImportProblem): boolean {
  return code === 'not_a_game' || code === 'cancelled';
}

function convertProblem(problem: ImportProblem): ImportRow {
  return {
    key: `${problem.row}:${problem.importKey}`,
    game: { ...problem.draft, importKey: problem.importKey },
    zoneLabel: null,
    status: 'new',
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
    ...items.map(convertItem),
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
  return {
    ...row,
    game: { ...row.game, ...correction },
    zoneLabel: null,
    status: row.status === 'changed' ? 'changed' : 'new',
    problem: null,
    isSelected: true,
  };
}
