import {
  onlineManager,
  useMutation,
  type MutationFunction,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { getActiveQueryClient } from '@/stores/queryCaches';
import {
  createClientError,
  getErrorMessage,
  hasErrorCode,
} from '@/utils/requestError';
import { showToast } from '@/utils/toast';

interface GuardedMutationOptions<
  Data,
  Variables,
  Snapshot,
> extends UseMutationOptions<Data, Error, Variables, Snapshot> {
  mutationFn: MutationFunction<Data, Variables>;
  /** The caller shows failures itself. Being offline still shows the toast. */
  hasInlineError?: boolean;
}

/** `useMutation` for every write. Offline, it rejects before `onMutate` and sends nothing. */
export function useGuardedMutation<Data, Variables = void, Snapshot = unknown>({
  hasInlineError = false,
  mutationFn,
  onMutate,
  onError,
  ...options
}: GuardedMutationOptions<Data, Variables, Snapshot>): UseMutationResult<
  Data,
  Error,
  Variables,
  Snapshot
> {
  return useMutation({
    ...options,
    async mutationFn(variables, context) {
      // A queued write can start after a switch, and would then carry the wrong profile's token.
      if (context.client !== getActiveQueryClient()) {
        throw createClientError('profileChanged');
      }
      return mutationFn(variables, context);
    },
    onMutate(...parameters) {
      if (!onlineManager.isOnline()) {
        throw createClientError('offline');
      }
      return onMutate?.(...parameters) as Snapshot | Promise<Snapshot>;
    },
    onError(error, ...parameters) {
      if (!hasInlineError || hasErrorCode(error, 'offline')) {
        showToast(getErrorMessage(error), 'error');
      }
      return onError?.(error, ...parameters);
    },
  });
}
