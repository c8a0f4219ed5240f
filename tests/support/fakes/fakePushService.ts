import { createMessageDispatcher } from '../../../src/services/push/messageDispatcher';
import type { PushService } from '../../../src/services/push/pushService';
import type { FakeContext } from './fakeServices';

export function createFakePushService({ getUserId }: FakeContext) {
  const { addHandler, dispatchMessage } = createMessageDispatcher();
  let registeredUserId: string | null = null;
  const service: PushService = {
    async register() {
      registeredUserId = getUserId();
      return 'registered';
    },
    onMessage: addHandler,
    unregister: async () => void (registeredUserId = null),
  };
  return { ...service, dispatchMessage, getRegisteredUserId: () => registeredUserId };
}
