import { apiClient } from '@/api';
import type { PickedFile } from '@/type/device';
import type {
  GameBatchResult,
  ImportedGame,
  ImportOptions,
  ImportPreview,
} from '@contract/scheduleImport';

/** Keeps a request under the JSON body limit even when every text has its maximum length. */
const GAMES_PER_REQUEST = 40;

export async function previewSchedule(
  file: PickedFile,
  options: ImportOptions,
): Promise<ImportPreview> {
  const { data } = await apiClient.post<ImportPreview>(
    '/games/import',
    file.body,
    {
      params: options,
      headers: { 'Content-Type': 'application/octet-stream' },
      // By default axios would serialize a `{ uri }` body as JSON.
      transformRequest: body => body,
    },
  );
  return data;
}

/** Resolves to the number of games saved. After a failure it can be repeated: the server skips what it has. */
export async function saveImportedGames(
  games: ImportedGame[],
): Promise<number> {
  let savedCount = 0;
  for (let start = 0; start < games.length; start += GAMES_PER_REQUEST) {
    const { data } = await apiClient.post<GameBatchResult>('/games/batch', {
      games: games.slice(start, start + GAMES_PER_REQUEST),
    });
    savedCount += data.savedCount;
  }
  return savedCount;
}
