import type { Sleep } from './sleep';

/** Returns what `sleep` has become in `sleeps` after any edits and merges, or nothing if it was deleted. */
export function findCurrentSleep(sleeps: readonly Sleep[], sleep: Sleep): Sleep | undefined {
  const sourceIds = new Set(sleep.sourceEvents.map(({ id }) => id));
  return sleeps.findLast(({ sourceEvents }) => sourceEvents.some(({ id }) => sourceIds.has(id)));
}
