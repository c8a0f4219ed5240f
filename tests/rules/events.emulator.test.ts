import { omit } from 'es-toolkit/object';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore';

import { createSleepContent } from '../../src/domain/events/event';
import { createEvent } from '../support/fixtures';
import { findAllowedActors, isAllowed, resetDatabase } from './rulesEnvironment';

const CAREGIVERS = ['member', 'owner'];
const CONTENTS = {
  sleep: createSleepContent(1000, 2000),
  feeding: { type: 'feeding', time: 1000, kind: 'bottle', durationMin: null, amountMl: 120, note: null },
  diaper: { type: 'diaper', time: 1000, kind: 'wet', note: null },
};

const getPath = (type, writer) => `babies/baby/${type}/event_${writer}`;

function createData(type, writer, fields = {}) {
  const metadata = { id: 'event', updatedBy: writer, updatedAt: 5000, revisionId: 'm' };
  return { ...createEvent(CONTENTS[type], metadata), syncedAt: serverTimestamp(), ...fields };
}

/** Returns a request in which the actor writes their own revision. */
const createOwnWrite = (type, fields) => (database, actor) =>
  setDoc(doc(database, getPath(type, actor)), createData(type, actor, fields));

describe.each(Object.keys(CONTENTS))('%s', (type) => {
  const ownerPath = getPath(type, 'owner');
  const writers = ['owner', 'member', 'revoked', 'stranger'];
  const revisions = Object.fromEntries(
    writers.map((writer) => [getPath(type, writer), createData(type, writer)]),
  );
  const writeOwnerRevision = (database) => createOwnWrite(type, { updatedAt: 6000 })(database, 'owner');

  it.each([
    ['creating one’s own revision', CAREGIVERS, createOwnWrite(type)],
    ['creating the owner’s revision', ['owner'], writeOwnerRevision],
  ])('allows %s for %j', async (_operation, expected, sendRequest) => {
    await resetDatabase();

    expect(await findAllowedActors(sendRequest)).toEqual(expected);
  });

  it.each([
    ['get', CAREGIVERS, (database) => getDoc(doc(database, getPath(type, 'revoked')))],
    ['list', CAREGIVERS, (database) => getDocs(collection(database, `babies/baby/${type}`))],
    ['updating one’s own revision', CAREGIVERS, createOwnWrite(type, { updatedAt: 6000 })],
    ['updating the owner’s revision', ['owner'], writeOwnerRevision],
    [
      'writing one’s own data to the owner’s document',
      ['owner'],
      (database, actor) => setDoc(doc(database, ownerPath), createData(type, actor, { updatedAt: 6000 })),
    ],
    ['delete', [], (database, actor) => deleteDoc(doc(database, getPath(type, actor)))],
  ])('allows %s for %j', async (_operation, expected, sendRequest) => {
    await resetDatabase(revisions);

    expect(await findAllowedActors(sendRequest)).toEqual(expected);
  });
});

describe('revision order', () => {
  it.each([
    ['an identical replay', true, {}, {}],
    ['a greater updatedAt', true, {}, { updatedAt: 5001, revisionId: 'a' }],
    ['a greater revisionId on a tie', true, {}, { revisionId: 'z' }],
    ['an earlier tombstone', true, {}, { updatedAt: 1, deleted: true }],
    ['a smaller updatedAt', false, {}, { updatedAt: 4999, revisionId: 'z' }],
    ['a smaller revisionId on a tie', false, {}, { revisionId: 'a' }],
    ['a replay with other content', false, {}, { kind: 'dirty' }],
    ['a later edit of a tombstone', false, { deleted: true }, { updatedAt: 9000 }],
  ])('%s is allowed: %s', async (_case, expected, storedFields, fields) => {
    await resetDatabase({ [getPath('diaper', 'member')]: createData('diaper', 'member', storedFields) });

    expect(await isAllowed('member', createOwnWrite('diaper', fields))).toBe(expected);
  });
});

describe('validation', () => {
  beforeEach(() => resetDatabase());

  it.each([
    ['an open sleep', 'sleep', { end: null }],
    ['a merged sleep', 'sleep', { mergedIds: ['event', 'other'], note: 'x'.repeat(1000) }],
    ['500 ml', 'feeding', { amountMl: 500 }],
    ['a note of two lines', 'diaper', { note: 'pram\ncot' }],
    ['a note of 200 emoji', 'diaper', { note: '🍼'.repeat(200) }],
    ['a time from a clock that is years ahead', 'diaper', { time: 4_000_000_000_000 }],
    ['an imported event', 'diaper', { source: 'import' }],
  ])('accepts %s', async (_case, type, fields) => {
    expect(await isAllowed('member', createOwnWrite(type, fields))).toBe(true);
  });

  it.each([
    ['an end at the start', 'sleep', { end: 1000 }],
    ['an unknown sleep kind', 'sleep', { kind: 'wet' }],
    ['mergedIds that is not a list', 'sleep', { mergedIds: 'event' }],
    ['501 ml', 'feeding', { amountMl: 501 }],
    ['a negative duration', 'feeding', { durationMin: -1 }],
    ['a note of 201 characters', 'diaper', { note: 'x'.repeat(201) }],
    ['a tombstone with a note', 'diaper', { deleted: true, note: 'private' }],
    ['a time as text', 'diaper', { time: '10:00' }],
    ['an unknown field', 'diaper', { color: 'green' }],
    ['another collection’s type', 'diaper', { type: 'feeding' }],
    ['another baby’s id', 'diaper', { babyId: 'other' }],
    ['another writer', 'diaper', { updatedBy: 'owner' }],
    ['an id that differs from the document’s', 'diaper', { id: 'other' }],
    ['a syncedAt from the client', 'diaper', { syncedAt: Timestamp.fromMillis(4_000_000_000_000) }],
  ])('refuses %s', async (_case, type, fields) => {
    expect(await isAllowed('member', createOwnWrite(type, fields))).toBe(false);
  });

  it('refuses a missing field', async () => {
    const data = omit(createData('diaper', 'member'), ['note']);

    expect(
      await isAllowed('member', (database) => setDoc(doc(database, getPath('diaper', 'member')), data)),
    ).toBe(false);
  });
});
