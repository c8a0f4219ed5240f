import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { getI18n } from '../i18n/i18n';
import { ErrorBoundary } from './ErrorBoundary';

it('recovers from a render error on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  await render(
    <I18nextProvider i18n={getI18n('en')}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  Content.mockReturnValue(<Text>Recovered</Text>);

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});
