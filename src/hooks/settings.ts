import { useState } from 'react';
import { useQueryClient } from '@tanstack/react-query';

import { updateOwnUser } from '@/api/users';
import { useDevice } from '@/hooks/useDevice';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { useUpdateOwnUser } from '@/hooks/users';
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

/** Saves the language to the account first, since mail and pushes use it. Null follows the device. */
export function useChangeLanguage(): (language: Language | null) => void {
  const device = useDevice();
  const queryClient = useQueryClient();
  const { mutate } = useGuardedMutation({
    async mutationFn(language: Language | null) {
      await updateOwnUser({ language: language ?? device.getLanguage() });
      await chooseLanguage(device, language);
      // Some responses hold text that the server translated.
      queryClient.invalidateQueries();
    },
  });
  return mutate;
}
