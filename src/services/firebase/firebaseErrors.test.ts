import errors from '../../i18n/en/errors.json';
import { toAppError } from './firebaseErrors';

it('explains production Auth’s invalid-credential as a wrong password or address', () => {
  const { code } = toAppError({ code: 'auth/invalid-credential' });

  expect(errors[code]).toBe('Wrong password or e-mail');
});
