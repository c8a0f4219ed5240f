import { pressButton, pressControl } from './renderApp';

export async function openSettings() {
  await pressControl('tab', 'More');
  await pressButton(/^Settings/);
}
