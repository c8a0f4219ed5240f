import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp, typeText } from '../../../tests/support/renderApp';
import { AppError } from '../../domain/errors';

async function submitCredentials(buttonName, email = 'parent@example.com', password = 'a-long-password') {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressButton(buttonName);
}

describe('Welcome', () => {
  it('opens Today after signing in', async () => {
    await renderApp({ user: null });

    await submitCredentials('Sign in', ' parent@example.com ');

    expect(await screen.findByText('Today’s plan')).toBeVisible();
  });

  it('opens Baby setup after signing up', async () => {
    await renderApp({ user: null });
    await pressControl('radio', 'Create account');
    await typeText('Your name', 'Robin');

    await submitCredentials('Create account');

    expect(await screen.findByText('Tell us about your baby')).toBeVisible();
  });

  it.each([
    ['wrongPassword', 'Wrong password'],
    ['wrongCredentials', 'Wrong password or e-mail'],
    ['offline', 'No connection'],
  ])('shows the error %s inline', async (code, expectedMessage) => {
    const { auth } = await renderApp({ user: null });
    auth.signIn = () => Promise.reject(new AppError(code, 'sign-in failed'));

    await submitCredentials('Sign in');

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeVisible();
  });

  it('asks for the address before sending a reset link', async () => {
    await renderApp({ user: null });

    await pressButton('Forgot your password?');

    expect(await screen.findByRole('alert', { name: 'Enter a valid e-mail address' })).toBeVisible();
  });

  it('sends a reset link', async () => {
    const { auth } = await renderApp({ user: null });
    auth.sendPasswordReset = jest.fn().mockResolvedValue(undefined);
    await typeText('E-mail', 'parent@example.com');

    await pressButton('Forgot your password?');

    expect(auth.sendPasswordReset).toHaveBeenCalledWith('parent@example.com', 'en');
  });
});
