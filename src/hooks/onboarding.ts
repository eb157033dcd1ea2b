import { useState } from 'react';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';

import { createChild, fetchFamilyInvitations } from '@/api/family';
import { createOwnUser } from '@/api/account';
import { setOwnProfile } from '@/api/session';
import { fetchOwnUser } from '@/api/users';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { OWN_USER_KEY } from '@/hooks/users';
import type { OnboardingSubmission } from '@/utils/onboardingForm';
import { hasErrorCode } from '@/utils/requestError';
import { newChildSchema, type FamilyInvitation } from '@contract/family';
import type { OwnUser } from '@contract/users';

async function findOwnUser(): Promise<OwnUser | null> {
  try {
    return await fetchOwnUser();
  } catch (error) {
    if (hasErrorCode(error, 'onboarding_required')) {
      return null;
    }
    throw error;
  }
}

/** Null until the first step is saved. Fetched once, to resume an onboarding that was interrupted. */
export function useOnboardedUser(): UseQueryResult<OwnUser | null> {
  return useQuery({
    queryKey: OWN_USER_KEY,
    queryFn: findOwnUser,
    staleTime: Infinity,
    refetchOnReconnect: true,
  });
}

export function useReceivedInvitations(): UseQueryResult<FamilyInvitation[]> {
  return useQuery({
    queryKey: ['familyInvitations'],
    queryFn: fetchFamilyInvitations,
  });
}

/** Both requests are idempotent, so the form can be submitted again if the second one fails. */
export function useCreateProfiles(): UseMutationResult<
  OwnUser,
  Error,
  OnboardingSubmission
> {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(() => nanoid());
  return useGuardedMutation({
    async mutationFn({ parentName, ...profile }: OnboardingSubmission) {
      if (!parentName) {
        return createOwnUser(profile);
      }
      const parent = await createOwnUser({
        ...profile,
        displayName: parentName,
        role: 'parent',
        birthYear: null,
        classLevel: null,
      });
      await createChild(v.parse(newChildSchema, profile), idempotencyKey);
      return parent;
    },
    onSuccess: user => queryClient.setQueryData(OWN_USER_KEY, user),
    hasInlineError: true,
  });
}

export function useFinishOnboarding(
  userId: string,
): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => setOwnProfile(userId) });
}
