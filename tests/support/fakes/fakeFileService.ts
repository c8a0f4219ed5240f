import type { FakeContext } from './fakeServices';

export function createFakeFileService(_context: FakeContext) {
  return {};
}
