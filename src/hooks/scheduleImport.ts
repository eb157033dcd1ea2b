import type { UseMutationResult } from '@tanstack/react-query';

import { previewSchedule, saveImportedGames } from '@/api/scheduleImport';
import type { PickedFile } from '@/type/device';
import type {
  ImportedGame,
  ImportOptions,
  ImportPreview,
} from '@contract/scheduleImport';
import { useRefreshOwnResume } from './resume';
import { useGuardedMutation } from './useGuardedMutation';

export interface ScheduleSource {
  file: PickedFile;
  options: ImportOptions;
}

export function usePreviewSchedule(): UseMutationResult<
  ImportPreview,
  Error,
  ScheduleSource
> {
  return useGuardedMutation({
    hasInlineError: true,
    mutationFn: ({ file, options }: ScheduleSource) =>
      previewSchedule(file, options),
  });
}

export function useSaveImportedGames(): UseMutationResult<
  number,
  Error,
  ImportedGame[]
> {
  return useGuardedMutation({
    mutationFn: saveImportedGames,
    onSuccess: useRefreshOwnResume(),
  });
}
