import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen } from './Screen';

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 59, bottom: 34, left: 0, right: 0 },
};

beforeEach(() =>
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <Screen header={<Text>Header</Text>} footer={<Text>Footer</Text>} />
    </SafeAreaProvider>,
  ),
);

it('keeps the header below the status bar', () => {
  expect(screen.getByText('Header').parent).toHaveStyle({ paddingTop: 59 });
});

it('keeps the footer above the home indicator', () => {
  expect(screen.getByText('Footer').parent).toHaveStyle({ paddingBottom: 46 });
});
