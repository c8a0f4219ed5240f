import { screen } from '@testing-library/react-native';

import { createSleep } from '../../../tests/support/fixtures';
import { advanceTo, renderApp } from '../../../tests/support/renderApp';
import { Text } from '../../components/Text';

jest.mock('../../components/Text', () => ({
  Text: jest.fn(jest.requireActual('../../components/Text').Text),
}));

it('renders the elapsed time on a clock tick, but not the header, notice or quick-add buttons', async () => {
  const services = await renderApp({ now: '06:15', events: [createSleep('yesterday 20:00', '04:30')] });
  await screen.findByText('Up for the day?');
  Text.mockClear();

  await advanceTo(services, '06:16');

  const renderedTexts = Text.mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toContainEqual(expect.stringMatching(/^1\sh\s46\sm$/));
  for (const text of ['Mila', 'Up for the day?', 'Feeding']) expect(renderedTexts).not.toContain(text);
});
