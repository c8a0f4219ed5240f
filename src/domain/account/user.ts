export const LANGUAGES = ['en', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const MIN_REMINDER_LEAD_MINUTES = 5;
export const MAX_REMINDER_LEAD_MINUTES = 30;

export interface SessionUser {
  id: string;
  email: string;
  displayName: string;
}

/** The fields of `users/{uid}` that the user may change. */
export interface UserSettings {
  displayName: string;
  /** Language of the push messages that the server sends to this user. */
  locale: Language;
  pushEnabled: boolean;
  remindersEnabled: boolean;
  reminderLeadMin: number;
  /** Per baby id, `minWeeks` of the last age rule that this caregiver has acknowledged. */
  acknowledgedStages: Record<string, number>;
}

export interface UserProfile extends SessionUser, UserSettings {
  createdAt: number;
}

export const DEFAULT_USER_SETTINGS: Omit<UserSettings, 'displayName'> = {
  locale: 'en',
  pushEnabled: true,
  remindersEnabled: true,
  reminderLeadMin: 15,
  acknowledgedStages: {},
};
