import type { FakeContext } from './fakeServices';

export function createFakePushService(_context: FakeContext) {
  return {};
}
