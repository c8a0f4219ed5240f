import { act, screen } from '@testing-library/react-native';

import { createBaby } from '../../../tests/support/fixtures';
import { pickValue, pressButton, renderApp, typeText } from '../../../tests/support/renderApp';

describe('Baby setup', () => {
  async function enterBaby() {
    const services = await renderApp({ babies: [] });
    await typeText('Baby’s name', 'Mila');
    await pickValue('Birth date', '2026-08-22');
    return services;
  }

  it('requires a name and a birth date', async () => {
    await renderApp({ babies: [] });

    await pressButton('See the schedule');

    expect(await screen.findAllByRole('alert', { name: /Enter a name|Choose the birth date/ })).toHaveLength(
      2,
    );
  });

  it('shifts the bed window for a late wake-up time', async () => {
    const { server } = await enterBaby();
    await pickValue('Usual wake-up time', '09:30');

    await pressButton('See the schedule');

    expect([...server.babies.values()]).toMatchObject([{ bedWindowStart: '21:00', bedWindowEnd: '23:00' }]);
  });

  it('says so when there is no connection', async () => {
    const { network } = await enterBaby();
    await act(() => network.setIsOnline(false));

    await pressButton('See the schedule');

    expect(await screen.findByRole('alert', { name: 'No connection' })).toBeVisible();
  });
});

describe('Add a baby', () => {
  beforeEach(async () => {
    await renderApp({ babies: [createBaby({ dueDate: '2026-09-19' })] });
    await pressButton(/Mila.*16 weeks/);
    await pressButton('Add a baby');
    await typeText('Baby’s name', 'Leo');
  });

  it('asks before going back discards the input', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('gives a twin the same adjusted age', async () => {
    await pressButton(/^Twin of Mila/);

    await pressButton('See the schedule');

    expect(await screen.findByRole('button', { name: /Leo.*16 weeks/ })).toBeVisible();
  });

  it('opens Today for the new baby', async () => {
    await pickValue('Birth date', '2026-08-22');

    await pressButton('See the schedule');

    expect(await screen.findByRole('button', { name: /Leo.*20 weeks/ })).toBeVisible();
  });
});
