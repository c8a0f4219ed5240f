import { createSleep, parseTime } from '../../../tests/support/fixtures';
import { isRecentEdit } from './sleepTransition';

const now = parseTime('10:01');
const sleep = createSleep('10:00', null);

it('treats a new revision as a recent edit', () => {
  expect(isRecentEdit(undefined, sleep, now)).toBe(true);
});

it.each([
  ['the removal of a superseded revision', sleep, undefined],
  ['a renewed syncedAt or a replay', sleep, { ...sleep }],
  ['an import', undefined, { ...sleep, source: 'import' }],
  ['an edit that synced over an hour late', undefined, createSleep('09:00', null)],
])('ignores %s', (_name, before, after) => {
  expect(isRecentEdit(before, after, now)).toBe(false);
});
