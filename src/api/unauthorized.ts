import {
  deleteAllQueryCaches,
  deleteQueryCache,
  getQueryClient,
} from '@/stores/queryCaches';
import { SIGNED_OUT_SESSION, useSessionStore } from '@/stores/session';

/** Removes the tokens and caches from this device, without calling the server. */
export async function clearSession(): Promise<void> {
  useSessionStore.setState(SIGNED_OUT_SESSION);
  await deleteAllQueryCaches();
}

/** Removes a child's token and cache. If that child is acting, the account holder takes over. */
export async function clearChildSession(childId: string): Promise<void> {
  const { activeChildId, childTokens, ownProfileId } =
    useSessionStore.getState();
  const remainingTokens = { ...childTokens };
  delete remainingTokens[childId];
  useSessionStore.setState({
    childTokens: remainingTokens,
    activeChildId: activeChildId === childId ? null : activeChildId,
  });
  getQueryClient(ownProfileId).invalidateQueries();
  await deleteQueryCache(childId);
}

/** Ignores a `token` that is no longer in use, as a late response can carry one. */
export async function handleUnauthorizedToken(token: string): Promise<void> {
  const { accountToken, childTokens } = useSessionStore.getState();
  const childId = Object.keys(childTokens).find(
    id => childTokens[id] === token,
  );
  if (token === accountToken) {
    await clearSession();
  } else if (childId) {
    await clearChildSession(childId);
  }
}
