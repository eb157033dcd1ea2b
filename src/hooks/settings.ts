import { useEffect, useState } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/useDevice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOwnUser, useUpdateOwnUser } from '@/hooks/users';
import { chooseLanguage } from '@/stores/language';
import type { Language } from '@contract/enums';
import type { OwnUser, UserPatch } from '@contract/users';

export interface EditableSettings {
  user: OwnUser;
  saveSettings: (patch: UserPatch, onSuccess?: () => void) => void;
}

/** Shows each change at once, and reverts it if the save fails. */
export function useEditableSettings(savedUser: OwnUser): EditableSettings {
  const updateUser = useUpdateOwnUser();
  const [pendingPatch, setPendingPatch] = useState<UserPatch>({});
  return {
    user: { ...savedUser, ...pendingPatch },
    saveSettings(patch, onSuccess) {
      setPendingPatch(earlierPatch => ({ ...earlierPatch, ...patch }));
      // react-query calls `onSettled` only for the latest `mutate`.
      updateUser.mutate(patch, {
        onSuccess,
        onSettled: () => setPendingPatch({}),
      });
    },
  };
}

/** Null follows the device. */
export function useChangeLanguage(): (
  language: Language | null,
) => Promise<void> {
  const device = useDevice();
  const queryClient = useQueryClient();
  return async language => {
    await chooseLanguage(device, language);
    // Some responses hold text that the server translated.
    queryClient.invalidateQueries();
  };
}

/** Keeps the account's language, which mail and pushes use, equal to the app's. */
export function useLanguageSync(): void {
  const language = useTranslation().i18n.language as Language;
  const accountLanguage = useOwnUser().data?.language;
  const isOnline = useIsOnline();
  const { mutate: updateUser } = useUpdateOwnUser({ hasInlineError: true });

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) {
      updateUser({ language });
    }
  }, [isOnline, accountLanguage, language, updateUser]);
}
