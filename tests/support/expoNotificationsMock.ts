/** The part of expo-notifications that the app calls, with the values of the library's enums. */
export const AndroidImportance = { LOW: 4, DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const BackgroundNotificationTaskResult = { NewData: 0, NoData: 1 };

export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const addPushTokenListener = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const getAllScheduledNotificationsAsync = jest.fn();
export const getDevicePushTokenAsync = jest.fn(async () => ({ type: 'ios', data: 'a1b2' }));
export const getExactAlarmPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const getLastNotificationResponse = jest.fn();
export const getPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const registerTaskAsync = jest.fn(async () => null);
export const scheduleNotificationAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const unregisterForNotificationsAsync = jest.fn();
