import type { FakeContext } from './fakeServices';

export function createFakeBillingService(_context: FakeContext) {
  return {};
}
