import type { Baby } from '../baby/baby';
import { getEventTime, type BabyEvent, type EventContent } from '../events/event';
import { MAX_SLEEP_HOURS } from '../events/eventSchema';
import { pickSleepContent } from '../events/sleep';
import { HOUR_MS } from '../time/duration';
import { visitInChunks } from './chunks';
import { createImportedId, getFingerprint, isValidKey } from './eventKeys';
import { getClassifiedSleeps } from './eventLog';
import type { ParsedEvent } from './parseTables';

export interface ImportContext {
  baby: Baby;
  userId: string;
  now: number;
}

/** An event that the files describe, before it is compared with the log. */
interface Candidate {
  event: BabyEvent;
  /** The ids of the parsed events that it stands for: several for a merged sleep. */
  partIds: string[];
}

/** The revision is the same on every run, so the rules accept it as a replay, and any edit is later. */
function createImportedRevision(id: string, content: EventContent, context: ImportContext): BabyEvent {
  return {
    id,
    babyId: context.baby.id,
    loggedBy: context.userId,
    updatedBy: context.userId,
    updatedAt: getEventTime(content),
    revisionId: id,
    source: 'import',
    deleted: false,
    ...content,
  };
}

/** Gives each event its deterministic id, and sets aside the events that repeat an earlier one. */
export async function assignIds(events: readonly ParsedEvent[], baby: Baby) {
  const eventsById = new Map<string, ParsedEvent>();
  const duplicates: ParsedEvent[] = [];
  const keysByContent = new Map<string, string>();
  const countsByFingerprint = new Map<string, number>();

  /** Rows that differ only in their note or milk type are numbered. */
  function deriveKey({ content, milkType }: ParsedEvent): string {
    const fingerprint = getFingerprint(content, baby.timeZone);
    const contentText = `${fingerprint}\n${milkType}\n${content.note ?? ''}`;
    const knownKey = keysByContent.get(contentText);
    if (knownKey) return knownKey;
    const count = countsByFingerprint.get(fingerprint) ?? 0;
    const key = `${fingerprint}-${count}`;
    countsByFingerprint.set(fingerprint, count + 1);
    keysByContent.set(contentText, key);
    return key;
  }

  await visitInChunks(events, (event) => {
    const id = createImportedId(
      isValidKey(event.exportedKey) ? event.exportedKey : deriveKey(event),
      baby.id,
    );
    if (eventsById.has(id)) duplicates.push(event);
    else eventsById.set(id, event);
  });
  return { eventsById, duplicates };
}

/** Merges overlapping sleeps and applies the nap-or-night rule. Sleeps come last, oldest first. */
export async function createCandidates(
  eventsById: ReadonlyMap<string, ParsedEvent>,
  context: ImportContext,
): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  const sleepEvents: BabyEvent[] = [];
  await visitInChunks(eventsById, ([id, { content }]) => {
    const event = createImportedRevision(id, content, context);
    if (event.type === 'sleep') sleepEvents.push(event);
    else candidates.push({ event, partIds: [id] });
  });

  await visitInChunks(await getClassifiedSleeps(sleepEvents, context.baby, context.now), (sleep) => {
    const { id, start, end, sourceEvents } = sleep;
    if (end !== null && end - start > MAX_SLEEP_HOURS * HOUR_MS) {
      // The union would fail validation, so its valid parts are stored separately.
      for (const event of sourceEvents) candidates.push({ event, partIds: [event.id] });
    } else {
      const event = createImportedRevision(id, pickSleepContent(sleep), context);
      candidates.push({ event, partIds: sourceEvents.map((part) => part.id) });
    }
  });
  return candidates;
}
