import type { FakeContext } from './fakeServices';

export function createFakeAccountService(_context: FakeContext) {
  return {};
}
