import { z } from 'zod/v3';

import { addMinutes, HOUR_MS } from '../time/duration';
import { DIAPER_KINDS, FEEDING_KINDS, SLEEP_KINDS } from './event';

export const MAX_NOTE_LENGTH = 200;
/** A merged sleep keeps the notes of all its parts, so its stored note may exceed `MAX_NOTE_LENGTH`. */
export const MAX_MERGED_NOTE_LENGTH = 1000;
export const MAX_AMOUNT_ML = 500;
export const MAX_FEEDING_MINUTES = 240;
export const MAX_SLEEP_HOURS = 24;
export const MAX_FUTURE_MINUTES = 5;

/** Returns the rules for an event that is typed or imported at `now`. */
export function createEventContentSchema(now: number, maxNoteLength = MAX_NOTE_LENGTH) {
  const time = z
    .number()
    .int()
    .min(0, 'timeRequired')
    .max(addMinutes(now, MAX_FUTURE_MINUTES), 'timeInFuture');
  const note = z.string().max(maxNoteLength, 'noteTooLong').nullable();
  const createCountSchema = (max: number, message: string) =>
    z.number({ message }).int(message).min(0, message).max(max, message).nullable();

  const sleep = z.object({
    type: z.literal('sleep'),
    start: time,
    end: time.nullable(),
    kind: z.enum(SLEEP_KINDS),
    isKindOverridden: z.boolean(),
    isMorningWake: z.boolean(),
    isAwakeGapConfirmed: z.boolean(),
    note,
  });
  const feeding = z.object({
    type: z.literal('feeding'),
    time,
    kind: z.enum(FEEDING_KINDS),
    durationMin: createCountSchema(MAX_FEEDING_MINUTES, 'durationOutOfRange'),
    amountMl: createCountSchema(MAX_AMOUNT_ML, 'amountOutOfRange'),
    note,
  });
  const diaper = z.object({ type: z.literal('diaper'), time, kind: z.enum(DIAPER_KINDS), note });

  return z.discriminatedUnion('type', [sleep, feeding, diaper]).superRefine((content, context) => {
    if (content.type !== 'sleep' || content.end === null) return;
    const addIssue = (message: string) => context.addIssue({ code: 'custom', path: ['end'], message });
    if (content.end <= content.start) addIssue('endBeforeStart');
    if (content.end - content.start > MAX_SLEEP_HOURS * HOUR_MS) addIssue('sleepTooLong');
  });
}
