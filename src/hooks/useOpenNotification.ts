import { useNavigation } from '@react-navigation/native';

import { useSwitchProfile } from '@/hooks/family';
import { useMarkNotificationsRead } from '@/hooks/notifications';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSessionStore } from '@/stores/session';
import type { PushData } from '@contract/notifications';

/** A parent handles the other kinds from their own profile. */
const OWNER_ONLY_KINDS: PushData['kind'][] = [
  'joined',
  'left',
  'declined',
  'followed',
];

/** Returns a function that marks a notification read and opens its target, as a profile that can act on it. */
export function useOpenNotification(): (data: PushData) => void {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isActingAsChild = useSessionStore(
    session => session.activeChildId !== null,
  );
  const markRead = useMarkNotificationsRead();
  const switchProfile = useSwitchProfile();

  const openTarget = ({ kind, targetId }: PushData) => {
    switch (kind) {
      case 'message':
      case 'message_request':
        return navigation.navigate('Thread', { conversationId: targetId });
      case 'followed':
        return navigation.navigate('UserProfile', { userId: targetId });
      case 'family_request':
      case 'guardian_linked':
      case 'guardian_unlinked':
        return navigation.navigate('Family');
      default:
        return navigation.navigate('EventDetail', { eventId: targetId });
    }
  };

  return data => {
    if (data.rowIds && isOnline) {
      markRead.mutate({ ids: data.rowIds.split(',') });
    }
    if (isActingAsChild || OWNER_ONLY_KINDS.includes(data.kind)) {
      // The mutation reports its own failure.
      switchProfile.mutateAsync(data.userId).then(
        () => openTarget(data),
        () => undefined,
      );
    } else {
      openTarget(data);
    }
  };
}
