import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp, typeText } from '../../../tests/support/renderApp';

async function navigateToChecklist() {
  await pressControl('tab', 'Learn');
  await pressControl('radio', 'Knowledge & tools');
  await pressButton(/^Wind-down checklist/);
}

async function openEditor() {
  const services = await renderApp();
  await navigateToChecklist();
  await pressButton('Edit steps');
  return services;
}

async function addStep(name) {
  await pressButton('Add a step');
  await typeText('Step name', name);
  await pressButton('Save');
}

it('counts the checked steps', async () => {
  await renderApp();
  await navigateToChecklist();

  await pressControl('checkbox', 'Dim the lights');

  expect(screen.getByText('1 of 5 done')).toBeVisible();
});

it('clears the checklist once a sleep starts', async () => {
  await renderApp();
  await navigateToChecklist();
  await pressControl('checkbox', 'Dim the lights');
  await pressButton('Back');
  await pressControl('tab', 'Today');

  await pressButton(/Start sleep/);
  await navigateToChecklist();

  expect(screen.getByRole('checkbox', { name: 'Dim the lights' })).not.toBeChecked();
});

it('keeps an added step after a restart', async () => {
  const services = await openEditor();
  await addStep('  White noise ');
  await waitFor(() => expect([...services.storage.rows.values()].join()).toContain('White noise'));

  await screen.unmount();
  await renderApp(services);
  await navigateToChecklist();

  expect(screen.getByRole('checkbox', { name: 'White noise' })).toBeVisible();
});

it('renames a step in place', async () => {
  await openEditor();
  await pressButton('Dim the lights');

  await typeText('Step name', 'Close the curtains');
  await pressButton('Save');
  await pressButton('Done');

  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent('Close the curtains');
});

it('moves a step down', async () => {
  await openEditor();

  await pressButton('Move down: Dim the lights');
  await pressButton('Done');

  expect(screen.getAllByRole('checkbox')[1]).toHaveTextContent('Dim the lights');
});

it('undoes the deletion of a step', async () => {
  await openEditor();
  await pressButton('Dim the lights');
  await pressButton('Delete');
  expect(screen.queryByText('Dim the lights')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByText('Dim the lights')).toBeVisible();
});

it.each([
  ['   ', 'Enter a name'],
  ['a'.repeat(41), 'Use at most 40 characters'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  await openEditor();

  await addStep(name);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('asks before discarding a typed name', async () => {
  await openEditor();
  await pressButton('Add a step');
  await typeText('Step name', 'Bath');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
