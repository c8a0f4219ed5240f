import { setTimeout as delay } from 'node:timers/promises';

/** Repeats `assertCondition` until it stops throwing, and rethrows its last error after `timeoutMs`. */
export async function waitUntil(
  assertCondition: () => unknown,
  { timeoutMs = 60_000, intervalMs = 100 } = {},
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      await assertCondition();
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await delay(intervalMs);
    }
  }
}
