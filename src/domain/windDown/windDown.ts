import { z } from 'zod/v3';

import type { Sleep } from '../events/sleep';
import { getMinutesBetween } from '../time/duration';
import { nameSchema } from '../validation';

export const MAX_STEP_COUNT = 12;

/** Clears the checklist when the sleep that followed it was never logged. */
const PROGRESS_TIMEOUT_MINUTES = 60;

const SUGGESTED_STEP_IDS = ['dimLights', 'diaper', 'feed', 'story', 'crib'] as const;

/** A suggested step has no `name`, so that it follows the app's language. */
export type WindDownStep =
  { id: (typeof SUGGESTED_STEP_IDS)[number]; name: null } | { id: string; name: string };

export const SUGGESTED_STEPS: WindDownStep[] = SUGGESTED_STEP_IDS.map((id) => ({ id, name: null }));

export const stepSchema = z.object({ name: nameSchema });

export interface WindDownProgress {
  checkedStepIds: string[];
  updatedAt: number;
  /** The latest logged sleep at `updatedAt`. */
  lastSleepId: string | null;
}

/** False once the sleep that `progress` led to has begun. Adding an earlier sleep afterwards does not count. */
export function isProgressCurrent(
  progress: WindDownProgress,
  lastSleep: Pick<Sleep, 'id' | 'end'> | undefined,
  now: number,
): boolean {
  if (getMinutesBetween(progress.updatedAt, now) >= PROGRESS_TIMEOUT_MINUTES) return false;
  if (!lastSleep || lastSleep.id === progress.lastSleepId) return true;
  return lastSleep.end !== null && lastSleep.end < progress.updatedAt;
}

/** Replaces the step that has the id of `step`, or appends `step`. */
export function upsertStep(steps: readonly WindDownStep[], step: WindDownStep): WindDownStep[] {
  if (!steps.some(({ id }) => id === step.id)) return [...steps, step];
  return steps.map((existing) => (existing.id === step.id ? step : existing));
}

export function removeStep(steps: readonly WindDownStep[], step: WindDownStep): WindDownStep[] {
  return steps.filter(({ id }) => id !== step.id);
}

export function moveStep(
  steps: readonly WindDownStep[],
  step: WindDownStep,
  targetIndex: number,
): WindDownStep[] {
  const others = removeStep(steps, step);
  return [...others.slice(0, targetIndex), step, ...others.slice(targetIndex)];
}
