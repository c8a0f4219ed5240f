import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { AppError } from '../../../src/domain/errors';
import type { AccountService } from '../../../src/services/account/accountService';
import type { FakeContext } from './fakeServices';

export function createFakeAccountService({ server, getUserId }: FakeContext): AccountService {
  return {
    async deleteBaby(babyId) {
      server.babies.delete(babyId);
      server.memberships = server.memberships.filter((membership) => membership.babyId !== babyId);
      server.publishChanges();
    },
    async confirmPassword(password) {
      if (password !== TEST_PASSWORD) throw new AppError('wrongCredentials', 'password is not TEST_PASSWORD');
    },
    async deleteAccount() {
      server.profiles.delete(getUserId());
      server.memberships = server.memberships.filter((membership) => membership.userId !== getUserId());
      server.publishChanges();
    },
  };
}
