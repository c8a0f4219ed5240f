import type { FakeContext } from './fakeServices';

export function createFakeSharingService(_context: FakeContext) {
  return {};
}
