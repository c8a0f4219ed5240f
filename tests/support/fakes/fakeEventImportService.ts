import { IMPORTED_ID_PREFIX } from '../../../src/domain/transfer/eventKeys';
import type { EventImportService } from '../../../src/services/eventImport/eventImportService';
import type { FakeContext } from './fakeServices';

export function createFakeEventImportService({ server }: FakeContext): EventImportService {
  return {
    fetchEditedImports: async ({ babyId, type }) =>
      server.revisions
        .filter((event) => event.babyId === babyId && event.type === type)
        .filter((event) => event.source === 'app' && event.id.startsWith(IMPORTED_ID_PREFIX)),

    async writeRevisions(revisions) {
      server.revisions.push(...revisions);
      server.publishChanges();
    },
  };
}
