import { Timestamp } from 'firebase-admin/firestore';
import { onDocumentWritten, type DocumentOptions } from 'firebase-functions/firestore';

import type { SleepEvent } from '../../../src/domain/events/event';
import { selectLatestRevision } from '../../../src/domain/events/revision';
import {
  getSleepTransition,
  getTransitionAuthorId,
  isRecentEdit,
  shouldAnnounceSleep,
  type SleepTransition,
} from '../../../src/domain/push/sleepTransition';
import { DAY_MS } from '../../../src/domain/time/duration';
import {
  getBabies,
  getCollection,
  getDatabase,
  getMemberships,
  getRevisions,
  getUsers,
} from '../common/database';
import { sendToUser } from './devices';
import type { PushSenders } from './pushSender';
import { createSleepMessage } from './sleepMessage';

const RECORD_LIFETIME_MS = DAY_MS;

interface TransitionRecord {
  transition: SleepTransition;
  /** Read by the collection's TTL policy. */
  expiresAt: Timestamp;
}

/**
 * Records the transition of the sleep's latest revision, and returns that revision if it is to be announced.
 * Triggers repeat and arrive in any order, so the stored state decides and not the triggering write.
 */
function claimAnnouncement(written: SleepEvent, now: number): Promise<SleepEvent | null> {
  const { babyId, id } = written;
  const reference = getCollection<TransitionRecord>('sleepTransitions').doc(`${babyId}_${id}`);
  return getDatabase().runTransaction(async (transaction) => {
    const lastTransition = (await transaction.get(reference)).data()?.transition;
    // Read outside the transaction, whose locks would delay caregivers' writes and the cleanup trigger.
    const stored = await getRevisions(babyId, 'sleep').where('id', '==', id).get();
    const latest = selectLatestRevision([
      written,
      ...stored.docs.map((document) => document.data() as SleepEvent),
    ]);
    transaction.set(reference, {
      transition: getSleepTransition(latest),
      expiresAt: Timestamp.fromMillis(now + RECORD_LIFETIME_MS),
    });
    return shouldAnnounceSleep(latest, lastTransition, now) ? latest : null;
  });
}

/** Tells the other caregivers, at most once per transition, that the sleep has started or ended. */
export async function announceSleep(written: SleepEvent, senders: PushSenders, now: number): Promise<void> {
  const sleep = await claimAnnouncement(written, now);
  if (!sleep) return;
  const baby = (await getBabies().doc(sleep.babyId).get()).data();
  if (!baby || baby.deletedAt !== null) return;

  const memberships = await getMemberships().where('babyId', '==', baby.id).get();
  const members = memberships.docs.map((document) => document.data());
  const authorId = getTransitionAuthorId(sleep);
  const authorName = members.find(({ userId }) => userId === authorId)?.displayName;
  const recipients = members.filter(({ userId }) => userId !== authorId && userId !== sleep.updatedBy);
  await Promise.all(
    recipients.map(async ({ userId }) => {
      const profile = (await getUsers().doc(userId).get()).data();
      if (!profile?.pushEnabled) return;
      await sendToUser(
        userId,
        createSleepMessage(sleep, { baby, authorName, language: profile.locale }),
        senders,
      );
    }),
  );
}

export function defineSleepTrigger(senders: PushSenders, options: Pick<DocumentOptions, 'secrets'> = {}) {
  return onDocumentWritten(
    { ...options, document: 'babies/{babyId}/sleep/{documentId}' },
    async ({ data }) => {
      const before = data?.before.data() as SleepEvent | undefined;
      const after = data?.after.data() as SleepEvent | undefined;
      const now = Date.now();
      if (isRecentEdit(before, after, now)) await announceSleep(after, senders, now);
    },
  );
}
