import { advanceTo, renderApp } from '../../tests/support/renderApp';

it('darkens system dialogs when the app returns to the foreground at night', async () => {
  const services = await renderApp({ now: '12:00' });

  await advanceTo(services, '23:00');

  expect(services.device.colorScheme).toBe('dark');
});

it('follows the system again in the daytime', async () => {
  const services = await renderApp({ now: '02:00' });

  await advanceTo(services, '12:00');

  expect(services.device.colorScheme).toBe('auto');
});
