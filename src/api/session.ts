import { getProfileToken } from '@/api';
import { getQueryClient, openQueryCache } from '@/stores/queryCaches';
import {
  selectActiveProfileId,
  SIGNED_OUT_SESSION,
  useSessionStore,
  type Session,
} from '@/stores/session';

/** Loads the stored caches first, so that the first render has their data. */
export async function resumeSession(session: Session): Promise<void> {
  const profileIds = [session.ownProfileId, session.activeChildId].filter(
    id => id !== null,
  );
  await Promise.all(profileIds.map(openQueryCache));
  useSessionStore.setState(session);
}

export function startSession(
  accountToken: string,
  ownProfileId: string | null,
): Promise<void> {
  return resumeSession({ ...SIGNED_OUT_SESSION, accountToken, ownProfileId });
}

/** Ends onboarding. */
export async function setOwnProfile(ownProfileId: string): Promise<void> {
  await openQueryCache(ownProfileId);
  useSessionStore.setState({ ownProfileId });
}

/** Rejects with a `RequestError` if the token of `profileId` is not stored and cannot be fetched. */
export async function switchProfile(profileId: string): Promise<void> {
  const session = useSessionStore.getState();
  const previousProfileId = selectActiveProfileId(session);
  if (profileId === previousProfileId) {
    return;
  }
  await getProfileToken(profileId);
  await openQueryCache(profileId);
  // A fetch that continued would send its next request with the new profile's token.
  await getQueryClient(previousProfileId).cancelQueries();
  await getQueryClient(profileId).invalidateQueries({ refetchType: 'none' });
  useSessionStore.setState(({ childTokens }) => ({
    activeChildId: profileId in childTokens ? profileId : null,
  }));
}

/** Request config that acts as the account holder, whichever profile is active. */
export function getAccountHolderConfig(): { profileId: string | null } {
  return { profileId: useSessionStore.getState().ownProfileId };
}
