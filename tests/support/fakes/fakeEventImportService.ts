import type { FakeContext } from './fakeServices';

export function createFakeEventImportService(_context: FakeContext) {
  return {};
}
