export interface AccountService {
  deleteBaby(babyId: string, requestId: string): Promise<void>;
  /** Renews the sign-in, which `deleteAccount` requires. */
  confirmPassword(password: string): Promise<void>;
  /** Deletes the account on the server. It does not sign out. */
  deleteAccount(requestId: string): Promise<void>;
}
