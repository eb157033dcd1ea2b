import type { Language, Role } from '@contract/enums';

/** A valid token. `userId` is null until onboarding creates the profile. */
export interface Session {
  sessionId: string;
  accountId: string;
  email: string;
  userId: string | null;
  isModerator: boolean;
  language: Language;
}

/** A session together with the one profile that it acts as. */
export interface Actor extends Session {
  userId: string;
  role: Role;
  birthYear: number | null;
  /** Profile of the signed-in parent when the token acts as their child. */
  managerId: string | null;
}

export function hasProfile(session: Session): session is Actor {
  return session.userId !== null;
}

/** The profile of the person who signs in: the managing parent, if `profile` has one. */
export function getAccountHolderId(
  profile: Pick<Actor, 'userId' | 'managerId'>,
): string {
  return profile.managerId ?? profile.userId;
}
