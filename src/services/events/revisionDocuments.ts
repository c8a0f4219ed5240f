import {
  collection,
  doc,
  serverTimestamp,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { BabyEvent } from '../../domain/events/event';
import { getRevisionDocumentId } from '../../domain/events/revision';
import type { EventCollection } from './eventService';

export function getCollectionReference(firestore: Firestore, { babyId, type }: EventCollection) {
  return collection(firestore, 'babies', babyId, type);
}

/** Returns the reference and data with which `revision` is stored. */
export function toRevisionWrite(firestore: Firestore, revision: BabyEvent) {
  return {
    reference: doc(getCollectionReference(firestore, revision), getRevisionDocumentId(revision)),
    data: { ...revision, syncedAt: serverTimestamp() },
  };
}

export function toRevision(snapshot: QueryDocumentSnapshot): BabyEvent {
  const { syncedAt, ...revision } = snapshot.data();
  return revision as BabyEvent;
}
