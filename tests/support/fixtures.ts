import { DateTime } from 'luxon';

import type { SessionUser } from '../../src/domain/account/user';
import { DEFAULT_DAY_SETTINGS, type Baby } from '../../src/domain/baby/baby';
import { classifySleeps } from '../../src/domain/events/classifySleeps';
import { combineSleeps } from '../../src/domain/events/combineSleeps';
import {
  compareEvents,
  createSleepContent,
  getEventTime,
  type EventContent,
  type RevisionMetadata,
  type SleepEvent,
} from '../../src/domain/events/event';
import { addDays } from '../../src/domain/time/calendar';

export const TODAY = '2027-01-09';
export const OWNER: SessionUser = { id: 'owner', email: 'owner@example.com', displayName: 'Alex' };
export const MEMBER: SessionUser = { id: 'member', email: 'member@example.com', displayName: 'Sam' };

/** Parses `10:30` (on `TODAY`), `yesterday 19:00`, `tomorrow 02:00` or an ISO date and time. */
export function parseTime(text: string, zone = 'UTC'): number {
  const isoTime = text
    .replace(/^(?=\d\d:)/, `${TODAY}T`)
    .replace('yesterday ', `${addDays(TODAY, -1)}T`)
    .replace('tomorrow ', `${addDays(TODAY, 1)}T`);
  return DateTime.fromISO(isoTime, { zone }).toMillis();
}

export function formatTime(instant: number | null | undefined, zone = 'UTC'): string | null {
  return typeof instant === 'number' ? DateTime.fromMillis(instant, { zone }).toFormat('HH:mm') : null;
}

export function createBaby({ ageWeeks = 20, ...fields }: Partial<Baby> & { ageWeeks?: number } = {}): Baby {
  return {
    ...DEFAULT_DAY_SETTINGS,
    id: 'baby',
    ownerId: OWNER.id,
    name: 'Mila',
    birthDate: addDays(TODAY, -ageWeeks * 7),
    dueDate: null,
    timeZone: 'UTC',
    scheduleMode: 'ageBased',
    napCountOverride: null,
    premiumExpiresAt: parseTime('2035-01-01T00:00'),
    createdAt: parseTime('00:00'),
    deletedAt: null,
    ...fields,
  };
}

let eventCount = 0;

export function createEvent<Content extends EventContent>(
  content: Content,
  fields: Partial<Content & RevisionMetadata> = {},
): Content & RevisionMetadata {
  const id = `event-${String(++eventCount).padStart(7, '0')}`;
  const metadata: RevisionMetadata = {
    id,
    babyId: 'baby',
    loggedBy: OWNER.id,
    updatedBy: OWNER.id,
    updatedAt: getEventTime(content),
    revisionId: `${id}-revision`,
    source: 'app',
    deleted: false,
  };
  return { ...content, ...metadata, ...fields };
}

export function createSleep(start: string, end: string | null, fields: Partial<SleepEvent> = {}): SleepEvent {
  return createEvent(createSleepContent(parseTime(start), end === null ? null : parseTime(end)), fields);
}

type SleepSpec = Parameters<typeof createSleep>;

/** Builds the planner's input the way the store does. Extra fields configure the baby. */
export function createPlanInput({
  sleeps = [],
  now,
  ...baby
}: Parameters<typeof createBaby>[0] & { sleeps?: SleepSpec[]; now: string }) {
  const settings = createBaby(baby);
  const events = sleeps.map((spec) => createSleep(...spec)).sort(compareEvents);
  return {
    settings,
    sleeps: classifySleeps(combineSleeps(events), settings, parseTime(now)),
    now: parseTime(now),
  };
}

/** Repeats `routine` (such as `09:00-10:00 19:00-07:00`) on each of the `dayCount` days before `TODAY`. */
export function repeatRoutine(routine: string, dayCount: number): SleepSpec[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(TODAY, index - dayCount)).flatMap((date) =>
    routine.split(' ').map((span): SleepSpec => {
      const [start, end] = [span.slice(0, 5), span.slice(6)];
      return [`${date}T${start}`, `${end < start ? addDays(date, 1) : date}T${end}`];
    }),
  );
}
