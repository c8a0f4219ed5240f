import type { BabyEvent } from '../../domain/events/event';
import type { EventCollection } from '../events/eventService';

export interface EventImportService {
  /** Returns the revisions in which a caregiver edited or deleted an imported event, whatever its time. */
  fetchEditedImports(collection: EventCollection): Promise<BabyEvent[]>;
  /** Writes all of `revisions` or none, outside the outbox. Rejects when the server does not answer. */
  writeRevisions(revisions: readonly BabyEvent[]): Promise<void>;
}
