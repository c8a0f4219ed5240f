import { screen } from '@testing-library/react-native';

import { createBaby, createSleep } from '../../../tests/support/fixtures';
import { pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';

const renderTwins = () =>
  renderApp({
    babies: [createBaby(), createBaby({ id: 'twin', name: 'Noah' })],
    events: [createSleep('12:00', null, { babyId: 'twin', note: 'In the sling' })],
  });

it.each(['History', 'Insights', 'Learn', 'More'])('names the active baby on %s', async (tab) => {
  await renderTwins();

  await pressControl('tab', tab);

  expect(screen.getByRole('button', { name: `${tab} Mila` })).toBeVisible();
});

it('omits the name of an only baby', async () => {
  await renderApp();

  await pressControl('tab', 'History');

  expect(screen.queryByRole('button', { name: 'History Mila' })).toBeNull();
});

it('switches the baby without leaving History', async () => {
  await renderTwins();
  await pressControl('tab', 'History');
  await pressButton('History Mila');

  await pressControl('radio', /Noah/);

  expect(await screen.findByText(/In the sling/)).toBeVisible();
});

it('switches to the other twin in one tap on Today', async () => {
  await renderTwins();

  await pressButton('Noah · Sleeping for 48 m');

  expect(screen.getByRole('button', { name: 'Woke up Sleeping for 48 m' })).toBeVisible();
});

it('names the baby in the log sheet', async () => {
  await renderTwins();

  await pressButton('Feeding');

  expect(screen.getByRole('heading', { name: /feeding · Mila$/ })).toBeVisible();
});
