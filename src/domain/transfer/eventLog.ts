import type { ScheduleSettings } from '../baby/baby';
import { classifySleeps } from '../events/classifySleeps';
import { combineSleeps } from '../events/combineSleeps';
import { compareEvents, type BabyEvent } from '../events/event';
import { selectLatestRevision } from '../events/revision';
import type { Sleep } from '../events/sleep';
import { CHUNK_SIZE, visitInChunks, yieldToEventLoop } from './chunks';

/** The nap-or-night rule looks back at most to the previous night. */
const CONTEXT_SLEEP_COUNT = 30;

/** Returns the latest revision of each event that is not deleted, oldest event first. */
export async function getLiveEvents(revisions: readonly BabyEvent[]): Promise<BabyEvent[]> {
  const latestById = new Map<string, BabyEvent>();
  await visitInChunks(revisions, (revision) => {
    latestById.set(revision.id, selectLatestRevision([latestById.get(revision.id) ?? revision, revision]));
  });
  return [...latestById.values()].filter((event) => !event.deleted).sort(compareEvents);
}

/** Combines and classifies the sleeps among `events`, as the screens do, without blocking the UI. */
export async function getClassifiedSleeps(
  events: readonly BabyEvent[],
  settings: ScheduleSettings,
  now: number,
): Promise<Sleep[]> {
  const sleeps = combineSleeps(events.filter((event) => event.type === 'sleep').sort(compareEvents));
  const classified: Sleep[] = [];
  for (let index = 0; index < sleeps.length; index += CHUNK_SIZE) {
    await yieldToEventLoop();
    const contextCount = Math.min(index, CONTEXT_SLEEP_COUNT);
    const sequence = sleeps.slice(index - contextCount, index + CHUNK_SIZE + 1);
    classified.push(
      ...classifySleeps(sequence, settings, now).slice(contextCount, contextCount + CHUNK_SIZE),
    );
  }
  return classified;
}
