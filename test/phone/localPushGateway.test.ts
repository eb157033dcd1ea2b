import { fetchNotifications } from '@/api/notifications';
import {
  createLocalPushGateway,
  POLL_INTERVAL_MS,
} from '../../dev/localPushGateway';

jest.mock('@/api/notifications', () => ({ fetchNotifications: jest.fn() }));
jest.useFakeTimers();

function buildNotification(id: string, fields = {}) {
  const createdAt = new Date(Date.now() + 1000).toISOString();
  return {
    id,
    kind: 'joined',
    title: 'Sam joined',
    childName: null,
    createdAt,
    ...fields,
  };
}

async function listDeliveredIds(items: object[]) {
  const handler = jest.fn();
  fetchNotifications.mockResolvedValue({ items });
  const unsubscribe = createLocalPushGateway().onMessage(handler);
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);
  unsubscribe();
  return handler.mock.calls.map(([payload]) => payload.data.notificationId);
}

test('delivers each new notification once, oldest first', async () => {
  expect(
    await listDeliveredIds([buildNotification('2'), buildNotification('1')]),
  ).toEqual(['1', '2']);
});

test.each([
  { read: true },
  { silent: true },
  { createdAt: '2020-01-01T00:00:00.000Z' },
])('skips a notification with %j', async fields => {
  expect(await listDeliveredIds([buildNotification('1', fields)])).toEqual([]);
});

test('keeps polling after a failed request', async () => {
  fetchNotifications.mockRejectedValueOnce(new Error('offline'));
  expect(await listDeliveredIds([buildNotification('1')])).toEqual(['1']);
});
