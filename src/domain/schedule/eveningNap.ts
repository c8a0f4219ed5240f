import { classifySleep } from '../events/classifySleeps';
import { findRunningSleep } from '../events/sleep';
import { buildDayPlan } from './dayPlan';
import type { PlanInput } from './planContext';

/**
 * An evening sleep counts as night until its end shows otherwise. Returns true while the running one started
 * when the plan called for a nap, and would still count as a nap if it ended at `now`.
 */
export function isEveningNapRunning({ settings, sleeps, now }: PlanInput): boolean {
  const runningSleep = findRunningSleep(sleeps);
  if (runningSleep?.kind !== 'night') return false;
  const otherSleeps = sleeps.filter((sleep) => sleep !== runningSleep);
  if (classifySleep({ ...runningSleep, end: now }, otherSleeps, settings, now) !== 'nap') return false;
  const { nextSleep } = buildDayPlan({ settings, sleeps: otherSleeps, now: runningSleep.start });
  return nextSleep !== null && nextSleep.kind !== 'bedtime';
}
