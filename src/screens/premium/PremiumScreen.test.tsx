import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, MEMBER, parseTime } from '../../../tests/support/fixtures';
import { advanceTo, pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';
import { AppError } from '../../domain/errors';
import { navigationRef } from '../../navigation/routes';

const SUBSCRIBE_YEARLY = 'Subscribe for £49.99 a year';
const UPSELL = /^See the whole day’s plan/;

function createServices({ trialEndsAt = '2027-01-08T12:00', ageWeeks = 20, ...scenario } = {}) {
  return createFakeServices({
    ...scenario,
    babies: [createBaby({ ageWeeks, premiumExpiresAt: parseTime(trialEndsAt) })],
  });
}

function createSubscriberServices(fields = {}) {
  const services = createServices();
  services.billing.setSubscription({ expiresAt: parseTime('2027-04-09T12:00'), ...fields });
  return services;
}

async function openScreen(services, route = 'Premium') {
  await renderApp(services);
  await screen.findByRole('button', { name: 'Add sleep' });
  await act(() => navigationRef.navigate(route));
  return services;
}

describe('before a purchase', () => {
  it('shows the trial’s remaining days', async () => {
    await openScreen(createServices({ trialEndsAt: '2027-01-21T12:00' }));

    expect(screen.getByText('Free trial · 12 days left')).toBeVisible();
  });

  it('shows each plan’s price per month', async () => {
    await openScreen(createServices());

    expect(
      await screen.findByRole('radio', { name: /12 months.*£4\.17 a month · save\s48%.*£49\.99/ }),
    ).toBeChecked();
  });

  it('tells a member that the owner’s Premium covers them', async () => {
    await openScreen(createServices({ user: MEMBER, trialEndsAt: '2027-01-21T12:00' }));

    expect(screen.getByText(/The owner’s Premium covers you until 21 Jan 2027/)).toBeVisible();
  });

  it('loads the plans again after the store was unavailable', async () => {
    const services = createServices();
    jest
      .spyOn(services.billing, 'getOffers')
      .mockRejectedValueOnce(new AppError('storeUnavailable', 'scripted'));
    await openScreen(services);

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: SUBSCRIBE_YEARLY })).toBeVisible();
  });

  it('opens the terms', async () => {
    await openScreen(createServices());

    await pressButton('Terms');

    expect(await screen.findByRole('heading', { name: 'Cancelling and refunds' })).toBeVisible();
  });
});

describe('purchase and restore', () => {
  it('activates the chosen plan', async () => {
    await openScreen(createServices());

    await pressControl('radio', /^3 months/);
    await pressButton('Subscribe for £19.99 a quarter');

    expect(await screen.findByText('Renews automatically on 9 Apr 2027.')).toBeVisible();
  });

  it('starts one purchase for a double tap', async () => {
    const { billing } = await openScreen(createServices());
    jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => {}));

    await pressButton(SUBSCRIBE_YEARLY);
    await pressButton(SUBSCRIBE_YEARLY);

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['pending', 'Waiting for the store'],
    ['unconfirmed', 'Confirming your purchase'],
    ['cancelled', 'You haven’t been charged.'],
  ])('explains a purchase that is %s', async (outcome, expectedText) => {
    const { billing } = await openScreen(createServices());
    jest.spyOn(billing, 'purchase').mockResolvedValue({ outcome });

    await pressButton(SUBSCRIBE_YEARLY);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('explains a failed purchase', async () => {
    const { billing } = await openScreen(createServices());
    jest.spyOn(billing, 'purchase').mockRejectedValue(new AppError('purchaseFailed', 'scripted'));

    await pressButton(SUBSCRIBE_YEARLY);

    expect(await screen.findByText('The purchase didn’t go through.')).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await openScreen(createServices());

    await pressButton('Restore purchases');

    expect(await screen.findByText('Nothing to restore')).toBeVisible();
  });
});

describe('for a subscriber', () => {
  it('opens the store in which they subscribed', async () => {
    const { device } = await openScreen(createSubscriberServices({ store: 'playStore' }));

    await pressButton('Manage subscription');

    expect(device.openedUrls).toEqual(['https://play.google.com/store/account/subscriptions']);
  });

  it('sells no second subscription while the first is on hold', async () => {
    await openScreen(
      createSubscriberServices({ expiresAt: parseTime('08:00'), renewalStatus: 'paymentFailed' }),
    );

    expect(screen.getByText('On hold')).toBeVisible();
    expect(screen.queryByRole('button', { name: SUBSCRIBE_YEARLY })).toBeNull();
  });

  it('warns before account deletion that the store keeps billing', async () => {
    await openScreen(createSubscriberServices(), 'DeleteAccount');

    expect(screen.getByText('The store will keep billing you')).toBeVisible();
  });

  it('gives no billing warning after they cancelled', async () => {
    await openScreen(createSubscriberServices({ renewalStatus: 'off' }), 'DeleteAccount');

    expect(screen.queryByText('The store will keep billing you')).toBeNull();
  });

  it('asks them to connect after more than 3 days offline', async () => {
    const services = await openScreen(createSubscriberServices());
    jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new AppError('offline', 'scripted'));

    await advanceTo(services, '2027-01-13T12:00');

    expect(await screen.findByText('Not confirmed')).toBeVisible();
  });
});

describe('Today on the free tier', () => {
  it('links to Premium from 13 weeks', async () => {
    await renderApp(createServices({ ageWeeks: 13 }));

    await pressButton(UPSELL);

    expect(screen.getByRole('heading', { name: 'Naptide Premium' })).toBeVisible();
  });

  it('has no link for a newborn', async () => {
    await renderApp(createServices({ ageWeeks: 12 }));
    await screen.findByText('Sleep, last 24 h');

    expect(screen.queryByRole('button', { name: UPSELL })).toBeNull();
  });
});

it('says on Today that the plan ended with the trial', async () => {
  await renderApp(createServices());

  expect(await screen.findByText(/^Your free trial has ended/)).toBeVisible();
});
