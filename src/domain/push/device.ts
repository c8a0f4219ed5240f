/** The document at `users/{uid}/devices/{deviceId}`. */
export interface PushDevice {
  /** An APNs token on iOS and an FCM token on Android. */
  token: string;
  platform: 'ios' | 'android';
  updatedAt: number;
}

export function getDevicesPath(userId: string): string {
  return `users/${userId}/devices`;
}
