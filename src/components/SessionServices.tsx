import { useChatSync } from '@/hooks/useChatSync';
import { useNotificationPresenter } from '@/hooks/useNotificationPresenter';
import { useSocketConnection } from '@/hooks/useSocket';

/** Runs the hooks that last as long as the acting profile, whichever page is open. */
function SessionServices(): null {
  useSocketConnection();
  useChatSync();
  useNotificationPresenter();
  return null;
}

export default SessionServices;
