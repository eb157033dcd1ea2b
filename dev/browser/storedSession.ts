import {
  SESSION_STORAGE_KEY,
  SIGNED_OUT_SESSION,
  type Session,
} from '@/stores/session';

/** The localStorage entry with which the browser app starts signed in. */
export function createSessionEntry(
  accountToken: string,
  ownProfileId: string | null,
): { name: string; value: string } {
  const session: Session = {
    ...SIGNED_OUT_SESSION,
    accountToken,
    ownProfileId,
  };
  return {
    name: `keychain.${SESSION_STORAGE_KEY}`,
    value: JSON.stringify(session),
  };
}
