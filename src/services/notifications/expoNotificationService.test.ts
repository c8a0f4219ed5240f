import * as Notifications from 'expo-notifications';

import { createExpoNotificationService } from './expoNotificationService';

jest.mock('expo-notifications', () => jest.requireActual('../../../tests/support/expoNotificationsMock'));

const FUTURE = 4e12;
const service = createExpoNotificationService();
const pending = new Map();

Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [...pending.values()]);
Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
  pending.set(request.identifier, request),
);
Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => pending.delete(id));

function createNotification(id, fields = {}) {
  return {
    id,
    fireAt: FUTURE,
    title: 'Title',
    body: 'Body',
    channel: 'reminders',
    data: { babyId: 'baby' },
    ...fields,
  };
}

beforeEach(() => pending.clear());

it('keeps only the last of two overlapping replacements', async () => {
  await Promise.all([
    service.replaceScheduled([createNotification('first')]),
    service.replaceScheduled([createNotification('second')]),
  ]);

  expect([...pending.keys()]).toEqual(['second']);
});

it('replaces again after a failure', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
  await expect(service.replaceScheduled([createNotification('first')])).rejects.toThrow('Failed to schedule');

  await service.replaceScheduled([createNotification('second')]);

  expect([...pending.keys()]).toEqual(['second']);
});

it('does not schedule a notification that is already due', async () => {
  await service.replaceScheduled([createNotification('due', { fireAt: 0 })]);

  expect(pending.size).toBe(0);
});

it('schedules a silent notification without sound on its channel', async () => {
  await service.replaceScheduled([createNotification('silent', { channel: 'silent' })]);

  expect(pending.get('silent')).toMatchObject({
    content: { sound: false },
    trigger: { type: 'date', date: FUTURE, channelId: 'silent' },
  });
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %o as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect((await service.getPermissions()).status).toBe(expected);
});

it('reports the tap that launched the app once', () => {
  let lastResponse = { notification: { request: { content: { data: { babyId: 'twin' } } } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  const listener = jest.fn();

  service.subscribeToTaps(listener);
  service.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ babyId: 'twin' }]]);
});
