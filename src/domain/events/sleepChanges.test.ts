import { createSleep, parseTime } from '../../../tests/support/fixtures';
import { getSleepChanges, rebaseSleepEdit } from './sleepChanges';

it('updates the smallest id and deletes the other source events', () => {
  const events = ['c', 'a', 'b'].map((id) => createSleep('10:00', '11:00', { id }));

  const changes = getSleepChanges(events, createSleep('10:00', '11:30'));

  expect(changes.map(({ operation, previous }) => `${operation} ${previous.id}`)).toEqual([
    'update a',
    'delete b',
    'delete c',
  ]);
});

describe('rebaseSleepEdit', () => {
  const original = createSleep('10:00', null);
  const endedMeanwhile = { ...original, end: parseTime('10:45') };

  it('keeps a concurrent change to another field', () => {
    const rebased = rebaseSleepEdit(original, { ...original, note: 'pram' }, endedMeanwhile);

    expect(rebased).toMatchObject({ note: 'pram', end: parseTime('10:45') });
  });

  it('keeps the edit alone when both changes together would end before the start', () => {
    const rebased = rebaseSleepEdit(original, { ...original, start: parseTime('11:00') }, endedMeanwhile);

    expect(rebased).toMatchObject({ start: parseTime('11:00'), end: null });
  });
});
