import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton, renderApp } from '../../tests/support/renderApp';

describe('at 200% text size', () => {
  beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } }));
  beforeEach(() => renderApp());

  it('doubles body text', () => {
    expect(screen.getByText('Add sleep')).toHaveProp('maxFontSizeMultiplier', 2);
  });

  it('limits text inside a control of fixed height', () => {
    expect(screen.getByText('Start sleep')).toHaveProp('maxFontSizeMultiplier', 1.2);
  });

  it('gives each care card a row of its own', () => {
    expect(screen.getByRole('button', { name: /^Fed/ })).toHaveStyle({ flexBasis: '100%' });
  });

  it('wraps a segmented control between its options', async () => {
    await pressButton('Feeding');

    expect(screen.getByRole('radio', { name: 'Sleep' }).parent).toHaveStyle({ flexWrap: 'wrap' });
  });

  it('wraps the kinds of feeding into two columns', async () => {
    await pressButton('Feeding');

    expect(screen.getByRole('radio', { name: 'Bottle' })).toHaveStyle({ flexBasis: '40%' });
  });
});
