import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';
import { AppError } from '../../domain/errors';

async function startSleepOffline() {
  const services = await renderApp();
  await act(() => services.network.setIsOnline(false));
  await pressButton(/^Start sleep/);
  return services;
}

async function openRefusedSleep() {
  const services = await renderApp();
  jest
    .spyOn(services.events, 'writeRevision')
    .mockRejectedValueOnce(new AppError('permissionDenied', 'permission-denied'));
  await pressButton(/^Start sleep/);
  await pressButton(/^1 entry wasn’t sent/);
  return services;
}

it('shows the chip only while offline', async () => {
  const { network } = await renderApp();
  expect(screen.queryByRole('button', { name: 'Offline' })).toBeNull();

  await act(() => network.setIsOnline(false));

  expect(screen.getByRole('button', { name: 'Offline' })).toBeVisible();
});

it('lists a waiting entry behind the chip', async () => {
  await startSleepOffline();

  await pressButton('Offline · 1 entry waiting');

  expect(screen.getByText('Mila · Today · 12:48')).toBeVisible();
});

it('opens one sheet when two tabs show the chip', async () => {
  await startSleepOffline();
  await pressControl('tab', 'History');

  await pressButton('Offline · 1 entry waiting');

  expect(screen.getAllByText('Mila · Today · 12:48')).toHaveLength(1);
});

it('confirms in the open sheet that everything is sent', async () => {
  const { network } = await startSleepOffline();
  await pressButton('Offline · 1 entry waiting');

  await act(() => network.setIsOnline(true));

  expect(await screen.findByText('Everything is sent')).toBeVisible();
});

it('sends a refused entry on "Try again"', async () => {
  const { server } = await openRefusedSleep();

  await pressButton('Try again');

  await waitFor(() => expect(server.revisions).toMatchObject([{ type: 'sleep', end: null }]));
});

it('discards a refused entry after a confirmation', async () => {
  await openRefusedSleep();

  await pressButton('Discard');
  await pressButton('Discard change');
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: /^Start sleep/ })).toBeVisible();
});

it('says when the storage has failed', async () => {
  const services = createFakeServices();
  services.storage.rows.set('naptide:user:owner:outbox', 'corrupt');

  await renderApp(services);

  expect(await screen.findByText('This phone’s storage isn’t working')).toBeVisible();
});

it('says when the phone went offline before the log had loaded', async () => {
  const services = createFakeServices();
  jest.spyOn(services.events, 'fetchInitial').mockReturnValue(new Promise(() => {}));
  await renderApp(services);

  await act(() => services.network.setIsOnline(false));

  expect(await screen.findByText('The log isn’t on this phone yet')).toBeVisible();
});
