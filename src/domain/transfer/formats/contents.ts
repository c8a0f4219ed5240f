import {
  createSleepContent,
  type DiaperContent,
  type DiaperKind,
  type FeedingContent,
  type FeedingKind,
  type SleepContent,
} from '../../events/event';
import type { Interval } from '../../time/duration';
import { RowError } from '../skippedRow';

export function createSleep({ start, end }: Interval, note: string | null): SleepContent {
  return { ...createSleepContent(start, end), note };
}

export function createFeeding(
  time: number,
  kind: FeedingKind,
  fields: Partial<Pick<FeedingContent, 'durationMin' | 'amountMl' | 'note'>>,
): FeedingContent {
  return { type: 'feeding', time, kind, durationMin: null, amountMl: null, note: null, ...fields };
}

export interface NursingSide {
  kind: 'breastLeft' | 'breastRight';
  time: number;
  minutes: number;
}

/** A feeding has one side, so nursing on both sides becomes two feedings. The first one gets `note`. */
export function createNursing(sides: readonly NursingSide[], note: string | null): FeedingContent[] {
  if (sides.length === 0) throw new RowError('missingSide');
  return sides.map(({ kind, time, minutes }, index) =>
    createFeeding(time, kind, { durationMin: minutes || null, note: index === 0 ? note : null }),
  );
}

export function createDiaper(time: number, kind: DiaperKind, note: string | null): DiaperContent {
  return { type: 'diaper', time, kind, note };
}

export function getDiaperKind(isWet: boolean, isDirty: boolean): DiaperKind {
  if (isWet) return isDirty ? 'both' : 'wet';
  if (isDirty) return 'dirty';
  throw new RowError('dryDiaper');
}

/** Reads descriptions such as `Wet`, `pee and poo` and `Both, pee:large`. */
export function parseDiaperKind(text: string): DiaperKind {
  const isWet = /\b(pee|wet|both|mixed)\b/i.test(text);
  const isDirty = /\b(poop?|dirty|both|mixed)\b/i.test(text);
  if (!isWet && !isDirty && !/\b(dry|clean)\b/i.test(text)) throw new RowError('unknownValue', text);
  return getDiaperKind(isWet, isDirty);
}
