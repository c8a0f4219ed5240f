import type { BirthDates } from '../age/age';
import type { ClockTime } from '../time/calendar';

export const MAX_MEMBER_COUNT = 6;

/** Bounds the local cache, which must stay within Android's 6 MB of AsyncStorage. */
export const MAX_BABIES_PER_ACCOUNT = 10;

export type ScheduleMode = 'ageBased' | 'personalized';

/** Replaces the nap count with `naps` for as long as the age table's count is `ageRuleNaps`. */
export interface NapCountOverride {
  naps: number;
  ageRuleNaps: number;
}

export interface DaySettings {
  wakeTime: ClockTime;
  bedWindowStart: ClockTime;
  bedWindowEnd: ClockTime;
}

export interface ScheduleSettings extends BirthDates, DaySettings {
  /** IANA zone that defines days and clock times for every caregiver. */
  timeZone: string;
  /** When the owner last switched `timeZone`; absent if never. */
  timeZoneChangedAt?: number;
  scheduleMode: ScheduleMode;
  napCountOverride: NapCountOverride | null;
}

/** The fields that the owner may write. */
export interface BabyProfile extends ScheduleSettings {
  name: string;
}

export interface Baby extends BabyProfile {
  id: string;
  ownerId: string;
  /** Mirror of the owner's entitlement, so that one subscription covers all caregivers. */
  premiumExpiresAt: number | null;
  createdAt: number;
  deletedAt: number | null;
}

export interface Membership {
  babyId: string;
  userId: string;
  role: 'owner' | 'member';
  displayName: string;
  joinedAt: number;
}

export const DEFAULT_DAY_SETTINGS: DaySettings = {
  wakeTime: '07:00',
  bedWindowStart: '18:30',
  bedWindowEnd: '20:30',
};

export function getMembershipId(babyId: string, userId: string): string {
  return `${babyId}_${userId}`;
}
