import * as v from 'valibot';
import { create } from 'zustand';

export const sessionSchema = v.object({
  accountToken: v.nullable(v.string()),
  /** Null until onboarding creates the account's own profile. */
  ownProfileId: v.nullable(v.string()),
  activeChildId: v.nullable(v.string()),
  /** Keyed by profile id. Each is requested when it is first needed. */
  childTokens: v.record(v.string(), v.string()),
});
export type Session = v.InferOutput<typeof sessionSchema>;

export const SESSION_STORAGE_KEY = 'session';

export const SIGNED_OUT_SESSION: Session = {
  accountToken: null,
  ownProfileId: null,
  activeChildId: null,
  childTokens: {},
};

export const useSessionStore = create<Session>(() => SIGNED_OUT_SESSION);

export function selectAccountToken(session: Session): string | null {
  return session.accountToken;
}

export function selectOwnProfileId(session: Session): string | null {
  return session.ownProfileId;
}

export function selectActiveProfileId(session: Session): string | null {
  return session.activeChildId ?? session.ownProfileId;
}

export function selectActiveToken(session: Session): string | null {
  return session.activeChildId
    ? session.childTokens[session.activeChildId]
    : session.accountToken;
}

export function selectIsActingAsChild(session: Session): boolean {
  return session.activeChildId !== null;
}

/** Calls `listener` on sign-in, on a profile switch and on sign-out. */
export function subscribeToProfileChange(listener: () => void): () => void {
  return useSessionStore.subscribe((session, previousSession) => {
    if (
      selectActiveProfileId(session) !== selectActiveProfileId(previousSession)
    ) {
      listener();
    }
  });
}

export function subscribeToSignOut(listener: () => void): () => void {
  return useSessionStore.subscribe((session, previousSession) => {
    if (previousSession.accountToken && !session.accountToken) {
      listener();
    }
  });
}
