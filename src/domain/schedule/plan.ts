import type { AgeRule } from '../age/ageRule';
import type { Interval } from '../time/duration';
import type { SleepState } from './planContext';
import type { ScheduleDay } from './scheduleDay';

export type ReasonType =
  'baseline' | 'shortNap' | 'longNap' | 'napDropped' | 'bedWindowClamp' | 'extraNap' | 'personalized';

/** Why a sleep is planned when it is. */
export interface Reason {
  type: ReasonType;
  /** The planned awake time before the sleep. */
  windowMinutes: number;
  /** `windowMinutes` minus the age rule's window; negative means earlier. */
  shiftMinutes: number;
}

interface PlannedTime {
  /** When the sleep is due. It is overdue once this has passed. */
  dueAt: number;
  /** `dueAt`, or later when an overdue sleep moves with the clock. */
  start: number;
  reason: Reason;
}

export interface PlannedNap extends PlannedTime {
  kind: 'nap' | 'extraNap';
  end: number;
  napIndex: number;
}

export interface PlannedBedtime extends PlannedTime {
  kind: 'bedtime';
}

export type PlannedSleep = PlannedNap | PlannedBedtime;

export interface PastNap extends Interval {
  /** The `end` of a running nap is its planned end. A `notLogged` nap is assumed inside a gap in the log. */
  status: 'logged' | 'running' | 'notLogged';
  /** Null for a nap too short to use up one of the day's naps. */
  napIndex: number | null;
}

/** The sleeps that remain in a day. */
export interface Projection {
  naps: PlannedNap[];
  bedtime: PlannedBedtime;
  hasDroppedNap: boolean;
}

export interface DayPlan extends Projection {
  type: 'plan';
  day: ScheduleDay;
  rule: AgeRule;
  state: SleepState;
  morningWake: { time: number; isLogged: boolean };
  pastNaps: PastNap[];
  /** Start of this evening's night sleep, once it is logged. */
  loggedBedtime: number | null;
  /** An optional nap that shortens an overlong last wake window. `bedtime` applies if it is skipped. */
  extraNap: PlannedNap | null;
  /** Null during the night. */
  nextSleep: PlannedSleep | null;
  /** Set once the next nap is an hour overdue. */
  bedtimeIfSkipped: number | null;
  /** The day's latest gap that probably contains an unlogged sleep. */
  unloggedGap: Interval | null;
  /** An early wake that may have started the day, for the caregiver to confirm. */
  unconfirmedMorningWake: number | null;
}
