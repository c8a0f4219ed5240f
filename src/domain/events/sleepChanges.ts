import { pickBy } from 'es-toolkit/object';

import type { SleepContent, SleepEvent } from './event';
import type { EventChange } from './revision';
import { pickSleepContent } from './sleep';

/**
 * Returns the changes that replace `sourceEvents` with one sleep. The smallest id survives, so two devices
 * that merge the same events concurrently cannot delete all of them.
 */
export function getSleepChanges(sourceEvents: readonly SleepEvent[], sleep: SleepContent): EventChange[] {
  const content = pickSleepContent(sleep);
  const [survivor, ...duplicates] = [...sourceEvents].sort((first, second) =>
    first.id < second.id ? -1 : 1,
  );
  if (!survivor) return [{ operation: 'create', content }];
  return [
    { operation: 'update', previous: survivor, content },
    ...duplicates.map((previous): EventChange => ({ operation: 'delete', previous })),
  ];
}

/** Applies only the fields that differ between `original` and `edited`, so a concurrent change to others survives. */
export function rebaseSleepEdit(
  original: SleepContent,
  edited: SleepContent,
  current: SleepContent,
): SleepContent {
  const changedFields = pickBy(edited, (value, field) => value !== original[field]);
  const rebased = { ...pickSleepContent(current), ...changedFields };
  return rebased.end === null || rebased.end > rebased.start ? rebased : edited;
}
