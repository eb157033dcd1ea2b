import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { deleteAvatar, uploadAvatar } from '@/api/uploads';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import type { PickedFile } from '@/type/device';

/** A null photo deletes the current one. */
export function useSetAvatar(): UseMutationResult<
  void,
  Error,
  PickedFile | null
> {
  const queryClient = useQueryClient();
  return useGuardedMutation({
    mutationFn: photo => (photo ? uploadAvatar(photo) : deleteAvatar()),
    // Most records embed a profile's photo.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
