import { createDiaper } from '../../../tests/support/careEvents';
import { parseTime } from '../../../tests/support/fixtures';
import { createRevision, invertChange, selectLatestRevision } from './revision';

const diaper = createDiaper('10:00', { note: 'rash' });
const context = { babyId: 'baby', userId: 'member', now: parseTime('12:00'), createId: () => 'new-id' };

describe.each([
  ['a tombstone over a later edit', { deleted: true, updatedAt: 1 }, { updatedAt: 2 }],
  ['the greater updatedAt', { updatedAt: 2, revisionId: 'a' }, { updatedAt: 1, revisionId: 'b' }],
  ['the greater revisionId on a tie', { revisionId: 'b' }, { revisionId: 'a' }],
])('selectLatestRevision', (rule, laterFields, earlierFields) => {
  it(`selects ${rule}, in either order`, () => {
    const later = { ...diaper, ...laterFields };
    const earlier = { ...diaper, ...earlierFields };

    expect(selectLatestRevision([later, earlier])).toBe(later);
    expect(selectLatestRevision([earlier, later])).toBe(later);
  });
});

describe('createRevision', () => {
  it('keeps the id and author of an edited event', () => {
    const revision = createRevision({ operation: 'update', previous: diaper, content: diaper }, context);

    expect(revision).toMatchObject({ id: diaper.id, loggedBy: 'owner', updatedBy: 'member' });
  });

  it('dates an edit after a previous revision from a clock that is ahead', () => {
    const previous = { ...diaper, updatedAt: 5000 };

    const revision = createRevision(
      { operation: 'update', previous, content: diaper },
      { ...context, now: 1000 },
    );

    expect(revision.updatedAt).toBe(5001);
  });

  it('keeps the time and drops the note in a tombstone', () => {
    const revision = createRevision({ operation: 'delete', previous: diaper }, context);

    expect(revision).toMatchObject({ deleted: true, time: parseTime('10:00'), note: null });
  });

  it('omits fields that are not content', () => {
    const revision = createRevision(
      { operation: 'create', content: { ...diaper, isSelected: true } },
      context,
    );

    expect(revision).not.toHaveProperty('isSelected');
  });

  it('stores an empty note as null', () => {
    expect(
      createRevision({ operation: 'create', content: { ...diaper, note: '' } }, context).note,
    ).toBeNull();
  });
});

it('undoes a delete with a new id and the original note', () => {
  const change = { operation: 'delete', previous: diaper };

  const restored = createRevision(invertChange(change, createRevision(change, context)), context);

  expect(restored).toMatchObject({ id: 'new-id', note: 'rash', deleted: false });
});
