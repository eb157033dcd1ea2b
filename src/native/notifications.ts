import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import i18next from 'i18next';
import { Platform } from 'react-native';

import { colors } from '@/style/theme';
import type {
  NotificationChannel,
  NotificationData,
  NotificationDisplay,
  PushPayload,
} from '@/type/device';

/** Notifee parses the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('\n', '<br>')
    : text;
}

async function showNotification(
  payload: PushPayload,
  channel: NotificationChannel,
): Promise<void> {
  // Creating an existing channel only renames it, so its name follows the app's language.
  await notifee.createChannel({
    id: channel,
    name: i18next.t(`device.channels.${channel}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const body = escapeText(payload.body);
  await notifee.displayNotification({
    id: payload.collapseKey,
    title: escapeText(payload.title),
    body,
    data: payload.data,
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: colors.deepGreen,
      // Notifee rejects this style with empty text.
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

export function createNotificationDisplay(): NotificationDisplay {
  const pressHandlers = new Set<(data: NotificationData) => void>();
  let pendingPress: Notification | undefined;
  // iOS reports the tap that launched the app as an ordinary event.
  let hasReadLaunchPress = Platform.OS === 'ios';

  function deliverPendingPress(): void {
    if (pendingPress && pressHandlers.size > 0) {
      const data = pendingPress.data as NotificationData;
      pendingPress = undefined;
      pressHandlers.forEach(handler => handler(data));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      pendingPress = detail.notification;
      deliverPendingPress();
    }
  }

  async function deliverEarlierPress(): Promise<void> {
    if (!hasReadLaunchPress) {
      hasReadLaunchPress = true;
      const launchPress = await notifee.getInitialNotification();
      // Android can report the same tap as a background event too.
      pendingPress ??= launchPress?.notification;
    }
    deliverPendingPress();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    show: showNotification,
    dismiss: collapseKey => notifee.cancelDisplayedNotification(collapseKey),
    dismissAll: () => notifee.cancelDisplayedNotifications(),
    onPress(handler) {
      pressHandlers.add(handler);
      deliverEarlierPress();
      return () => pressHandlers.delete(handler);
    },
  };
}
