import { createBaby, parseTime } from '../../../tests/support/fixtures';
import { createBabyEditSchema, createBabyInputSchema } from './babySchema';

const now = parseTime('2027-01-09T12:00');

const listMessages = (schema, fields) =>
  schema.safeParse(createBaby(fields)).error?.issues.map((issue) => issue.message) ?? [];

describe('a new baby', () => {
  it.each([
    [{ name: '  ' }, ['nameRequired']],
    [{ name: 'a'.repeat(40) }, []],
    [{ name: 'a'.repeat(41) }, ['nameTooLong']],
    [{ birthDate: '' }, ['birthDateRequired']],
    [{ birthDate: '2027-01-10' }, ['birthDateInFuture']],
    [{ birthDate: '2027-01-10', timeZone: 'Pacific/Auckland' }, []],
    [{ birthDate: '2024-01-09' }, []],
    [{ birthDate: '2024-01-08' }, ['birthDateTooOld']],
    [{ birthDate: '2026-08-22', dueDate: '2026-07-11' }, []],
    [{ birthDate: '2026-08-22', dueDate: '2026-07-10' }, ['dueDateOutOfRange']],
    [{ birthDate: '2026-08-22', dueDate: '2027-05-29' }, ['dueDateOutOfRange']],
    [{ timeZone: 'Nowhere/City' }, ['timeZoneInvalid']],
  ])('with %j has the issues %j', (fields, expected) => {
    expect(listMessages(createBabyInputSchema(now), fields)).toEqual(expected);
  });
});

describe('an edit', () => {
  const schema = createBabyEditSchema(now, '2023-06-01');

  it('accepts the saved birth date of a child who is now over 3', () => {
    expect(listMessages(schema, { birthDate: '2023-06-01' })).toEqual([]);
  });

  it('applies the limits to a changed birth date', () => {
    expect(listMessages(schema, { birthDate: '2020-06-01' })).toEqual(['birthDateTooOld']);
  });

  it('accepts a bed window across midnight', () => {
    expect(listMessages(schema, { bedWindowStart: '23:00', bedWindowEnd: '00:30' })).toEqual([]);
  });

  it('rejects a bed window across the wake time', () => {
    expect(listMessages(schema, { bedWindowStart: '21:00', bedWindowEnd: '20:30' })).toEqual([
      'bedWindowPastWakeTime',
    ]);
  });
});
