import type { DiaperEvent, FeedingEvent } from '../../domain/events/event';
import type { Sleep } from '../../domain/events/sleep';
import type { Interval } from '../../domain/time/duration';

/** Opens the sheet on `event`, or on a new event of `type` when there is none. */
export type LogRequest =
  | { type: 'sleep'; event?: Sleep; initialTimes?: Interval }
  | { type: 'feeding'; event?: FeedingEvent }
  | { type: 'diaper'; event?: DiaperEvent }
  | { type: 'nightWaking'; event: Sleep };
