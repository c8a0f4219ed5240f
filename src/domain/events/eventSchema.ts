import * as z from 'zod/mini';

import { DIAPER_KINDS, FEEDING_KINDS, SLEEP_KINDS } from './event';
import { addMinutes, HOUR_MS } from '../time/duration';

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
    .int()
    .check(z.gte(0, 'timeRequired'), z.lte(addMinutes(now, MAX_FUTURE_MINUTES), 'timeInFuture'));
  const note = z.nullable(z.string().check(z.maxLength(maxNoteLength, 'noteTooLong')));
  const createCountSchema = (max: number, message: string) =>
    z.nullable(z.int(message).check(z.gte(0, message), z.lte(max, message)));

  const sleep = z
    .object({
      type: z.literal('sleep'),
      start: time,
      end: z.nullable(time),
      kind: z.enum(SLEEP_KINDS),
      isKindOverridden: z.boolean(),
      isMorningWake: z.boolean(),
      isAwakeGapConfirmed: z.boolean(),
      note,
    })
    .check(
      z.refine(({ start, end }) => end === null || end > start, { path: ['end'], error: 'endBeforeStart' }),
      z.refine(({ start, end }) => end === null || end - start <= MAX_SLEEP_HOURS * HOUR_MS, {
        path: ['end'],
        error: 'sleepTooLong',
      }),
    );
  const feeding = z.object({
    type: z.literal('feeding'),
    time,
    kind: z.enum(FEEDING_KINDS),
    durationMin: createCountSchema(MAX_FEEDING_MINUTES, 'durationOutOfRange'),
    amountMl: createCountSchema(MAX_AMOUNT_ML, 'amountOutOfRange'),
    note,
  });
  const diaper = z.object({ type: z.literal('diaper'), time, kind: z.enum(DIAPER_KINDS), note });

  return z.discriminatedUnion('type', [sleep, feeding, diaper]);
}
