const ROOT_PREFIX = 'naptide:';

export const DEVICE_KEY_PREFIX = `${ROOT_PREFIX}device:`;
export const SESSION_KEY = `${ROOT_PREFIX}session`;

export function getUserKeyPrefix(userId: string): string {
  return `${ROOT_PREFIX}user:${userId}:`;
}
