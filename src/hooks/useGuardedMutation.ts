import {
  onlineManager,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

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
  /** The caller shows failures itself. Being offline still shows the toast. */
  hasInlineError?: boolean;
}

/** `useMutation` for every write. Offline, it rejects before `onMutate` and sends nothing. */
export function useGuardedMutation<Data, Variables = void, Snapshot = unknown>({
  hasInlineError = false,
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
