import { hasFeature } from './access';
import { buildEntitlement } from './entitlement';
import { getSavingPercent } from './plans';
import { getPremiumStatus } from './premiumStatus';

const NOW = Date.parse('2027-01-09T12:00Z');
const parseDate = (text) => (text ? Date.parse(text) : null);
const createSubscription = (expiresAt, renewalStatus = 'on', plan = 'm3') => ({
  store: 'appStore',
  plan,
  expiresAt: Date.parse(expiresAt),
  renewalStatus,
});

function createInput({ trialEndsAt, subscriptions = [], ownerExpiresAt, hasAllowanceExpired = false } = {}) {
  return {
    baby: { premiumExpiresAt: parseDate(ownerExpiresAt) },
    entitlement: buildEntitlement(
      { userId: 'user', trialEndsAt: parseDate(trialEndsAt) },
      subscriptions,
      NOW,
    ),
    hasAllowanceExpired,
    now: NOW,
  };
}

describe('hasFeature', () => {
  it('gives a caregiver the owner’s Premium', () => {
    expect(hasFeature('upcoming', createInput({ ownerExpiresAt: '2027-02-01' }))).toBe(true);
  });

  it('counts a caregiver’s own Premium', () => {
    expect(hasFeature('upcoming', createInput({ trialEndsAt: '2027-02-01' }))).toBe(true);
  });

  it('requires the owner’s Premium for invites', () => {
    expect(hasFeature('invites', createInput({ trialEndsAt: '2027-02-01' }))).toBe(false);
  });

  it('locks at the instant that the trial ends', () => {
    expect(hasFeature('upcoming', createInput({ trialEndsAt: '2027-01-09T12:00Z' }))).toBe(false);
  });

  it.each([
    ['on', '2027-01-06T12:01Z', true],
    ['on', '2027-01-06T12:00Z', false],
    ['off', '2027-01-09T12:00Z', false],
    ['paymentFailed', '2027-01-09T12:00Z', false],
  ])('with renewal %s and expiry %s returns %s', (renewalStatus, expiresAt, expected) => {
    const input = createInput({ subscriptions: [createSubscription(expiresAt, renewalStatus)] });

    expect(hasFeature('upcoming', input)).toBe(expected);
  });
});

describe('buildEntitlement', () => {
  it.each([
    ['none', {}],
    ['trial', { trialEndsAt: '2027-02-01' }],
    ['expired', { trialEndsAt: '2027-01-01' }],
    ['active', { trialEndsAt: '2027-02-01', subscriptions: [createSubscription('2027-04-09')] }],
    ['trial', { trialEndsAt: '2027-02-01', subscriptions: [createSubscription('2027-01-08', 'off')] }],
  ])('has status %s for %j', (expected, fields) => {
    expect(createInput(fields).entitlement.status).toBe(expected);
  });

  it('follows the subscription that ends last', () => {
    const subscriptions = [createSubscription('2027-12-01', 'off', 'm12'), createSubscription('2027-02-01')];

    expect(createInput({ subscriptions }).entitlement).toMatchObject({
      plan: 'm12',
      expiresAt: Date.parse('2027-12-01'),
    });
  });
});

describe('getPremiumStatus', () => {
  it.each([
    ['free', {}],
    ['trial', { trialEndsAt: '2027-02-01', ownerExpiresAt: '2027-02-01' }],
    ['trialEnded', { trialEndsAt: '2027-01-01' }],
    ['shared', { trialEndsAt: '2027-01-20', ownerExpiresAt: '2027-06-01' }],
    ['renewing', { subscriptions: [createSubscription('2027-04-09')] }],
    ['cancelled', { subscriptions: [createSubscription('2027-04-09', 'off')] }],
    ['gracePeriod', { subscriptions: [createSubscription('2027-01-20', 'paymentFailed')] }],
    ['onHold', { subscriptions: [createSubscription('2027-01-08', 'paymentFailed')] }],
    ['paused', { subscriptions: [createSubscription('2027-01-08', 'paused')] }],
    ['expired', { trialEndsAt: '2026-10-01', subscriptions: [createSubscription('2027-01-08', 'off')] }],
    ['unverified', { ownerExpiresAt: '2027-06-01', hasAllowanceExpired: true }],
    ['unverified', { subscriptions: [createSubscription('2027-01-01')], hasAllowanceExpired: true }],
    ['trialEnded', { trialEndsAt: '2027-01-01', hasAllowanceExpired: true }],
  ])('is %s for %j', (expected, fields) => {
    expect(getPremiumStatus(createInput(fields)).type).toBe(expected);
  });

  it.each([
    ['2027-01-09T12:01Z', 1],
    ['2027-01-21T12:00Z', 12],
    ['2027-02-08T12:02Z', 30],
  ])('counts a trial that ends at %s as %i days left', (trialEndsAt, expected) => {
    expect(getPremiumStatus(createInput({ trialEndsAt })).daysLeft).toBe(expected);
  });
});

describe('getSavingPercent', () => {
  const monthly = { plan: 'm1', price: 7.99 };
  const yearly = { plan: 'm12', price: 49.99 };

  it('compares a plan with paying monthly', () => {
    expect(getSavingPercent(yearly, [yearly, monthly])).toBe(48);
  });

  it('claims no saving when the store has no monthly plan', () => {
    expect(getSavingPercent(yearly, [yearly])).toBe(0);
  });
});
