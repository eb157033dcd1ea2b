import type { ReactElement } from 'react';

import OfflinePrefetch from '@/components/OfflinePrefetch';
import { useLanguageSync } from '@/hooks/settings';
import { useChatSync } from '@/hooks/useChatSync';
import { useNotificationPresenter } from '@/hooks/useNotificationPresenter';
import { useFamilySync } from '@/hooks/useFamilySync';
import { useSocketConnection } from '@/hooks/useSocket';

/** Runs the hooks that last as long as the acting profile, whichever page is open. */
function SessionServices(): ReactElement {
  useSocketConnection();
  useChatSync();
  useNotificationPresenter();
  useFamilySync();
  useLanguageSync();
  return <OfflinePrefetch />;
}

export default SessionServices;
