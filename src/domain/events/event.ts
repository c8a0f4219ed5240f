export const EVENT_TYPES = ['sleep', 'feeding', 'diaper'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const SLEEP_KINDS = ['nap', 'night'] as const;
export type SleepKind = (typeof SLEEP_KINDS)[number];

export const FEEDING_KINDS = ['breastLeft', 'breastRight', 'bottle', 'solids'] as const;
export type FeedingKind = (typeof FEEDING_KINDS)[number];

export const DIAPER_KINDS = ['wet', 'dirty', 'both'] as const;
export type DiaperKind = (typeof DIAPER_KINDS)[number];

export interface SleepContent {
  type: 'sleep';
  start: number;
  /** Null while the sleep is running. */
  end: number | null;
  kind: SleepKind;
  /** True when a caregiver chose `kind`; otherwise `classifySleeps` derives it on read. */
  isKindOverridden: boolean;
  /** True when a caregiver confirmed that this early wake started the day. */
  isMorningWake: boolean;
  /** True when a caregiver confirmed that the long gap after this sleep contains no unlogged sleep. */
  isAwakeGapConfirmed: boolean;
  note: string | null;
}

export interface FeedingContent {
  type: 'feeding';
  time: number;
  kind: FeedingKind;
  durationMin: number | null;
  amountMl: number | null;
  note: string | null;
}

export interface DiaperContent {
  type: 'diaper';
  time: number;
  kind: DiaperKind;
  note: string | null;
}

export type EventContent = SleepContent | FeedingContent | DiaperContent;

export interface RevisionMetadata {
  id: string;
  babyId: string;
  /** The caregiver who created the event. */
  loggedBy: string;
  /** The caregiver who wrote this revision, and the only one who may write its document. */
  updatedBy: string;
  updatedAt: number;
  revisionId: string;
  source: 'app' | 'import';
  deleted: boolean;
}

export type SleepEvent = SleepContent & RevisionMetadata;
export type FeedingEvent = FeedingContent & RevisionMetadata;
export type DiaperEvent = DiaperContent & RevisionMetadata;

/** One revision of an event. */
export type BabyEvent = SleepEvent | FeedingEvent | DiaperEvent;

export interface EventByType {
  sleep: SleepEvent;
  feeding: FeedingEvent;
  diaper: DiaperEvent;
}

export function getEventTime(content: EventContent): number {
  return content.type === 'sleep' ? content.start : content.time;
}

/** Sorts oldest first; the id breaks ties so that every device gets the same order. */
export function compareEvents(first: BabyEvent, second: BabyEvent): number {
  return getEventTime(first) - getEventTime(second) || (first.id < second.id ? -1 : 1);
}

/** Returns a sleep with no flags set. `classifySleeps` replaces its initial `kind`. */
export function createSleepContent(start: number, end: number | null): SleepContent {
  return {
    type: 'sleep',
    start,
    end,
    kind: 'nap',
    isKindOverridden: false,
    isMorningWake: false,
    isAwakeGapConfirmed: false,
    note: null,
  };
}
