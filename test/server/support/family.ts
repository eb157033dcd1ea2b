import { requireSuccess } from './apiClient';
import type { TestUser } from './users';

/** Has `teen` invite `guardian`, who accepts. Returns the invitation. */
export async function linkGuardian(teen: TestUser, guardian: TestUser) {
  const invitation = await requireSuccess(
    teen.post('/family/invitations', { email: guardian.email }),
  );
  await requireSuccess(
    guardian.post(`/family/invitations/${invitation.id}/accept`),
  );
  return invitation;
}
