import { z } from 'zod/v3';

export const INVITE_CODE_LENGTH = 6;
export const INVITE_VALIDITY_DAYS = 7;

/** Omits 0, O, 1, I and L, and the letters that resemble a remaining character: B, G, S, U and Z. */
export const INVITE_CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';

const MAX_INPUT_LENGTH = 500;
const EMBEDDED_CODE_PATTERN = new RegExp(`\\b[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}\\b`, 'g');

export interface Invite {
  code: string;
  babyId: string;
  createdBy: string;
  expiresAt: number;
  usedBy: string | null;
  revoked: boolean;
}

type InviteStatus = 'open' | 'used' | 'revoked' | 'expired';

export function getInviteStatus(invite: Invite, now: number): InviteStatus {
  if (invite.usedBy !== null) return 'used';
  if (invite.revoked) return 'revoked';
  return now < invite.expiresAt ? 'open' : 'expired';
}

/** `text` is a code in any case and with any separators, or a pasted invitation, which ends with its code. */
function normalizeInviteCode(text: string): string {
  return text.match(EMBEDDED_CODE_PATTERN)?.at(-1) ?? text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export const joinInputSchema = z.object({
  code: z
    .string()
    .max(MAX_INPUT_LENGTH)
    .transform(normalizeInviteCode)
    .pipe(z.string().length(INVITE_CODE_LENGTH)),
});
