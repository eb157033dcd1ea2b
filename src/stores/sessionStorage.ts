import * as v from 'valibot';

import {
  SESSION_STORAGE_KEY,
  sessionSchema,
  SIGNED_OUT_SESSION,
  useSessionStore,
  type Session,
} from '@/stores/session';
import type { Device, Unsubscribe } from '@/type/device';

const storedSessionSchema = v.pipe(v.string(), v.parseJson(), sessionSchema);

export async function readStoredSession(device: Device): Promise<Session> {
  const text = await device.secureStorage.getItem(SESSION_STORAGE_KEY);
  const result = v.safeParse(storedSessionSchema, text);
  return result.success ? result.output : SIGNED_OUT_SESSION;
}

function writeStoredSession(
  { secureStorage }: Device,
  session: Session,
): Promise<void> {
  return session.accountToken
    ? secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
    : secureStorage.removeItem(SESSION_STORAGE_KEY);
}

/** Writes are chained, so that a slow write cannot follow the removal at sign-out. */
export function persistSessionChanges(device: Device): Unsubscribe {
  let lastWrite = Promise.resolve();
  return useSessionStore.subscribe(session => {
    lastWrite = lastWrite
      .then(() => writeStoredSession(device, session))
      .catch(error => device.crashReporter.reportError(error));
  });
}
