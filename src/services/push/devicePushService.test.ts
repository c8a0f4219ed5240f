import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createDevicePushService } from './devicePushService';
import { createDeviceRegistry } from './deviceRegistry';

jest.mock('expo-notifications', () => jest.requireActual('../../../tests/support/expoNotificationsMock'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('./deviceRegistry', () => ({ createDeviceRegistry: jest.fn() }));

const registry = { saveToken: jest.fn(async () => null), removeToken: jest.fn() };
createDeviceRegistry.mockReturnValue(registry);
const service = createDevicePushService({});
const [, runTask] = defineTask.mock.lastCall;
const [reportToken] = Notifications.addPushTokenListener.mock.lastCall;

beforeEach(() => jest.clearAllMocks());

it('stores the device token', async () => {
  await service.register();

  expect(registry.saveToken).toHaveBeenCalledWith('a1b2');
});

it('returns denied without the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });

  await expect(service.register()).resolves.toBe('denied');
});

it('stores a token that the system has replaced', () => {
  reportToken({ type: 'ios', data: 'c3d4' });

  expect(registry.saveToken).toHaveBeenCalledWith('c3d4');
});

it('invalidates the token without waiting for the server', () => {
  registry.removeToken.mockReturnValueOnce(new Promise(() => {}));

  void service.unregister();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('passes the background task’s payload to the handler', async () => {
  const handler = jest.fn();
  service.onMessage(handler);

  await runTask({ data: { notification: null, data: { dataString: '{"babyId":"baby"}' } } });

  expect(handler).toHaveBeenCalledWith({ babyId: 'baby' });
});
