import { useState } from 'react';
import type { UseMutationResult } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';

import {
  acceptFamilyInvitation,
  approveFamilyInvitation,
  createChild,
  deleteChild,
  deleteFamilyInvitation,
  deleteFamilyLink,
  inviteGuardian,
  offerHandover,
} from '@/api/family';
import { clearChildSession } from '@/api/unauthorized';
import { useAccountQueryClient } from '@/hooks/family';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import type { NewChild } from '@contract/family';

type FamilyMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

const INVITATION_REQUESTS = {
  accept: acceptFamilyInvitation,
  approve: approveFamilyInvitation,
  delete: deleteFamilyInvitation,
};

/** Invalidates every query of the account holder, whose lists cover the whole family. */
function useFamilyMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<unknown>,
  { hasInlineError = false }: { hasInlineError?: boolean } = {},
): FamilyMutation<Variables> {
  const queryClient = useAccountQueryClient();
  return useGuardedMutation({
    mutationFn,
    hasInlineError,
    onSettled() {
      queryClient.invalidateQueries();
    },
  });
}

/** Every attempt of one mounted form shares an idempotency key, so a retry adds no second child. */
export function useAddChild(): FamilyMutation<NewChild> {
  const [idempotencyKey] = useState(() => nanoid());
  return useFamilyMutation(
    (child: NewChild) => createChild(child, idempotencyKey),
    { hasInlineError: true },
  );
}

export function useDeleteChild(childId: string): FamilyMutation<void> {
  return useFamilyMutation(async () => {
    await deleteChild(childId);
    await clearChildSession(childId);
  });
}

export function useInviteGuardian(): FamilyMutation<string> {
  return useFamilyMutation(inviteGuardian, { hasInlineError: true });
}

export function useOfferHandover(childId: string): FamilyMutation<string> {
  return useFamilyMutation((email: string) => offerHandover(childId, email), {
    hasInlineError: true,
  });
}

export function useAnswerFamilyInvitation(
  invitationId: string,
): FamilyMutation<keyof typeof INVITATION_REQUESTS> {
  return useFamilyMutation(answer => INVITATION_REQUESTS[answer](invitationId));
}

export function useUnlinkFamilyMember(userId: string): FamilyMutation<void> {
  return useFamilyMutation(() => deleteFamilyLink(userId));
}
