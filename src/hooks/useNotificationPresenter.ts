import { useContext, useEffect, useEffectEvent } from 'react';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { AppState } from 'react-native';
import * as v from 'valibot';

import { updateOwnUser } from '@/api/users';
import { useAccountQueryClient, useFamilyProfiles } from '@/hooks/family';
import { useDevice } from '@/hooks/useDevice';
import { useNotificationRefresh } from '@/hooks/useNotificationRefresh';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { useSocketFrame } from '@/hooks/useSocket';
import { subscribeToSignOut } from '@/stores/session';
import type { PushGateway, PushPayload } from '@/type/device';
import type { StackParams } from '@/type/navigation';
import { getCollapseKey, pushDataSchema } from '@contract/notifications';

/** Outlives the hook, which remounts on a profile switch. */
const handledIds = new Set<string>();
subscribeToSignOut(() => handledIds.clear());

async function registerPushToken(
  pushGateway: PushGateway,
): Promise<string | null> {
  const pushToken = await pushGateway.register();
  if (pushToken !== null) {
    await updateOwnUser({ pushToken });
  }
  return pushToken;
}

/** As a query, it runs once for each launch, waits for a connection and is retried after a failure. */
function usePushRegistration(pushGateway: PushGateway | undefined): void {
  useQuery(
    {
      queryKey: ['pushToken'],
      queryFn: pushGateway ? () => registerPushToken(pushGateway) : skipToken,
      staleTime: Infinity,
      meta: { isTransient: true },
    },
    useAccountQueryClient(),
  );
}

/** Shows each notification once, whether the socket or the push gateway delivers it first, and opens it on a tap. */
export function useNotificationPresenter(): void {
  const { pushGateway, notifications: display } = useDevice();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const familyProfiles = useFamilyProfiles();
  const refreshQueries = useNotificationRefresh();
  const openNotification = useOpenNotification();
  usePushRegistration(pushGateway);

  const isThreadOnScreen = (conversationId: string) => {
    const route = navigationContainer?.getCurrentRoute();
    return (
      AppState.currentState === 'active' &&
      route?.name === 'Thread' &&
      (route.params as StackParams['Thread']).conversationId === conversationId
    );
  };

  const presentPush = (payload: PushPayload) => {
    const { data } = payload;
    if (!v.is(pushDataSchema, data) || handledIds.has(data.notificationId)) {
      return;
    }
    handledIds.add(data.notificationId);
    if (data.kind !== 'message') {
      refreshQueries(data.kind);
      display.show(payload, 'activity');
    } else if (!isThreadOnScreen(data.targetId)) {
      display.show(payload, 'messages');
    }
  };

  useSocketFrame('push.new', presentPush);
  // The server sends any push first, so a row that is still unhandled is muted or grouped.
  useSocketFrame('notification.new', ({ id, kind }) => {
    handledIds.add(id);
    refreshQueries(kind);
  });
  useSocketFrame('ready', () => refreshQueries());
  useSocketFrame('message.read', ({ conversationId, readerId }) => {
    if (familyProfiles.some(({ id }) => id === readerId)) {
      display.dismiss(getCollapseKey('message', conversationId));
    }
  });

  const onMessage = useEffectEvent(presentPush);
  useEffect(
    () => pushGateway?.onMessage(payload => onMessage(payload)),
    [pushGateway],
  );

  const onPress = useEffectEvent(openNotification);
  useEffect(
    () => display.onPress(data => v.is(pushDataSchema, data) && onPress(data)),
    [display],
  );
}
