import type { Baby } from '../baby/baby';
import type { BabyEvent, EventContent } from '../events/event';
import { DAY_MS, getMinutesBetween } from '../time/duration';
import { visitInChunks } from './chunks';
import { createImportedId, getEventKey, getFingerprint } from './eventKeys';
import { getLiveEvents } from './eventLog';

/** Answers what an import needs to know about the baby's log. */
interface LogIndex {
  /** True if the log has, or once had, the event that an import would store as `importedId`. */
  hasId(importedId: string): boolean;
  /** True if an event from elsewhere already holds everything that `content` would add. */
  coversContent(content: EventContent): boolean;
  hasOpenSleep: boolean;
}

/** Feedings and diapers in one bucket already have the same minute. */
function containsTimes(logged: EventContent, content: EventContent): boolean {
  if (logged.type !== 'sleep' || content.type !== 'sleep') return true;
  return (
    logged.end !== null &&
    content.end !== null &&
    getMinutesBetween(logged.start, content.start) >= 0 &&
    getMinutesBetween(content.end, logged.end) >= 0
  );
}

/** `importedIds` are the ids of the files' events. A logged event with one of them covers no other row. */
export async function createLogIndex(
  revisions: readonly BabyEvent[],
  importedIds: Pick<ReadonlySet<string>, 'has'>,
  baby: Baby,
): Promise<LogIndex> {
  const toImportedId = ({ id }: BabyEvent) => createImportedId(getEventKey(id), baby.id);
  const getSleepBucket = (instant: number) => `sleep-${Math.floor(instant / DAY_MS)}`;
  const getBucket = (content: EventContent) =>
    content.type === 'sleep' ? getSleepBucket(content.start) : getFingerprint(content, baby.timeZone);

  const knownIds = new Set<string>();
  await visitInChunks(revisions, (revision) => knownIds.add(toImportedId(revision)));

  const liveEvents = await getLiveEvents(revisions);
  const eventsByBucket = new Map<string, BabyEvent[]>();
  await visitInChunks(liveEvents, (event) => {
    if (importedIds.has(toImportedId(event))) return;
    const buckets = new Set([getBucket(event)]);
    if (event.type === 'sleep' && event.end !== null) buckets.add(getSleepBucket(event.end));
    for (const bucket of buckets) eventsByBucket.set(bucket, [...(eventsByBucket.get(bucket) ?? []), event]);
  });

  return {
    hasId: (importedId) => knownIds.has(importedId),
    coversContent: (content) =>
      (eventsByBucket.get(getBucket(content)) ?? []).some(
        (logged) => containsTimes(logged, content) && (logged.note ?? '').includes(content.note ?? ''),
      ),
    hasOpenSleep: liveEvents.some((event) => event.type === 'sleep' && event.end === null),
  };
}
