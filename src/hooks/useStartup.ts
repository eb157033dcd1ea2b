import { useEffect, useState } from 'react';

import { setApiUrl } from '@/api/address';
import { monitorConnectivity } from '@/api/connectivity';
import { resumeSession } from '@/api/session';
import { clearSession } from '@/api/unauthorized';
import { useConfirmationStore } from '@/stores/confirmation';
import { chooseLanguage, initializeLanguage } from '@/stores/language';
import { captureLinks } from '@/stores/pendingLink';
import { subscribeToProfileChange, subscribeToSignOut } from '@/stores/session';
import {
  persistSessionChanges,
  readStoredSession,
} from '@/stores/sessionStorage';
import type { Device } from '@/type/device';

/** Reports each failure without letting it stop the other `tasks`. */
async function settleTasks(
  device: Device,
  tasks: Promise<unknown>[],
): Promise<void> {
  await Promise.all(
    tasks.map(task =>
      task.catch(error => device.crashReporter.reportError(error)),
    ),
  );
}

async function restoreSession(device: Device): Promise<void> {
  const session = await readStoredSession(device);
  // Without a session, this finishes a sign-out that was interrupted.
  await (session.accountToken ? resumeSession(session) : clearSession());
}

/** Clears what a person leaves outside the session and the query caches. */
function clearDeviceState(device: Device): Promise<void> {
  return settleTasks(device, [
    device.notifications.dismissAll(),
    device.clearCachedFiles(),
    chooseLanguage(device, null),
  ]);
}

/** Starts the app-wide listeners. Returns true once the language, session and caches are restored. */
export function useStartup(device: Device, apiUrl: string): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    setApiUrl(apiUrl);
    const subscriptions = [
      captureLinks(),
      monitorConnectivity(device.network),
      persistSessionChanges(device),
      subscribeToProfileChange(() =>
        useConfirmationStore.getState().answerConfirmation(false),
      ),
      subscribeToSignOut(() => clearDeviceState(device)),
    ];
    settleTasks(device, [
      initializeLanguage(device),
      restoreSession(device),
    ]).then(() => setIsReady(true));
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [device, apiUrl]);

  return isReady;
}
