import { randomUUID } from 'node:crypto';

import { seedBaby, seedMembership } from '../../dev/seed/seedDatabase';
import { createRevision } from '../../src/domain/events/revision';
import { createAppStore } from '../../src/store/createAppStore';
import { prepareExport } from '../../src/store/transfer/exportThunks';
import { prepareImport, writeImport } from '../../src/store/transfer/importThunks';
import { closeEmulatorClients, createSignedInClient } from '../support/emulatorClient';
import { createFakePhone } from '../support/fakes/fakePhone';
import { parseTime } from '../support/fixtures';
import {
  createHuckleberryCsv,
  generateHuckleberryCsv,
  parseContents,
  parseCsv,
  readFixture,
} from '../support/importFiles';

const NOW = parseTime('12:48');
const ONE_DIAPER = createHuckleberryCsv('Diaper,2026-09-16 12:40,,,,,Pee,');

let owner;
let member;
let baby;

async function createCaregiver() {
  const client = await createSignedInClient();
  const { dispatch } = createAppStore({ ...createFakePhone(NOW), ...client }, client.user);
  const planCsv = async (text) => dispatch(prepareImport(baby, await parseCsv(text)));
  return {
    user: client.user,
    planCsv,
    writePlan: (plan) => dispatch(writeImport(plan)),
    async importCsv(text) {
      const plan = await planCsv(text);
      await dispatch(writeImport(plan));
      return plan.revisions;
    },
    writeChange: (change) =>
      client.events.writeRevision(
        createRevision(change, { babyId: baby.id, userId: client.user.id, now: NOW, createId: randomUUID }),
      ),
    async exportContents() {
      const logExport = await dispatch(prepareExport(baby));
      return logExport ? parseContents(logExport.file.text) : [];
    },
  };
}

beforeAll(async () => {
  [owner, member] = await Promise.all([createCaregiver(), createCaregiver()]);
});

beforeEach(async () => {
  baby = await seedBaby(owner.user, { name: 'Mila', birthDate: '2026-08-22' });
  await seedMembership(baby, member.user);
});

afterAll(closeEmulatorClients);

it('passes the rules with a full batch of all three types', async () => {
  await member.importCsv(generateHuckleberryCsv(55));

  expect(await owner.exportContents()).toHaveLength(55);
});

it('adds nothing the second time', async () => {
  await owner.importCsv(readFixture('huckleberry'));

  expect(await owner.importCsv(readFixture('huckleberry'))).toEqual([]);
});

it('adds nothing that another caregiver has imported', async () => {
  await owner.importCsv(ONE_DIAPER);

  expect(await member.importCsv(ONE_DIAPER)).toEqual([]);
});

it('gives one event when two caregivers import at once', async () => {
  const [ownerPlan, memberPlan] = await Promise.all([owner.planCsv(ONE_DIAPER), member.planCsv(ONE_DIAPER)]);

  await Promise.all([owner.writePlan(ownerPlan), member.writePlan(memberPlan)]);

  expect(await owner.exportContents()).toHaveLength(1);
});

it('accepts a batch again when its acknowledgement was lost', async () => {
  const plan = await owner.planCsv(ONE_DIAPER);
  await owner.writePlan(plan);

  await owner.writePlan(plan);

  expect(await owner.exportContents()).toHaveLength(1);
});

it('keeps one event when a row repeats a typed one', async () => {
  const [content] = await parseContents(ONE_DIAPER);
  await member.writeChange({ operation: 'create', content });

  await owner.importCsv(ONE_DIAPER);

  expect(await owner.exportContents()).toHaveLength(1);
});

describe.each([
  ['the importer', () => owner],
  ['another caregiver', () => member],
])('a second import after a change by %s', (_description, getEditor) => {
  it("keeps an edit that moved the event out of the file's dates", async () => {
    const [previous] = await owner.importCsv(ONE_DIAPER);
    const content = { type: 'diaper', time: parseTime('2026-12-01T09:00'), kind: 'both', note: null };
    await getEditor().writeChange({ operation: 'update', previous, content });

    expect(await owner.importCsv(ONE_DIAPER)).toEqual([]);
    expect(await owner.exportContents()).toEqual([content]);
  });

  it('keeps a deletion', async () => {
    const [previous] = await owner.importCsv(ONE_DIAPER);
    await getEditor().writeChange({ operation: 'delete', previous });

    expect(await owner.importCsv(ONE_DIAPER)).toEqual([]);
    expect(await owner.exportContents()).toEqual([]);
  });
});

it("refuses a batch in another caregiver's name", async () => {
  const ownerPlan = await owner.planCsv(ONE_DIAPER);

  await expect(member.writePlan(ownerPlan)).rejects.toMatchObject({ code: 'permissionDenied' });
});
