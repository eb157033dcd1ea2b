import type { UseMutationResult } from '@tanstack/react-query';

import { previewSchedule, saveImportedGames } from '@/api/scheduleImport';
import { useRefreshOwnResume } from '@/hooks/resume';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import type { PickedFile } from '@/type/device';
import type {
  ImportedGame,
  ImportOptions,
  ImportPreview,
} from '@contract/scheduleImport';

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
