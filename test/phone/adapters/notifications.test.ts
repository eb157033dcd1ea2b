import notifee, { EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import i18next from 'i18next';
import { Platform } from 'react-native';

import device from '@/locales/es/device.json';
import { createNotificationDisplay } from '@/native/notifications';

const data = { kind: 'nearby_event', targetId: 'event-1' };
const PAYLOAD = {
  title: 'New tryout',
  body: 'Saturday',
  collapseKey: 'nearby:event-1',
  data,
};
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: { data } },
};

function flushPromises() {
  return new Promise(resolve => setTimeout(resolve));
}

function setUpDisplay() {
  return {
    display: createNotificationDisplay(),
    handler: jest.fn(),
    emitForegroundEvent: notifee.onForegroundEvent.mock.lastCall[0],
    emitBackgroundEvent: notifee.onBackgroundEvent.mock.lastCall[0],
  };
}

beforeAll(() =>
  i18next.init({ lng: 'es', resources: { es: { translation: { device } } } }),
);
beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.displayNotification.mockImplementation(async notification =>
    validateNotification(notification),
  );
});

test('shows a notification under its collapse key, in a channel named in the app language', async () => {
  await setUpDisplay().display.show(PAYLOAD, 'messages');

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'messages',
    name: 'Mensajes',
  });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: PAYLOAD.collapseKey,
    data,
    android: { channelId: 'messages', pressAction: { id: 'default' } },
  });
});

test('shows a notification that has no body', async () => {
  await expect(
    setUpDisplay().display.show({ ...PAYLOAD, body: '' }, 'activity'),
  ).resolves.toBeUndefined();
});

test('shows markup as text', async () => {
  await setUpDisplay().display.show(
    { ...PAYLOAD, title: '<b>Sam</b> & Jo' },
    'activity',
  );

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
    Platform.select({
      ios: '<b>Sam</b> & Jo',
      android: '&lt;b>Sam&lt;/b> &amp; Jo',
    }),
  );
});

test.each(['emitForegroundEvent', 'emitBackgroundEvent'])(
  'reports a tap from %s',
  async emitterName => {
    const { display, handler, ...emitters } = setUpDisplay();
    display.onPress(handler);
    await emitters[emitterName](PRESS_EVENT);

    expect(handler.mock.calls).toEqual([[data]]);
  },
);

test('does not report a dismissal as a tap', async () => {
  const { display, handler, emitForegroundEvent } = setUpDisplay();
  display.onPress(handler);
  await emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DISMISSED });

  expect(handler).not.toHaveBeenCalled();
});

test('delivers the tap of a cold start to the first handler only', async () => {
  const { display, handler, emitForegroundEvent } = setUpDisplay();
  if (Platform.OS === 'android') {
    notifee.getInitialNotification.mockResolvedValue({
      notification: { data },
    });
  } else {
    await emitForegroundEvent(PRESS_EVENT);
  }
  const unsubscribe = display.onPress(handler);
  await flushPromises();
  unsubscribe();
  display.onPress(handler);
  await flushPromises();

  expect(handler.mock.calls).toEqual([[data]]);
});

test('reports a tap once when it is both an event and the initial notification', async () => {
  const { display, handler, emitBackgroundEvent } = setUpDisplay();
  notifee.getInitialNotification.mockResolvedValue({ notification: { data } });
  await emitBackgroundEvent(PRESS_EVENT);
  display.onPress(handler);
  await flushPromises();

  expect(handler).toHaveBeenCalledTimes(1);
});
