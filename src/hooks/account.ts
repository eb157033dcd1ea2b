import type { UseMutationResult } from '@tanstack/react-query';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import {
  deleteAccount,
  endServerSession,
  fetchAccountExport,
  requestSignInCode,
  verifySignInCode,
} from '@/api/account';
import { getApiUrl } from '@/api/address';
import { startSession } from '@/api/session';
import { clearSession } from '@/api/unauthorized';
import { useDevice } from '@/hooks/useDevice';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import type { AuthParams } from '@/type/navigation/auth';
import { showToast } from '@/utils/toast';
import type { CodeVerification, SignOutRequest } from '@contract/auth';

export const POLICY_PAGES = ['privacy', 'standards', 'contact'] as const;

export function openPolicyPage(
  page: (typeof POLICY_PAGES)[number],
): Promise<void> {
  return Linking.openURL(`${getApiUrl()}/${page}?lang=${i18next.language}`);
}

export function useRequestCode({
  hasInlineError = false,
}: { hasInlineError?: boolean } = {}): UseMutationResult<
  void,
  Error,
  AuthParams['SignInCode']
> {
  return useGuardedMutation({
    mutationFn: ({ mode, email }) => requestSignInCode(mode, email),
    hasInlineError,
  });
}

export function useSignIn(): UseMutationResult<void, Error, CodeVerification> {
  return useGuardedMutation({
    async mutationFn(verification: CodeVerification) {
      const { token, user } = await verifySignInCode(verification);
      await startSession(token, user?.id ?? null);
    },
    hasInlineError: true,
  });
}

/** Needs the server, which otherwise would keep sending this person's pushes to the device. */
export function useSignOut(): UseMutationResult<void, Error, SignOutRequest> {
  return useGuardedMutation({
    mutationFn: ({ allDevices }: SignOutRequest) =>
      endServerSession(allDevices),
    onSuccess: clearSession,
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  return useGuardedMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      showToast(t('account.delete.done'));
      await clearSession();
    },
  });
}

export function useExportAccount(): UseMutationResult<void, Error, void> {
  const { sharing } = useDevice();
  return useGuardedMutation({
    async mutationFn() {
      await sharing.shareTextFile({
        name: 'full-nine-data.json',
        contentType: 'application/json',
        text: await fetchAccountExport(),
      });
    },
  });
}
