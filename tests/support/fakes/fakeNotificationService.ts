import type { FakeContext } from './fakeServices';

export function createFakeNotificationService(_context: FakeContext) {
  return {};
}
