import { getInviteStatus, joinInputSchema } from './invite';

describe('joinInputSchema', () => {
  it.each(['K7MQ4X', 'k7mq4x', ' k7m q4x\n', 'K7M-Q4X', 'K 7 M Q 4 X', 'K7M\u00A0Q4X', '“K7MQ4X”.'])(
    'reads %j as K7MQ4X',
    (code) => {
      expect(joinInputSchema.parse({ code })).toEqual({ code: 'K7MQ4X' });
    },
  );

  it('finds the code in a pasted invitation, even when the name resembles a code', () => {
    const code = 'Follow HARPER’s naps with me on Naptide. Choose “Join with code” and enter: K7MQ4X';

    expect(joinInputSchema.parse({ code })).toEqual({ code: 'K7MQ4X' });
  });

  it.each(['', 'K7MQ4', 'K7MQ4XX'])('rejects %j', (code) => {
    expect(joinInputSchema.safeParse({ code }).success).toBe(false);
  });
});

describe('getInviteStatus', () => {
  const invite = {
    code: 'K7MQ4X',
    babyId: 'baby',
    createdBy: 'owner',
    expiresAt: 1000,
    usedBy: null,
    revoked: false,
  };

  it.each([
    [999, 'open'],
    [1000, 'expired'],
  ])('at %i is %s', (now, expected) => {
    expect(getInviteStatus(invite, now)).toBe(expected);
  });

  it('stays used after the expiry', () => {
    expect(getInviteStatus({ ...invite, usedBy: 'member' }, 2000)).toBe('used');
  });
});
